const WRITES_PER_COMMIT = 64;
/** Few, since a person's write may have to wait for one such commit. */
const BACKGROUND_WRITES_PER_COMMIT = 8;
/** An agent's reply takes two commits to leave: one stores it, and the next claims it. */
const MOST_COMMITS_OVERTAKING = 2;

/** A background write is one that no person waits for, such as a campaign's. Other writes may overtake it. */
export type Lane = 'foreground' | 'background';

/** A workspace's waiting writes. The foreground goes first, but never for long, so that a flood stops no campaign. */
export class WriteQueue<Write> {
  private readonly lanes: Record<Lane, Write[]> = { foreground: [], background: [] };
  private overtaken = 0;

  get isEmpty(): boolean {
    return this.lanes.foreground.length + this.lanes.background.length === 0;
  }

  add(lane: Lane, write: Write): void {
    this.lanes[lane].push(write);
  }

  /** The writes that share the next commit. */
  takeBatch(): Write[] {
    const { foreground, background } = this.lanes;
    if (background.length === 0) return foreground.splice(0, WRITES_PER_COMMIT);
    const mayOvertake = foreground.length > 0 && this.overtaken < MOST_COMMITS_OVERTAKING;
    this.overtaken = mayOvertake ? this.overtaken + 1 : 0;
    return mayOvertake ? foreground.splice(0, WRITES_PER_COMMIT) : background.splice(0, BACKGROUND_WRITES_PER_COMMIT);
  }

  takeAll(): Write[] {
    return Object.values(this.lanes).flatMap((writes) => writes.splice(0));
  }
}
