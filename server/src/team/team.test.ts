import { endpoints, SIGNED_OUT_CLOSE_CODE, type Role } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY } from '../clock';
import type { ApiClient } from '../testing/apiClient';
import { beforeNextWrite } from '../testing/beforeNextWrite';
import { startTestServer } from '../testing/startTestServer';
import { PASSWORD, type TestServer } from '../testing/testServer';

const invite = (admin: ApiClient, email: string) => admin.call(endpoints.createInvite, { body: { email } });
const accept = (server: TestServer, { code }: { code: string }) =>
  server.nobody.attempt(endpoints.acceptInvite, { body: { code, displayName: 'Bo', password: PASSWORD } });
const setRole = (admin: ApiClient, { user }: ApiClient, role: Role) =>
  admin.attempt(endpoints.changeRole, { params: { id: user.id }, body: { role } });
const remove = (admin: ApiClient, { user }: ApiClient) =>
  admin.attempt(endpoints.removeUser, { params: { id: user.id } });

test('an invite admits one agent, under the email however it was typed', async () => {
  const server = await startTestServer();
  const link = await invite(server.admin, ' Bo@Example.com ');
  expect((await accept(server, link)).body.user).toMatchObject({
    email: 'bo@example.com',
    role: 'agent',
    workspaceId: server.admin.user.workspaceId,
  });
  expect((await accept(server, link)).status).toBe(403);
  await expect(invite(server.admin, 'BO@example.com')).rejects.toThrow('This email already has an account');
});

test('an invite ends after a week, when replaced, or when its sender stops being an admin', async () => {
  const server = await startTestServer();
  const expired = await invite(server.admin, 'bo@example.com');
  server.clock.advance(7 * DAY);
  expect((await accept(server, expired)).status).toBe(403);

  const cy = await server.addMember('Cy', 'admin');
  const orphaned = await invite(cy, 'di@example.com');
  await setRole(server.admin, cy, 'agent');
  expect((await accept(server, orphaned)).status).toBe(403);

  const replaced = await invite(server.admin, 'bo@example.com');
  const latest = await invite(server.admin, 'bo@example.com');
  expect((await accept(server, replaced)).status).toBe(403);
  expect((await accept(server, latest)).status).toBe(200);
});

test('removal signs a member out and frees their conversations; they can be invited back', async () => {
  const server = await startTestServer();
  const { admin } = server;
  const bo = await server.addMember('Bo');
  const { id } = await (await server.addGateway()).open('Kim', 'Hi');
  await admin.assign(id, bo.user.id);
  const socket = await bo.connect();

  await remove(admin, bo);
  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect((await bo.attempt(endpoints.getMe)).status).toBe(401);
  expect(await admin.inbox({ tab: 'unassigned' })).toMatchObject([{ id }]);
  expect((await admin.call(endpoints.listUsers)).items).toMatchObject([{ id: admin.user.id }]);
  await expect(admin.assign(id, bo.user.id)).rejects.toThrow('This person is not in the team');

  const { user } = await server.addMember('Bo');
  const signedIn = await server.nobody.call(endpoints.login, { body: { email: user.email, password: PASSWORD } });
  expect(signedIn.user.id).toBe(user.id);
});

test('a workspace keeps an admin, even when two step down at once', async () => {
  const server = await startTestServer();
  const { admin } = server;
  expect((await remove(admin, admin)).status).toBe(409);
  expect((await setRole(admin, admin, 'agent')).status).toBe(409);

  const cy = await server.addMember('Cy', 'admin');
  const replies = await Promise.all([setRole(admin, admin, 'agent'), setRole(cy, cy, 'agent')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an admin who is removed while inviting gets no invite to come back with', async () => {
  const server = await startTestServer();
  const cy = await server.addMember('Cy', 'admin');
  beforeNextWrite(server, () => remove(server.admin, cy));
  await expect(invite(cy, 'back-door@example.com')).rejects.toThrow('You are no longer an admin');
});
