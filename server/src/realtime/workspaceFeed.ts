import { findCallers } from '../auth/sessions';
import type { EventRow, EventType } from '../db/tables';
import type { Services } from '../services';
import { Worker } from '../worker';
import { EVENTS_PER_PAGE, readEvents } from './eventLog';
import type { FrameSource } from './frameSource';
import type { LoadedEvent, Subscriber } from './subscriber';

/** After one of these, what a viewer may see or be alerted to may differ. */
const TEAM_EVENTS = new Set<EventType>(['user.updated', 'user.removed', 'workspace.updated']);

/** Sends one workspace's event log to this node's sockets, in order. */
export class WorkspaceFeed {
  readonly subscribers = new Set<Subscriber>();
  private readonly live = new Set<Subscriber>();
  readonly pump: Worker;

  constructor(
    private readonly services: Services,
    private readonly sources: FrameSource[],
    private readonly workspaceId: string,
    private cursor: number,
  ) {
    this.pump = new Worker('feed', services, async () => {
      const events = await readEvents(services.database.read, workspaceId, this.cursor, EVENTS_PER_PAGE);
      if (events.length === EVENTS_PER_PAGE) this.pump.wake();
      const loaded = await this.load(events, this.subscribers);
      for (const subscriber of this.live) subscriber.sendEvents(loaded);
      this.cursor = events.at(-1)?.seq ?? this.cursor;
      return null;
    });
  }

  /** Replays what the subscriber missed up to `lastSeq` and beyond, until it is level with the live feed. */
  async join(subscriber: Subscriber, lastSeq: number): Promise<void> {
    this.subscribers.add(subscriber);
    this.pump.wake();
    // Its token or role may have changed between the handshake and now.
    await this.refreshViewers([subscriber]);
    while (subscriber.isOpen && subscriber.upTo < Math.max(this.cursor, lastSeq)) {
      const events = await readEvents(this.services.database.read, this.workspaceId, subscriber.upTo, EVENTS_PER_PAGE);
      if (events[0]?.seq !== subscriber.upTo + 1) throw new Error('The event log was pruned during a replay');
      await subscriber.replay(await this.load(events, [subscriber]));
    }
    if (subscriber.isOpen) this.live.add(subscriber);
    subscriber.sendHeartbeat();
  }

  leave(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    this.live.delete(subscriber);
  }

  /** Rereads who the subscribers are, and closes those whose token has ended. */
  async refreshViewers(subscribers: Subscriber[]): Promise<void> {
    const tokenHashes = [...new Set(subscribers.map(({ viewer }) => viewer.tokenHash))];
    if (tokenHashes.length === 0) return;
    const callers = await findCallers(this.services.database.read, tokenHashes, this.services.clock.now());
    const byToken = new Map(callers.map((caller) => [caller.tokenHash, caller]));
    for (const subscriber of subscribers) {
      const caller = byToken.get(subscriber.viewer.tokenHash);
      if (caller) subscriber.viewer = caller;
      else subscriber.signOut();
    }
  }

  private async load(events: EventRow[], audience: Iterable<Subscriber>): Promise<LoadedEvent[]> {
    const loaded: LoadedEvent[] = [];
    for (const source of this.sources) {
      const own = events.filter((event) => source.types.includes(event.type));
      if (own.length === 0) continue;
      const deliveryOf = await source.load(own);
      loaded.push(...own.map((event) => ({ seq: event.seq, delivery: deliveryOf(event) })));
    }
    if (loaded.length !== events.length) throw new Error('An event type has no frame source');
    if (events.some((event) => TEAM_EVENTS.has(event.type))) await this.refreshViewers([...audience]);
    return loaded.sort((first, second) => first.seq - second.seq);
  }
}
