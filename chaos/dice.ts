import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

/** Seeded choices. Each actor forks its own, so that its choices do not depend on when the others run. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  fork(name: string | number): Dice {
    return new Dice(`${this.seed}/${name}`);
  }

  below(limit: number): number {
    return createHash('sha256').update(`${this.seed}#${this.throws++}`).digest().readUInt32BE() % limit;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.flatMap(() => left.splice(this.below(left.length), 1));
  }

  pauseUpTo(ms: number): Promise<void> {
    return sleep(this.below(ms));
  }
}
