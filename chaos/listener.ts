import { serverFrameSchema, type ServerFrame } from '@live-chat-crm/contract';
import { WebSocket } from 'ws';
import type { Stage } from './stage';

/** An agent's phone: it builds its state from frames alone, and resumes by number whenever its socket ends. */
export class Listener {
  /** Conversations and messages, by id. */
  readonly records = new Map<string, object>();
  upTo = 0;
  private socket: WebSocket | undefined;

  constructor(private readonly stage: Stage) {
    stage.over.addEventListener('abort', () => this.cut());
    this.connect();
  }

  cut(): void {
    this.socket?.terminate();
  }

  /** The answer says how far through the log the socket is. */
  ping(): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify({ type: 'ping' }));
  }

  private connect(): void {
    const { url, admin } = this.stage;
    this.socket = new WebSocket(`${url.replace('http', 'ws')}/realtime?after=${this.upTo}`, ['bearer', admin.token])
      .on('message', (data) => this.apply(serverFrameSchema.parse(JSON.parse(String(data)))))
      .on('error', () => {})
      .on('close', () =>
        this.stage.beforeRetry().then(
          () => this.connect(),
          () => {},
        ),
      );
  }

  private apply(frame: ServerFrame): void {
    if (frame.type === 'heartbeat') this.upTo = frame.upTo;
    if (!('seq' in frame)) return;
    if (frame.seq <= this.upTo || frame.type === 'reset')
      this.stage.breaches.push(`A socket got ${frame.type} ${frame.seq} after event ${this.upTo}`);
    this.upTo = frame.seq;
    if ('message' in frame) this.records.set(frame.message.id, frame.message);
    if ('conversation' in frame) this.records.set(frame.conversation.id, frame.conversation);
    if (frame.type === 'message.removed') this.records.delete(frame.messageId);
  }
}
