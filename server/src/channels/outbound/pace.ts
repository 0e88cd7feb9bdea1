import { LRUCache } from 'lru-cache';
import { SECOND } from '../../clock';
import type { SendLimits } from '../transport';

/** A little under the provider's rate, since the network can bunch requests that left evenly. */
const MARGIN = 1.05;

/** Spaces one channel's sends, in real time, to its provider's rates. */
export class Pace {
  private channelFreeAt = 0;
  private readonly customerDebt = new LRUCache<string, number>({ max: 10_000 });

  /** Books the customer's next turn, and returns how long to wait for it. */
  customerDelay({ perCustomer }: SendLimits, address: string): number {
    if (!perCustomer) return 0;
    const now = performance.now();
    const everyMs = perCustomer.everyMs * MARGIN;
    const paidOffAt = Math.max(this.customerDebt.get(address) ?? 0, now) + everyMs;
    this.customerDebt.set(address, paidOffAt);
    return Math.max(0, paidOffAt - perCustomer.burst * everyMs - now);
  }

  /** Books the channel's next turn, and returns how long to wait for it. */
  channelDelay({ perSecond }: SendLimits): number {
    const now = performance.now();
    const turnAt = Math.max(this.channelFreeAt, now);
    this.channelFreeAt = turnAt + (SECOND / perSecond) * MARGIN;
    return turnAt - now;
  }
}
