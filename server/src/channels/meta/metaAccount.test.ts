import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../clock';
import { eventually } from '../../testing/eventually';
import { readChannel, waitForMessage } from '../testing/threads';
import { ACCESS_TOKEN, graphError } from './testing/graphStandIn';
import { startMeta } from './testing/startMeta';
import { SCOPED_ID } from './testing/webhooks';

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
