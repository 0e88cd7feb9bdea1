import { HEARTBEAT_MS } from '@live-chat-crm/contract';
import type { Database } from '../db/database';
import type { Subscriber } from './subscriber';

/** A dead node sends no goodbye, so a visit ends unless it is repeated. */
const VISIT_MS = 2.5 * HEARTBEAT_MS;

interface Visit {
  socketId: string;
  userId: string;
  conversationId: string | null;
}

/** Who has which conversation open, on every node. Nothing here is stored. */
export class Presence {
  private readonly visits = new Map<string, Visit & { endsAt: number }>();
  private readonly watchers = new Set<Subscriber>();

  constructor(private readonly database: Database) {
    database.signals.on('presence', (visit) => visit && this.record(JSON.parse(visit) as Visit));
  }

  view(subscriber: Subscriber, conversationId: string | null): void {
    if (conversationId === null && !this.watchers.delete(subscriber)) return;
    if (conversationId !== null) this.watchers.add(subscriber);
    subscriber.viewing = conversationId;
    const visit: Visit = { socketId: subscriber.id, userId: subscriber.viewer.id, conversationId };
    this.database.broadcast('presence', JSON.stringify(visit));
  }

  /** Call once a heartbeat. */
  renew(): void {
    for (const watcher of this.watchers) this.view(watcher, watcher.viewing);
    for (const visit of this.visits.values())
      if (visit.endsAt < performance.now()) this.record({ ...visit, conversationId: null });
  }

  private record(visit: Visit): void {
    const before = this.visits.get(visit.socketId)?.conversationId ?? null;
    if (visit.conversationId) this.visits.set(visit.socketId, { ...visit, endsAt: performance.now() + VISIT_MS });
    else this.visits.delete(visit.socketId);
    if (before === visit.conversationId) return;
    for (const conversationId of [before, visit.conversationId]) if (conversationId) this.tellWatchers(conversationId);
  }

  private tellWatchers(conversationId: string): void {
    const present = new Set(
      [...this.visits.values()].filter((visit) => visit.conversationId === conversationId).map((visit) => visit.userId),
    );
    for (const watcher of this.watchers) {
      if (watcher.viewing !== conversationId) continue;
      watcher.send({
        type: 'viewers',
        conversationId,
        userIds: [...present].filter((userId) => userId !== watcher.viewer.id),
      });
    }
  }
}
