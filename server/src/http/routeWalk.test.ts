import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints } from '@live-chat-crm/contract';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../clock';
import { TestVisitor } from '../channels/webchat/testing/testVisitor';
import type { LlmStandIn } from '../language/testing/llmStandIn';
import { ApiClient } from '../testing/apiClient';
import type { TestServer } from '../testing/testServer';
import { CONTRACT_ROUTES, OTHER_ROUTES, type Access } from './testing/routeTable';
import {
  addVisitor,
  createRecords,
  PICTURE,
  ROUTE_NAMES,
  startWalk,
  visit,
  type Records,
  type RouteName,
} from './testing/walk';

const SECRET = 'Confidential';
const registered = new Set<string>();
let server: TestServer;
let llm: LlmStandIn;
let stop: () => Promise<unknown>;
let agent: ApiClient;
let outsider: ApiClient;
let records: Records;
let outsiderRecords: Records;
let chat: Awaited<ReturnType<typeof addVisitor>>;

function watchRoutes(message: unknown) {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') registered.add(`${verb} ${url}`);
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', watchRoutes);
  ({ server, llm, stop } = await startWalk().finally(() => unsubscribe('fastify.initialization', watchRoutes)));
  agent = await server.addMember('Bo');
  outsider = await server.addWorkspace();
  // Nothing is translated ahead for a member who is away, so only the walk makes events.
  for (const member of [server.admin, agent, outsider])
    await member.call(endpoints.updateMe, { body: { availability: 'away' } });
  records = await createRecords(server, server.admin, SECRET);
  outsiderRecords = await createRecords(server, outsider, 'Other');
  chat = await addVisitor(server, server.admin, `${SECRET} chat`);
});
afterAll(() => stop());

const routesFor = (...kinds: Access[]) => ROUTE_NAMES.filter((name) => kinds.includes(CONTRACT_ROUTES[name]));

test('the tables cover every route that the server registers', () => {
  expect(Object.keys(CONTRACT_ROUTES).sort()).toEqual(ROUTE_NAMES.toSorted());
  const covered = [
    ...ROUTE_NAMES.map((name) => `${endpoints[name].method} ${endpoints[name].path}`),
    ...Object.keys(OTHER_ROUTES),
  ];
  expect([...registered].sort()).toEqual(covered.sort());
});

test.each(routesFor('own', 'admin', 'adminRecord', 'record', 'conversation'))('%s needs a token', async (name) => {
  expect((await visit(server.nobody, name, records)).status).toBe(401);
  expect((await visit(new ApiClient(server, 'made-up'), name, records)).status).toBe(401);
});

test.each(routesFor('public'))('%s signs in nobody who lacks a password or a link', async (name) => {
  const { status, body } = await visit(server.nobody, name, records);
  expect(status).toBe({ health: 200, login: 401 }[name as string] ?? 403);
  expect(body).not.toHaveProperty('token');
});

test.each(routesFor('admin', 'adminRecord'))('%s is refused to an agent', async (name) => {
  expect((await visit(agent, name, records)).status).toBe(403);
});

test.each(routesFor('conversation'))("%s hides a teammate's conversation from an agent", async (name) => {
  const seq = await agent.latestSeq();
  expect(await visit(agent, name, records)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('adminRecord', 'record', 'conversation'))('%s hides it from another workspace', async (name) => {
  const seq = await agent.latestSeq();
  expect(await visit(outsider, name, records)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('own', 'admin'))("%s stays within the caller's workspace", async (name) => {
  const seq = await agent.latestSeq();
  llm.requests.length = 0;
  const { status, body = {} } = await visit(name === 'logout' ? await server.addWorkspace() : outsider, name, records);
  expect([200, 204]).toContain(status);
  for (const secret of [SECRET, agent.user.workspaceId])
    expect(JSON.stringify([body, llm.requests])).not.toContain(secret);
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('own', 'record').filter((name) => endpoints[name].method === 'GET'))(
  "%s shows an agent nothing of a teammate's conversation",
  async (name) => {
    const { status, body } = await visit(agent, name, records);
    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain(records.conversations);
  },
);

test.each(Object.entries(OTHER_ROUTES))('%s gives a stranger nothing', async (route, statuses) => {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = pattern
    .replace(':channelId', pattern.startsWith('/webchat') ? chat.channelId : records.channels)
    .replace(/:\w+|\*/, 'a'.repeat(64));
  const response = await fetch(server.url + path, {
    method,
    redirect: 'manual',
    ...(method === 'POST' && { body: '{}', headers: { 'content-type': 'application/json' } }),
  });
  expect(statuses).toContain(response.status);
  expect(await response.text()).not.toContain(SECRET);
});

const BORROWED_IDS: [RouteName, (theirs: Records) => object][] = [
  ['updateMe', ({ uploadId }) => ({ avatarId: uploadId })],
  ['sendMessage', ({ uploadId }) => ({ attachmentId: uploadId })],
  ['sendMessage', ({ messageId }) => ({ id: messageId })],
  ['addNote', ({ messageId }) => ({ id: messageId })],
  ['updateConversation', ({ users }) => ({ assigneeId: users })],
  ['startConversation', ({ channels }) => ({ channelId: channels })],
  ['tagContact', ({ tags }) => ({ tagId: tags })],
  ['subscribe', ({ flows }) => ({ flowId: flows })],
  ['previewMerge', ({ sourceId }) => ({ sourceId })],
  ['mergeContacts', ({ sourceId }) => ({ sourceId })],
  ['createFlow', ({ tags }) => ({ steps: [{ type: 'tag', tagId: tags }] })],
  ['updateFlow', ({ tags }) => ({ steps: [{ type: 'tag', tagId: tags }] })],
];

test.each(BORROWED_IDS)("%s refuses another workspace's id on a record of the caller's own", async (name, borrow) => {
  const seqs = () => Promise.all([agent.latestSeq(), outsider.latestSeq()]);
  const before = await seqs();
  const { status, body } = await visit(outsider, name, outsiderRecords, borrow(records));
  expect([400, 404, 409]).toContain(status);
  expect(JSON.stringify(body)).not.toContain(SECRET);
  expect(await seqs()).toEqual(before);
});

test("an upload is its uploader's alone, even within the workspace", async () => {
  const { status, body } = await visit(agent, 'updateMe', records, { avatarId: records.uploadId });
  expect([status, body.error.message]).toEqual([400, 'Upload the picture first']);
});

test("a socket gives no one a hidden conversation's messages or viewers", async () => {
  const viewing = JSON.stringify({ type: 'viewing', conversationId: records.conversations });
  const sockets = [await server.admin.connect(), await agent.connect(0), await outsider.connect(0)];
  for (const { socket } of sockets) socket.send(viewing);
  await server.admin.send(records.conversations, `${SECRET} reply`);
  const [own, teammate, foreign] = sockets;
  await own!.waitFor('viewers');
  await teammate!.reach(await agent.latestSeq());
  await foreign!.reach(await outsider.latestSeq());

  expect(JSON.stringify(teammate!.frames)).not.toMatch(/Confidential (text|reply)|"viewers"/);
  expect(JSON.stringify(foreign!.frames)).not.toMatch(/Confidential|"viewers"/);
  expect(own!.ofType('viewers').flatMap(({ userIds }) => userIds)).toEqual([]);
});

test("a visitor's secret opens no other chat, no other channel and no member's route", async () => {
  const { channelId, visitor: neighbour } = await addVisitor(server, outsider, 'Elsewhere');
  const { secret } = chat.visitor;
  expect(await chat.visitor.texts()).toEqual([`${SECRET} chat`]);
  expect(await new TestVisitor(server, channelId, secret).texts()).toEqual([]);
  expect(await new TestVisitor(server, chat.channelId, neighbour.secret).texts()).toEqual([]);
  expect((await new ApiClient(server, secret).attempt(endpoints.getMe)).status).toBe(401);
});

test("a member's token is no channel's secret", async () => {
  const message = { id: 'forged', from: { id: 'Kim' }, text: 'Hi' };
  expect((await server.admin.request('POST', `/webhooks/gateway/${records.channels}`, message)).status).toBe(401);
});

test('a media link serves its own file as its own type, until it expires', async () => {
  const send = async (member: ApiClient, { conversations }: Records) =>
    member.send(conversations, '', { attachmentId: await member.upload(PICTURE) });
  const [theirs, mine] = [await send(server.admin, records), await send(outsider, outsiderRecords)];
  const link = mine.attachmentUrl!;
  const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;

  expect(await statusOf(link)).toBe(200);
  expect(await statusOf(link.replace(mine.attachment!.hash!, theirs.attachment!.hash!))).toBe(404);
  expect(await statusOf(link.replace('image%2Fpng', 'text%2Fhtml'))).toBe(404);
  expect(await statusOf(link.replace('expires=', 'expires=9'))).toBe(404);
  server.clock.advance(DAY);
  expect(await statusOf(link)).toBe(404);
});
