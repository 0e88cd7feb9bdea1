import { CONTACT_CHANGED_NOTICE, contactConflictSchema, endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';
import { contactBook } from './testing/contactBook';

async function start() {
  const server = await startTestServer({ at: '2030-03-04T10:00:00Z' });
  return { server, admin: server.admin, book: contactBook(server.admin) };
}

test('Acceptance check 9: invalid email', async () => {
  const { book } = await start();
  const contact = await book.create('Maria');

  const { status, body } = await book.trySave(contact, { email: 'abc@', company: 'Acme' });

  expect([status, body.error.fields]).toEqual([400, { email: 'Enter a valid email address' }]);
  expect(await book.read(contact.id)).toEqual(contact);
});

test('a save cleans what was typed, leaves other fields alone, and reaches open screens and inbox rows', async () => {
  const { server, admin, book } = await start();
  const { contactId, id } = await (await server.addGateway()).open('maria_99', 'Hello');
  await book.edit(contactId, { company: 'Acme', notes: 'Call on Monday' });
  const socket = await (await server.addMember('Bea')).connect();

  const saved = await book.edit(contactId, { name: ' María ', phone: '+44 (0)20 7946-0958', notes: '' });

  expect(saved).toMatchObject({ name: 'María', phone: '+442079460958', company: 'Acme', notes: null });
  expect((await socket.waitFor('contact.updated')).contact).toEqual(saved);
  expect(await admin.inbox({ q: 'maria' })).toMatchObject([{ id, contactName: 'María' }]);
});

test('of two saves from one version, one gets the fresh values, and saving again keeps both edits', async () => {
  const { server, book } = await start();
  const teammate = contactBook(await server.addMember('Bea'));
  const opened = await book.create('Maria');
  const edits = [{ company: 'Acme' }, { email: 'maria@example.com' }];

  const replies = await Promise.all([book.trySave(opened, edits[0]!), teammate.trySave(opened, edits[1]!)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const loser = replies.findIndex(({ status }) => status === 409);
  const { error, contact } = contactConflictSchema.parse(replies[loser]!.body);
  expect(error).toEqual({ code: 'contact_changed', message: CONTACT_CHANGED_NOTICE });
  expect(contact).toEqual(replies[1 - loser]!.body);
  expect((await book.trySave(contact, edits[loser]!)).body).toMatchObject({ ...edits[0], ...edits[1] });
});

test('a tag raises the revision, and does not spoil a save that is being typed', async () => {
  const { book } = await start();
  const opened = await book.create('Maria');

  const tagged = await book.tag(opened.id, (await book.createTag('vip')).id);

  expect(tagged.revision).toBeGreaterThan(opened.revision);
  expect((await book.trySave(opened, { company: 'Acme' })).body).toMatchObject({ tagIds: tagged.tagIds });
});

test('field names are suggested, the most used first, for as long as a contact has them', async () => {
  const { book } = await start();
  const first = await book.create('Maria', { customFields: { Budget: '5k', Plan: 'Pro' } });
  await book.create('Omar', { customFields: { Plan: 'Free' } });
  expect(await book.fieldNames()).toEqual(['Plan', 'Budget']);

  const renamed = await book.edit(first.id, { customFields: { Spend: '5k' } });

  expect(renamed.customFields).toEqual({ Spend: '5k' });
  expect(await book.fieldNames()).toEqual(['Plan', 'Spend']);
});

test("another workspace's contacts, tags and field names are out of reach", async () => {
  const { server, book } = await start();
  const contact = await book.create('Maria', { customFields: { Plan: 'Pro' } });
  const tag = await book.createTag('vip');
  await book.tag(contact.id, tag.id);
  const stranger = await server.addWorkspace();
  const theirs = contactBook(stranger);
  const own = { id: (await theirs.create('Own')).id };

  const replies = await Promise.all([
    stranger.attempt(endpoints.getContact, { params: { id: contact.id } }),
    theirs.trySave(contact, { name: 'Taken' }),
    stranger.attempt(endpoints.tagContact, { params: own, body: { tagId: tag.id } }),
    stranger.attempt(endpoints.deleteTag, { params: { id: tag.id } }),
    stranger.attempt(endpoints.mergeContacts, { params: own, body: { sourceId: contact.id } }),
    stranger.attempt(endpoints.listSubscriptions, { params: { id: contact.id } }),
  ]);

  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  expect([await theirs.names(), await theirs.names({ tagId: tag.id })]).toEqual([['Own'], []]);
  expect([await theirs.fieldNames(), await theirs.tagCounts()]).toEqual([[], {}]);
});

test("creating a contact again under the client's id returns the first, and only in its own workspace", async () => {
  const { server, admin, book } = await start();
  const id = crypto.randomUUID();

  const [first, second] = await Promise.all([book.create('Maria', { id }), book.create('Maria', { id })]);

  expect([first.id, second]).toEqual([id, first]);
  expect(await book.create('María', { id: id.toUpperCase() })).toEqual(first);
  expect(await book.names()).toEqual(['Maria']);
  await expect(contactBook(await server.addWorkspace()).create('Eve', { id })).rejects.toThrow('This id is taken');
  expect((await admin.attempt(endpoints.createContact, { body: { id: 'field-names', name: 'Eve' } })).status).toBe(400);
});
