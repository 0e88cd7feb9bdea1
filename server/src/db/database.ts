import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Clock } from '../clock';
import type { Log } from '../log';
import type { Engine } from './engine';
import { isOutage } from './outage';
import { preparedFirst, updateRow } from './prepared';
import type { Signal, Signals, Topic } from './signals';
import type { Db, EventRow } from './tables';
import { Tx } from './tx';
import { WriteQueue, type Lane } from './writeQueue';

const EVENTS_PER_INSERT = 1000;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');

const findLastSeq = preparedFirst((db, workspaceId: string) =>
  db.selectFrom('workspaces').select('lastSeq').where('id', '=', workspaceId),
);

interface PendingWrite {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface BatchOutcome {
  signals: Signal[];
  actions: (() => void)[];
}

/**
 * Reads see committed data. A workspace's writes run one at a time, on all nodes together, so a write may
 * read and then decide without a race. Writes that wait together share one commit, and so one disk sync.
 */
export class Database {
  readonly read: Db;
  readonly shared: boolean;
  private readonly queues = new Map<string, WriteQueue<PendingWrite>>();
  private readonly draining = new Set<Promise<void>>();

  constructor(
    private readonly engine: Engine,
    readonly signals: Signals,
    readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.read = engine.read;
    this.shared = engine.shared;
  }

  /** Resolves once the work is on disk. The work uses `tx.db` alone, and awaits no network and no other write. */
  write<Result>(workspaceId: string, work: (tx: Tx) => Promise<Result>, lane: Lane = 'foreground'): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = this.queues.get(workspaceId);
      const queue = waiting ?? new WriteQueue();
      queue.add(lane, { work, resolve, reject });
      if (waiting) return;
      this.queues.set(workspaceId, queue);
      const drained: Promise<void> = this.drain(workspaceId, queue).finally(() => this.draining.delete(drained));
      this.draining.add(drained);
    });
  }

  /** Signals every node about something that is not stored. */
  broadcast(topic: Topic, key: string): void {
    this.signals.deliver([topic, key]);
    this.engine
      .tellPeers(this.read, [[topic, key]])
      .catch((err: unknown) => this.log.warn({ err }, 'A broadcast was lost'));
  }

  async close(): Promise<void> {
    await Promise.all(this.draining);
    await this.engine.close();
  }

  private async drain(workspaceId: string, queue: WriteQueue<PendingWrite>): Promise<void> {
    while (!queue.isEmpty) {
      // Lets the requests that have already arrived join this commit.
      await nextTurn();
      const batch = queue.takeBatch();
      try {
        const { signals, actions } = await this.engine.transaction(workspaceId, (db) =>
          this.runBatch(db, workspaceId, batch),
        );
        for (const signal of signals) this.afterCommit(() => this.signals.deliver(signal));
        for (const action of actions) this.afterCommit(action);
      } catch (error) {
        // A write that got in after one that an outage refused would be ahead of that one's repeat.
        const behind = isOutage(error) ? queue.takeAll() : [];
        for (const write of [...batch, ...behind]) write.reject(error);
      }
    }
    this.queues.delete(workspaceId);
  }

  private async runBatch(db: Db, workspaceId: string, batch: PendingWrite[]): Promise<BatchOutcome> {
    const startSeq = (await findLastSeq(db, workspaceId))?.lastSeq ?? 0;
    const events: EventRow[] = [];
    const signals = new Map<string, Signal>();
    const actions: (() => void)[] = [];

    for (const write of batch) {
      const tx = new Tx(db, workspaceId, this.clock.now(), startSeq + events.length);
      await db.executeQuery(SAVEPOINT);
      try {
        const result = await write.work(tx);
        for (const event of tx.events) events.push(event);
        for (const signal of tx.signals) signals.set(signal.join(), signal);
        actions.push(...tx.deferred, () => write.resolve(result));
      } catch (error) {
        if (isOutage(error)) throw error;
        // With no savepoint left the whole transaction has ended, and the first error says why.
        await db.executeQuery(UNDO).catch(() => Promise.reject(error));
        actions.push(() => write.reject(error));
      }
      await db.executeQuery(RELEASE);
    }

    if (events.length > 0) {
      for (let start = 0; start < events.length; start += EVENTS_PER_INSERT) {
        await db
          .insertInto('events')
          .values(events.slice(start, start + EVENTS_PER_INSERT))
          .execute();
      }
      await updateRow(db, 'workspaces', workspaceId, { lastSeq: startSeq + events.length });
      signals.set('events', ['events', workspaceId]);
    }
    const outcome = { signals: [...signals.values()], actions };
    await this.engine.tellPeers(db, outcome.signals);
    return outcome;
  }

  /** A listener's fault must not make a committed write look failed. */
  private afterCommit(action: () => void): void {
    try {
      action();
    } catch (err) {
      this.log.error({ err }, 'A step after a commit failed');
    }
  }
}
