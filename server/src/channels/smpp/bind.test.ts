import { execFileSync } from 'node:child_process';
import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../clock';
import { ApiClient } from '../../testing/apiClient';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';
import type { TestServer } from '../../testing/testServer';
import { allTexts } from '../testing/threads';
import { STATUS } from './pdu';
import { ACCOUNT } from './testing/smscStandIn';
import { connectSmpp, smppChannel, startSms, startSmsc } from './testing/startSms';

const AT = { at: '2027-01-06T10:00:00Z' };

function passTimeUntil(server: TestServer, isDone: () => unknown) {
  return eventually(() => {
    server.clock.advance(5 * SECOND);
    return isDone();
  });
}

test('connecting, testing and editing a channel never make a second bind beside the first', async () => {
  const { admin, smsc, channel } = await startSms({}, AT);
  const params = { id: channel.id };
  expect(channel).toMatchObject({ status: 'connected', settings: { systemId: ACCOUNT.systemId } });
  expect(JSON.stringify(channel)).not.toContain(ACCOUNT.password);
  expect(await admin.call(endpoints.testChannel, { params })).toMatchObject({ status: 'connected' });

  const edited = await admin.call(endpoints.updateChannel, { params, body: { settings: { sender: 'Acme' } } });
  expect(edited.status).toBe('connected');
  await admin.call(endpoints.disconnectChannel, { params });
  await expect
    .poll(() => smsc.commands.filter((command) => command !== 'enquire_link'))
    .toEqual(['bind_transceiver', 'unbind', 'bind_transceiver', 'unbind']);
});

test.runIf(process.env.TEST_POSTGRES_URL)('a node without the bind asks the node that has it', async () => {
  const { server, admin, smsc, channel } = await startSms();
  const other = await startTestServer({ env: server.env, skipSetup: true });
  const adminThere = new ApiClient(other, admin.token);

  expect(await adminThere.call(endpoints.testChannel, { params: { id: channel.id } })).toMatchObject({
    status: 'connected',
  });
  expect(smsc.count('bind_transceiver')).toBe(1);
});

test('a wrong password puts the channel in error, is not offered again for a minute, and clears by itself', async () => {
  const { server, smsc, channel, channelNow } = await startSms({ password: 'not-yet' }, AT);
  expect(channel).toMatchObject({ status: 'error', lastError: 'The provider refused the password (SMPP 0x0E)' });
  const attempts = smsc.count('bind_transceiver');
  smsc.password = 'not-yet';

  server.clock.advance(MINUTE - SECOND);
  expect((await channelNow()).status).toBe('error');
  expect(smsc.count('bind_transceiver')).toBe(attempts);
  server.clock.advance(SECOND);
  await expect.poll(channelNow).toMatchObject({ status: 'connected', lastError: null });
  expect(server.logLines.join()).not.toContain('not-yet');
});

test('an outage shows on the channel, and when it ends the queued text goes and the error clears', async () => {
  const { server, admin, smsc, converse, channelNow } = await startSms();
  const id = await converse();
  await smsc.close();
  await passTimeUntil(server, async () => (await channelNow()).status === 'error');
  expect((await channelNow()).lastError).toBe(`Cannot reach 127.0.0.1 on port ${smsc.port}`);
  const message = await admin.send(id, 'Worth the wait');

  await smsc.listen();
  await passTimeUntil(server, () => smsc.submits.length > 0);
  await admin.waitForStatus(message, 'sent');
  expect(smsc.submits).toHaveLength(1);
  await expect.poll(channelNow).toMatchObject({ status: 'connected' });
});

test("it asks every 30 seconds whether the line lives, and answers the provider's own requests", async () => {
  const { server, smsc } = await startSms({}, AT);
  const before = smsc.count('enquire_link');
  server.clock.advance(30 * SECOND);
  await expect.poll(() => smsc.count('enquire_link')).toBe(before + 1);

  expect(await smsc.request('enquire_link')).toBe(STATUS.ok);
  expect(await smsc.request('query_sm')).toBe(STATUS.unknownCommand);
  expect(await smsc.request('unbind')).toBe(STATUS.ok);
  await passTimeUntil(server, () => smsc.count('bind_transceiver') >= 2);
});

test('a line that has gone silent is replaced', async () => {
  const { server, smsc } = await startSms({}, AT);
  smsc.answersEnquiries = false;
  server.clock.advance(30 * SECOND);
  await eventually(() => smsc.count('bind_transceiver') === 2);
  expect(await smsc.deliver('Hello')).toBe(STATUS.ok);
});

test('bytes that are no PDU cost the connection, and a new one takes over', async () => {
  const { server, admin, smsc } = await startSms();
  for (const garbage of [Buffer.alloc(16), Buffer.from('HTTP/1.1 400 Bad Request\r\n\r\n')]) {
    const session = await smsc.session();
    session.socket.write(garbage);
    await passTimeUntil(server, () => session.socket.destroyed);
    server.clock.advance(10 * SECOND);
  }
  await smsc.deliver('Still here');
  expect(await allTexts(admin)).toEqual(['Still here']);
});

test('a host on a private network is not reached unless PRIVATE_HOSTS names it', async () => {
  const { admin, smsc, channel } = await startSms({}, { env: { PRIVATE_HOSTS: '' } });
  const byName = await connectSmpp(admin, smsc.port, { host: 'localhost' });
  for (const { lastError } of [channel, byName]) expect(lastError).toContain('PRIVATE_HOSTS');
  expect(smsc.commands).toEqual([]);
});

test('with TLS, the password is not sent to a provider whose certificate is not trusted', async () => {
  const options = '-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=smsc -keyout - -out -';
  const pem = execFileSync('openssl', ['req', ...options.split(' ')], { stdio: ['ignore', 'pipe', 'ignore'] });
  const smsc = await startSmsc({ key: pem, cert: pem });
  const { admin } = await startTestServer();

  expect((await connectSmpp(admin, smsc.port, { tls: true })).lastError).toMatch(/No secure connection.*SELF_SIGNED/);
  expect(smsc.commands).toEqual([]);
});

test('settings are taken as people paste them, or refused by name', async () => {
  const smsc = await startSmsc();
  const { admin } = await startTestServer();
  const pasted = { host: ' SMPP://127.0.0.1/ ', port: ` ${smsc.port} `, password: ` ${ACCOUNT.password}\n` };
  expect((await connectSmpp(admin, smsc.port, pasted)).status).toBe('connected');

  const wrong = { host: '127.0.0.1:2775', port: 70_000, sender: 'A name that is too long' };
  const { body } = await admin.attempt(endpoints.createChannel, { body: smppChannel(smsc.port, wrong) });
  expect(Object.keys(body.error.fields).sort()).toEqual(['settings.host', 'settings.port', 'settings.sender']);
});
