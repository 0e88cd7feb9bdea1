import { randomUUID } from 'node:crypto';
import { endpoints, SIGNED_OUT_CLOSE_CODE } from '@live-chat-crm/contract';
import { beforeEach, describe } from 'vitest';
import { SmscStandIn } from '../server/src/channels/smpp/testing/smscStandIn';
import { connectSmpp } from '../server/src/channels/smpp/testing/startSms';
import { connectTelegram, telegramMessage } from '../server/src/channels/telegram/testing/startTelegram';
import { waitForMessage } from '../server/src/channels/testing/threads';
import { send, subscriber, wait } from '../server/src/flows/testing/flowDesk';
import { ApiClient, type TestSocket } from '../server/src/testing/apiClient';
import { eventually } from '../server/src/testing/eventually';
import { GatewayStandIn } from '../server/src/testing/gatewayStandIn';
import { ADMIN, type Installation } from './harness/installation';
import type { ServerNode } from './harness/serverNode';
import { installationTest as test, skipWithoutPostgres } from './testing/installationTest';

/** Covers a lease or a silent connection's time-out several times over. */
const PATIENCE_MS = 90_000;

/** One node, which holds the lease of a gateway channel to which Maria has written. */
async function startDesk(installation: Installation) {
  const first = await installation.start('postgres');
  const admin = installation.adminAt(first);
  const balancer = { url: first.url };
  const gateway = await GatewayStandIn.connect(balancer, admin, 'instagram');
  installation.atEnd(() => gateway.close());
  const maria = await gateway.open('Maria', 'Hello');
  await admin.waitForStatus(await admin.send(maria.id, 'Welcome'), 'sent');
  return { first, admin, balancer, gateway, maria };
}

/** A further token of the admin's, with a socket on each of these nodes. */
async function signInAt(...nodes: ServerNode[]) {
  const { token } = await new ApiClient(nodes[0]!).call(endpoints.login, { body: ADMIN });
  const sockets = await Promise.all(nodes.map((node) => new ApiClient(node, token).connect()));
  return { token, closeCodes: Promise.all(sockets.map(({ closed }) => closed)) };
}

const textsHeard = (socket: TestSocket) => socket.ofType('message.created').map(({ message }) => message.text);

beforeEach(skipWithoutPostgres);

describe.concurrent('nodes on one PostgreSQL', () => {
  test('messages reach sockets on every node in order, and a revoked token closes its own on every node', async ({
    installation,
    expect,
  }) => {
    const { first, admin, balancer, gateway, maria } = await startDesk(installation);
    const nodes = [first, await installation.addNode()];
    const sockets = await Promise.all(nodes.map((node) => installation.adminAt(node).connect()));
    const revoked = await signInAt(...nodes);

    const numbers = Array.from({ length: 20 }, (_, number) => number);
    const writers = ['a', 'b', 'c', 'd'];
    await Promise.all(
      writers.map(async (writer) => {
        for (const number of numbers) {
          balancer.url = nodes[number % 2]!.url;
          await gateway.write('Maria', `${writer}${number}`);
        }
      }),
    );
    await new ApiClient(first, revoked.token).call(endpoints.logout);

    expect(await revoked.closeCodes).toEqual([SIGNED_OUT_CLOSE_CODE, SIGNED_OUT_CLOSE_CODE]);
    const stored = (await admin.thread(maria.id)).slice(-80).map(({ text }) => text);
    for (const writer of writers)
      expect(stored.filter((text) => text.startsWith(writer))).toEqual(numbers.map((number) => writer + number));
    for (const socket of sockets) {
      await socket.reach(await admin.latestSeq());
      expect(textsHeard(socket)).toEqual(stored);
    }
  });

  test('nodes outlive a restart of PostgreSQL, and catch up on what they were not told', async ({
    installation,
    expect,
  }) => {
    const { first, admin, balancer, gateway, maria } = await startDesk(installation);
    const second = await installation.addNode();
    const socket = await admin.connect();
    const revoked = await signInAt(first);

    first.line!.cut();
    balancer.url = second.url;
    await gateway.write('Maria', 'Unheard');
    await installation.adminAt(second).send(maria.id, 'Unsent');
    await new ApiClient(second, revoked.token).call(endpoints.logout);
    installation.postgres!.halt();
    first.line!.mend();

    for (const { url } of [first, second]) {
      const reply = await fetch(`${url}/conversations`, { headers: { authorization: `Bearer ${admin.token}` } });
      expect([reply.status, reply.headers.get('retry-after')]).toEqual([503, '2']);
      expect(await reply.json()).toMatchObject({ error: { code: 'unavailable' } });
    }
    await installation.postgres!.start();

    expect(await revoked.closeCodes).toEqual([SIGNED_OUT_CLOSE_CODE]);
    expect(await gateway.waitForTexts(2)).toEqual(['Welcome', 'Unsent']);
    await gateway.write('Maria', 'Back');
    await expect.poll(() => textsHeard(socket)).toEqual(['Unheard', 'Unsent', 'Back']);
    expect([...first.crashes, ...second.crashes]).toEqual([]);
  });

  test('a node replaces connections that hang, and catches up', async ({ installation, expect }) => {
    const { first, admin, balancer, gateway, maria } = await startDesk(installation);
    const second = await installation.addNode();
    const socket = await admin.connect();
    const revoked = await signInAt(first);

    first.line!.hang();
    const body = { id: randomUUID(), text: 'Patient' };
    const sending = eventually(
      () => admin.call(endpoints.sendMessage, { params: { id: maria.id }, body }),
      PATIENCE_MS,
    );
    balancer.url = second.url;
    await eventually(() => gateway.write('Maria', 'Unheard', { id: 'unheard' }).then(() => true), PATIENCE_MS);
    await eventually(() => new ApiClient(second, revoked.token).call(endpoints.logout).then(() => true), PATIENCE_MS);

    expect(await revoked.closeCodes).toEqual([SIGNED_OUT_CLOSE_CODE]);
    await sending;
    expect(await gateway.waitForTexts(2)).toEqual(['Welcome', 'Patient']);
    await expect.poll(() => textsHeard(socket).sort()).toEqual(['Patient', 'Unheard']);
  });

  test('a write whose commit was never confirmed still reaches sockets and the customer', async ({
    installation,
    expect,
  }) => {
    const { first, admin, gateway, maria } = await startDesk(installation);
    const socket = await admin.connect();

    first.line!.loseCommitOf('In doubt');
    await expect(admin.send(maria.id, 'In doubt')).rejects.toThrow('503');

    expect(await gateway.waitForTexts(2)).toEqual(['Welcome', 'In doubt']);
    await expect.poll(() => textsHeard(socket)).toEqual(['In doubt']);
  });

  test("a node that cannot renew its lease stops polling, and keeps a send's outcome until it can store it", async ({
    installation,
    expect,
  }) => {
    const node = await installation.start('postgres');
    const { telegram } = installation;
    const admin = installation.adminAt(node);
    await connectTelegram(admin);
    await telegram.push({ message: telegramMessage(1, 'Hello') });
    const { conversationId } = await waitForMessage(admin, 'Hello');
    const socket = await admin.connect();
    await eventually(() => telegram.isPolled);

    telegram.intercept = async ({ url }) => {
      if (!url.pathname.endsWith('/sendMessage')) return undefined;
      await sending;
      node.line!.cut();
    };
    const sending = admin.send(conversationId, 'Sure');
    await eventually(() => telegram.sent.length > 0 && !telegram.isPolled);
    node.line!.mend();

    await admin.waitForStatus(await sending, 'sent');
    await eventually(() => telegram.isPolled);
    expect(telegram.sent).toHaveLength(1);
    expect(socket.ofType('message.updated').map(({ message }) => message.status)).not.toContain('failed');
  });
});

// Not beside the others: it counts binds, and a node that waits seconds for a core loses its lease and binds again.
test('flow steps, sends, the poller and the bind run once, and move when their node is killed', async ({
  installation,
  expect,
}) => {
  const { first, admin, gateway, maria } = await startDesk(installation);
  const { telegram } = installation;
  const smsc = await new SmscStandIn().listen();
  installation.atEnd(() => smsc.close());
  await Promise.all([connectTelegram(admin), connectSmpp(admin, smsc.port)]);
  await eventually(() => telegram.isPolled);
  const survivor = installation.adminAt(await installation.addNode());
  const converse = async (round: number) => {
    await telegram.push({ message: telegramMessage(round, `Telegram ${round}`) });
    await smsc.deliver(`SMS ${round}`);
    for (const text of [`Telegram ${round}`, `SMS ${round}`]) {
      const { conversationId } = await waitForMessage(survivor, text);
      await survivor.waitForStatus(await survivor.send(conversationId, `Re ${text}`), 'sent');
    }
  };
  const pollers = () => telegram.callsTo('/deleteWebhook').length;
  const textsTo = (customer: string) => gateway.attempts.filter(({ to }) => to === customer).map(({ text }) => text);

  await converse(1);
  expect([pollers(), smsc.count('bind_transceiver')]).toEqual([1, 1]);

  // Both nodes run the first steps. The node dies with a reply and the second step at the gateway, unanswered.
  gateway.answer = ({ text }) => (['Held', 'Two'].includes(text) ? new Promise(() => {}) : { status: 200 });
  const steps = [wait(200), send('One'), wait(200), send('Two'), wait(200), send('Three')];
  const flow = await admin.call(endpoints.createFlow, { body: { name: 'Follow-up', steps } });
  await subscriber(admin, (await gateway.open('Noor', 'Hi')).contactId).subscribe(flow.id);
  for (const text of ['Held', 'Behind it']) await admin.send(maria.id, text);
  await eventually(() => textsTo('Noor').includes('Two') && textsTo('Maria').includes('Held'));
  await first.kill();
  gateway.answer = () => ({ status: 200 });

  await converse(2);
  await gateway.waitForTexts(6);
  expect([pollers(), smsc.count('bind_transceiver')]).toEqual([2, 2]);
  expect(telegram.sent.map(({ text }) => text)).toEqual(['Re Telegram 1', 'Re Telegram 2']);
  expect(smsc.texts.map(({ text }) => text)).toEqual(['Re SMS 1', 'Re SMS 2']);
  expect(textsTo('Maria')).toEqual(['Welcome', 'Held', 'Held', 'Behind it']);
  expect(textsTo('Noor')).toEqual(['One', 'Two', 'Two', 'Three']);
  expect(new Set(gateway.attempts.map(({ id }) => id)).size).toBe(6);
});
