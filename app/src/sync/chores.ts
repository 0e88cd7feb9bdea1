import { RequestError } from '../api';
import { backoffMs } from './backoff';
import type { Cancel, Clock } from './ports';

interface Chore {
  run: () => Promise<unknown>;
  failures: number;
  /** Asked for again while it ran, so its answer may be out of date already. */
  askedAgain: boolean;
  cancelWait?: Cancel;
}

function isRefusal(error: unknown): boolean {
  return error instanceof RequestError && error.status >= 400 && error.status < 500 && error.status !== 429;
}

/** Background work, by name. Asking often runs it once, never twice at a time, and again after a passing failure. */
export class Chores {
  private readonly clock: Clock;
  private readonly chores = new Map<string, Chore>();
  private stopped = false;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  ask(name: string, delayMs: number, run: Chore['run']): void {
    const held = this.chores.get(name);
    if (held) held.askedAgain = true;
    else this.schedule(name, { run, failures: 0, askedAgain: false }, delayMs);
  }

  /** Runs the ones that are waiting out a failure. */
  retryNow(): void {
    for (const [name, chore] of this.chores) {
      if (chore.cancelWait && chore.failures > 0) this.schedule(name, chore, 0);
    }
  }

  stop(): void {
    this.stopped = true;
    for (const { cancelWait } of this.chores.values()) cancelWait?.();
  }

  private schedule(name: string, chore: Chore, delayMs: number): void {
    if (this.stopped) return;
    this.chores.set(name, chore);
    chore.cancelWait?.();
    chore.cancelWait = this.clock.after(delayMs, () => void this.perform(name, chore, delayMs));
  }

  private async perform(name: string, chore: Chore, delayMs: number): Promise<void> {
    chore.cancelWait = undefined;
    chore.askedAgain = false;
    try {
      await chore.run();
    } catch (error) {
      if (!isRefusal(error)) return this.schedule(name, chore, backoffMs(++chore.failures, this.clock.random()));
    }
    this.chores.delete(name);
    if (chore.askedAgain) this.ask(name, chore.failures > 0 ? 0 : delayMs, chore.run);
  }
}
