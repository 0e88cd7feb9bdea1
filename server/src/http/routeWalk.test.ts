import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints, type Endpoint } from '@live-chat-crm/contract';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../testing/apiClient';
import { PASSWORD, TestServer } from '../testing/testServer';
import { CONTRACT_ROUTES, OTHER_ROUTES, type Access, type Records } from './testing/routeTable';

const NAMES = Object.keys(endpoints) as (keyof typeof endpoints)[];
const SECRET = 'Confidential';
/** These need a file or a model and name no record, so the walk stops at their input check. */
const SENT_NO_INPUT = ['uploadImage', 'translateDraft', 'draftReply'];
const registered = new Set<string>();
let server: TestServer;
let agent: ApiClient;
let outsider: ApiClient;
let records: Records;
let webchatId: string;

function watchRoutes(message: unknown) {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') registered.add(`${verb} ${url}`);
  });
}

/** One record of each kind, with the conversation assigned to the admin and so out of the agent's sight. */
async function createRecords(): Promise<Records> {
  const { admin } = server;
  const gateway = await server.addGateway();
  const { id, contactId, channelId } = await gateway.open(SECRET, `${SECRET} text`);
  const [message] = await admin.thread(id);
  await admin.assign(id, admin.user.id);
  const tag = await admin.call(endpoints.createTag, { body: { name: SECRET } });
  const flow = await admin.call(endpoints.createFlow, { body: { name: SECRET } });
  const source = await admin.call(endpoints.createContact, { body: { name: `${SECRET} twin` } });
  return {
    conversations: id,
    contacts: contactId,
    channels: channelId,
    users: admin.user.id,
    tags: tag.id,
    flows: flow.id,
    messageId: message!.id,
    sourceId: source.id,
  };
}

beforeAll(async () => {
  subscribe('fastify.initialization', watchRoutes);
  server = await TestServer.start().finally(() => unsubscribe('fastify.initialization', watchRoutes));
  agent = await server.addMember('Bo');
  outsider = await server.addWorkspace();
  records = await createRecords();
  const body = { type: 'webchat', label: 'Site', transport: 'widget' } as const;
  webchatId = (await server.admin.call(endpoints.createChannel, { body })).id;
}, 60_000);
afterAll(() => server.stop());

function visit(client: ApiClient, name: keyof typeof endpoints) {
  const endpoint: Endpoint = endpoints[name];
  const { tags: tagId, flows: flowId, channels: channelId, messageId, sourceId } = records;
  const params = { id: records[endpoint.path.split('/')[1] as keyof Records], tagId, flowId, messageId };
  const everyField = {
    ...params,
    id: `walk-${name}`,
    channelId,
    sourceId,
    text: 'Hello',
    name: 'Renamed',
    role: 'agent',
    action: 'pause',
    updatedAt: new Date().toISOString(),
    code: 'unknown',
    email: 'new@example.com',
    password: PASSWORD,
    displayName: 'New',
    workspaceName: 'New',
    currentPassword: PASSWORD,
    token: 'device',
    type: 'webchat',
    label: 'New',
    transport: 'widget',
  };
  return client.attempt(endpoint, {
    params,
    query: endpoint.query && { sourceId },
    body: endpoint.body && everyField,
  } as never);
}

const routesFor = (...kinds: Access[]) => NAMES.filter((name) => kinds.includes(CONTRACT_ROUTES[name]));

test('the tables cover every route that the server registers', () => {
  expect(Object.keys(CONTRACT_ROUTES).sort()).toEqual(NAMES.toSorted());
  const covered = [
    ...NAMES.map((name) => `${endpoints[name].method} ${endpoints[name].path}`),
    ...Object.keys(OTHER_ROUTES),
  ];
  expect([...registered].sort()).toEqual(covered.sort());
});

test.each(routesFor('own', 'admin', 'adminRecord', 'record', 'conversation'))('%s needs a token', async (name) => {
  expect((await visit(server.nobody, name)).status).toBe(401);
  expect((await visit(new ApiClient(server, 'made-up'), name)).status).toBe(401);
});

test.each(routesFor('public'))('%s signs in nobody who lacks a password or a link', async (name) => {
  const { status, body } = await visit(server.nobody, name);
  expect(status).toBe({ health: 200, login: 401 }[name as string] ?? 403);
  expect(body).not.toHaveProperty('token');
});

test.each(routesFor('admin', 'adminRecord'))('%s is refused to an agent', async (name) => {
  expect((await visit(agent, name)).status).toBe(403);
});

test.each(routesFor('conversation'))("%s hides a teammate's conversation from an agent", async (name) => {
  const seq = await agent.latestSeq();
  expect(await visit(agent, name)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('adminRecord', 'record', 'conversation'))('%s hides it from another workspace', async (name) => {
  const seq = await agent.latestSeq();
  expect(await visit(outsider, name)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('own', 'admin'))("%s stays within the caller's workspace", async (name) => {
  const seq = await agent.latestSeq();
  const { status, body = {} } = await visit(name === 'logout' ? await server.addWorkspace() : outsider, name);
  expect(SENT_NO_INPUT.includes(name) ? [400] : [200, 204]).toContain(status);
  for (const secret of [SECRET, agent.user.workspaceId]) expect(JSON.stringify(body)).not.toContain(secret);
  expect(await agent.latestSeq()).toBe(seq);
});

test.each(routesFor('own', 'record').filter((name) => endpoints[name].method === 'GET'))(
  "%s shows an agent nothing of a teammate's conversation",
  async (name) => {
    const { status, body } = await visit(agent, name);
    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain(records.conversations);
  },
);

test.each(Object.entries(OTHER_ROUTES))('%s gives a stranger nothing', async (route, statuses) => {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = pattern
    .replace(':channelId', pattern.startsWith('/webchat') ? webchatId : records.channels)
    .replace(/:\w+|\*/, 'a'.repeat(64));
  const response = await fetch(server.url + path, {
    method,
    redirect: 'manual',
    ...(method === 'POST' && { body: '{}', headers: { 'content-type': 'application/json' } }),
  });
  expect(statuses).toContain(response.status);
  expect(await response.text()).not.toContain(SECRET);
});
