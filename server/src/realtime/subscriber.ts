import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import { SIGNED_OUT_CLOSE_CODE, type ServerFrame } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import type { Delivery } from './frameSource';

/** A socket with this much unread is dropped; its client resumes by sequence number. */
const BACKLOG_BYTES = 4 * 1024 * 1024;

export interface LoadedEvent {
  seq: number;
  delivery: Delivery;
}

/** Many sockets get the same frame, which is encoded once. */
const encodedFrames = new WeakMap<ServerFrame, Buffer>();

function encode(frame: ServerFrame): Buffer {
  const encoded = encodedFrames.get(frame) ?? Buffer.from(JSON.stringify(frame));
  encodedFrames.set(frame, encoded);
  return encoded;
}

/** One member's socket, and how far through the event log it is. */
export class Subscriber {
  readonly id: string = randomUUID();
  /** The conversation on its screen. */
  viewing: string | null = null;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
    public viewer: Caller,
    public upTo: number,
    /** Called when the conversation on its screen may have left its sight. */
    private readonly onSightChanged: () => void,
  ) {
    socket.on('pong', () => (this.answeredPing = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.viewing && (frame.type === 'conversation.removed' || frame.type === 'reset')) this.onSightChanged();
    if (this.socket.bufferedAmount > BACKLOG_BYTES) this.socket.terminate();
    if (this.isOpen) this.socket.send(encode(frame), { binary: false });
  }

  sendEvents(events: LoadedEvent[]): void {
    this.stream.cork();
    for (const { seq, delivery } of events) {
      if (seq <= this.upTo) continue;
      for (const frame of delivery(this.viewer)) this.send(frame);
      this.upTo = seq;
    }
    this.stream.uncork();
  }

  /** Resolves once all that was sent has left, so that a replay goes at the client's pace. */
  flushed(): Promise<void> {
    return new Promise((resolve) => this.socket.ping(undefined, undefined, () => resolve()));
  }

  sendHeartbeat(): void {
    this.send({ type: 'heartbeat', upTo: this.upTo });
  }

  /** Drops a socket that did not answer the ping before this one. */
  checkPulse(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  signOut(): void {
    this.socket.close(SIGNED_OUT_CLOSE_CODE, 'Signed out');
  }
}
