import {
  endpoints,
  matchesSearch,
  type BodyOf,
  type Channel,
  type ClientFrame,
  type Conversation,
  type Endpoint,
  type ErrorCode,
  type EventFrame,
  type Message,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
  type ServerFrame,
  type SmartFlow,
  type Tag,
  type User,
} from '@live-chat-crm/contract';
import { RequestError, type AnyCallOptions, type Call } from '../api';
import type { Dial, SocketHandlers } from '../sync';
import { aChannel, aMessage, aUser, aWorkspace } from './records';

type Request<E extends Endpoint> = { params: ParamsOf<E>; query: QueryOf<E>; body: BodyOf<E> };
type Handler<E extends Endpoint> = (request: Request<E>) => ReplyOf<E> | Promise<ReplyOf<E>>;
type Unnumbered<Frame> = Frame extends unknown ? Omit<Frame, 'seq'> : never;

export function refusal(status: number, code: ErrorCode, message: string = code, extra: object = {}) {
  return new RequestError(status, { error: { code, message }, ...extra });
}

/** An in-memory server for the app's own tests. Set its records, and use `on` to answer any route another way. */
export class FakeServer {
  me = aUser();
  workspace = aWorkspace();
  teammates: User[] = [];
  channels: Channel[] = [aChannel()];
  tags: Tag[] = [];
  flows: SmartFlow[] = [];
  conversations: Conversation[] = [];
  messages: Message[] = [];
  seq = 1000;
  reachable = true;
  /** A frozen socket stays open and says nothing. */
  frozen = false;
  readonly dialled: string[] = [];
  readonly heard: ClientFrame[] = [];
  private readonly sockets = new Set<SocketHandlers>();
  private readonly handlers = new Map<Endpoint, Handler<any>>();
  private readonly log: { endpoint: Endpoint; request: any }[] = [];

  constructor(records: Partial<FakeServer> = {}) {
    Object.assign(this, records);
    this.serveDirectory();
    this.serveInbox();
  }

  /** Returns the handler that it replaces, for one that only wraps it. */
  on<E extends Endpoint>(endpoint: E, handler: Handler<E>): Handler<E> {
    const replaced = this.handlers.get(endpoint) as Handler<E>;
    this.handlers.set(endpoint, handler as Handler<any>);
    return replaced;
  }

  requestsTo<E extends Endpoint>(endpoint: E): Request<E>[] {
    return this.log.filter((entry) => entry.endpoint === endpoint).map(({ request }) => request);
  }

  send(frame: ServerFrame) {
    if (!this.frozen) for (const socket of this.sockets) socket.onText(JSON.stringify(frame));
  }

  emit(event: Unnumbered<EventFrame>) {
    this.send({ ...event, seq: ++this.seq } as EventFrame);
  }

  dropSockets(code = 1006) {
    for (const socket of [...this.sockets]) socket.onClose(code);
  }

  /** Changes a conversation, and tells the sockets. */
  change(id: string, changes: Partial<Conversation>): Conversation {
    const conversation = Object.assign(this.conversation(id), changes, { revision: this.seq + 1 });
    this.emit({ type: 'conversation.updated', conversation });
    return conversation;
  }

  /** Stores a message, from the customer unless it says otherwise, and tells the sockets. */
  write(fields: Partial<Message>): Message {
    const revision = this.seq + 1;
    const message = aMessage({ id: `message-${revision}`, position: revision, revision, ...fields });
    const conversation = this.conversation(message.conversationId);
    Object.assign(conversation, { revision, activitySeq: revision, lastPreview: message.text });
    if (message.direction === 'in') conversation.unreadCount += 1;
    this.messages.push(message);
    this.emit({ type: 'message.created', message, conversation });
    return message;
  }

  readonly call = (async (endpoint: Endpoint, options: AnyCallOptions = {}) => {
    await Promise.resolve();
    if (!this.reachable) throw new RequestError(0);
    const query = endpoint.query?.parse(options.query ?? {});
    const request = { ...options, query, body: endpoint.body?.parse(options.body) };
    this.log.push({ endpoint, request });
    const handler = this.handlers.get(endpoint);
    if (!handler) throw refusal(404, 'not_found', `The test gave no answer for ${endpoint.method} ${endpoint.path}`);
    const reply = await handler(request as any);
    return endpoint.reply?.parse(reply);
  }) as Call;

  readonly dial: Dial = (url, _token, handlers) => {
    const heartbeat = () => this.send({ type: 'heartbeat', upTo: this.seq });
    this.dialled.push(url);
    this.sockets.add(handlers);
    void Promise.resolve().then(() => (this.reachable ? heartbeat() : handlers.onClose(1006)));
    return {
      close: () => this.sockets.delete(handlers),
      send: (text) => {
        this.heard.push(JSON.parse(text));
        if (this.heard.at(-1)?.type === 'ping') void Promise.resolve().then(heartbeat);
      },
    };
  };

  private conversation(id: string): Conversation {
    const found = this.conversations.find((one) => one.id === id);
    if (!found) throw refusal(404, 'not_found');
    return found;
  }

  private page<Item>(items: Item[], { cursor, limit }: { cursor?: string; limit: number }) {
    const end = Number(cursor ?? 0) + limit;
    return { items: items.slice(end - limit, end), nextCursor: end < items.length ? `${end}` : null, seq: this.seq };
  }

  private serveDirectory() {
    this.on(endpoints.logout, () => undefined);
    this.on(endpoints.getMe, () => this.me);
    this.on(endpoints.getWorkspace, () => this.workspace);
    this.on(endpoints.listUsers, ({ query }) => this.page([this.me, ...this.teammates], query));
    this.on(endpoints.listChannels, ({ query }) => this.page(this.channels, query));
    this.on(endpoints.listFlows, ({ query }) => this.page(this.flows, query));
    this.on(endpoints.listTags, ({ query }) =>
      this.page(
        this.tags.map((tag) => ({ contactCount: 0, ...tag })),
        query,
      ),
    );
  }

  private serveInbox() {
    const inTab = (tab: string, status?: string) =>
      this.conversations
        .filter((one) => tab === 'all' || one.assigneeId === (tab === 'mine' ? this.me.id : null))
        .filter((one) => !status || one.status === status)
        .sort((a, b) => b.activitySeq - a.activitySeq);
    const count = (tab: string) => inTab(tab, 'open').length;
    const store = (fields: Partial<Message>) =>
      this.messages.find(({ id }) => id === fields.id) ??
      this.write({ senderUserId: this.me.id, senderName: this.me.displayName, status: 'sent', ...fields });

    this.on(endpoints.listConversations, ({ query }) => {
      const listed = inTab(query.tab, query.status ?? (query.q ? undefined : 'open'));
      return this.page(
        listed.filter((one) => matchesSearch(query.q ?? '', [one.contactName])),
        query,
      );
    });
    this.on(endpoints.countConversations, () => ({
      mine: count('mine'),
      unassigned: count('unassigned'),
      all: count('all'),
    }));
    this.on(endpoints.getConversation, ({ params }) => this.conversation(params.id));
    this.on(endpoints.updateConversation, ({ params, body }) => this.change(params.id, body));
    this.on(endpoints.markRead, ({ params }) => this.change(params.id, { unreadCount: 0 }));
    this.on(endpoints.listMessages, ({ params, query }) =>
      this.page(this.messages.filter((one) => one.conversationId === params.id).reverse(), query),
    );
    this.on(endpoints.uploadImage, () => ({ id: 'attachment' }));
    this.on(endpoints.sendMessage, ({ params, body }) =>
      store({ id: body.id, text: body.text, conversationId: params.id, direction: 'out' }),
    );
    this.on(endpoints.addNote, ({ params, body }) =>
      store({ ...body, conversationId: params.id, direction: 'system', note: { kind: 'private' } }),
    );
  }
}
