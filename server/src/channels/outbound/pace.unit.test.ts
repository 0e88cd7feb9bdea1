import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { SendLimits } from '../transport';
import { Pace } from './pace';

const limits = { perSecond: 10, perCustomer: { burst: 2, everyMs: 1000 } } as SendLimits;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a channel's sends are spaced, and a quiet spell earns no burst", () => {
  const pace = new Pace();
  vi.advanceTimersByTime(60_000);
  expect([1, 2, 3].map(() => pace.channelDelay(limits))).toEqual([0, 105, 210]);
});

test('a customer gets a burst, then the steady rate, and slows no other', () => {
  const pace = new Pace();
  expect(['a', 'a', 'a', 'b', 'a'].map((address) => pace.customerDelay(limits, address))).toEqual([
    0, 0, 1050, 0, 2100,
  ]);
});
