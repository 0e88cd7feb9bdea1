import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../clock';
import { contactBook } from '../contacts/testing/contactBook';
import { eventually } from '../testing/eventually';
import { at, send, startFlowDesk, subscriber, wait } from './testing/flowDesk';

test('a flow runs its steps in order, shows what is next, and stays listed when finished', async () => {
  const { admin, conversation, maria, enrol, received } = await startFlowDesk();
  const book = contactBook(admin);
  const tag = await book.createTag('nurtured');
  const socket = await admin.connect();

  await enrol([send('Hi {{name}} of {{company|your team}}'), wait(DAY), send('two'), { type: 'tag', tagId: tag.id }]);

  expect(await received()).toEqual(['Hi Maria of your team']);
  expect((await socket.waitFor('subscriptions.changed')).contactId).toBe(conversation.contactId);
  const tomorrow = at('10:00', '2030-03-05');
  expect(await maria.status()).toMatchObject({
    state: 'running',
    channelType: 'telegram',
    stepNumber: 3,
    stepCount: 4,
    nextStepAt: tomorrow,
  });
  expect(await received(tomorrow)).toEqual(['Hi Maria of your team', 'two']);
  expect(await maria.status()).toMatchObject({ state: 'finished', finishReason: 'completed', nextStepAt: null });
  expect((await book.read(conversation.contactId)).tagIds).toEqual([tag.id]);
  expect((await admin.thread(conversation.id)).map(({ direction }) => direction)).toEqual(['in', 'bot', 'bot']);
});

test('a new workspace has an Onboarding flow that has sent nothing', async () => {
  const { admin, received } = await startFlowDesk();
  const { items } = await admin.call(endpoints.listFlows);
  expect(items).toMatchObject([{ name: 'Onboarding', active: true, trigger: { type: 'manual' } }]);
  expect(await received()).toEqual([]);
});

test('a contact is subscribed once, even in a race, and only a finished run can be restarted', async () => {
  const { maria, createFlow, received } = await startFlowDesk();
  const flow = await createFlow([send('one'), wait(HOUR)]);

  const outcomes = await Promise.allSettled([maria.subscribe(flow.id), maria.subscribe(flow.id)]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await received()).toEqual(['one']);
  await expect(maria.restart(flow.id)).rejects.toThrow('409');
  await received(at('11:00'));
  await expect(maria.subscribe(flow.id)).rejects.toThrow('Restart it instead');
  await maria.restart(flow.id);
  expect(await received()).toEqual(['one', 'one']);
});

test('unsubscribing withdraws a queued message, even that of the last step', async () => {
  const { admin, gateway, conversation, maria, enrol, received } = await startFlowDesk();
  gateway.answer = () => ({ status: 503 });
  const flow = await enrol([send('one')]);
  gateway.answer = () => ({ status: 200 });

  await maria.unsubscribe(flow.id);

  expect([await maria.list(), await received(at('10:30'))]).toEqual([[], []]);
  expect(await admin.thread(conversation.id)).toHaveLength(1);
  expect((await admin.conversation(conversation.id)).lastPreview).toBe('Hello');
});

test('a message that was with the provider at the unsubscribe is not tried again', async () => {
  const { gateway, maria, createFlow, received } = await startFlowDesk();
  let refuse = () => {};
  gateway.answer = () => new Promise((resolve) => (refuse = () => resolve({ status: 503 })));
  const flow = await createFlow([send('one')]);
  await maria.subscribe(flow.id);
  await eventually(() => gateway.attempts.length === 1);

  await maria.unsubscribe(flow.id);
  refuse();

  expect([await received(at('10:30')), gateway.attempts.length]).toEqual([[], 1]);
});

test('a wait counts from when the message before it left', async () => {
  const { gateway, enrol, received } = await startFlowDesk();
  gateway.answer = () => ({ status: 503 });
  await enrol([send('one'), wait(10 * MINUTE), send('two')]);
  gateway.answer = () => ({ status: 200 });

  expect(await received(at('10:30'))).toEqual(['one']);
  expect(await received(at('10:40'))).toEqual(['one', 'two']);
});

test('a rejected message stays in the thread as failed, and the flow goes on', async () => {
  const { admin, gateway, conversation, enrol, received } = await startFlowDesk();
  gateway.answer = ({ text }) => ({ status: text === 'one' ? 422 : 200, reason: 'Blocked' });
  await enrol([send('one'), send('two')]);

  expect(await received()).toEqual(['two']);
  expect((await admin.thread(conversation.id))[1]).toMatchObject({ text: 'one', status: 'failed' });
});

test('an empty text and a deleted tag are passed over, and a text too long for SMS fails with the reason', async () => {
  const { admin, conversation, enrol, received } = await startFlowDesk('sms');
  const tag = await contactBook(admin).createTag('gone');
  await enrol([wait(HOUR), send('{{company}}'), { type: 'tag', tagId: tag.id }, send('x'.repeat(1601)), send('last')]);
  await admin.call(endpoints.deleteTag, { params: { id: tag.id } });

  expect(await received(at('11:00'))).toEqual(['last']);
  expect((await admin.thread(conversation.id)).slice(1)).toMatchObject([
    { status: 'failed', failureReason: expect.stringContaining('1600 characters') },
    { text: 'last' },
  ]);
});

test('a send is held while the reply window is shut, and runs when the customer writes', async () => {
  const { gateway, maria, enrol, received } = await startFlowDesk('whatsapp');
  await enrol([wait(25 * HOUR), send('one')]);
  expect(await maria.status()).toMatchObject({ state: 'running' });

  expect(await received(at('11:00', '2030-03-05'))).toEqual([]);
  expect(await maria.status()).toMatchObject({ state: 'held', holdReason: 'windowClosed', nextStepAt: null });
  await gateway.write('Maria', 'Back again');
  expect(await received()).toEqual(['one']);
});

test('a send is held while the contact has no channel, and their first message is no reply to it', async () => {
  const { admin, gateway, createFlow, received } = await startFlowDesk('sms');
  const phone = '+34600111222';
  const omar = subscriber(admin, (await contactBook(admin).create('Omar', { phone })).id);
  const flow = await createFlow([send('Hi {{name}}')], { stopOnReply: true });

  expect(await omar.subscribe(flow.id)).toMatchObject({ state: 'held', holdReason: 'noChannel', channelType: null });
  await gateway.write({ id: phone, phone }, 'Hello');
  expect(await received()).toEqual(['Hi Omar']);
});

test('a send is held while an SMS customer is opted out', async () => {
  const { gateway, maria, enrol, received } = await startFlowDesk('sms');
  await gateway.write('Maria', 'STOP');
  await enrol([send('one')]);
  expect(await maria.status()).toMatchObject({ state: 'held', holdReason: 'optedOut' });

  await gateway.write('Maria', 'START');
  expect(await received()).toEqual(['one']);
});

test('a flow that is switched off holds its subscribers and takes no new ones', async () => {
  const { admin, maria, enrol, editFlow, received } = await startFlowDesk();
  const flow = await enrol([wait(HOUR), send('one')]);
  await editFlow(flow.id, { active: false });

  expect(await received(at('12:00'))).toEqual([]);
  expect(await maria.status()).toMatchObject({ state: 'held', holdReason: 'flowOff' });
  const omar = subscriber(admin, (await contactBook(admin).create('Omar')).id);
  await expect(omar.subscribe(flow.id)).rejects.toThrow('switched off');
  await editFlow(flow.id, { active: true });
  expect(await received()).toEqual(['one']);
});

test('a workspace that suspends its flows holds them until it resumes', async () => {
  const { admin, maria, enrol, received } = await startFlowDesk();
  await admin.call(endpoints.updateWorkspace, { body: { flowsSuspended: true } });
  await enrol([send('one')]);

  expect([await received(at('12:00')), (await maria.status()).holdReason]).toEqual([[], 'suspended']);
  await admin.call(endpoints.updateWorkspace, { body: { flowsSuspended: false } });
  expect(await received()).toEqual(['one']);
});

test('suspending flows and letting them run again tell open Contact screens, also in the middle of a wait', async () => {
  const { admin, conversation, enrol } = await startFlowDesk();
  await enrol([wait(HOUR), send('one')]);

  for (const flowsSuspended of [true, false]) {
    const socket = await admin.connect();
    await admin.call(endpoints.updateWorkspace, { body: { flowsSuspended } });
    expect(await socket.waitFor('subscriptions.changed')).toMatchObject({ contactId: conversation.contactId });
  }
});
