import { readdirSync } from 'node:fs';
import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { download, plainPng } from './channels/testing/pictures';
import { DAY, HOUR } from './clock';
import { startTestServer } from './testing/startTestServer';
import type { TestServer } from './testing/testServer';

const rowsOf = (server: TestServer, table: 'events' | 'sessions' | 'oneTimeCodes' | 'uploads') =>
  server.services.database.read.selectFrom(table).selectAll().execute();
const countOf = (server: TestServer, table: Parameters<typeof rowsOf>[1]) =>
  expect.poll(async () => (await rowsOf(server, table)).length);

test('events and links are pruned after a week, and a token after 90 days without use', async () => {
  const server = await startTestServer({ at: '2026-03-02T10:00:00.000Z' });
  const { admin, clock } = server;
  const idle = await (await server.addMember('Bo')).connect();
  await admin.call(endpoints.createInvite, { body: { email: 'old@example.com' } });
  clock.advance(6 * DAY);
  await admin.call(endpoints.createInvite, { body: { email: 'new@example.com' } });
  const tag = await admin.call(endpoints.createTag, { body: { name: 'Recent' } });

  clock.advance(DAY + HOUR);
  await expect.poll(() => rowsOf(server, 'events')).toMatchObject([{ subjectId: tag.id }]);
  expect(await rowsOf(server, 'oneTimeCodes')).toMatchObject([{ email: 'new@example.com' }]);
  await countOf(server, 'sessions').toBe(2);

  clock.advance(84 * DAY);
  await idle.closed;
  expect(await rowsOf(server, 'sessions')).toMatchObject([{ userId: admin.user.id }]);
});

test('an upload is erased after a week, unless a message or an avatar shows it', async () => {
  const server = await startTestServer({ at: '2026-03-02T10:00:00.000Z' });
  const { admin, clock } = server;
  const files = () =>
    readdirSync(server.services.media.root, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const { id } = await (await server.addGateway()).open('Kim', 'Hi');
  const [sent, portrait, unused, recent] = await Promise.all([1, 2, 3, 4].map((width) => plainPng(width)));
  await admin.waitForStatus(await admin.send(id, '', { attachmentId: await admin.upload(sent!) }), 'sent');
  await admin.call(endpoints.updateMe, { body: { avatarId: await admin.upload(portrait!) } });
  const stale = await admin.upload(unused!);
  clock.advance(6 * DAY);
  const fresh = await admin.upload(recent!);
  expect(files()).toHaveLength(5);

  clock.advance(DAY + HOUR);
  await countOf(server, 'uploads').toBe(1);
  expect(files()).toHaveLength(3);
  expect(await download((await admin.thread(id))[1]!.attachmentUrl!)).toEqual(sent);
  expect(await download((await admin.call(endpoints.getMe)).avatarUrl!)).not.toHaveLength(0);
  await expect(admin.send(id, '', { attachmentId: stale })).rejects.toThrow('Upload the image first');
  expect(await download((await admin.send(id, '', { attachmentId: fresh })).attachmentUrl!)).toEqual(recent);
});
