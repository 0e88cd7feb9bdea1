import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { subscriber } from '../flows/testing/flowDesk';
import { startTestServer } from '../testing/startTestServer';
import { insertContact } from './contacts';
import { addTag } from './tagging';
import { deleteTag, requireTag } from './tags';
import { contactBook } from './testing/contactBook';

async function start() {
  const server = await startTestServer();
  const agent = await server.addMember('Bea');
  const conversation = await (await server.addGateway()).open('Maria', 'Hello');
  return { server, agent, conversation, params: { id: conversation.contactId }, book: contactBook(agent) };
}

test('Acceptance check 8: tag and flow management', async () => {
  const { server, agent, params, book } = await start();
  const tag = await book.createTag('hot-lead');
  const onboarding = (await agent.call(endpoints.listFlows)).items.find(({ name }) => name === 'Onboarding')!;
  await book.tag(params.id, tag.id);
  await subscriber(agent, params.id).subscribe(onboarding.id);

  await server.restart();

  expect((await book.read(params.id)).tagIds).toEqual([tag.id]);
  expect(await subscriber(agent, params.id).list()).toMatchObject([{ flowName: 'Onboarding', state: 'running' }]);
  expect((await agent.attempt(endpoints.tagContact, { params, body: { tagId: tag.id } })).status).toBe(409);
});

test('two agents who create and add one tag at once end with one tag, added once', async () => {
  const { server, agent, params, book } = await start();

  const created = await Promise.all([
    agent.attempt(endpoints.createTag, { body: { name: 'Hot-Lead' } }),
    server.admin.attempt(endpoints.createTag, { body: { name: ' hot-lead ' } }),
  ]);
  const [won, lost] = created.sort((first, second) => first.status - second.status);
  const added = await Promise.all(
    [agent, server.admin].map((client) =>
      client.attempt(endpoints.tagContact, { params, body: { tagId: won.body.id } }),
    ),
  );

  expect([won.status, lost.status, lost.body.tag]).toEqual([200, 409, won.body]);
  expect(added.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(Object.values(await book.tagCounts())).toEqual([1]);
});

test('adding and removing a tag reaches the inbox row, its search and the count', async () => {
  const { agent, conversation, params, book } = await start();
  const socket = await agent.connect();
  const tag = await book.createTag('vip');

  await book.tag(params.id, tag.id);
  await socket.waitFor('conversation.updated', (frame) => frame.conversation.tagIds.includes(tag.id));
  expect(await agent.inbox({ q: 'VIP' })).toMatchObject([{ id: conversation.id }]);

  const untag = () => agent.call(endpoints.untagContact, { params: { ...params, tagId: tag.id } });
  expect([(await untag()).tagIds, (await untag()).tagIds]).toEqual([[], []]);
  expect(await agent.inbox({ q: 'VIP' })).toEqual([]);
  expect(await book.tagCounts()).toEqual({ vip: 0 });
});

test("a tag can be renamed, also in case alone, but not to another's name", async () => {
  const { agent, book } = await start();
  const [tag, other] = [await book.createTag('vip'), await book.createTag('Partner')];
  const socket = await agent.connect();
  const update = (body: object) => agent.attempt(endpoints.updateTag, { params: { id: tag.id }, body });

  expect((await update({ name: 'VIP' })).body).toEqual({ ...tag, name: 'VIP' });
  expect((await socket.waitFor('tag.updated')).tag.name).toBe('VIP');
  expect((await update({ color: '#ABC' })).body).toEqual({ ...tag, name: 'VIP', color: '#abc' });
  expect((await update({ name: 'partner' })).status).toBe(409);
  expect((await update({ name: 'x'.repeat(41) })).status).toBe(400);
  expect(other.color).not.toBe(tag.color);
});

test('deleting a tag takes it off every contact and inbox row, and tells the phones', async () => {
  const { agent, conversation, params, book } = await start();
  const [doomed, kept] = [await book.createTag('old'), await book.createTag('kept')];
  for (const tag of [doomed, kept]) await book.tag(params.id, tag.id);
  await book.tag((await book.create('Omar')).id, doomed.id);
  expect(await book.tagCounts()).toEqual({ kept: 1, old: 2 });
  const socket = await agent.connect();

  await agent.call(endpoints.deleteTag, { params: { id: doomed.id } });

  expect((await socket.waitFor('tag.removed')).tagId).toBe(doomed.id);
  expect((await book.read(params.id)).tagIds).toEqual([kept.id]);
  expect((await agent.conversation(conversation.id)).tagIds).toEqual([kept.id]);
  expect(await book.tagCounts()).toEqual({ kept: 1 });
});

test('other writes get their turn while a tag leaves many contacts', async () => {
  const { server, agent, book } = await start();
  const { database } = server.services;
  const { id, workspaceId } = await book.createTag('old');
  await database.write(workspaceId, async (tx) => {
    for (let index = 0; index < 260; index += 1)
      await addTag(tx, await insertContact(tx, { name: `Lead ${index}`, nameSource: 'agent' }), id);
  });

  const deleted = deleteTag(database, workspaceId, id);
  const meanwhile = await database.write(workspaceId, (tx) => requireTag(tx, id), 'tagDeletion');
  await deleted;

  expect(meanwhile.contactCount).toBe(10);
  expect(await book.tagCounts()).toEqual({});
  expect((await agent.call(endpoints.listContacts)).items.flatMap(({ tagIds }) => tagIds)).toEqual([]);
});

test('tags are listed by name, a page at a time', async () => {
  const { agent, book } = await start();
  for (const name of ['c', 'B', 'a']) await book.createTag(name);
  const first = await agent.call(endpoints.listTags, { query: { limit: 2 } });
  const second = await agent.call(endpoints.listTags, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['a', 'B', 'c']);
});
