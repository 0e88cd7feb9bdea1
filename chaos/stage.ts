import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient } from '../server/src/testing/apiClient';
import { NOWHERE } from '../server/src/testing/serverProcess';
import type { Dice } from './dice';
import type { Installation } from './harness/installation';

const RETRY_MS = 100;

/** What the actors of one run share. Its `url` is a load balancer's: any node that is up. */
export class Stage {
  /** Traffic and faults go on while this holds. */
  isStormy = false;
  readonly admin: ApiClient;
  readonly counts: Record<string, number> = {};
  readonly breaches: string[] = [];
  private readonly balancing: Dice;

  constructor(
    readonly installation: Installation,
    readonly dice: Dice,
    /** Ends every wait, once the run is over. */
    readonly over: AbortSignal,
  ) {
    this.admin = new ApiClient(this, installation.token);
    this.balancing = dice.fork('balancer');
  }

  get url(): string {
    const up = this.installation.nodes.filter((node) => node.isUp);
    return up.length > 0 ? this.balancing.pick(up).url : NOWHERE;
  }

  count(name: string, amount: number = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + amount;
  }

  async beforeRetry(): Promise<void> {
    await sleep(RETRY_MS);
    this.over.throwIfAborted();
  }

  /** Repeats a request until it is acknowledged. An outage is no answer, or a 503; any other refusal is a breach. */
  async insist(request: () => Promise<{ status: number; body: unknown }>): Promise<void> {
    for (;;) {
      const reply = await request().catch(() => null);
      if (reply?.status === 200) return;
      this.count(`Requests repeated after ${reply?.status ?? 'no answer'}`);
      if (reply && reply.status !== 503) this.breaches.push(`A request got ${JSON.stringify(reply)}`);
      await this.beforeRetry();
    }
  }

  async whileStormy(act: () => Promise<unknown>): Promise<void> {
    while (this.isStormy && !this.over.aborted) await act();
  }
}
