import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../clock';
import { eventually } from '../../testing/eventually';
import { readChannel, waitForMessage } from '../testing/threads';
import { ACCESS_TOKEN, ACCOUNT_IDS, graphError, LOOKALIKE_IDS } from './testing/graphStandIn';
import { startMeta } from './testing/startMeta';
import { SCOPED_ID, whatsappMessage } from './testing/webhooks';

test('a channel with a bad token is in error, still takes and sends, and recovers by itself', async () => {
  const { server, admin, graph, channel, open } = await startMeta('whatsapp', { accessToken: 'not-yet-valid' });
  expect(channel).toMatchObject({ status: 'error', lastError: expect.stringContaining('access token') });
  const id = await open();
  const refused = await admin.waitForStatus(await admin.send(id, 'Refused'), 'failed');
  expect(refused.failureReason).toContain('access token');

  graph.token = 'not-yet-valid';
  await eventually(async () => {
    server.clock.advance(HOUR / 60);
    return (await readChannel(admin, channel))?.status === 'connected';
  });
});

test('a token that breaks later puts the channel in error, live, until a send works', async () => {
  const { admin, graph, open } = await startMeta('whatsapp');
  const id = await open();
  const socket = await admin.connect();
  graph.token = 'another';
  await admin.send(id, 'Refused');
  await socket.waitFor('channel.updated', ({ channel }) => channel.status === 'error');

  graph.token = ACCESS_TOKEN;
  await admin.send(id, 'Taken');
  await socket.waitFor('channel.updated', ({ channel }) => channel.status === 'connected');
});

test.each([
  ['whatsapp', 'is not a phone number ID'],
  ['messenger', `call this account ${ACCOUNT_IDS.messenger}`],
  ['instagram', `call this account ${ACCOUNT_IDS.instagram}`],
] as const)('on %s, settings with which no webhook would be stored are an error', async (type, reason) => {
  const { channel, connect } = await startMeta(type, { accountId: LOOKALIKE_IDS[type] });
  expect(channel.lastError).toContain(reason);
  if (type !== 'instagram')
    expect((await connect({ appSecret: 'another' })).lastError).toContain('app secret is wrong');
});

test('a Page whose token may not read it is connected all the same', async () => {
  const { admin, graph, channel } = await startMeta('messenger');
  graph.intercept = ({ method }) => (method === 'GET' ? graphError(10, { status: 403 }) : undefined);
  expect((await admin.call(endpoints.testChannel, { params: { id: channel.id } })).status).toBe('connected');
});

test('a WhatsApp file that comes while the token is refused is fetched with the next one', async () => {
  const { server, admin, graph, channel, deliver } = await startMeta('whatsapp', { accessToken: 'expired' });
  graph.files.set('plans', { file: Buffer.from('%PDF'), mime: 'application/pdf' });
  await deliver(whatsappMessage({ type: 'document', document: { id: 'plans' } }));
  await eventually(() => graph.callsTo('/plans').length > 0);
  const body = { settings: { accessToken: ACCESS_TOKEN } };
  await admin.call(endpoints.updateChannel, { params: { id: channel.id }, body });
  server.clock.advance(MINUTE);

  await waitForMessage(admin, ({ attachmentUrl }) => attachmentUrl);
});

test('a secret that the provider quotes is not shown', async () => {
  const { admin, graph, channel } = await startMeta('whatsapp');
  graph.intercept = ({ token }) => graphError(100, { message: `Cannot parse ${token}` });

  const tested = await admin.call(endpoints.testChannel, { params: { id: channel.id } });
  expect(tested.lastError).toBe('Meta says: Cannot parse [hidden]');
});

test('a Page is subscribed at each start, and again each hour', async () => {
  const { server, graph } = await startMeta('messenger');
  await server.halt();
  graph.calls.length = 0;
  await server.resume();
  const { url } = await eventually(() => graph.callsTo('/subscribed_apps')[0]);
  expect(url.searchParams.get('subscribed_fields')).toContain('message_echoes');

  await eventually(() => {
    server.clock.advance(HOUR);
    return graph.callsTo('/subscribed_apps').length > 1;
  });
});

test('an Instagram token is renewed once it can be, and the new one is stored', async () => {
  const { server, admin, graph, channel } = await startMeta('instagram');
  graph.isTokenRenewable = true;
  await eventually(() => {
    server.clock.advance(HOUR);
    return graph.token !== ACCESS_TOKEN;
  });
  await eventually(() => graph.calls.some(({ token }) => token === graph.token));
  await server.restart();

  expect((await admin.call(endpoints.testChannel, { params: { id: channel.id } })).status).toBe('connected');
  expect(graph.token).toBe(`${ACCESS_TOKEN}-renewed`);
  await eventually(() => {
    server.clock.advance(DAY);
    return graph.token.endsWith('-renewed-renewed');
  });
});

test('a name that was refused is asked for again when the customer writes', async () => {
  const { admin, graph, open, deliver } = await startMeta('messenger');
  const id = await open();
  await eventually(() => graph.callsTo(`/${SCOPED_ID}`).length > 0);
  await admin.request('POST', `/conversations/${id}/read`);
  graph.profiles.set(SCOPED_ID, { first_name: 'Odile' });
  await deliver({ message: { mid: 'again', text: 'Me again' } });

  await expect.poll(() => admin.inbox()).toMatchObject([{ contactName: 'Odile' }]);
});

test.each([
  ['messenger', { first_name: 'Odile', last_name: 'Farrant' }, 'Odile Farrant'],
  ['instagram', { username: 'odile.f' }, 'odile.f'],
] as const)('on %s a name is looked up, and a refused look-up harms nothing', async (type, profile, name) => {
  const { admin, graph, channel, open, deliver } = await startMeta(type);
  graph.profiles.set(SCOPED_ID, profile);
  await deliver({ sender: { id: '26000000000009999' }, message: { mid: 'm0', text: 'No profile' } });
  await open();

  await eventually(() => graph.callsTo('/26000000000009999').length > 0);
  await expect
    .poll(() => admin.inbox())
    .toMatchObject([{ contactName: name }, { contactName: expect.stringContaining('9999') }]);
  await waitForMessage(admin, 'No profile');
  expect(await readChannel(admin, channel)).toMatchObject({ status: 'connected' });
});
