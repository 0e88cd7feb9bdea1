import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { DAY } from '../clock';
import { startTeam } from '../inbox/testing/startTeam';
import type { ApiClient, TestSocket } from '../testing/apiClient';
import { eventually } from '../testing/eventually';
import { pruneEvents } from './eventLog';

const textsOf = (socket: TestSocket) => socket.ofType('message.created').map(({ message }) => message.text);
const alertsOf = (socket: TestSocket) => socket.ofType('alert').map(({ body }) => body);

test('a socket gets what it missed after its number, in order, and then goes live', async () => {
  const { server, bo, gateway } = await startTeam();
  const seq = await bo.latestSeq();
  for (const text of ['One', 'Two']) await gateway.write('Kim', text);
  await server.restart();

  const [resumed, fresh] = [await bo.connect(seq), await bo.connect()];
  expect(textsOf(resumed)).toEqual(['One', 'Two']);
  await gateway.write('Kim', 'Three');
  for (const socket of [resumed, fresh]) await socket.reach(await bo.latestSeq());
  expect([textsOf(resumed), textsOf(fresh)]).toEqual([['One', 'Two', 'Three'], ['Three']]);
});

test("a replay follows today's visibility, and holds nothing of another workspace", async () => {
  const { server, admin, bo, cy, id } = await startTeam();
  await admin.assign(id, cy.user.id);
  const socket = await bo.connect(0);
  expect(JSON.stringify(socket.frames)).not.toContain('"Hi"');
  expect(socket.ofType('conversation.removed')).toMatchObject([{ conversationId: id }]);
  const outsider = await (await server.addWorkspace()).connect(0);
  expect(JSON.stringify(outsider.frames)).not.toContain(admin.user.workspaceId);
});

test('a number that is too old, or ahead of the log, gets a reset', async () => {
  const { server, bo } = await startTeam();
  const seq = await bo.latestSeq();
  server.clock.advance(8 * DAY);
  await pruneEvents(server.services.database, bo.user.workspaceId);
  for (const after of [seq - 1, seq + 1000])
    expect((await bo.connect(after)).frames[0]).toMatchObject({ type: 'reset' });
  expect((await bo.connect(seq)).ofType('reset')).toEqual([]);
});

test('a change of role resets that member alone, and their open socket follows the new role', async () => {
  const { admin, bo, cy, gateway, id } = await startTeam();
  await admin.assign(id, admin.user.id);
  const sockets = [await bo.connect(), await cy.connect()];
  await admin.call(endpoints.changeRole, { params: { id: bo.user.id }, body: { role: 'admin' } });
  await gateway.write('Kim', 'For admins');
  for (const socket of sockets) await socket.reach(await admin.latestSeq());
  expect(sockets.map((socket) => socket.ofType('reset').length)).toEqual([1, 0]);
  expect(sockets.map(textsOf)).toEqual([['For admins'], []]);
});

test('an alert goes to the assignee, or else to whoever is online, and never with alerts off', async () => {
  const { admin, bo, cy, gateway, id } = await startTeam();
  await cy.call(endpoints.updateMe, { body: { availability: 'away' } });
  await admin.call(endpoints.updateMe, { body: { pushEnabled: false } });
  const sockets = [await admin.connect(), await bo.connect(), await cy.connect()];
  async function write(text: string) {
    await gateway.write('Kim', text);
    for (const socket of sockets) await socket.reach(await admin.latestSeq());
  }

  await write('Anyone?');
  await cy.assign(id, cy.user.id);
  await admin.call(endpoints.updateMe, { body: { pushEnabled: true } });
  await write('Cy?');
  expect(sockets.map(alertsOf)).toEqual([[], ['Anyone?'], ['Cy?']]);
});

test('a reconnect alerts once for each conversation that is still unread', async () => {
  const { bo, gateway } = await startTeam();
  const seq = await bo.latestSeq();
  for (const text of ['One', 'Two']) await gateway.write('Kim', text);
  await bo.call(endpoints.markRead, { params: { id: (await gateway.open('Lee', 'Read already')).id } });
  expect(alertsOf(await bo.connect(seq))).toEqual(['Two']);
});

test.each(['a handover', 'a change of setting'])('a viewer who loses sight by %s stops showing', async (cause) => {
  const { admin, bo, cy, id } = await startTeam();
  const setSeeAll = (agentsSeeAll: boolean) => admin.call(endpoints.updateWorkspace, { body: { agentsSeeAll } });
  async function view(member: ApiClient) {
    const socket = await member.connect();
    socket.socket.send(JSON.stringify({ type: 'viewing', conversationId: id }));
    return socket;
  }
  if (cause === 'a change of setting') {
    await setSeeAll(true);
    await admin.assign(id, cy.user.id);
  }
  const watcher = await view(admin);
  const viewersBecome = (userIds: string[]) =>
    eventually(() => {
      expect(watcher.ofType('viewers').at(-1)?.userIds).toEqual(userIds);
      return true;
    });
  await view(bo);
  await viewersBecome([bo.user.id]);

  await (cause === 'a handover' ? admin.assign(id, cy.user.id) : setSeeAll(false));
  await viewersBecome([]);
});
