import type { WebchatSignal } from '@live-chat-crm/contract';
import { backoffMs } from './backoff';

/** The server's pulse comes every 25 seconds. */
const SILENCE_MS = 60_000;

/** Says when the thread may have changed. Where no socket gets through, each new attempt does, which is polling. */
export class LiveLink {
  private socket: WebSocket | null = null;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly openSocket: () => WebSocket,
    private readonly onChange: () => void,
  ) {}

  /** Does nothing while a socket is open or the next attempt is planned. */
  start(): void {
    if (this.timer === undefined) this.connect();
  }

  private connect(): void {
    this.after(SILENCE_MS, () => this.drop());
    try {
      this.socket = this.openSocket();
    } catch {
      return this.drop();
    }
    this.socket.onclose = () => this.drop();
    this.socket.onmessage = ({ data }: MessageEvent<WebchatSignal>) => {
      this.failures = 0;
      this.after(SILENCE_MS, () => this.drop());
      if (data === 'changed') this.onChange();
    };
  }

  private drop(): void {
    if (this.socket) {
      this.socket.onclose = this.socket.onmessage = null;
      this.socket.close();
    }
    this.after(backoffMs(this.failures++), () => {
      this.onChange();
      this.connect();
    });
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
