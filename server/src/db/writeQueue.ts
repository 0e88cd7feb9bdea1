const WRITES_PER_COMMIT = 64;
/** Few, since a person's write may have to wait for one such commit. */
const BACKGROUND_WRITES_PER_COMMIT = 8;
/** An agent's reply takes two commits to leave: one stores it, and the next claims it. */
const MOST_COMMITS_OVERTAKING = 2;

/** Each long job writes in a background lane of its own. Writes keep their order only within a lane. */
export type Lane = 'foreground' | 'flowSteps' | 'botSends' | 'tagDeletion';

/** A workspace's waiting writes. The foreground goes first, but never for long, so that a flood stops no campaign. */
export class WriteQueue<Write> {
  private readonly foreground: Write[] = [];
  /** The lanes that have writes waiting, in the order of their turns. */
  private readonly background = new Map<Lane, Write[]>();
  private overtaken = 0;

  get isEmpty(): boolean {
    return this.foreground.length === 0 && this.background.size === 0;
  }

  add(lane: Lane, write: Write): void {
    const writes = lane === 'foreground' ? this.foreground : this.background.get(lane);
    if (writes) writes.push(write);
    else this.background.set(lane, [write]);
  }

  /** The writes that share the next commit. */
  takeBatch(): Write[] {
    const [next] = this.background;
    if (!next || (this.foreground.length > 0 && this.overtaken < MOST_COMMITS_OVERTAKING)) {
      if (next) this.overtaken += 1;
      return this.foreground.splice(0, WRITES_PER_COMMIT);
    }
    const [lane, writes] = next;
    const batch = writes.splice(0, BACKGROUND_WRITES_PER_COMMIT);
    this.overtaken = 0;
    this.background.delete(lane);
    if (writes.length > 0) this.background.set(lane, writes);
    return batch;
  }

  takeAll(): Write[] {
    const writes = [this.foreground.splice(0), ...this.background.values()].flat();
    this.background.clear();
    return writes;
  }
}
