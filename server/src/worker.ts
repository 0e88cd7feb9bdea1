import { SECOND, type Clock } from './clock';
import type { Log } from './log';

/** Does what is due, and returns when more will be, or null to sleep until woken. */
export type Pass = () => Promise<number | null>;

/** Runs a pass whenever it is woken or due, never two at once, and again a second after one fails. */
export class Worker {
  private running: Promise<void> | null = null;
  private wanted = false;
  private stopped = false;
  private cancelTimer = (): void => {};

  constructor(
    private readonly name: string,
    private readonly tools: { clock: Clock; log: Log },
    private readonly pass: Pass,
  ) {}

  readonly wake = (): void => {
    if (this.stopped) return;
    this.wanted = true;
    this.running ??= this.run();
  };

  /** Wakes the worker, and resolves once it has nothing more to do. */
  async settle(): Promise<void> {
    this.wake();
    await this.running;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
    this.cancelTimer();
  }

  private async run(): Promise<void> {
    // Lets `wake` store this promise first, and joins the wake-ups of one commit into one pass.
    await Promise.resolve();
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.cancelTimer();
      try {
        const dueAt = await this.pass();
        if (dueAt !== null) this.cancelTimer = this.tools.clock.wakeAt(dueAt, this.wake);
      } catch (err) {
        this.tools.log.error({ err, worker: this.name }, 'Background work failed, and will be tried again');
        const retry = setTimeout(this.wake, SECOND);
        this.cancelTimer = () => clearTimeout(retry);
      }
    }
    this.running = null;
  }
}
