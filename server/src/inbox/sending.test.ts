import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../clock';
import { startTeam } from './testing/startTeam';

test('a repeated id is one message, extends no pause, and succeeds after the conversation moved', async () => {
  const { server, admin, bo, cy, gateway, id } = await startTeam();
  const draft = { id: randomUUID() };
  const [message] = await Promise.all([bo.send(id, 'Hello', draft), bo.send(id, 'Hello', draft)]);
  await bo.waitForStatus(message, 'sent');

  server.clock.advance(10 * MINUTE);
  await admin.assign(id, cy.user.id);
  expect(await bo.send(id, 'Changed', draft)).toMatchObject({ ...draft, text: 'Hello' });
  expect((await admin.conversation(id)).automationPausedUntil).toBe('2026-03-02T11:00:00.000Z');
  expect((await admin.thread(id)).filter(({ direction }) => direction === 'out')).toHaveLength(1);
  expect(gateway.attempts).toHaveLength(1);
});

test('an id of another sender or conversation gets a bare 409', async () => {
  const { bo, cy, gateway, id } = await startTeam();
  const other = await gateway.open('Lee', 'Hi');
  const body = { id: (await bo.send(id, 'Hello')).id, text: 'Mine' };
  const refusal = { status: 409, body: { error: { code: 'conflict', message: 'This id is taken' } } };
  expect(await cy.request('POST', `/conversations/${id}/messages`, body)).toEqual(refusal);
  expect(await bo.request('POST', `/conversations/${other.id}/messages`, body)).toEqual(refusal);
});

test("WhatsApp takes replies for 24 hours from the customer's last message; Telegram always", async () => {
  const { server, bo, gateway, id } = await startTeam();
  const telegram = await (await server.addGateway('telegram')).open('Lee', 'Hi');
  expect((await bo.conversation(id)).replyWindowEndsAt).toBe('2026-03-03T10:00:00.000Z');

  server.clock.advance(DAY - MINUTE);
  await bo.waitForStatus(await bo.send(id, 'Just in time'), 'sent');
  server.clock.advance(2 * MINUTE);
  await expect(bo.send(id, 'Too late')).rejects.toThrow(/409.*window_closed/);
  await bo.waitForStatus(await bo.send(telegram.id, 'Any time'), 'sent');

  await gateway.write('Kim', 'Still there?');
  await bo.send(id, 'Yes');
  expect(await gateway.waitForTexts(2)).toEqual(['Just in time', 'Yes']);
});
