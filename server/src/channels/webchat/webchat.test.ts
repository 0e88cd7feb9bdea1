import { randomUUID } from 'node:crypto';
import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { findMessage } from '../../inbox/messages';
import { queueMessage } from '../../inbox/sending';
import { readConversation } from '../../inbox/conversations';
import { startTestServer } from '../../testing/startTestServer';
import { ALLOWANCES } from './rateLimits';
import { startWebchat } from './testing/startWebchat';
import { TestVisitor } from './testing/testVisitor';
import { MOST_SOCKETS } from './visitorSockets';

test('a visitor who only looks leaves no contact, and gets no socket', async () => {
  const { admin, newVisitor } = await startWebchat();
  const visitor = newVisitor();
  expect((await visitor.api.request('GET', '/profile')).body).toMatchObject({ businessName: 'Acme' });
  expect(await visitor.thread()).toEqual([]);
  expect((await visitor.api.request('POST', '/details', { name: 'Eve' })).status).toBe(404);
  expect((await visitor.listen()).changes).toBe(0);
  expect((await admin.call(endpoints.listContacts)).items).toEqual([]);
});

test("a visitor sees nothing of the team's notes, ids, emails or flows, nor a message that has not left", async () => {
  const { server, admin, openChat } = await startWebchat();
  const { visitor, conversationId: id } = await openChat();
  await admin.assign(id, admin.user.id);
  await admin.request('POST', `/conversations/${id}/notes`, { id: randomUUID(), text: 'A hard bargainer' });
  await admin.waitForStatus(await admin.send(id, 'Welcome'), 'sent');
  await server.services.database.write(admin.user.workspaceId, async (tx) => {
    for (const [text, status] of [
      ['Left', 'sent'],
      ['Queued', 'sending'],
    ] as const) {
      const draft = { direction: 'bot', text, senderName: 'Cold leads' } as const;
      const { message } = await queueMessage(tx, await readConversation(tx.db, id), draft);
      await tx.db.updateTable('messages').set({ status, nextAttemptAt: null }).where('id', '=', message.id).execute();
    }
  });

  expect((await admin.thread(id)).map(({ text }) => text)).toContain('A hard bargainer');
  expect(await visitor.thread()).toMatchObject([
    { author: 'visitor', text: 'Hello' },
    { author: 'agent', authorName: 'Ada', text: 'Welcome' },
    { author: 'bot', authorName: null, text: 'Left' },
  ]);
  const seen = JSON.stringify(await visitor.page());
  for (const secret of [admin.user.id, admin.user.email, id, 'translations']) expect(seen).not.toContain(secret);
});

test("one visitor cannot read, confirm or crowd out another's messages, and no secret is stored", async () => {
  const { server, admin, channel, openChat } = await startWebchat();
  const first = await openChat('First');
  const second = await openChat('Second');
  for (const { visitor } of [first, second]) await visitor.write('Same id', 'shared-id');
  const reply = await admin.waitForStatus(await admin.send(first.conversationId, 'Private'), 'sent');
  await second.visitor.confirm([reply.id]);

  expect(await second.visitor.texts()).toEqual(['Second', 'Same id']);
  expect((await second.visitor.page(Buffer.from(`"${reply.id}"`).toString('base64url'))).items).toEqual([]);
  expect((await new TestVisitor(server, channel.id, 'guess').write('Hi')).status).toBe(401);
  const { read } = server.services.database;
  expect(await findMessage(read, reply.id)).toMatchObject({ status: 'sent' });
  for (const table of ['identities', 'conversations', 'messages'] as const)
    expect(JSON.stringify(await read.selectFrom(table).selectAll().execute())).not.toContain(first.visitor.secret);
});

test("a typed email goes on the visitor's own contact, and takes over no other", async () => {
  const { admin, openChat } = await startWebchat();
  const known = await admin.call(endpoints.createContact, { body: { name: 'Mei', email: 'mei@example.com' } });
  const { visitor, contactId } = await openChat();
  const give = (details: object) => visitor.api.request('POST', '/details', details);
  expect((await give({ email: 'abc@' })).body.error.fields).toEqual({ email: 'Enter a valid email address' });
  await give({ name: ' Eve ', email: ' Mei@Example.com ' });

  const contact = (id: string) => admin.call(endpoints.getContact, { params: { id } });
  expect(await contact(contactId)).toMatchObject({ name: 'Eve', email: 'mei@example.com' });
  expect(await contact(known.id)).toEqual(known);
  expect(await admin.inbox()).toMatchObject([{ contactId }]);
});

test('a reply wakes the widget, on PostgreSQL also one that is connected to another node', async () => {
  const { server, admin, channel, openChat } = await startWebchat();
  const { visitor, conversationId } = await openChat();
  const node = server.services.database.shared ? await startTestServer({ env: server.env, skipSetup: true }) : server;
  const tab = new TestVisitor(node, channel.id, visitor.secret);
  const heard = await tab.listen();

  await admin.send(conversationId, 'Live');
  await expect.poll(() => heard.changes).toBeGreaterThan(1);
  expect(await tab.texts()).toEqual(['Hello', 'Live']);
});

test("a visitor's sockets are bounded", async () => {
  const { visitor } = await (await startWebchat()).openChat();
  await Promise.all(Array.from({ length: MOST_SOCKETS.visitor }, () => visitor.listen()));
  expect(await visitor.listen()).toMatchObject({ changes: 0, closeCode: 1013 });
});

test('a flood is refused in a way that another origin can read, and holds up no other visitor', async () => {
  const { server, channel, newVisitor } = await startWebchat();
  const flooder = newVisitor();
  await Promise.all(Array.from({ length: ALLOWANCES.messages.visitor }, () => flooder.write('Again')));
  const { status, headers } = await fetch(`${server.url}/webchat/${channel.id}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${flooder.secret}`, origin: 'https://shop.example' },
  });

  expect([status, headers.get('access-control-allow-origin')]).toEqual([429, '*']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await newVisitor().write('Hello')).status).toBe(204);
});

test('one address cannot start chats without end', async () => {
  const { newVisitor } = await startWebchat();
  const regular = newVisitor();
  await regular.write('Hello');
  const replies = await Promise.all(
    Array.from({ length: ALLOWANCES.newChats.address }, () => newVisitor().write('Hi')),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await regular.write('Still me')).status).toBe(204);
});

test('allowed websites are taken as people paste them, and others are refused', async () => {
  const { server, admin, channel } = await startWebchat();
  const allow = (...allowedOrigins: string[]) =>
    admin.attempt(endpoints.updateChannel, { params: { id: channel.id }, body: { settings: { allowedOrigins } } });
  const statusFor = async (origin: string) =>
    (await fetch(`${server.url}/webchat/${channel.id}/profile`, { headers: { origin } })).status;
  expect((await allow('ftp://shop.example')).body.error.message).toContain('is not a website');
  await allow(' Shop.Example/cart ', '*.brand.example');

  for (const origin of ['https://shop.example', 'https://eu.brand.example', server.url])
    expect(await statusFor(origin)).toBe(200);
  for (const origin of ['http://shop.example', 'https://notbrand.example', 'https://shop.example.other', 'null'])
    expect(await statusFor(origin)).toBe(403);
});
