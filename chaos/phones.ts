import { EventEmitter, once } from 'node:events';
import type { Dice } from './dice';
import type { Stage } from './stage';

/**
 * - `taken`: the customer has it, and the provider says so.
 * - `unanswered`: the customer has it, and the provider's answer is lost.
 * - `down`, `refused`: it was not taken, for now or for good.
 */
export type Verdict = 'taken' | 'unanswered' | 'down' | 'refused';

const LONGEST_STALL_MS = 1500;
const ODDS: Record<Verdict, number> = { taken: 43, unanswered: 2, down: 3, refused: 2 };
const VERDICTS = Object.entries(ODDS).flatMap(([verdict, odds]) => Array<Verdict>(odds).fill(verdict as Verdict));

/**
 * The customers' phones: the truth about what was sent, whatever the server believes. It emits `offer` when the server
 * has a send at a provider and no answer yet, which is the worst moment to die.
 */
export class Phones extends EventEmitter {
  private readonly screens = new Map<string, { received: string[]; refused: string[] }>();
  private readonly takenIds = new Set<string>();
  private readonly dice: Dice;

  constructor(private readonly stage: Stage) {
    super();
    this.dice = stage.dice.fork('providers');
  }

  of(address: string): { received: string[]; refused: string[] } {
    const screen = this.screens.get(address) ?? { received: [], refused: [] };
    this.screens.set(address, screen);
    return screen;
  }

  /** Faults are spaced by sends and not by time, so a slow machine makes a run longer and no easier. */
  async awaitOffers(count: number): Promise<void> {
    for (let seen = 0; seen < count; seen++) await once(this, 'offer', { signal: this.stage.over });
  }

  /** A provider that is given an id drops a repeat of it. */
  async offer(address: string, text: string, id?: string): Promise<Verdict> {
    if (id && this.takenIds.has(id)) return 'taken';
    const { stage, dice } = this;
    const verdict = stage.isStormy ? dice.pick(VERDICTS) : 'taken';
    if (verdict === 'refused') this.of(address).refused.push(text);
    if (verdict === 'taken' || verdict === 'unanswered') {
      this.of(address).received.push(text);
      if (id) this.takenIds.add(id);
    }
    if (verdict !== 'taken') stage.count(`Fault: provider ${verdict}`);
    this.emit('offer');
    if (stage.isStormy && dice.below(8) === 0) {
      stage.count('Fault: provider stalled');
      await dice.pauseUpTo(LONGEST_STALL_MS);
    }
    return verdict;
  }
}
