import { ServerError } from './api';
import { backoffMs } from './backoff';

/** Work that runs when asked, never twice at once, and again after a wait until it succeeds. */
export class Errand {
  /** Why the last run failed, until one succeeds. */
  failure: Error | null = null;
  private failures = 0;
  private isRunning = false;
  private isWanted = false;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onSettled: () => void,
  ) {}

  readonly request = (): void => {
    this.isWanted = true;
    if (!this.isRunning) void this.run();
  };

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.isWanted) {
      this.isWanted = false;
      clearTimeout(this.retry);
      try {
        await this.work();
        this.failure = null;
        this.failures = 0;
      } catch (error) {
        this.failure = error as Error;
        const asked = error instanceof ServerError ? error.retryAfterMs : 0;
        this.retry = setTimeout(this.request, Math.max(asked, backoffMs(this.failures++)));
      }
    }
    this.isRunning = false;
    this.onSettled();
  }
}
