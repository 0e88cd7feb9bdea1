import { endpoints, SIGNED_OUT_CLOSE_CODE } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../clock';
import { ApiClient } from '../testing/apiClient';
import { beforeNextWrite } from '../testing/beforeNextWrite';
import { startTestServer } from '../testing/startTestServer';
import { PASSWORD, type TestServer } from '../testing/testServer';

const NEW_PASSWORD = 'another long password';

const login = (server: TestServer, email: string, password = PASSWORD) =>
  server.nobody.attempt(endpoints.login, { body: { email, password } });
const statusOf = async (client: ApiClient) => (await client.attempt(endpoints.getMe)).status;

test('the set-up link works once, even for two people at the same moment', async () => {
  const server = await startTestServer({ skipSetup: true });
  const code = server.running.setupCode!;
  const setUp = (email: string, given = code) =>
    server.nobody.attempt(endpoints.setup, {
      body: { code: given, email, workspaceName: 'Acme', displayName: 'Ada', password: PASSWORD },
    });

  expect((await setUp('a@example.com', 'wrong')).status).toBe(403);
  const replies = await Promise.all([setUp('a@example.com'), setUp('b@example.com')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect(replies.find(({ status }) => status === 200)?.body.user.role).toBe('admin');

  await server.restart();
  expect(server.running.setupCode).toBeNull();
  expect((await setUp('c@example.com')).status).toBe(403);
});

test('signing in tells apart a member, a wrong password and a former member', async () => {
  const server = await startTestServer();
  const bo = await server.addMember('Bo');
  expect((await login(server, '  Ｂo＠Example.COM\u200b ')).body.user.id).toBe(bo.user.id);

  const wrong = await login(server, 'bo@example.com', 'wrong');
  expect(wrong.status).toBe(401);
  expect(await login(server, 'unknown@example.com')).toEqual(wrong);

  await server.admin.call(endpoints.removeUser, { params: { id: bo.user.id } });
  expect(await login(server, 'bo@example.com')).toMatchObject({
    status: 403,
    body: { error: { code: 'no_membership' } },
  });
  expect(await login(server, 'bo@example.com', 'wrong')).toEqual(wrong);
});

test('wrong guesses stop their own address for 15 minutes, and no other', async () => {
  const server = await startTestServer({ env: { TRUST_PROXY: 'true', PUBLIC_URL: 'https://crm.example' } });
  const loginFrom = async (address: string, password: string) => {
    const headers = { 'x-forwarded-for': address };
    const body = { email: 'admin@example.com', password };
    return (await server.running.http.inject({ method: 'POST', url: '/auth/login', headers, body })).statusCode;
  };

  const burst = await Promise.all(Array.from({ length: 12 }, () => loginFrom('192.0.2.1', 'wrong')));
  expect(burst.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await loginFrom('192.0.2.1', PASSWORD)).toBe(429);
  expect(await loginFrom('192.0.2.2', PASSWORD)).toBe(200);
  await Promise.all(Array.from({ length: 10 }, (_, index) => loginFrom(`2001:db8:0:1::${index}`, 'wrong')));
  expect(await loginFrom('2001:db8:0:1::ffff', PASSWORD), 'another address of the same IPv6 network').toBe(429);
  expect(await loginFrom('2001:db8:0:2::1', PASSWORD)).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect(await loginFrom('192.0.2.1', PASSWORD)).toBe(200);
});

test('signing out ends that token and its socket, and leaves the other device', async () => {
  const server = await startTestServer();
  const tablet = new ApiClient(server, (await login(server, 'admin@example.com')).body.token);
  const [phoneSocket, tabletSocket] = [await server.admin.connect(), await tablet.connect()];

  await server.admin.call(endpoints.logout);
  expect(await phoneSocket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect(await statusOf(server.admin)).toBe(401);
  await tablet.call(endpoints.updateMe, { body: { displayName: 'Ada L' } });
  expect((await tabletSocket.waitFor('user.updated')).user.displayName).toBe('Ada L');
});

test('a reset link lasts a day, works once, and ends the old password and tokens', async () => {
  const server = await startTestServer();
  const bo = await server.addMember('Bo');
  const issue = () => server.admin.call(endpoints.createResetLink, { params: { id: bo.user.id } });
  const reset = async ({ code }: { code: string }) =>
    (await server.nobody.attempt(endpoints.resetPassword, { body: { code, password: NEW_PASSWORD } })).status;

  const stale = await issue();
  server.clock.advance(DAY);
  expect(await reset(stale)).toBe(403);
  const link = await issue();
  expect([await reset(link), await reset(link)]).toEqual([200, 403]);
  expect(await statusOf(bo)).toBe(401);
  expect((await login(server, 'bo@example.com')).status).toBe(401);
  expect((await login(server, 'bo@example.com', NEW_PASSWORD)).status).toBe(200);
});

test('changing the password needs the current one, and signs out the other devices', async () => {
  const server = await startTestServer();
  const tablet = new ApiClient(server, (await login(server, 'admin@example.com')).body.token);
  const change = (currentPassword: string) =>
    server.admin.attempt(endpoints.changePassword, { body: { currentPassword, password: NEW_PASSWORD } });

  expect((await change('wrong')).body.error.fields).toHaveProperty('currentPassword');
  expect((await change(PASSWORD)).status).toBe(204);
  expect([await statusOf(server.admin), await statusOf(tablet)]).toEqual([200, 401]);
});

test('a token ends after 90 days without use', async () => {
  const server = await startTestServer();
  const idle = await server.addMember('Bo');
  server.clock.advance(60 * DAY);
  expect(await statusOf(server.admin)).toBe(200);
  server.clock.advance(31 * DAY);
  expect([await statusOf(server.admin), await statusOf(idle)]).toEqual([200, 401]);
});

test('a sign-in that is under way when the password changes gets no token', async () => {
  const server = await startTestServer();
  const body = { currentPassword: PASSWORD, password: NEW_PASSWORD };
  beforeNextWrite(server, () => server.admin.call(endpoints.changePassword, { body }));
  expect((await login(server, 'admin@example.com')).status).toBe(401);
});

test('an email that the first release stored in another spelling still signs in', async () => {
  const server = await startTestServer();
  const email = 'jose\u0301@example.com';
  await server.services.database.write(server.admin.user.workspaceId, ({ db }) =>
    db.updateTable('users').set({ email }).execute(),
  );
  expect((await login(server, email)).status).toBe(200);
});
