import { endpoints, type Message } from '@live-chat-crm/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byActivity, ignoreFailure, openThread } from '../app/src/sync';
import { eventually } from '../server/src/testing/eventually';
import type { GatewayStandIn } from '../server/src/testing/gatewayStandIn';
import { TestServer } from '../server/src/testing/testServer';
import { Phone, type Fault } from './support/phone';

const SEED = Number(process.env.SYNC_SEED ?? 20_260_302);
const RUNS = Number(process.env.SYNC_RUNS ?? 5);

interface World {
  server: TestServer;
  gateway: GatewayStandIn;
  phones: Phone[];
  conversationIds: string[];
  /** Every message that a phone accepted from its user, in order. */
  queued: { text: string; phone: Phone; conversationId: string }[];
  refused: Set<string>;
  inbound: string[];
}

/** One step: who acts, in which conversation, and a spare number from 0 to 3. */
type Move = (world: World, phone: Phone, conversationId: string, pick: number) => unknown;

const queue =
  (kind: 'message' | 'note'): Move =>
  async ({ queued }, phone, conversationId) => {
    const text = `${kind} ${queued.length}`;
    queued.push({ text, phone, conversationId });
    await phone.client.outbox.add(conversationId, { kind, text });
  };

const spoil =
  (fault: Fault): Move =>
  (_world, phone) =>
    phone.faults.push(fault, fault);

const MOVES = {
  send: [8, queue('message')],
  note: [1, queue('note')],
  inbound: [
    6,
    ({ gateway, inbound }, _phone, _id, pick) => {
      inbound.push(`inbound ${inbound.length}`);
      return gateway.write(`Customer ${pick}`, inbound.at(-1)!);
    },
  ],
  assign: [
    4,
    ({ phones }, { client }, id, pick) =>
      void client.inbox.change(id, { assigneeId: phones[pick]?.member.user.id ?? null }).catch(ignoreFailure),
  ],
  unassignElsewhere: [2, ({ server }, _phone, id) => server.admin.assign(id, null)],
  close: [1, (_world, { client }, id) => void client.inbox.change(id, { status: 'closed' }).catch(ignoreFailure)],
  open: [
    6,
    (_world, { client }, id) => {
      client.setOnScreen(id);
      openThread(client.replica, id).catch(ignoreFailure);
    },
  ],
  retry: [1, (_world, { client, state }) => state.outbox.forEach(({ id }) => client.outbox.retry(id))],
  loseRequest: [1, spoil('loseRequest')],
  loseReply: [3, spoil('loseReply')],
  slowReply: [3, spoil('slowReply')],
  network: [3, (_world, phone, _id, pick) => phone.setOnline(pick > 0)],
  lag: [2, (_world, phone, _id, pick) => phone.setSocketLagging(pick % 2 === 0)],
  dropSocket: [2, (_world, phone) => phone.dropSocket()],
  restartApp: [2, (_world, phone) => phone.launch()],
  restartServer: [1, ({ server }, _phone, _id, pick) => pick === 0 && server.restart()],
  changeVisibility: [
    1,
    ({ server }, _phone, _id, pick) =>
      server.admin.call(endpoints.updateWorkspace, { body: { agentsSeeAll: pick === 0 } }),
  ],
} satisfies Record<string, [weight: number, move: Move]>;

const step = fc.record({
  move: fc.oneof(
    ...Object.entries(MOVES).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name as keyof typeof MOVES),
    })),
  ),
  phone: fc.nat(2),
  conversation: fc.nat(2),
  pick: fc.nat(3),
});

async function createWorld(server: TestServer): Promise<World> {
  const members = [server.admin, await server.addMember('Ana'), await server.addMember('Ben')];
  const gateway = await server.addGateway();
  const conversationIds = [];
  for (const n of [0, 1, 2]) conversationIds.push((await gateway.open(`Customer ${n}`, 'Hello')).id);
  const phones = members.map((member) => new Phone(server.url, member));
  for (const phone of phones) await phone.launch();
  return { server, gateway, phones, conversationIds, queued: [], refused: new Set(), inbound: [] };
}

/** Equal to a fresh fetch, which also means that it holds nothing which its user may not see. */
async function expectCurrent(phone: Phone) {
  const { member } = phone;
  await phone.showInbox();
  const visible = [...(await member.inbox()), ...(await member.inbox({ status: 'closed' }))].sort(byActivity);
  expect(Object.values(phone.state.conversations).sort(byActivity)).toEqual(visible);
  for (const [id, { messages }] of Object.entries(phone.state.threads)) {
    expect(visible.map((conversation) => conversation.id)).toContain(id);
    const fresh = await member.thread(id);
    expect(messages).toEqual(phone.state.threads[id]?.hasOlder ? fresh.slice(-messages.length) : fresh);
  }
  expect(phone.state).toMatchObject({
    connection: 'live',
    counts: await member.call(endpoints.countConversations),
    workspace: await member.call(endpoints.getWorkspace),
  });
  expect(phone.state.outbox.filter(({ failure }) => !failure)).toEqual([]);
  expect([phone.state.pendingChanges, phone.state.pendingReads]).toEqual([{}, {}]);
}

async function expectEachMessageOnceInOrder({ server, gateway, phones, queued, refused, inbound }: World) {
  const all = [...(await server.admin.inbox()), ...(await server.admin.inbox({ status: 'closed' }))];
  const stored = (await Promise.all(all.map(({ id }) => server.admin.thread(id)))).flat();
  const textsOf = (keep: (message: Message) => boolean) => stored.filter(keep).map(({ text }) => text);

  expect(textsOf(({ text }) => text.startsWith('inbound')).sort()).toEqual([...inbound].sort());
  for (const phone of phones) {
    const isTheirs = ({ senderUserId, text }: Message) =>
      senderUserId === phone.member.user.id && /^(message|note) /.test(text);
    const theirs = queued.filter((one) => one.phone === phone);
    const kept = [...textsOf(isTheirs), ...phone.state.outbox.map(({ text }) => text)];
    expect(kept.sort()).toEqual(theirs.map(({ text }) => text).sort());

    // A message that was refused steps out of line, and a retry puts it at the end.
    for (const { id } of all) {
      const inLine = ({ text, conversationId }: { text: string; conversationId: string }) =>
        conversationId === id && !refused.has(text);
      expect(textsOf((message) => isTheirs(message) && inLine(message))).toEqual(
        theirs.filter(inLine).map(({ text }) => text),
      );
    }
  }
  for (const { id } of all) {
    const sent = stored.filter(({ conversationId, direction }) => conversationId === id && direction === 'out');
    const ids = sent.map((message) => message.id);
    expect(gateway.delivered.map((delivery) => delivery.id).filter((one) => ids.includes(one))).toEqual(ids);
  }
  expect(gateway.delivered).toHaveLength(textsOf(({ direction }) => direction === 'out').length);
}

function noteRefusals({ phones, refused }: World) {
  for (const { text, failure } of phones.flatMap(({ state }) => state.outbox)) if (failure) refused.add(text);
}

test(
  'three phones on a bad network end equal to the server, with each message once and in order',
  async () => {
    const property = fc.asyncProperty(fc.array(step, { minLength: 100, maxLength: 140 }), async (steps) => {
      const server = await TestServer.start();
      const world = await createWorld(server);
      try {
        for (const { move, phone, conversation, pick } of steps) {
          noteRefusals(world);
          await (MOVES[move][1] as Move)(world, world.phones[phone]!, world.conversationIds[conversation]!, pick);
          void world.phones[phone]!.showInbox();
          // One round trip, so that the phones' own requests interleave with the steps.
          await eventually(() => server.admin.latestSeq());
        }
        for (const phone of world.phones) {
          phone.faults.length = 0;
          phone.setSocketLagging(false);
          phone.setOnline(true);
        }
        await eventually(async () => {
          noteRefusals(world);
          for (const phone of world.phones) await expectCurrent(phone);
          await expectEachMessageOnceInOrder(world);
          return true;
        }, 45_000);
      } finally {
        for (const phone of world.phones) phone.stop();
        await server.stop();
      }
    });
    // Shrinking is of no use here: the steps are seeded, and the timing between them is not.
    await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true, unbiased: true });
  },
  60_000 * RUNS,
);
