import { endpoints, type EventFrame } from '@live-chat-crm/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AnyCall, Call } from '../api';
import { applyEvent } from './applyEvent';
import { mergerFor } from './applyReply';
import type { SyncState } from './state';

/** Holds the state, and keeps it right while replies and events overtake each other. */
export class Replica {
  readonly store: StoreApi<SyncState>;
  private readonly request: Call;
  /** For each request under way, the events that have arrived since it left. */
  private readonly overtaking = new Set<EventFrame[]>();
  private anchoring: Promise<number> | undefined;

  constructor(state: SyncState, request: Call) {
    this.store = createStore(() => state);
    this.request = request;
  }

  get state(): SyncState {
    return this.store.getState();
  }

  update(change: (state: SyncState) => Partial<SyncState>): void {
    this.store.setState(change);
  }

  /** Calls a route, and merges its reply into the state if that is a record which the cache holds. */
  readonly call = ((endpoint, options) => {
    const send = (request: Call): Promise<unknown> => (request as AnyCall)(endpoint, options);
    const merge = mergerFor(endpoint);
    return merge ? this.pull(send, (state, reply) => merge(state, reply, options?.params)) : send(this.request);
  }) satisfies AnyCall as Call;

  /**
   * A reply may be older than events that overtook it, so those are applied again on top of it.
   * A reply that a reset overtook may hold what is now out of sight, and is left out.
   */
  async pull<Reply>(
    read: (request: Call) => Promise<Reply>,
    merge: (state: SyncState, reply: Reply) => SyncState,
  ): Promise<Reply> {
    if (this.state.seq === null) await this.position();
    const events: EventFrame[] = [];
    this.overtaking.add(events);
    try {
      const reply = await read(this.request);
      if (!events.some(({ type }) => type === 'reset')) {
        this.update((state) => events.reduce(applyEvent, merge(state, reply)));
      }
      return reply;
    } finally {
      this.overtaking.delete(events);
    }
  }

  /** The event to resume from. An empty cache takes it before it reads anything, so that no change falls between. */
  async position(): Promise<number> {
    if (this.state.seq !== null) return this.state.seq;
    this.anchoring ??= this.request(endpoints.listConversations, { query: { limit: 1 } })
      .then(({ seq }) => {
        this.update(() => ({ seq }));
        return seq;
      })
      .finally(() => (this.anchoring = undefined));
    return this.anchoring;
  }

  /** Applies events as one change. `seq` is the event that the state is then current to. */
  advance(events: EventFrame[], seq: number): void {
    for (const seen of this.overtaking) seen.push(...events);
    if (events.length > 0 || seq !== this.state.seq)
      this.update((state) => ({ ...events.reduce(applyEvent, state), seq }));
  }
}
