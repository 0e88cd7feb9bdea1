import type { WebchatSignal } from '@live-chat-crm/contract';
import { backoffMs } from './backoff';

/** The server's pulse comes every 25 seconds. */
const SILENCE_MS = 60_000;

/** Says when the thread may have changed, over a socket that mends itself. */
export class LiveLink {
  /** The server has spoken on this socket. A proxy may take one and pass nothing on. */
  isUp = false;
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
      this.isUp = true;
      this.failures = 0;
      this.after(SILENCE_MS, () => this.drop());
      if (data === 'changed') this.onChange();
    };
  }

  private drop(): void {
    this.isUp = false;
    if (this.socket) {
      this.socket.onclose = this.socket.onmessage = null;
      this.socket.close();
    }
    this.after(backoffMs(this.failures++), () => this.connect());
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
