import { endpoints, HEARTBEAT_MS, SIGNED_OUT_CLOSE_CODE, type ServerFrame } from '@live-chat-crm/contract';
import { refusal } from '../testing/fakeServer';
import { SyncRig } from '../testing/syncRig';
import { backoffMs } from './backoff';

test('it resumes from the last event that it applied, also after a restart', async () => {
  const rig = await SyncRig.start();
  rig.server.write({ text: 'Hello' });
  rig.server.dropSockets();
  await rig.clock.advance(1000);
  rig.server.write({ text: 'Again' });
  rig.foreground.set(false);
  await rig.clock.advance();
  await rig.relaunch();
  expect(rig.server.dialled).toEqual([1000, 1001, 1002].map((seq) => `wss://crm.test/realtime?after=${seq}`));
});

test('it waits twice as long after each failure, and shows the server as unreachable meanwhile', async () => {
  const rig = await SyncRig.start();
  rig.server.reachable = false;
  rig.server.dropSockets();
  expect(rig.state.connection).toBe('connecting');

  for (const wait of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const dials = rig.server.dialled.length;
    await rig.clock.advance(wait - 1);
    expect(rig.server.dialled).toHaveLength(dials);
    await rig.clock.advance(1);
    expect(rig.server.dialled).toHaveLength(dials + 1);
    expect(rig.state.connection).toBe('unreachable');
  }
  rig.server.reachable = true;
  await rig.clock.advance(30_000);
  expect(rig.state.connection).toBe('live');
});

test('jitter spreads each wait over its upper half', () => {
  expect([0, 0.5, 1].map((random) => backoffMs(3, random))).toEqual([2000, 3000, 4000]);
});

test('a socket that misses its heartbeat is replaced', async () => {
  const rig = await SyncRig.start();
  await rig.clock.advance(HEARTBEAT_MS);
  rig.server.send({ type: 'heartbeat', upTo: rig.server.seq });
  await rig.clock.advance(HEARTBEAT_MS);
  expect(rig.server.dialled).toHaveLength(1);
  await rig.clock.advance(HEARTBEAT_MS);
  expect(rig.server.dialled).toHaveLength(2);
});

test('returning to the foreground finds a dead socket within seconds, and keeps a live one', async () => {
  const rig = await SyncRig.start();
  const comeBack = async () => {
    rig.foreground.set(false);
    rig.foreground.set(true);
    await rig.clock.advance(6000);
  };
  await comeBack();
  expect(rig.server.dialled).toHaveLength(1);
  rig.server.frozen = true;
  await comeBack();
  expect(rig.server.dialled).toHaveLength(2);
});

test('with no network it does not dial, and it dials at once when the network returns', async () => {
  const rig = await SyncRig.start();
  await rig.setOnline(false);
  await rig.clock.advance(600_000);
  expect([rig.state.connection, rig.server.dialled.length]).toEqual(['offline', 1]);
  await rig.setOnline(true);
  expect(rig.state.connection).toBe('live');
});

test('a frame of a kind that it does not know is skipped', async () => {
  const rig = await SyncRig.start();
  rig.server.send({ type: 'from.the.future' } as unknown as ServerFrame);
  rig.server.write({ text: 'Still here' });
  expect(rig.state.conversations.chat?.lastPreview).toBe('Still here');
});

test('a revoked token ends the session', async () => {
  const rig = await SyncRig.start();
  rig.server.dropSockets(SIGNED_OUT_CLOSE_CODE);
  expect(rig.tokenEnded).toBe(true);
});

test('a handshake refused for an expired token ends the session', async () => {
  const rig = await SyncRig.start();
  rig.server.on(endpoints.getMe, () => Promise.reject(refusal(401, 'unauthorized')));
  rig.server.frozen = true;
  rig.server.dropSockets();
  await rig.clock.advance(1000);
  expect(rig.tokenEnded).toBe(false);
  rig.server.dropSockets();
  await rig.clock.advance();
  expect(rig.tokenEnded).toBe(true);
});
