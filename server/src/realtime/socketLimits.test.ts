import { endpoints, HEARTBEAT_MS, LIMITS } from '@live-chat-crm/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { eventually } from '../testing/eventually';
import { startTestServer } from '../testing/startTestServer';
import type { TestServer } from '../testing/testServer';

const PING = JSON.stringify({ type: 'ping' });
const openSockets = (server: TestServer) => server.running.http.websocketServer.clients.size;

/** The server's heartbeat then comes only when a test moves the timers. */
function startWithHeldHeartbeat() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  return startTestServer();
}

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a socket that stops reading is dropped, and then resumes with all that it missed', async () => {
  const server = await startTestServer();
  const { admin } = server;
  const steps = Array.from({ length: 80 }, () => ({ type: 'send' as const, text: '你'.repeat(LIMITS.messageText) }));
  const { id } = await admin.call(endpoints.createFlow, { body: { name: 'A megabyte', steps } });
  const before = await admin.latestSeq();
  const stalled = await admin.connect();
  stalled.socket.pause();

  let edits = 0;
  for (; openSockets(server) > 0 && edits < 64; edits++)
    await admin.attempt(endpoints.updateFlow, { params: { id }, body: { name: `Edit ${edits}` } });
  expect(openSockets(server)).toBe(0);
  stalled.socket.terminate();

  const resumed = await admin.connect(before);
  expect(resumed.ofType('flow.updated').map(({ seq }) => seq - before)).toEqual(
    Array.from({ length: edits }, (_, index) => index + 1),
  );
});

test('a socket that answers no ping is dropped at the second heartbeat', async () => {
  const server = await startWithHeldHeartbeat();
  (await server.admin.connect()).socket.pause();

  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect([...server.running.http.websocketServer.clients].map((socket) => socket.readyState)).toEqual([1]);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await eventually(() => openSockets(server) === 0);
});

test('a frame may have 64 KB, and one that is unknown is ignored', async () => {
  const client = await (await startTestServer()).admin.connect();
  for (const frame of ['{', 'null', Buffer.of(0xff), '{"type":"viewing","conversationId":"\\u0000\\ud83d"}'])
    client.socket.send(frame);
  client.socket.send(PING.padEnd(64 * 1024));
  await eventually(() => client.ofType('heartbeat').length === 2);

  client.socket.send(PING.padEnd(64 * 1024 + 1));
  expect(await client.closed).toBe(1009);
});

test('a client may send 1,000 frames between two heartbeats', async () => {
  const client = await (await startWithHeldHeartbeat()).admin.connect();
  async function sendTheMost() {
    const expected = client.ofType('heartbeat').length + 1000;
    for (let sent = 0; sent < 1000; sent++) client.socket.send(PING);
    await eventually(() => client.ofType('heartbeat').length === expected);
  }

  await sendTheMost();
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await eventually(() => client.ofType('heartbeat').length === 1002);
  await sendTheMost();
  client.socket.send(PING);
  expect(await client.closed).toBe(1008);
});

test("a workspace's sockets are limited, and a closed one frees its place", async () => {
  vi.spyOn(LIMITS, 'socketsPerWorkspace', 'get').mockReturnValue(2 as never);
  const server = await startTestServer();
  const [first] = [await server.admin.connect(), await server.admin.connect()];

  await expect(server.admin.connect()).rejects.toThrow('429');
  await (await server.addWorkspace()).connect();
  first.socket.close();
  await eventually(() => server.admin.connect());
});
