import { PAUSE_MS, type FlowStep } from '@live-chat-crm/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../clock';
import type { Delivery } from '../testing/gatewayStandIn';
import { send, settle, startFlowDesk, subscriber, wait } from './testing/flowDesk';

type Desk = Awaited<ReturnType<typeof startFlowDesk>>;

const place = fc.nat(20);
const action = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('tick'), minutes: fc.constantFrom(1, 9, 10, 30, 59, 60) }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('agentSends', 'pause', 'resume', 'resume') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('insert', 'remove', 'reword', 'addWait'), place }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('unsubscribe', 'subscribe', 'subscribe') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('outage', 'lostAnswers', 'recovery') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restartServer') }) },
);
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

/** A send's text begins with its rank, which orders it among all the steps that its flow ever has. */
const rankOf = (text: string) => Number.parseFloat(text);
const ranksOf = (steps: FlowStep[]) => steps.flatMap((step) => (step.type === 'send' ? [rankOf(step.text)] : []));

/** One customer in one flow, and what an observer at the gateway expects of it. */
class History {
  readonly faults: string[] = [];
  private steps = [send('100'), wait(10 * MINUTE), send('200'), send('300'), wait(30 * MINUTE), send('400')];
  private readonly usedRanks = new Set(ranksOf(this.steps));
  private readonly seenIds = new Set<string>();
  private gatewayState = 'recovery';
  private pausedUntil = 0;
  private run: { got: number[]; owed: number[] } | null = null;
  private flowId = '';
  private conversation = { id: '', contactId: '' };

  constructor(
    private readonly desk: Desk,
    private readonly customer: string,
  ) {}

  async begin() {
    const { gateway, createFlow } = this.desk;
    gateway.answer = (delivery) => this.observe(delivery);
    this.conversation = await gateway.open(this.customer, 'Hello');
    ({ id: this.flowId, steps: this.steps } = await createFlow(this.steps));
    await this.perform({ type: 'subscribe' });
  }

  async perform(next: Action) {
    const { server, admin } = this.desk;
    const { id } = this.conversation;
    const now = server.clock.now();
    switch (next.type) {
      case 'tick':
        server.clock.advance(next.minutes * MINUTE);
        break;
      case 'agentSends':
        this.pausedUntil = now + PAUSE_MS;
        await admin.send(id, 'A person');
        break;
      case 'pause':
      case 'resume':
        this.pausedUntil = next.type === 'pause' ? now + PAUSE_MS : 0;
        await admin.request('POST', `/conversations/${id}/automation`, { action: next.type });
        break;
      case 'subscribe':
        await this.subscribe();
        break;
      case 'unsubscribe':
        this.run = null;
        await this.subscriptions.unsubscribe(this.flowId);
        break;
      case 'restartServer':
        await server.restart();
        break;
      default:
        if ('place' in next) await this.edit(next.type, next.place % (this.steps.length || 1));
        else this.gatewayState = next.type;
    }
    await settle(server);
  }

  /** With the gateway back and time enough, the run ends, and has skipped nothing that it began with. */
  async end() {
    this.gatewayState = 'recovery';
    for (let hour = 0; this.run && (await this.subscriptions.status()).state !== 'finished'; hour += 1) {
      expect(hour).toBeLessThan(this.steps.length + 3);
      await this.perform({ type: 'tick', minutes: 60 });
    }
    await this.checkNothingSkipped();
  }

  private get subscriptions() {
    return subscriber(this.desk.admin, this.conversation.contactId);
  }

  private async checkNothingSkipped() {
    const thread = await this.desk.admin.thread(this.conversation.id);
    // A message that the gateway refused for a whole hour has failed, for a person to retry.
    const failed = thread.filter(({ status }) => status === 'failed').map(({ text }) => rankOf(text));
    const kept = this.run?.owed.filter((rank) => ranksOf(this.steps).includes(rank)) ?? [];
    expect([...(this.run?.got ?? []), ...failed]).toEqual(expect.arrayContaining(kept));
  }

  private async subscribe() {
    const [earlier] = await this.subscriptions.list();
    if (earlier && earlier.state !== 'finished') return;
    await this.checkNothingSkipped();
    this.run = { got: [], owed: ranksOf(this.steps) };
    await (earlier ? this.subscriptions.restart(this.flowId) : this.subscriptions.subscribe(this.flowId));
  }

  private async edit(kind: string, index: number) {
    const step = this.steps[index];
    const steps = [...this.steps];
    if (kind === 'remove') steps.splice(index, 1);
    if (kind === 'addWait') steps.splice(index, 0, wait(9 * MINUTE));
    if (kind === 'reword' && step?.type === 'send') steps[index] = { ...step, text: `${step.text}!` };
    if (kind === 'insert') {
      const below = ranksOf(steps.slice(0, index)).at(-1) ?? 0;
      const rank = (below + Math.min(1000, ...[...this.usedRanks].filter((used) => used > below))) / 2;
      this.usedRanks.add(rank);
      steps.splice(index, 0, send(String(rank)));
    }
    // With no old step left to name, the server would rightly take a new one for a rewording.
    if (steps.some(({ id }) => id)) this.steps = (await this.desk.editFlow(this.flowId, { steps })).steps;
  }

  /** With "lostAnswers" the customer gets the message, but the server is told to try again. */
  private observe({ id, text }: Delivery) {
    if (text === 'A person') return { status: 200 };
    if (this.desk.server.clock.now() < this.pausedUntil) this.faults.push(`${text} left during a pause`);
    if (!this.run) this.faults.push(`${text} left after an unsubscribe`);
    if (this.gatewayState !== 'outage' && !this.seenIds.has(id)) {
      this.seenIds.add(id);
      const last = this.run?.got.at(-1) ?? -1;
      if (rankOf(text) <= last) this.faults.push(`${text} came after ${last}`);
      this.run?.got.push(rankOf(text));
    }
    return { status: this.gatewayState === 'recovery' ? 200 : 503 };
  }
}

test('in any history, no bot message leaves during a pause, twice or out of order, and none is skipped', async () => {
  const desk = await startFlowDesk();
  let customers = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 30, size: 'max' }), async (actions) => {
      const history = new History(desk, `customer ${(customers += 1)}`);
      await history.begin();
      for (const next of actions) await history.perform(next);
      await history.end();
      expect(history.faults).toEqual([]);
    }),
    { seed: 20300304, numRuns: Number(process.env.PROPERTY_RUNS ?? 15), endOnFailure: true },
  );
  expect(desk.gateway.delivered.length).toBeGreaterThan(customers);
}, 600_000);
