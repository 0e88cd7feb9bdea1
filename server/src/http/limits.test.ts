import { endpoints, type Endpoint } from '@live-chat-crm/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../db/ids';
import { PASSWORD, type TestServer } from '../testing/testServer';
import { addVisitor, createRecords, startWalk, visit, type Records, type RouteName } from './testing/walk';

// The numbers are written out as docs/limits.md states them, so that a change to the code alone fails here.

let server: TestServer;
let stop: () => Promise<unknown>;
let records: Records;

beforeAll(async () => {
  ({ server, stop } = await startWalk());
  records = await createRecords(server, server.admin, 'Sample');
});
afterAll(() => stop());

const many = <Item>(count: number, make: (index: number) => Item) => Array.from({ length: count }, (_, at) => make(at));
/** Three bytes a character and no repeats, which is the hardest text for an index to hold. */
const text = (length: number) => many(length, (at) => String.fromCodePoint(0x4e00 + ((at * 7919) % 20_000))).join('');
const email = (length: number) => `${text(length - 12)}@example.com`;
const refusal = (status: number, cause: string) => ({
  status,
  body: { error: { message: expect.stringContaining(cause) } },
});

const FIELDS: [RouteName, what: string, limit: number, fieldsOf: (size: number) => object][] = [
  ['sendMessage', 'an SMS', 1600, (size) => ({ id: `sms-${size}`, text: text(size) })],
  ['addNote', 'a note', 4096, (size) => ({ text: text(size) })],
  ['addNote', 'an id', 128, (size) => ({ id: text(size) })],
  ['translateDraft', 'a reply', 4096, (size) => ({ text: text(size) })],
  ['draftReply', 'messages', 1000, (size) => ({ messages: many(size, () => ({ direction: 'in', text: 'Hi' })) })],
  ['createContact', 'a name', 100, (size) => ({ name: text(size), email: email(254), company: text(200) })],
  ['createContact', 'an email', 254, (size) => ({ email: email(size) })],
  ['createContact', 'a company', 200, (size) => ({ company: text(size) })],
  ['createContact', 'notes', 10_000, (size) => ({ notes: text(size) })],
  ['createContact', "a field's name", 60, (size) => ({ customFields: { [text(size)]: 'a' } })],
  ['createContact', "a field's value", 2000, (size) => ({ customFields: { a: text(size) } })],
  [
    'createContact',
    'fields',
    100,
    (size) => ({ customFields: Object.fromEntries(many(size, (at) => [at, text(2000)])) }),
  ],
  ['createTag', 'a name', 40, (size) => ({ name: text(size) })],
  ['createFlow', 'a name', 100, (size) => ({ name: text(size) })],
  ['createFlow', 'a description', 500, (size) => ({ description: text(size) })],
  ['createFlow', 'steps', 100, (size) => ({ steps: many(size, () => ({ type: 'send', text: 'a'.repeat(4096) })) })],
  ['createFlow', 'a text', 4096, (size) => ({ steps: [{ type: 'send', text: text(size) }] })],
  ['createFlow', 'keywords', 50, (size) => ({ trigger: { type: 'keyword', keywords: many(size, String) } })],
  ['createFlow', 'a keyword', 100, (size) => ({ trigger: { type: 'keyword', keywords: [text(size)] } })],
  ['createChannel', 'a name', 100, (size) => ({ label: text(size) })],
  [
    'createChannel',
    'websites',
    100,
    (size) => ({ settings: { allowedOrigins: many(size, (at) => `s${at}.example`) } }),
  ],
  ['createInvite', 'an email', 254, (size) => ({ email: email(size) })],
  ['updateMe', 'a name', 100, (size) => ({ displayName: text(size) })],
  ['updateWorkspace', 'a description', 600, (size) => ({ businessDescription: text(size) })],
  ['registerPushToken', 'a token', 200, (size) => ({ token: text(size) })],
  ['changePassword', 'a password', 256, (size) => ({ password: text(size) })],
  ['listContacts', 'a search', 200, (size) => ({ q: text(size) })],
  ['listConversations', 'a page', 100, (size) => ({ limit: size })],
];

test.each(FIELDS)('%s takes %s of %i, and past that names the limit', async (name, _what, limit, fieldsOf) => {
  expect(await visit(server.admin, name, records, fieldsOf(limit + 1))).toMatchObject(refusal(400, ` ${limit} `));
  const { status, body } = await visit(server.admin, name, records, fieldsOf(limit));
  expect(status, JSON.stringify(body?.error)).toBeLessThan(300);
});

test('a body may have 1 MB, and 32 KB from a visitor', async () => {
  const { channelId, visitor } = await addVisitor(server, server.admin, 'Hello');
  const routes = [
    [server.admin, '/contacts', { name: 'Padded' }, 1024],
    [visitor.api, '/messages', { id: channelId, text: 'Padded' }, 32],
  ] as const;
  for (const [client, path, fields, kilobytes] of routes) {
    const room = kilobytes * 1024 - JSON.stringify({ ...fields, pad: '' }).length;
    const post = (size: number) => client.request('POST', path, { ...fields, pad: 'a'.repeat(size) });
    expect((await post(room)).status).toBeLessThan(300);
    expect(await post(room + 1)).toMatchObject(refusal(413, `at most ${kilobytes} KB`));
  }
});

test('a long id in an address, and a form in place of JSON, are refused with the cause', async () => {
  expect(await server.admin.request('GET', `/contacts/${'a'.repeat(5000)}`)).toMatchObject(refusal(400, '128 char'));
  const form = await fetch(`${server.url}/auth/login`, { method: 'POST', body: new URLSearchParams({ email: 'a' }) });
  expect({ status: form.status, body: await form.json() }).toMatchObject(refusal(400, 'application/json'));
});

const COUNTS = [
  ['tags', 2000, endpoints.createTag, 'nameKey'],
  ['flows', 500, endpoints.createFlow, 'name'],
  ['channels', 500, endpoints.createChannel, 'label'],
] as const;

/** Copies a row of the workspace straight into the database, until its table holds `count` of them. */
async function fill(table: 'tags' | 'flows' | 'channels' | 'users', workspaceId: string, count: number, key: string) {
  await server.services.database.write(workspaceId, async ({ db }) => {
    const rows = await db.selectFrom(table).selectAll().where('workspaceId', '=', workspaceId).execute();
    const copies = many(count - rows.length, () => ({ ...rows[0], id: newId(), [key]: newId() }));
    await db
      .insertInto(table)
      .values(copies as never)
      .execute();
  });
}

test.each(COUNTS)('a workspace may have so many %s: %i', async (table, limit, endpoint: Endpoint, key) => {
  const admin = await server.addWorkspace();
  const create = (name: string) =>
    admin.attempt(endpoint, { body: { name, label: name, type: 'webchat', transport: 'widget' } } as never);
  await create('First');
  await fill(table, admin.user.workspaceId, limit - 1, key);

  expect((await create('Last')).status).toBe(200);
  expect(await create('One more')).toMatchObject(refusal(409, `at most ${limit} `));
});

test('a workspace may have 2,000 members, and an invite that finds no seat stays good', async () => {
  const admin = await server.addWorkspace();
  await fill('users', admin.user.workspaceId, 1999, 'email');
  const { code } = await admin.call(endpoints.createInvite, { body: { email: 'late@example.com' } });
  const accept = () =>
    server.nobody.attempt(endpoints.acceptInvite, { body: { code, displayName: 'Al', password: PASSWORD } });
  const last = await server.addMember('Last', 'agent', admin);

  expect(await accept()).toMatchObject(refusal(409, 'at most 2000 members'));
  await expect(server.addMember('Extra', 'agent', admin)).rejects.toThrow('POST /invites: 409');
  await admin.call(endpoints.removeUser, { params: { id: last.user.id } });
  expect((await accept()).status).toBe(200);
});
