import { expect, test } from 'vitest';
import { waitForMessage } from '../../testing/threads';
import { startMeta } from '../testing/startMeta';
import { NUMBER, whatsappBody, whatsappMessage } from '../testing/webhooks';

const NEW_NUMBER = '12025550199';
const secondsAgo = (seconds: number) => String(Math.floor(Date.now() / 1000) - seconds);

async function start() {
  const meta = await startMeta('whatsapp');
  const { admin, graph, deliver } = meta;
  return {
    ...meta,
    async write(text: string, from: string | undefined, from_user_id?: string, timestamp = secondsAgo(0)) {
      await deliver(whatsappMessage(text, { from, from_user_id, timestamp }));
      return admin.conversation((await waitForMessage(admin, text)).conversationId);
    },
    /** Sends a reply, and returns whom WhatsApp was told to give it to. */
    async replyGoesTo({ id }: { id: string }) {
      await admin.waitForStatus(await admin.send(id, 'Reply'), 'sent');
      return graph.sent.at(-1)!.to;
    },
  };
}

test('both spellings of a number are one person, who is answered at the last one', async () => {
  const { write, replyGoesTo } = await start();
  for (const [first, second] of [
    ['5531988880101', '553188880101'],
    ['525512345678', '5215512345678'],
    ['5491123456789', '541123456789'],
  ] as const) {
    const conversation = await write(`From ${first}`, first);
    expect((await write(`From ${second}`, second)).id).toBe(conversation.id);
    expect(await replyGoesTo(conversation)).toBe(second);
  }
  const landline = await write('Landline', '553133330101');
  expect((await write('Mobile', '5531933330101')).id).not.toBe(landline.id);
});

test('people with an empty number are told apart, and answered by user id', async () => {
  const { write, replyGoesTo } = await start();
  const first = await write('First', '', 'BE.1');
  const second = await write('Second', '', 'BE.2');

  expect(first.contactPhone).toBeNull();
  expect([await replyGoesTo(first), await replyGoesTo(second)]).toEqual(['BE.1', 'BE.2']);
  expect(await write('Now with a number', NUMBER, 'BE.1')).toMatchObject({ id: first.id, contactPhone: `+${NUMBER}` });
});

test('a recycled number is a new person, and gets nothing that is meant for its old owner', async () => {
  const { write, replyGoesTo } = await start();
  const old = await write('Old owner', NUMBER, 'US.1', secondsAgo(60));
  const fresh = await write('New owner', NUMBER, 'US.2');
  expect(fresh.contactId).not.toBe(old.contactId);

  expect((await write('Late from the old owner', NUMBER, 'US.1', secondsAgo(50))).id).toBe(old.id);
  expect((await write('Number alone', NUMBER)).id).toBe(fresh.id);
  expect([await replyGoesTo(old), await replyGoesTo(fresh)]).toEqual(['US.1', NUMBER]);
});

test('a customer who changes number keeps their conversation, and leaves the old number behind', async () => {
  const { admin, deliver, write, replyGoesTo } = await start();
  const before = await write('Before', NUMBER, 'US.1');
  const system = { type: 'user_changed_number', wa_id: NEW_NUMBER, user_id: 'US.2', previous_user_id: 'US.1' };
  const notice = whatsappMessage({ type: 'system', system });
  await deliver(notice, notice);

  expect(await admin.inbox()).toMatchObject([{ id: before.id, unreadCount: 1, contactPhone: `+${NEW_NUMBER}` }]);
  expect((await write('After', NEW_NUMBER, 'US.2')).id).toBe(before.id);
  expect((await write('Late', NUMBER, 'US.1')).id).toBe(before.id);
  expect(await replyGoesTo(before)).toBe(NEW_NUMBER);
  expect((await write('A stranger', NUMBER)).contactId).not.toBe(before.contactId);
});

test('a new user id is followed with or without a number, and news of a stranger adds nothing', async () => {
  const { admin, deliver, write, replyGoesTo } = await start();
  const change = (previous_user_id: string, user_id: string, from?: string) =>
    deliver(
      whatsappMessage(
        { type: 'system', system: { type: 'user_changed_user_id', user_id, previous_user_id } },
        { from },
      ),
    );
  const hidden = await write('Hidden', undefined, 'BE.1');
  const shown = await write('Shown', NUMBER, 'US.1');
  await change('BE.1', 'BE.2');
  await change('US.1', 'US.2', NUMBER);
  await change('FR.1', 'FR.2');

  expect(await replyGoesTo(hidden)).toBe('BE.2');
  expect((await write('Shown again', NUMBER, 'US.2')).id).toBe(shown.id);
  expect(await admin.inbox()).toHaveLength(2);
});

test('a name is found under either spelling, and never taken from another sender', async () => {
  const { admin, post } = await start();
  const contacts = [{ wa_id: '553188880101', profile: { name: 'Iara' } }];
  await post(
    whatsappBody({ contacts, messages: [whatsappMessage('Olá', { from: '5531988880101' }), whatsappMessage('Hi')] }),
  );

  expect((await admin.inbox()).map(({ contactName }) => contactName)).toEqual([`+${NUMBER}`, 'Iara']);
});
