import type { Signal, Topic } from './signals';
import type { Db, EventRow, EventType } from './tables';

/** One write's view of the database. What it emits, signals or defers happens only if it commits. */
export class Tx {
  readonly events: EventRow[] = [];
  readonly signals: Signal[] = [];
  readonly deferred: (() => void)[] = [];

  constructor(
    readonly db: Db,
    readonly workspaceId: string,
    readonly now: number,
    private readonly startSeq: number,
  ) {}

  /** Appends to the workspace's event log, and returns the event's number. `detail` holds ids, never content. */
  emit(type: EventType, subjectId: string, detail?: object): number {
    const seq = this.startSeq + this.events.length + 1;
    this.events.push({
      workspaceId: this.workspaceId,
      seq,
      type,
      subjectId,
      detail: detail ? JSON.stringify(detail) : null,
      at: this.now,
    });
    return seq;
  }

  signal(topic: Topic, key: string): void {
    this.signals.push([topic, key]);
  }

  /** Runs on this node only. */
  afterCommit(action: () => void): void {
    this.deferred.push(action);
  }
}
