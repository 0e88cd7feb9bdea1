import { randomBytes, randomUUID } from 'node:crypto';
import { endpoints, type Page, type VisitorMessage } from '@live-chat-crm/contract';
import { WebSocket } from 'ws';
import { ApiClient, fileForm } from '../../../testing/apiClient';
import { eventually } from '../../../testing/eventually';

/** The channel that a workspace starts with. */
export async function findWebchat(admin: ApiClient) {
  const { items } = await admin.call(endpoints.listChannels);
  return items.find(({ transport }) => transport === 'widget')!;
}

/** Makes the calls that the widget makes. */
export class TestVisitor {
  readonly api: ApiClient;
  private readonly url: string;

  constructor(
    server: { url: string },
    channelId: string,
    readonly secret = randomBytes(32).toString('hex'),
  ) {
    this.url = `${server.url}/webchat/${channelId}`;
    this.api = new ApiClient({ url: this.url }, secret);
  }

  write(text: string, id: string = randomUUID()) {
    return this.api.request('POST', '/messages', { id, text });
  }

  writeImage(bytes: Buffer, id: string = randomUUID()) {
    return this.api.request('POST', `/images/${id}`, fileForm(bytes));
  }

  async page(cursor?: string | null): Promise<Page<VisitorMessage>> {
    return (await this.api.request('GET', cursor ? `/messages?cursor=${cursor}` : '/messages')).body;
  }

  /** The latest page, oldest first. */
  async thread() {
    return (await this.page()).items.reverse();
  }

  async texts() {
    return (await this.thread()).map(({ text }) => text);
  }

  confirm(ids: string[]) {
    return this.api.request('POST', '/receipts', { ids });
  }

  /** Resolves once the socket is served, or has been turned away. */
  async listen() {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/socket`, ['bearer', this.secret]);
    const heard = { socket, changes: 0, closeCode: null as number | null };
    socket.on('message', (signal) => String(signal) === 'changed' && heard.changes++);
    socket.on('close', (code) => (heard.closeCode = code));
    socket.on('error', () => {});
    await eventually(() => heard.changes > 0 || heard.closeCode !== null);
    return heard;
  }
}
