import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  endpoints,
  fillPath,
  serverFrameSchema,
  type BodyInput,
  type Endpoint,
  type Message,
  type ParamsOf,
  type QueryInput,
  type ReplyOf,
  type ServerFrame,
  type User,
} from '@live-chat-crm/contract';
import { WebSocket } from 'ws';
import { eventually } from './eventually';

type Input<E extends Endpoint> = { params?: ParamsOf<E>; query?: QueryInput<E>; body?: BodyInput<E> | FormData };

export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly closed: Promise<number>;

  constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.frames.push(serverFrameSchema.parse(JSON.parse(String(data)))));
    socket.on('error', () => {});
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  ofType<Type extends ServerFrame['type']>(type: Type) {
    return this.frames.filter((frame): frame is Extract<ServerFrame, { type: Type }> => frame.type === type);
  }

  waitFor<Type extends ServerFrame['type']>(
    type: Type,
    matches: (frame: Extract<ServerFrame, { type: Type }>) => boolean = () => true,
  ) {
    return eventually(() => this.ofType(type).find(matches));
  }

  /** Resolves once every event up to `seq` has been sent or withheld, so a test can assert that something did not come. */
  async reach(seq: number) {
    await eventually(() => {
      this.socket.send(JSON.stringify({ type: 'ping' }));
      return this.ofType('heartbeat').some(({ upTo }) => upTo >= seq);
    });
  }
}

/** Calls a running server as one user, or as nobody. */
export class ApiClient {
  constructor(
    private readonly server: { url: string },
    readonly token = '',
    readonly user = {} as User,
  ) {}

  async request(method: string, path: string, body?: unknown): Promise<{ status: number; body: any }> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  /** Returns the status and the body, whatever they are. */
  attempt<E extends Endpoint>(endpoint: E, { params, query, body }: Input<E> = {}) {
    const search = new URLSearchParams(
      Object.entries(query ?? {}).flatMap<[string, string]>(([name, value]) =>
        value === undefined ? [] : [[name, String(value)]],
      ),
    );
    return this.request(endpoint.method, `${fillPath(endpoint.path, params)}?${search}`, body);
  }

  /** Throws unless the call succeeds and its reply fits the contract. */
  async call<E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<ReplyOf<E>> {
    const { status, body } = await this.attempt(endpoint, input);
    if (status >= 300) throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return endpoint.reply?.parse(body) as ReplyOf<E>;
  }

  async inbox(query: QueryInput<typeof endpoints.listConversations> = {}) {
    return (await this.call(endpoints.listConversations, { query: { limit: 100, ...query } })).items;
  }

  conversation(id: string) {
    return this.call(endpoints.getConversation, { params: { id } });
  }

  /** The whole thread, oldest first. */
  async thread(id: string) {
    const messages: Message[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.call(endpoints.listMessages, { params: { id }, query: { cursor, limit: 100 } });
      messages.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return messages.reverse();
  }

  send(conversationId: string, text: string, extra: { id?: string; attachmentId?: string } = {}) {
    return this.call(endpoints.sendMessage, {
      params: { id: conversationId },
      body: { id: randomUUID(), text, ...extra },
    });
  }

  /** Waits until a message has a status, and returns it. */
  waitForStatus({ id, conversationId }: Message, status: Message['status']) {
    return eventually(async () =>
      (await this.thread(conversationId)).find((message) => message.id === id && message.status === status),
    );
  }

  assign(conversationId: string, assigneeId: string | null) {
    return this.call(endpoints.updateConversation, { params: { id: conversationId }, body: { assigneeId } });
  }

  async upload(bytes: Buffer) {
    return (await this.call(endpoints.uploadImage, { body: fileForm(bytes) })).id;
  }

  async latestSeq() {
    return (await this.call(endpoints.listConversations, { query: { limit: 1 } })).seq;
  }

  /** Resolves once the socket has had its replay. */
  async connect(after?: number) {
    const url = `${this.server.url.replace('http', 'ws')}/realtime${after === undefined ? '' : `?after=${after}`}`;
    const socket = new TestSocket(new WebSocket(url, { headers: { authorization: `Bearer ${this.token}` } }));
    await once(socket.socket, 'open');
    await socket.waitFor('heartbeat');
    return socket;
  }
}

export function fileForm(bytes: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), 'picture');
  return form;
}
