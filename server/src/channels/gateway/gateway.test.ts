import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../clock';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';
import { allTexts, waitForMessage } from '../testing/threads';

const AT = '2027-01-06T10:00:00.000Z';

async function start() {
  const server = await startTestServer({ at: AT });
  return { server, admin: server.admin, gateway: await server.addGateway() };
}

test('a wrong secret gets 401, a malformed message 400 with its field, and neither is stored', async () => {
  const { admin, gateway } = await start();
  const good = { id: '1', from: { id: 'ana' }, text: 'Hello' };
  expect((await gateway.post(good, 'another')).status).toBe(401);
  expect((await gateway.post(good, '')).status).toBe(401);

  for (const [field, body] of [
    ['id', { ...good, id: '' }],
    ['from.id', { ...good, from: { id: 'an\0a' } }],
    ['text', { ...good, text: 'x'.repeat(65_537) }],
    ['sentAt', { ...good, sentAt: 'yesterday' }],
    ['status', { messageId: '1', status: 'seen' }],
  ] as const) {
    const reply = await gateway.post(body);
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [field]]);
  }
  expect(await admin.inbox()).toEqual([]);
});

test('sentAt sets lastInboundAt, never into the future or backwards', async () => {
  const { gateway } = await start();
  const lastInboundAfter = async (sentAt: string) => (await gateway.open('Ana', 'Hi', { sentAt })).lastInboundAt;

  expect(await lastInboundAfter('2027-01-06T10:00:00+01:00')).toBe('2027-01-06T09:00:00.000Z');
  expect(await lastInboundAfter('2027-01-05T09:00:00Z')).toBe('2027-01-06T09:00:00.000Z');
  expect(await lastInboundAfter('2030-01-01T00:00:00Z')).toBe(AT);
});

test('a number joins contacts on WhatsApp and SMS only', async () => {
  const { server, gateway: telegram } = await start();
  const from = { id: 'c1', phone: '+34600111222' };
  const onWhatsapp = await (await server.addGateway('whatsapp')).open(from, 'Hi');

  expect((await (await server.addGateway('sms')).open(from, 'Hi')).contactId).toBe(onWhatsapp.contactId);
  expect((await telegram.open(from, 'Hi')).contactId).not.toBe(onWhatsapp.contactId);
});

test("a receipt can fail a message, but never another channel's", async () => {
  const { server, admin, gateway } = await start();
  const other = await server.addGateway('sms');
  const reply = await admin.waitForStatus(await admin.send((await gateway.open('Ana', 'Hello')).id, 'Hi'), 'sent');

  expect((await other.post({ messageId: reply.id, status: 'delivered' })).status).toBe(200);
  await gateway.post({ messageId: reply.id, status: 'failed', reason: 'The phone is off' });
  expect(await waitForMessage(admin, 'Hi')).toMatchObject({ status: 'failed', failureReason: 'The phone is off' });
});

test('429 and 5xx are retried with the same id, from a second apart to a minute, for an hour', async () => {
  const { server, admin, gateway } = await start();
  gateway.answer = () => ({ status: gateway.attempts.length % 2 ? 429 : 503, reason: 'Busy' });
  const reply = await admin.send((await gateway.open('Ana', 'Hello')).id, 'Hi');
  const row = server.services.database.read.selectFrom('messages').select('nextAttemptAt').where('id', '=', reply.id);

  const waits = [];
  while (waits.length < 8) {
    const dueAt = await eventually(async () => {
      const { nextAttemptAt } = await row.executeTakeFirstOrThrow();
      return nextAttemptAt! > server.clock.now() && nextAttemptAt;
    });
    waits.push((dueAt - server.clock.now()) / SECOND);
    server.clock.advance(dueAt - server.clock.now());
  }
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);

  server.clock.advance(HOUR);
  await eventually(async () => {
    server.clock.advance(MINUTE);
    return (await waitForMessage(admin, 'Hi')).failureReason === 'Busy';
  });
  expect(new Set(gateway.attempts.map(({ id }) => id))).toEqual(new Set([reply.id]));
});

test("a 4xx fails the message with the gateway's reason, and a redirect is no delivery", async () => {
  const { admin, gateway } = await start();
  const { id } = await gateway.open('Ana', 'Hello');
  gateway.answer = ({ text }) => (text === 'Moved' ? { status: 302 } : { status: 400, reason: 'No such number' });

  expect((await admin.waitForStatus(await admin.send(id, 'Refused'), 'failed')).failureReason).toBe('No such number');
  expect((await admin.waitForStatus(await admin.send(id, 'Moved'), 'failed')).failureReason).toContain('302');
});

test('a channel or a customer that hangs holds up no other', async () => {
  const { server, admin, gateway: slow } = await start();
  const quick = await server.addGateway('sms');
  server.config.sendGraceMs = 0;
  slow.answer = ({ to }) => (to === 'Ana' ? new Promise(() => {}) : { status: 200 });
  const stuck = await admin.send((await slow.open('Ana', 'Hello')).id, 'Stuck');
  await eventually(() => slow.attempts.length > 0);

  await admin.waitForStatus(await admin.send((await quick.open('Ben', 'Hello')).id, 'Other channel'), 'sent');
  await admin.waitForStatus(await admin.send((await slow.open('Cy', 'Hello')).id, 'Other customer'), 'sent');
  await admin.waitForStatus(stuck, 'sending');
});

test('disconnecting keeps the history, fails what is queued, and refuses the webhook', async () => {
  const { server, admin, gateway } = await start();
  gateway.answer = () => ({ status: 503 });
  const queued = await admin.send((await gateway.open('Ana', 'Hello')).id, 'Queued');

  const channel = await admin.call(endpoints.disconnectChannel, { params: { id: gateway.channel.id } });
  expect(channel).toMatchObject({ status: 'error', disconnected: true, settings: {} });
  await eventually(async () => {
    server.clock.advance(SECOND);
    return (await waitForMessage(admin, ({ id }) => id === queued.id)).failureReason?.includes('disconnected');
  });
  expect((await gateway.post({ id: '2', from: { id: 'Ana' }, text: 'Still there?' })).status).toBe(401);
  expect(await allTexts(admin)).toEqual(['Hello', 'Queued']);
});
