import { readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@live-chat-crm/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { download, plainPng } from '../channels/testing/pictures';
import { HOUR } from '../clock';
import { OperatorError } from '../config';
import { at, send, settle, startFlowDesk, subscriber, wait } from '../flows/testing/flowDesk';
import { scratchFolder } from '../language/testing/scratchFolder';
import { eventually } from '../testing/eventually';
import { createTestDatabase } from '../testing/postgres';
import { startTestServer } from '../testing/startTestServer';
import type { TestServer } from '../testing/testServer';
import { createBackup } from './backup';
import { moveToPostgres } from './moveToPostgres';
import { restoreBackup } from './restore';

const POSTGRES_URL = process.env.TEST_POSTGRES_URL;
const WRITERS = 4;
const MORE_THAN_ONE_INSERT = 2100;

async function emptyPostgres() {
  const database = await createTestDatabase(POSTGRES_URL!);
  onTestFinished(database.drop);
  return database.url;
}

async function backUp({ config }: TestServer) {
  const file = path.join(scratchFolder(), 'backup.tar.gz');
  await createBackup(config, file);
  return file;
}

/** Loses all of the server's data, and starts it at the same address from the backup alone. */
async function recover(server: TestServer, file: string) {
  await server.halt();
  await rename(server.config.dataDir, `${server.config.dataDir}.lost`);
  if (POSTGRES_URL) server.config.databaseUrl = await emptyPostgres();
  onTestFinished(() => server.halt());
  await restoreBackup(server.config, file);
  await server.resume();
}

async function expectRefusal(work: Promise<unknown>, reason: string) {
  await expect(work).rejects.toBeInstanceOf(OperatorError);
  await expect(work).rejects.toThrow(new RegExp(`^.*${reason}.*$`));
}

/** A conversation with a picture in it, and a check that the picture and the channel's credentials still work. */
async function converse(server: TestServer) {
  const { admin } = server;
  const gateway = await server.addGateway();
  const { id } = await gateway.open('Maria', 'Hola, ¿qué tal? 👋');
  const sent = await admin.send(id, 'Our catalogue', { attachmentId: await admin.upload(await plainPng()) });
  const readPicture = async () => download((await admin.waitForStatus(sent, 'sent')).attachmentUrl!);
  const picture = await readPicture();
  return {
    id,
    gateway,
    async expectWorking() {
      expect(await readPicture()).toEqual(picture);
      await gateway.write('Maria', 'Still there?');
      await admin.waitForStatus(await admin.send(id, 'Yes'), 'sent');
      expect(gateway.delivered.map(({ text }) => text)).toEqual(['Our catalogue', 'Yes']);
    },
  };
}

test('a backup taken under load restores whole: messages, media and channel credentials', async () => {
  const server = await startTestServer();
  const { id, gateway, expectWorking } = await converse(server);
  const acknowledged: string[] = [];
  let isBackedUp = false;
  const writers = Array.from({ length: WRITERS }, async (_, writer) => {
    for (let count = 0; !isBackedUp; count += 1) {
      await gateway.write('Maria', `${writer}.${count}`);
      acknowledged.push(`${writer}.${count}`);
    }
  });
  await eventually(() => acknowledged.length >= 40);
  const beforeBackup = [...acknowledged];
  const file = await backUp(server).finally(() => (isBackedUp = true));
  await Promise.all(writers);

  await recover(server, file);

  const thread = await server.admin.thread(id);
  const texts = thread.filter(({ direction }) => direction === 'in').map(({ text }) => text);
  expect(texts).toEqual(expect.arrayContaining(beforeBackup));
  expect(new Set(texts).size).toBe(texts.length);
  expect((await server.admin.conversation(id)).lastPreview).toBe(texts.at(-1));
  expect((await stat(file)).mode & 0o077).toBe(0);
  await expectWorking();
});

test('after a restore, a phone that saw later events is told to refetch, and then hears new ones', async () => {
  const { server, admin, gateway } = await startFlowDesk();
  const file = await backUp(server);
  await gateway.write('Maria', 'Lost');
  const seen = await admin.latestSeq();

  await recover(server, file);
  for (const text of ['One', 'Two', 'Three']) await gateway.write('Maria', text);

  const socket = await admin.connect(seen);
  await socket.waitFor('reset');
  await gateway.write('Maria', 'New');
  expect((await socket.waitFor('message.created')).message.text).toBe('New');
});

test('a message that was waiting at the backup is unconfirmed, and does not go out again', async () => {
  const { server, admin, gateway, conversation, received } = await startFlowDesk();
  gateway.answer = () => ({ status: 503 });
  const waiting = await admin.send(conversation.id, 'Waiting');
  await received();
  const file = await backUp(server);

  await recover(server, file);
  gateway.answer = () => ({ status: 200 });

  expect((await admin.waitForStatus(waiting, 'failed')).failureReason).toBe('Delivery unconfirmed');
  expect(await received(at('11:00'))).toEqual([]);
});

test('running flows wait after a restore until an admin lets them go on', async () => {
  const { server, admin, maria, enrol, received } = await startFlowDesk();
  await enrol([send('one'), wait(HOUR), send('two')]);

  await recover(server, await backUp(server));

  expect(await received(at('12:00'))).toEqual(['one']);
  expect(await maria.status()).toMatchObject({ holdReason: 'suspended' });
  await admin.call(endpoints.updateWorkspace, { body: { flowsSuspended: false } });
  expect(await received()).toEqual(['one', 'two']);
});

test('restore refuses a DATA_DIR in use, a damaged file and another key, and leaves nothing behind', async () => {
  const server = await startTestServer();
  const file = await backUp(server);
  await expectRefusal(restoreBackup(server.config, file), 'is not empty');

  const config = { ...server.config, dataDir: scratchFolder() };
  await expectRefusal(restoreBackup({ ...config, secretKey: 'k'.repeat(32) }, file), 'SECRET_KEY is not the key');
  const whole = await readFile(file);
  const offsets = [0.1, 0.5, 0.9, 0.999].map((share) => Math.floor(whole.length * share));
  const cutShort = offsets.map((offset) => whole.subarray(0, offset));
  const garbled = offsets.map((offset) => whole.map((byte, index) => (Math.abs(index - offset) < 8 ? ~byte : byte)));
  for (const damaged of ['', 'Not an archive', ...cutShort, ...garbled]) {
    await writeFile(file, damaged);
    await expectRefusal(restoreBackup(config, file), 'is not a whole backup');
  }
  expect(await readdir(config.dataDir)).toEqual([]);
});

/** Every row of these tables, in an order that both databases share. */
async function dump({ services: { database } }: TestServer, tables: string[]) {
  const rowsOf = async (table: string) =>
    (await sql<object>`select * from ${sql.table(table)}`.execute(database.read)).rows;
  return Promise.all(
    tables.map(async (table) => [table, (await rowsOf(table)).map((row) => JSON.stringify(row)).sort()]),
  );
}

test.runIf(POSTGRES_URL)('move-to-postgres keeps every row, and refuses while the server runs', async () => {
  const databaseUrl = await emptyPostgres();
  // A blank setting counts as unset, so this server starts on SQLite.
  const server = await startTestServer({ at: at('10:00'), env: { DATABASE_URL: ' ' } });
  const { admin, config } = server;
  const { gateway, expectWorking } = await converse(server);
  const noor = await gateway.open('Noor', 'Hi');
  const flow = await admin.call(endpoints.createFlow, { body: { name: 'Later', steps: [wait(HOUR), send('Due')] } });
  await subscriber(admin, noor.contactId).subscribe(flow.id);
  const { database } = server.services;
  await database.write(admin.user.workspaceId, async (tx) => {
    for (let count = 0; count < MORE_THAN_ONE_INSERT; count++) tx.emit('tag.removed', `tag-${count}`);
  });
  await settle(server);
  const tables = (await database.read.introspection.getTables()).map(({ name }) => name);
  const lasting = tables.filter((name) => name !== 'channelLeases');
  const before = await dump(server, lasting);
  await expectRefusal(moveToPostgres({ ...config, databaseUrl }), 'Another server is using');

  await server.halt();
  config.databaseUrl = databaseUrl;
  await moveToPostgres(config);
  await server.resume();

  expect(lasting).toContain('messages');
  expect(await dump(server, lasting)).toEqual(before);
  await expectWorking();
  server.clock.advance(HOUR);
  expect((await gateway.waitForTexts(3)).at(-1)).toBe('Due');
});
