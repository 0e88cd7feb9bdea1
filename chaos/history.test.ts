import { expect, test } from 'vitest';
import { findBreaches, findDrift, type Chat, type Stored } from './history';

const inbound = (text: string): Stored => ({ direction: 'in', text, status: 'delivered', failureReason: null });
const reply = (text: string, status: Stored['status'] = 'sent', failureReason: string | null = null): Stored => ({
  direction: 'out',
  text,
  status,
  failureReason,
});
const [a, b, x, y] = [inbound('a'), inbound('b'), reply('x'), reply('y')];
const unconfirmed = reply('x', 'failed', 'Delivery unconfirmed');
const blocked = reply('x', 'failed', 'Blocked');

const HONEST: Chat = {
  address: 'Ana',
  provider: 'Telegram',
  inboundIds: true,
  idempotent: false,
  written: ['a', 'b'],
  replies: ['x', 'y'],
  received: ['x', 'y'],
  refused: [],
  thread: [a, x, b, y],
};

test.for<[string, Partial<Chat>]>([
  ['a faultless chat', {}],
  ['a repeat of a text that has no id', { inboundIds: false, thread: [a, a, x, b, y] }],
  ['an unconfirmed reply that arrived', { thread: [a, unconfirmed, b, y] }],
  ['an unconfirmed reply that did not', { thread: [a, unconfirmed, b, y], received: ['y'] }],
  ['a reply that the provider refused', { thread: [a, blocked, b, y], received: ['y'], refused: ['x'] }],
])('%s is no breach', ([, doctored]) => {
  expect(findBreaches({ ...HONEST, ...doctored })).toEqual([]);
});

test.for<[string, Partial<Chat>]>([
  ['"b" was never stored', { thread: [a, x, y] }],
  ['"a" was stored twice', { thread: [a, x, b, a, y] }],
  ['"b" was stored out of order', { thread: [b, x, a, y] }],
  ['"b" was stored out of order', { inboundIds: false, thread: [b, x, a, b, y] }],
  ['"y" was never queued', { thread: [a, x, b], received: ['x'] }],
  ['"x" was queued twice', { thread: [a, x, x, b, y] }],
  ['"y" was queued out of order', { thread: [a, y, b, x], received: ['y', 'x'] }],
  ['"x" was never received', { received: ['y'] }],
  ['"x" was received twice', { received: ['x', 'x', 'y'] }],
  ['"x" was received twice', { thread: [a, unconfirmed, b, y], received: ['x', 'y', 'x'] }],
  ['"y" was received out of order', { received: ['y', 'x'] }],
  ['"x" was received, and should not have been', { thread: [a, blocked, b, y], refused: ['x'] }],
  ['"y" is still waiting', { thread: [a, x, b, reply('y', 'sending')], received: ['x'] }],
  ['"x" failed needlessly: Blocked', { thread: [a, blocked, b, y], received: ['y'] }],
  ['"x" failed needlessly: Delivery unconfirmed', { idempotent: true, thread: [a, unconfirmed, b, y] }],
])('a doctored history is caught: %s', ([breach, doctored]) => {
  expect(findBreaches({ ...HONEST, ...doctored })).toEqual([`Ana on Telegram: ${breach}`]);
});

test('a socket that missed a record, kept a removed one or holds a stale one has drifted', () => {
  const records = (...all: Stored[]) => new Map(all.map((record) => [record.text, { ...record }]));

  expect(findDrift(records(a, x), records(a, x))).toEqual([]);
  for (const heard of [records(a), records(a, x, b), records(a, reply('x', 'sending'))])
    expect(findDrift(heard, records(a, x))).toHaveLength(1);
});
