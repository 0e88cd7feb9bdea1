import {
  HEARTBEAT_MS,
  SIGNED_OUT_CLOSE_CODE,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@live-chat-crm/contract';
import { backoffMs } from './backoff';
import type { Cancel, Clock, Socket, SocketHandlers } from './ports';
import { parseJson } from './records';
import type { ConnectionState } from './state';

const HANDSHAKE_MS = 15_000;
const SILENCE_MS = HEARTBEAT_MS * 1.5;
const PING_REPLY_MS = 5000;
/** A replay is handed on in batches, so that catching up draws the screen a few times and not once an event. */
const REPLAY_BATCH = 500;
/** Past this many frames, fetching afresh is far less data and work than replaying the rest. */
const LONGEST_REPLAY = 2000;
/** The server answers an event number that it has not reached with a reset. */
const START_OVER = Number.MAX_SAFE_INTEGER;

interface ConnectionOptions {
  clock: Clock;
  resumePoint(): Promise<number>;
  dial(after: number, handlers: SocketHandlers): Socket;
  onFrames(frames: ServerFrame[]): void;
  onState(state: ConnectionState): void;
  /** The socket never opened. No platform tells whether that was a 401. */
  onRefused(): void;
  onSignedOut(): void;
}

interface Attempt {
  socket?: Socket;
  /** Frames held back until the first heartbeat. Null after it. */
  replay: ServerFrame[] | null;
  replayed: number;
}

/** Keeps one socket open for as long as there is a network. */
export class Connection {
  private readonly options: ConnectionOptions;
  private attempt: Attempt | undefined;
  private cancelTimer: Cancel | undefined;
  private failures = 0;
  private hasNetwork: boolean | undefined;

  constructor(options: ConnectionOptions) {
    this.options = options;
  }

  setNetwork(hasNetwork: boolean): void {
    if (hasNetwork === this.hasNetwork) return this.check();
    this.hasNetwork = hasNetwork;
    this.failures = 0;
    // Losing the network does not close a socket, which would only hang.
    this.hangUp();
    this.options.onState(hasNetwork ? 'connecting' : 'offline');
    if (hasNetwork) void this.connect();
  }

  /** Proves the socket alive, or connects now instead of waiting out the backoff. */
  check(): void {
    if (!this.hasNetwork) return;
    if (!this.attempt) void this.connect();
    else if (this.send({ type: 'ping' })) this.expectFrameWithin(PING_REPLY_MS);
  }

  send(frame: ClientFrame): boolean {
    if (this.attempt?.replay !== null) return false;
    this.attempt.socket?.send(JSON.stringify(frame));
    return true;
  }

  stop(): void {
    this.hasNetwork = false;
    this.hangUp();
  }

  private async connect(resumePoint?: number): Promise<void> {
    const attempt: Attempt = { replay: [], replayed: 0 };
    const isCurrent = (): boolean => this.attempt === attempt;
    this.attempt = attempt;
    this.expectFrameWithin(HANDSHAKE_MS);
    try {
      const after = await (resumePoint ?? this.options.resumePoint());
      if (!isCurrent()) return;
      attempt.socket = this.options.dial(after, {
        onText: (text) => isCurrent() && this.receive(attempt, text),
        onClose: (code) => isCurrent() && this.closed(attempt, code),
      });
    } catch {
      if (isCurrent()) this.reconnectLater();
    }
  }

  private receive(attempt: Attempt, text: string): void {
    this.expectFrameWithin(SILENCE_MS);
    // A newer server may send kinds of frame that this app has no use for.
    const frame = serverFrameSchema.safeParse(parseJson(text)).data;
    if (!frame) return;
    if (attempt.replay === null) return this.options.onFrames([frame]);

    attempt.replay.push(frame);
    const caughtUp = frame.type === 'heartbeat';
    if (!caughtUp && ++attempt.replayed > LONGEST_REPLAY) {
      this.hangUp();
      return void this.connect(START_OVER);
    }
    if (caughtUp || attempt.replay.length >= REPLAY_BATCH) this.options.onFrames(attempt.replay.splice(0));
    if (!caughtUp) return;
    attempt.replay = null;
    this.failures = 0;
    this.options.onState('live');
  }

  private closed(attempt: Attempt, code: number): void {
    if (code === SIGNED_OUT_CLOSE_CODE) return this.options.onSignedOut();
    if (attempt.replay && attempt.replayed === 0) this.options.onRefused();
    this.reconnectLater();
  }

  private reconnectLater(): void {
    const wasLive = this.attempt?.replay === null;
    this.hangUp();
    this.failures += 1;
    this.schedule(backoffMs(this.failures, this.options.clock.random()), () => void this.connect());
    // One drop is usually mended before a banner could be read.
    this.options.onState(wasLive ? 'connecting' : 'unreachable');
  }

  private expectFrameWithin(ms: number): void {
    this.schedule(ms, () => this.reconnectLater());
  }

  private schedule(ms: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.after(ms, run);
  }

  private hangUp(): void {
    const attempt = this.attempt;
    this.attempt = undefined;
    this.cancelTimer?.();
    attempt?.socket?.close();
    if (attempt?.replay?.length) this.options.onFrames(attempt.replay);
  }
}
