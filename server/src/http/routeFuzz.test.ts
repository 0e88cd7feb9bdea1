import { endpoints, errorReplySchema, type Endpoint } from '@live-chat-crm/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { smppChannel, startSmsc } from '../channels/smpp/testing/startSms';
import { JUNK, mutantsOf } from '../testing/mutants';
import type { TestServer } from '../testing/testServer';
import { OTHER_ROUTES } from './testing/routeTable';
import { addVisitor, createRecords, ROUTE_NAMES, sampleRequest, startWalk, type Records } from './testing/walk';

const SAMPLING = { seed: 20270106, numRuns: Number(process.env.FUZZ_RUNS ?? 12) };
const AWKWARD = [
  // In an address, two dots would name another route.
  ...JUNK.filter((junk) => junk !== '..'),
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999-23:59', '2027-02-30T00:00:00Z'],
  ...[2 ** 31, 2 ** 53 - 1, 5e-324, '%', '\\', '_!', '\udc00\0\ud83d', '\ufdfa'.repeat(40), '😀'.repeat(40), '{{\0}}'],
  ...[{ '\0': '\0' }, { 'a\ud83d': '\ud83d' }, { constructor: 'a' }, ['\0'], ['a', 'a']],
];
const CURSOR_KEYS = [...AWKWARD, ...AWKWARD.map((key) => [key, key])].filter((key) => key !== undefined);
const ODD_BODIES: [contentType: string, body: string | Buffer][] = [
  ['application/json', '{"a":'],
  ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/x-www-form-urlencoded', 'name=a'],
  ['text/plain', '{}'],
  ['multipart/form-data', '--'],
  ['multipart/form-data; boundary=b', '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
  ['multipart/form-data; boundary=b', '--b\r\ncontent-disposition: form-data; name="__proto__"\r\n\r\na\r\n--b--'],
  [';', '{}'],
];

let server: TestServer;
let stop: () => Promise<unknown>;
let records: Records;
let chat: Awaited<ReturnType<typeof addVisitor>>;

beforeAll(async () => {
  ({ server, stop } = await startWalk());
  records = await createRecords(server, server.admin, 'Sample');
  chat = await addVisitor(server, server.admin, 'Hello');
});
afterAll(() => stop());

/** Escapes every byte, so that a value reaches the server as it is, even half of a surrogate pair. */
function escape(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%BD';
}

function addressOf(path: string, { params, query }: { params?: Record<string, unknown>; query?: object } = {}) {
  const pairs = Object.entries(typeof query === 'object' ? (query ?? {}) : {}).flatMap(([name, value]) =>
    [value].flat().map((each) => `${escape(name)}=${escape(each)}`),
  );
  return `${path.replace(/:(\w+)|\*/g, (_, name = 'file') => escape(params?.[name]))}?${pairs.join('&')}`;
}

/** Whatever is sent, the answer is a success that fits the contract or a refusal, and nothing is logged as a fault. */
async function expectOrderly(
  { method, reply }: Pick<Endpoint, 'reply'> & { method: string },
  url: string,
  [contentType, payload]: [string, string | Buffer | undefined] = ['application/json', undefined],
  token = server.admin.token,
) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await server.running.http.inject({ method: method as 'GET', url, headers, payload });
  const request = `${method} ${url.slice(0, 300)} ${String(payload).slice(0, 1000)}`;
  expect(
    server.logLines.splice(0).filter((line) => JSON.parse(line).level >= 50),
    request,
  ).toEqual([]);
  expect(response.statusCode, `${request}: ${response.body}`).toBeLessThan(500);
  (response.statusCode >= 400 ? errorReplySchema : reply)?.parse(response.json());
}

async function fuzz(endpoint: Pick<Endpoint, 'path' | 'reply'> & { method: string }, sample: object, token?: string) {
  for (const [run, mutate] of fc.sample(mutantsOf([sample], AWKWARD), SAMPLING).entries()) {
    const mutant = mutate(run) ?? {};
    const payload = endpoint.method === 'GET' ? undefined : JSON.stringify(mutant.body);
    await expectOrderly(endpoint, addressOf(endpoint.path, mutant), ['application/json', payload], token);
  }
}

const optionalFields = () => ({
  ...{ limit: '2', q: 'Sample', tab: 'all', status: 'open', channels: 'sms', unread: 'false' },
  ...{ name: 'Name #', phone: '+442079460958', company: 'Acme', notes: 'Notes', customFields: { Plan: 'Pro' } },
  ...{ translateLang: 'en', sourceLang: 'fr', pushEnabled: true, availability: 'away', businessDescription: 'Shop' },
  ...{ assigneeId: records.users, avatarId: records.uploadId, attachmentId: records.uploadId, color: '#fff' },
  ...{ description: 'About', active: true, trigger: { type: 'keyword', keywords: ['price'] } },
  steps: [
    { id: '1', type: 'send', text: 'Hi {{name}}' },
    { type: 'wait', seconds: 1 },
    { type: 'tag', tagId: records.tags },
  ],
  settings: { allowedOrigins: ['https://shop.example'], secret: 'gateway-secret' },
});

const WALKED = ROUTE_NAMES.filter((name) => name !== 'logout');

test.each(WALKED.filter((name) => 'cursor' in ((endpoints[name] as Endpoint).query?.shape ?? {})))(
  '%s takes any cursor',
  async (name) => {
    const { params } = sampleRequest(name, records);
    const forged = fc.constantFrom(...CURSOR_KEYS).map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
    const cursors = fc.oneof({ arbitrary: forged, weight: 5 }, { arbitrary: fc.string({ unit: 'binary' }), weight: 1 });
    for (const cursor of fc.sample(cursors, { ...SAMPLING, numRuns: 2 * SAMPLING.numRuns }))
      await expectOrderly(endpoints[name], addressOf(endpoints[name].path, { params, query: { cursor } }));
  },
);

test.each(WALKED)('%s takes awkward params, queries and bodies', async (name) => {
  const { params, query, body } = sampleRequest(name, records, optionalFields());
  const parts = Object.entries({ params, query, body }).filter(([, part = {}]) => Object.keys(part).length > 0);
  if (parts.length > 0) await fuzz(endpoints[name], Object.fromEntries(parts));
  else await expectOrderly(endpoints[name], `${endpoints[name].path}?a=%00&a=%FF`);
});

test.each(Object.keys(OTHER_ROUTES).filter((route) => !/realtime|socket/.test(route)))(
  '%s takes awkward params, queries and bodies',
  async (route) => {
    const [method, path] = route.split(' ') as [string, string];
    const isChat = path.startsWith('/webchat');
    const sample = {
      params: { channelId: isChat ? chat.channelId : records.channels, id: 'a', hash: 'a', file: 'a.js' },
      query: { cursor: 'MQ', limit: '2', type: 'image/png', name: 'a', expires: '9'.repeat(15), signature: 'a' },
      body: {
        id: 'm#',
        text: 'Hi',
        name: 'Kim',
        email: 'kim@example.com',
        ids: ['a'],
        from: { id: '#', name: 'Kim', phone: '+442079460958' },
        sentAt: '2027-01-01T00:00:00Z',
      },
    };
    await fuzz({ method, path }, sample, isChat ? chat.visitor.secret : 'gateway-secret');
  },
);

test.each(['login', 'createContact', 'markRead', 'uploadImage'] as const)('%s takes any kind of body', async (name) => {
  const url = addressOf(endpoints[name].path, sampleRequest(name, records));
  for (const body of ODD_BODIES) await expectOrderly(endpoints[name], url, body);
});

test.each([
  ['whatsapp', 'meta', { accountId: '1#', accessToken: 'a', appSecret: 'b', verifyToken: 'c', humanAgent: true }],
  ['telegram', 'telegram', { botToken: '1#:a', mode: 'polling', webhookSecret: 'a' }],
  ['sms', 'smpp', { systemId: 'id#', password: 'a', sender: '+442079460958', tls: false, perSecond: 5 }],
])('a %s channel on %s takes awkward settings', async (type, transport, sample) => {
  // The address is left whole, so that the server connects to nothing but the stand-in.
  const { host, port } = smppChannel((await startSmsc()).port).settings;
  for (const [run, mutate] of fc.sample(mutantsOf([sample], AWKWARD), SAMPLING).entries()) {
    const body = JSON.stringify({ type, transport, label: 'Fuzzed', settings: { ...mutate(run), host, port } });
    await expectOrderly(endpoints.createChannel, endpoints.createChannel.path, ['application/json', body]);
  }
  const { items } = await server.admin.call(endpoints.listChannels, { query: { limit: 100 } });
  for (const { id } of items.filter((channel) => channel.transport === transport))
    await server.admin.call(endpoints.disconnectChannel, { params: { id } });
});
