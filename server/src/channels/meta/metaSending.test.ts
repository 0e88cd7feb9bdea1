import { endpoints } from '@live-chat-crm/contract';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../clock';
import { subscriber } from '../../flows/testing/flowDesk';
import { eventually } from '../../testing/eventually';
import { noisyPng } from '../testing/pictures';
import { allMessages, allTexts, waitForMessage } from '../testing/threads';
import { ACCOUNT_IDS, graphError } from './testing/graphStandIn';
import { startMeta } from './testing/startMeta';
import { SCOPED_ID, whatsappBody } from './testing/webhooks';

const echoOf = (type: 'messenger' | 'instagram', message: object) => ({
  sender: { id: ACCOUNT_IDS[type] },
  recipient: { id: SCOPED_ID },
  message: { is_echo: true, ...message },
});

describe("a provider's limits", () => {
  test('a long text goes in parts, and Retry sends only those that are missing', async () => {
    const { admin, graph, open } = await startMeta('instagram');
    const id = await open();
    const text = 'Привет 👩🏽‍💻 '.repeat(100);
    graph.intercept = ({ body }) => (body.message && graph.sent.length === 1 ? graphError(551) : undefined);
    const message = await admin.waitForStatus(await admin.send(id, text), 'failed');

    graph.intercept = () => undefined;
    await admin.call(endpoints.retryMessage, { params: { id, messageId: message.id } });
    await admin.waitForStatus(message, 'sent');
    expect(graph.sent).toHaveLength(3);
    expect(graph.sent.map((part) => part.text).join('')).toBe(text);
  });

  test('WhatsApp gets a large image shrunk, and a long caption as a text of its own', async () => {
    const { admin, graph, open } = await startMeta('whatsapp');
    const attachmentId = await admin.upload(await noisyPng(1400));
    await admin.waitForStatus(await admin.send(await open(), 'x'.repeat(1025), { attachmentId }), 'sent');

    expect(graph.sent.map(({ text, image }) => [text.length, Boolean(image)])).toEqual([
      [0, true],
      [1025, false],
    ]);
  });

  test('with Human Agent, a reply after 24 hours is tagged', async () => {
    const { server, admin, graph, open } = await startMeta('messenger', { humanAgent: true });
    const id = await open();
    await admin.waitForStatus(await admin.send(id, 'Early'), 'sent');
    server.clock.advance(DAY + HOUR);
    await admin.waitForStatus(await admin.send(id, 'Late'), 'sent');

    expect(graph.callsTo('/messages').map(({ body }) => body.tag)).toEqual([undefined, 'HUMAN_AGENT']);
  });
});

test('a send that a crash left in the air is not repeated: a person decides', async () => {
  const { server, admin, graph, open } = await startMeta('whatsapp', {}, { at: new Date().toISOString() });
  const { database } = server.services;
  graph.behaviour = 'down';
  const message = await admin.send(await open(), 'In the air');
  // Marks it as leaving, which is all that a killed process would have stored.
  await eventually(() =>
    database.write(admin.user.workspaceId, ({ db, now }) =>
      db.updateTable('messages').set({ claimedAt: now }).where('attempts', '=', 1).returning('id').executeTakeFirst(),
    ),
  );
  graph.behaviour = 'working';
  await server.restart();
  server.clock.advance(HOUR);

  expect((await admin.waitForStatus(message, 'failed')).failureReason).toBe('Delivery unconfirmed');
  expect(graph.sent).toEqual([]);
});

describe('receipts', () => {
  test("one that beats the send's answer counts, and a status never goes back", async () => {
    const { admin, graph, open, post } = await startMeta('whatsapp');
    const report = (status: string) => post(whatsappBody({ statuses: [{ id: 'sent.0', status }] }));
    graph.intercept = ({ body }) => (body.text ? report('delivered').then(() => undefined) : undefined);
    await admin.waitForStatus(await admin.send(await open(), 'Quick'), 'delivered');

    await report('sent');
    await report('failed');
    expect(await waitForMessage(admin, 'Quick')).toMatchObject({ status: 'delivered', failureReason: null });
  });

  test('a failure after acceptance says why, and its redelivery does not fail the Retry', async () => {
    const { admin, graph, open, post } = await startMeta('whatsapp');
    const id = await open();
    const message = await admin.waitForStatus(await admin.send(id, 'Offer'), 'sent');
    const failure = {
      id: 'sent.0',
      status: 'failed',
      errors: [{ code: 131026 }],
      biz_opaque_callback_data: graph.sent[0]!.ref,
    };
    await post(whatsappBody({ statuses: [failure] }));
    expect((await admin.waitForStatus(message, 'failed')).failureReason).toContain('cannot be reached');

    await admin.call(endpoints.retryMessage, { params: { id, messageId: message.id } });
    await admin.waitForStatus(message, 'sent');
    await post(whatsappBody({ statuses: [failure] }));
    expect(await waitForMessage(admin, 'Offer')).toMatchObject({ status: 'sent' });
    expect(graph.sent).toHaveLength(2);
  });

  test('one settles a send that got no answer', async () => {
    const { server, admin, graph, open, post } = await startMeta('whatsapp');
    graph.behaviour = 'silent';
    const message = await admin.send(await open(), 'Unanswered');
    const { id, ref } = await eventually(() => graph.sent[0]);
    server.config.sendGraceMs = 0;
    await server.restart();
    await admin.waitForStatus(message, 'failed');

    await post(whatsappBody({ statuses: [{ id, status: 'delivered', biz_opaque_callback_data: ref }] }));
    expect(await waitForMessage(admin, 'Unanswered')).toMatchObject({ status: 'delivered', failureReason: null });
  });

  test('a watermark covers what was sent before it, and nothing after', async () => {
    const { server, admin, open, deliver } = await startMeta('messenger');
    const id = await open();
    await admin.waitForStatus(await admin.send(id, 'Before'), 'sent');
    const watermark = server.clock.now();
    server.clock.advance(HOUR);
    await admin.waitForStatus(await admin.send(id, 'After'), 'sent');
    await deliver({ read: { watermark } });

    expect((await allMessages(admin)).slice(1).map(({ status }) => status)).toEqual(['delivered', 'sent']);
  });

  test('on Instagram, reading the last message covers those before it', async () => {
    const { server, admin, open, deliver } = await startMeta('instagram');
    const id = await open();
    await admin.send(id, 'First');
    await admin.waitForStatus(await admin.send(id, 'Last'), 'sent');
    await deliver({ timestamp: server.clock.now(), read: { mid: 'sent.1' } });

    expect((await allMessages(admin)).slice(1).map(({ status }) => status)).toEqual(['delivered', 'delivered']);
  });
});

describe('echoes', () => {
  test.each(['messenger', 'instagram'] as const)(
    'on %s, those of our own sends add nothing, early or late',
    async (type) => {
      const { server, admin, graph, open, deliver } = await startMeta(type);
      const echo = (metadata?: string) => deliver(echoOf(type, { mid: 'sent.0', text: 'Ours', metadata }));
      graph.intercept = ({ body }) => body.message && echo(body.message.metadata).then(() => undefined);
      await admin.waitForStatus(await admin.send(await open(), 'Ours'), 'sent');
      await echo();

      server.clock.advance(HOUR);
      await expect
        .poll(() => server.services.database.read.selectFrom('channelJobs').select('id').execute())
        .toEqual([]);
      expect(await allTexts(admin)).toEqual(['Hello', 'Ours']);
    },
  );

  test('on Instagram, one with the same words confirms an unconfirmed send, and no other does', async () => {
    const { admin, graph, open, deliver } = await startMeta('instagram');
    graph.intercept = ({ body }) => body.message && { status: 504, json: {} };
    const message = await admin.waitForStatus(await admin.send(await open(), 'Ours'), 'failed');
    expect(message.failureReason).toBe('Delivery unconfirmed');

    await deliver(echoOf('instagram', { mid: 'theirs', text: 'From the app' }));
    expect(await waitForMessage(admin, 'Ours')).toMatchObject({ status: 'failed' });
    const echo = echoOf('instagram', { mid: 'ours', text: 'Ours' });
    await deliver(echo, echo, echoOf('instagram', { mid: 'typed again', text: 'Ours' }));
    expect((await allMessages(admin)).slice(1)).toMatchObject([
      { id: message.id, status: 'sent', failureReason: null },
      { text: 'From the app' },
      { text: 'Ours', senderUserId: null },
    ]);
  });

  test('one stops the retry of a send that Instagram passed on while it answered with an error', async () => {
    const { admin, graph, open, deliver } = await startMeta('instagram', {}, { at: new Date().toISOString() });
    graph.behaviour = 'down';
    const message = await admin.send(await open(), 'Ours');
    await eventually(() => graph.callsTo('/messages').length > 0);
    await deliver(echoOf('instagram', { mid: 'ours', text: 'Ours' }));

    await admin.waitForStatus(message, 'sent');
    expect(await allTexts(admin)).toEqual(['Hello', 'Ours']);
  });

  test('a contact that one made starts the flows for new contacts when they first write', async () => {
    const { server, admin, graph, open, deliver } = await startMeta('instagram');
    const steps = [{ type: 'send' as const, text: 'Welcome' }];
    const body = { name: 'Welcome', steps, trigger: { type: 'newContact' as const }, stopOnReply: true };
    await admin.call(endpoints.createFlow, { body });
    await deliver(echoOf('instagram', { mid: 'theirs', text: 'Thanks for the follow' }));
    const flows = subscriber(admin, (await admin.inbox())[0]!.contactId);
    expect(await flows.list()).toEqual([]);

    await open();
    expect(await flows.list()).toMatchObject([{ finishReason: null }]);
    server.clock.advance(HOUR);
    await expect.poll(() => graph.sent).toMatchObject([{ text: 'Welcome' }]);
  });

  test("a reply typed in Meta's app during one of our sends is kept, as outbound", async () => {
    const { server, admin, graph, open, deliver } = await startMeta('instagram');
    graph.intercept = ({ body }) =>
      body.message && deliver(echoOf('instagram', { mid: 'theirs', text: 'From the app' })).then(() => undefined);
    await admin.waitForStatus(await admin.send(await open(), 'Ours'), 'sent');
    server.clock.advance(HOUR);

    expect(await waitForMessage(admin, 'From the app')).toMatchObject({ direction: 'out', senderUserId: null });
    expect(await admin.inbox()).toMatchObject([{ unreadCount: 1 }]);
  });
});
