import { endpoints, type Message } from '@live-chat-crm/contract';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../clock';
import { eventually } from '../../testing/eventually';
import { UNCONFIRMED_NOTICE } from '../outbound/outbox';
import { download, plainPng } from './pictures';
import type { Adapter } from './providerStandIn';
import { allTexts, waitForMessage } from './threads';

const AWKWARD_TEXT = 'Olá <b>order_42</b> & "Привет" 你好 👩🏽‍💻\nsecond line';

/** Starts the adapter, and has customer 1 write. */
async function converse(adapter: Adapter) {
  const { server, provider } = await adapter.start();
  const { admin } = server;
  await provider.write(1, 'Hello', 1);
  const { conversationId } = await waitForMessage(admin, 'Hello');
  return {
    server,
    provider,
    admin,
    conversationId,
    receivedTexts: async () => (await provider.received()).map(({ text }) => text),
    retry: ({ id }: Message) => admin.call(endpoints.retryMessage, { params: { id: conversationId, messageId: id } }),
    /** Where there is no provider, a message can be delivered as soon as it is sent. */
    waitUntilSent: ({ id }: Message) =>
      waitForMessage(admin, (message) => message.id === id && ['sent', 'delivered'].includes(message.status)),
  };
}

function inboundTests(adapter: Adapter) {
  test('in: each customer gets a conversation, and the text is unchanged', async () => {
    const { admin, provider, conversationId } = await converse(adapter);
    await provider.write(2, AWKWARD_TEXT, 2);

    const message = await waitForMessage(admin, AWKWARD_TEXT);
    expect(message.direction).toBe('in');
    expect(message.conversationId).not.toBe(conversationId);
    expect((await admin.inbox()).map(({ unreadCount }) => unreadCount)).toEqual([1, 1]);
  });

  test('duplicate: a repeat is known by its id, never by its text', async () => {
    const { admin, provider } = await converse(adapter);
    if (adapter.can.inboundIds) await provider.write(1, 'Hello', 1);
    await provider.write(1, 'Hello', 2);
    await provider.write(1, 'Last', 3);

    await waitForMessage(admin, 'Last');
    expect(await allTexts(admin)).toEqual(['Hello', 'Hello', 'Last']);
  });

  test('20 at once from a new sender make one contact and one conversation', async () => {
    const { server, provider } = await adapter.start();
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    await Promise.all(texts.map((text, index) => provider.write(1, text, index + 1)));

    await expect.poll(async () => (await allTexts(server.admin)).sort()).toEqual(texts.toSorted());
    expect(await server.admin.inbox()).toMatchObject([{ unreadCount: 20 }]);
    expect(await server.services.database.read.selectFrom('contacts').select('id').execute()).toHaveLength(1);
  });

  if (adapter.can.inboundImages)
    test('image in: it is stored and served', async () => {
      const { admin, provider } = await converse(adapter);
      const png = await plainPng();
      await provider.writeImage!(1, png, 2);

      const message = await waitForMessage(admin, ({ attachmentUrl }) => attachmentUrl);
      expect(message.text).toBe('[Photo]');
      expect(message.attachment).toMatchObject({ kind: 'image', state: 'ready', width: 40, height: 30 });
      expect(await download(message.attachmentUrl!)).toEqual(png);
    });
}

function outboundTests(adapter: Adapter) {
  test('out: replies reach the right customer, unchanged and in order', async () => {
    const { admin, provider, conversationId, waitUntilSent } = await converse(adapter);
    await provider.write(2, 'Me too', 2);
    const other = await waitForMessage(admin, 'Me too');

    const texts = ['One', AWKWARD_TEXT, 'Three'];
    const replies = [];
    for (const text of texts) replies.push(await admin.send(conversationId, text));
    replies.push(await admin.send(other.conversationId, 'For the other'));
    for (const reply of replies) await waitUntilSent(reply);

    const textsFor = async (wanted: number) =>
      (await provider.received()).filter(({ customer }) => customer === wanted).map(({ text }) => text);
    await expect.poll(() => textsFor(1)).toEqual(texts);
    await expect.poll(() => textsFor(2)).toEqual(['For the other']);
  });

  test('image out: the customer gets it with its text', async () => {
    const { admin, provider, conversationId, receivedTexts, waitUntilSent } = await converse(adapter);
    const png = await plainPng();
    await waitUntilSent(await admin.send(conversationId, 'Our new colour', { attachmentId: await admin.upload(png) }));

    await expect.poll(async () => (await receivedTexts()).join('')).toContain('Our new colour');
    const images =
      adapter.can.outboundImages === 'link'
        ? [await download(/http\S+/.exec((await receivedTexts()).join(''))![0])]
        : (await provider.received()).flatMap(({ image }) => (image ? [image] : []));
    expect(images).toEqual([png]);
  });

  if (adapter.can.receipts)
    test('receipt: the message becomes delivered, and nothing is added', async () => {
      const { admin, provider, conversationId, waitUntilSent } = await converse(adapter);
      const reply = await waitUntilSent(await admin.send(conversationId, 'On its way'));
      await provider.confirmDelivery!();

      await admin.waitForStatus(reply, 'delivered');
      expect(await allTexts(admin)).toEqual(['Hello', 'On its way']);
    });
}

function faultTests(adapter: Adapter) {
  test('refusal: the message fails with a reason, holds up no other, and Retry sends it once', async () => {
    const { admin, provider, conversationId, receivedTexts, retry, waitUntilSent } = await converse(adapter);
    provider.behave!('refusing');
    const refused = await admin.waitForStatus(await admin.send(conversationId, 'Refused'), 'failed');
    expect(refused.failureReason).toMatch(/\w+ \w+/);
    expect(provider.attempts!()).toBe(1);
    expect((await admin.call(endpoints.listChannels)).items.filter(({ status }) => status === 'error')).toEqual([]);

    provider.behave!('working');
    await waitUntilSent(await admin.send(conversationId, 'Next'));
    await Promise.all([retry(refused), retry(refused)]);
    await waitUntilSent(refused);
    expect(await receivedTexts()).toEqual(['Next', 'Refused']);
  });

  test('outage and recovery: messages wait, then go once each and in order', async () => {
    const { server, admin, provider, conversationId, receivedTexts, waitUntilSent } = await converse(adapter);
    provider.behave!('down');
    const first = await admin.send(conversationId, 'First');
    const second = await admin.send(conversationId, 'Second');
    await eventually(() => {
      server.clock.advance(MINUTE / 30);
      return provider.attempts!() >= 2;
    });
    await admin.waitForStatus(first, 'sending');

    provider.behave!('working');
    await eventually(async () => {
      server.clock.advance(MINUTE / 30);
      return (await receivedTexts()).length >= 2;
    });
    await waitUntilSent(second);
    expect(await receivedTexts()).toEqual(['First', 'Second']);
  });

  test('restart in mid-send: nothing is doubled, and what was queued goes', async () => {
    const { server, admin, provider, conversationId, receivedTexts, waitUntilSent } = await converse(adapter);
    provider.behave!('silent');
    const unanswered = await admin.send(conversationId, 'Unanswered');
    const queued = await admin.send(conversationId, 'Queued');
    await expect.poll(receivedTexts).toEqual(['Unanswered']);

    server.config.sendGraceMs = 0;
    await server.halt();
    provider.behave!('working');
    await server.resume();
    server.clock.advance(MINUTE);

    await waitUntilSent(queued);
    expect(await receivedTexts()).toEqual(['Unanswered', 'Queued']);
    expect(await waitForMessage(admin, ({ id }) => id === unanswered.id)).toMatchObject(
      adapter.can.idempotent ? { status: 'sent' } : { status: 'failed', failureReason: UNCONFIRMED_NOTICE },
    );
  });
}

/** What every transport must do, whatever its provider. */
export function describeAdapter(name: string, adapter: Adapter) {
  describe(`${name} passes the shared suite`, () => {
    inboundTests(adapter);
    outboundTests(adapter);
    if (adapter.can.faults) return faultTests(adapter);

    test('restart: a reply accepted just before it arrives once', async () => {
      const { server, admin, conversationId, receivedTexts, waitUntilSent } = await converse(adapter);
      const reply = await admin.send(conversationId, 'Just in time');
      await server.restart();

      await waitUntilSent(reply);
      await expect.poll(receivedTexts).toEqual(['Just in time']);
    });
  });
}
