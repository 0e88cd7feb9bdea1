import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../clock';
import { eventually } from '../testing/eventually';
import { at, send, settle, startFlowDesk, subscriber, wait } from './testing/flowDesk';

test('Acceptance check 3: auto-pause on send', async () => {
  const { admin, conversation, maria, enrol, received } = await startFlowDesk();
  await enrol([wait(10 * MINUTE), send('Still there?')]);

  await admin.send(conversation.id, 'Hi');

  expect((await admin.conversation(conversation.id)).automationPausedUntil).toBe(at('11:00'));
  expect((await admin.thread(conversation.id)).at(-1)?.note).toEqual({ kind: 'paused', until: at('11:00') });
  expect(await maria.status()).toMatchObject({ state: 'held', holdReason: 'paused', nextStepAt: at('11:00') });
  expect(await received(at('10:59'))).toEqual(['Hi']);
  expect(await received(at('11:00'))).toEqual(['Hi', 'Still there?']);
});

test('Acceptance check 4: pause extends', async () => {
  const { admin, conversation, enrol, received } = await startFlowDesk();
  await enrol([wait(10 * MINUTE), send('Still there?')]);
  await admin.send(conversation.id, 'Hi');
  await received(at('10:30'));

  await admin.send(conversation.id, 'One more thing');

  expect((await admin.conversation(conversation.id)).automationPausedUntil).toBe(at('11:30'));
  expect(await received(at('11:29'))).toEqual(['Hi', 'One more thing']);
  expect(await received(at('11:30'))).toEqual(['Hi', 'One more thing', 'Still there?']);
});

test('the waits after a held step count from when it ran, so there is no burst', async () => {
  const { enrol, received, setAutomation } = await startFlowDesk();
  await setAutomation('pause');
  await enrol([send('one'), wait(5 * MINUTE), send('two')]);

  expect(await received(at('11:00'))).toEqual(['one']);
  expect(await received(at('11:04'))).toEqual(['one']);
  expect(await received(at('11:05'))).toEqual(['one', 'two']);
});

test('a pause holds a tag step too, and Resume now runs what was held', async () => {
  const { admin, conversation, enrol, received, setAutomation } = await startFlowDesk();
  const tag = await admin.call(endpoints.createTag, { body: { name: 'nurtured' } });
  await setAutomation('pause');
  await enrol([{ type: 'tag', tagId: tag.id }, send('one')]);
  expect((await admin.conversation(conversation.id)).tagIds).toEqual([]);

  await setAutomation('resume');

  expect(await received()).toEqual(['one']);
  expect((await admin.conversation(conversation.id)).tagIds).toEqual([tag.id]);
});

test('a pause that ends before the next step is due does not show as a hold', async () => {
  const { maria, enrol, setAutomation } = await startFlowDesk();
  await enrol([wait(2 * HOUR), send('later')]);
  await setAutomation('pause');
  expect(await maria.status()).toMatchObject({ state: 'running', holdReason: null, nextStepAt: at('12:00') });
});

test("an agent's reply withdraws a queued bot message, which goes again later under the same id", async () => {
  const { admin, gateway, conversation, enrol, received } = await startFlowDesk();
  const socket = await admin.connect();
  gateway.answer = () => ({ status: 503 });
  await enrol([send('one'), send('two')]);
  const firstTry = gateway.attempts[0]!;
  gateway.answer = () => ({ status: 200 });

  await admin.send(conversation.id, 'A person here');

  expect((await socket.waitFor('message.removed')).messageId).toBe(firstTry.id);
  expect(await received()).toEqual(['A person here']);
  expect(await received(at('11:00'))).toEqual(['A person here', 'one', 'two']);
  expect(gateway.delivered[1]?.id).toBe(firstTry.id);
});

test('a message that was with the provider when the pause began is withdrawn once that attempt fails', async () => {
  const { admin, gateway, conversation, maria, createFlow, received } = await startFlowDesk();
  let refuse = () => {};
  gateway.answer = () => new Promise((resolve) => (refuse = () => resolve({ status: 503 })));
  await maria.subscribe((await createFlow([send('one')])).id);
  await eventually(() => gateway.attempts.length === 1);
  gateway.answer = () => ({ status: 200 });

  await admin.send(conversation.id, 'A person here');
  refuse();

  expect(await received(at('10:59'))).toEqual(['A person here']);
  expect(await received(at('11:00'))).toEqual(['A person here', 'one']);
});

test('a flow does not get round a pause when the customer moves to another channel', async () => {
  const { server, admin, createFlow } = await startFlowDesk();
  const [whatsapp, sms] = [await server.addGateway('whatsapp'), await server.addGateway('sms')];
  const customer = { id: '34600111222', phone: '+34600111222' };
  const conversation = await whatsapp.open(customer, 'Hola');
  await admin.send(conversation.id, 'Hi');
  await subscriber(admin, conversation.contactId).subscribe((await createFlow([send('one')])).id);

  await sms.write(customer, 'Me again');
  server.clock.set(at('11:00'));
  await settle(server);

  expect(sms.delivered).toEqual([]);
  expect(await whatsapp.waitForTexts(2)).toEqual(['Hi', 'one']);
});

test("an agent learns that a flow is held, but nothing of a teammate's conversation", async () => {
  const { server, admin, conversation, maria, enrol } = await startFlowDesk();
  const agent = await server.addMember('Bea');
  await enrol([send('one'), wait(MINUTE), send('two')]);
  await admin.assign(conversation.id, admin.user.id);
  await admin.send(conversation.id, 'Hi');

  expect(await maria.status()).toMatchObject({ channelType: 'telegram', holdReason: 'paused' });
  expect(await subscriber(agent, conversation.contactId).status()).toMatchObject({
    state: 'held',
    channelType: null,
    holdReason: null,
    nextStepAt: null,
  });
});
