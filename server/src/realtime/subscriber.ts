import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, SIGNED_OUT_CLOSE_CODE, type ServerFrame } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import { SECOND } from '../clock';
import type { Delivery } from './frameSource';

/** A socket with this much unread is dropped; its client resumes by sequence number. */
const BACKLOG_BYTES = 4 * 1024 * 1024;
/** A replay waits here for its client, since the same replay would follow a drop. */
const REPLAY_BYTES = BACKLOG_BYTES / 4;
const FRAMES_PER_HEARTBEAT = 1000;
const POLICY_VIOLATION = 1008;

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
  private framesHeard = 0;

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

  sendEvents(events: LoadedEvent[], stopAtBytes = Infinity): void {
    this.stream.cork();
    for (const { seq, delivery } of events) {
      if (this.socket.bufferedAmount > stopAtBytes) break;
      if (seq <= this.upTo) continue;
      for (const frame of delivery(this.viewer)) this.send(frame);
      this.upTo = seq;
    }
    this.stream.uncork();
  }

  /** Sends some or all of the events, and resolves once they have left, so that a replay goes at the client's pace. */
  replay(events: LoadedEvent[]): Promise<void> {
    this.sendEvents(events, REPLAY_BYTES);
    return new Promise((resolve) => this.socket.ping(undefined, undefined, () => resolve()));
  }

  /** Counts a frame from the client, and says whether to answer it. */
  admitFrame(): boolean {
    if (++this.framesHeard > FRAMES_PER_HEARTBEAT)
      this.socket.close(POLICY_VIOLATION, `At most ${FRAMES_PER_HEARTBEAT} frames in ${HEARTBEAT_MS / SECOND} seconds`);
    return this.isOpen;
  }

  sendHeartbeat(): void {
    this.send({ type: 'heartbeat', upTo: this.upTo });
  }

  /** Drops a socket that did not answer the ping before this one. */
  checkPulse(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.framesHeard = 0;
    this.socket.ping();
  }

  signOut(): void {
    this.socket.close(SIGNED_OUT_CLOSE_CODE, 'Signed out');
  }
}
