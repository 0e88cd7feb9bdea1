import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { ACCESS_TOKEN, ACCOUNT_IDS, APP_SECRET } from './meta/testing/graphStandIn';
import { startMeta, VERIFY_TOKEN } from './meta/testing/startMeta';
import { connectSmpp, startSms } from './smpp/testing/startSms';
import { BOT_TOKEN } from './telegram/testing/botApiStandIn';
import { startTelegram } from './telegram/testing/startTelegram';
import { readChannel } from './testing/threads';

test('credentials are in no reply, frame, table or log', async () => {
  const { server, admin, channel, open } = await startMeta('instagram');
  const socket = await admin.connect();
  const params = { id: channel.id };
  await admin.waitForStatus(await admin.send(await open(), 'Hi'), 'sent');
  const replies = [
    channel,
    // Nothing answers at Telegram's address here, and the token is in the address that fails.
    await admin.call(endpoints.createChannel, {
      body: { type: 'telegram', label: 'Bot', transport: 'telegram', settings: { botToken: BOT_TOKEN } },
    }),
    await admin.call(endpoints.updateChannel, { params, body: { settings: { accessToken: 'a-wrong-token' } } }),
    await admin.call(endpoints.testChannel, { params }),
    await admin.call(endpoints.listChannels),
  ];
  await socket.reach(await admin.latestSeq());
  const { read } = server.services.database;
  const tables = ['channels', 'channelJobs', 'events', 'messages'] as const;
  const rows = await Promise.all(tables.map((table) => read.selectFrom(table).selectAll().execute()));

  const everything = JSON.stringify([replies, socket.frames, rows, server.logLines]);
  expect(everything).toContain(ACCOUNT_IDS.instagram);
  for (const secret of [ACCESS_TOKEN, 'a-wrong-token', APP_SECRET, VERIFY_TOKEN, BOT_TOKEN])
    expect(everything).not.toContain(secret);
});

test('an edit keeps the settings that it leaves out, and cannot move its customers to another account', async () => {
  const { server, admin, channel, open } = await startMeta('whatsapp', { accessToken: 'expired-token' });
  const params = { id: channel.id };
  expect(channel.links).toMatchObject([{ kind: 'webhook', value: `${server.url}/webhooks/meta` }]);

  const body = { label: 'Sales', settings: { accessToken: ` ${ACCESS_TOKEN}\n` } };
  expect(await admin.call(endpoints.updateChannel, { params, body })).toMatchObject({
    label: 'Sales',
    status: 'connected',
  });
  await admin.waitForStatus(await admin.send(await open(), 'Hi'), 'sent');
  expect(
    (await admin.attempt(endpoints.updateChannel, { params, body: { settings: { accountId: '5' } } })).status,
  ).toBe(400);
});

test('a disconnected channel connects again to its own account only', async () => {
  const { admin, channel, open } = await startTelegram();
  const id = await open();
  const params = { id: channel.id };
  const reconnect = (botToken: string) =>
    admin.attempt(endpoints.updateChannel, { params, body: { settings: { botToken } } });
  await admin.call(endpoints.disconnectChannel, { params });

  expect((await reconnect('7000000002:another-bot')).status).toBe(400);
  expect((await reconnect(` bot${BOT_TOKEN} `)).body).toMatchObject({ status: 'connected', disconnected: false });
  await admin.waitForStatus(await admin.send(id, 'Back again'), 'sent');
});

test('bad settings are named by field, and an account connects once', async () => {
  const { admin, connect } = await startMeta('whatsapp');
  const faultyFields = async (type: 'whatsapp' | 'telegram', transport: string, settings: Record<string, unknown>) =>
    Object.keys(
      (await admin.attempt(endpoints.createChannel, { body: { type, label: 'New', transport, settings } })).body.error
        .fields,
    ).sort();

  expect(await faultyFields('whatsapp', 'telegram', {})).toEqual(['transport']);
  expect(
    await faultyFields('whatsapp', 'meta', {
      accountId: '+1 202 555',
      accessToken: 'a\nb',
      appSecret: ' ',
      verifyToken: 'v',
    }),
  ).toEqual(['settings.accessToken', 'settings.accountId', 'settings.appSecret']);
  expect(await faultyFields('telegram', 'telegram', { botToken: '1:a/../b', mode: 'push' })).toEqual([
    'settings.botToken',
    'settings.mode',
  ]);
  expect(await faultyFields('telegram', 'gateway', { secret: 's', deliverUrl: 'not an address' })).toEqual([
    'settings.deliverUrl',
  ]);
  await expect(connect({})).rejects.toThrow('already connected');
});

test('a bot or an SMPP account connects once on the whole server, until it is disconnected', async () => {
  const { server, admin, smsc, channel } = await startSms();
  const stranger = await server.addWorkspace();
  await expect(connectSmpp(admin, smsc.port, { sender: 'Acme' })).rejects.toThrow(
    /already connected, as .*Sales line.*only some of its messages/,
  );
  await expect(connectSmpp(stranger, smsc.port)).rejects.toThrow('in another workspace');
  const params = { id: (await connectSmpp(admin, smsc.port, { systemId: 'second' })).id };
  const body = { settings: { systemId: channel.settings.systemId } };
  expect((await admin.attempt(endpoints.updateChannel, { params, body })).status).toBe(409);
  await admin.call(endpoints.disconnectChannel, { params: { id: channel.id } });
  expect((await admin.attempt(endpoints.updateChannel, { params, body })).status).toBe(200);

  const connectBot = (owner: typeof admin, botToken: string) =>
    owner.call(endpoints.createChannel, {
      body: { type: 'telegram', label: 'Bot', transport: 'telegram', settings: { botToken } },
    });
  await connectBot(stranger, '7000000001:a-guess-claims-nothing');
  await connectBot(admin, BOT_TOKEN);
  await expect(connectBot(await server.addWorkspace(), BOT_TOKEN)).rejects.toThrow('in another workspace');
});

test('credentials are taken as people paste them', async () => {
  const meta = await startMeta('whatsapp', {
    accountId: `\u200e${ACCOUNT_IDS.whatsapp} `,
    accessToken: `Bearer ${ACCESS_TOKEN}\u200b\n`,
    appSecret: APP_SECRET.toUpperCase(),
  });
  expect(meta.channel.status).toBe('connected');
  await meta.open();

  const { admin, channel } = await startTelegram({ botToken: `Bot ${BOT_TOKEN}`, webhookSecret: ' ' });
  const body = { settings: { botToken: `https://api.telegram.org/bot${BOT_TOKEN}/` } };
  expect(channel.status).toBe('connected');
  expect((await admin.call(endpoints.updateChannel, { params: { id: channel.id }, body })).status).toBe('connected');
});

test("only the workspace's admins change a channel or see its settings", async () => {
  const { server, channel } = await startMeta('whatsapp');
  const agent = await server.addMember('Ben Agent');
  const stranger = await server.addWorkspace();
  const params = { id: channel.id };

  for (const [caller, status] of [
    [agent, 403],
    [stranger, 404],
  ] as const) {
    expect((await caller.attempt(endpoints.updateChannel, { params, body: { label: 'Mine' } })).status).toBe(status);
    expect((await caller.attempt(endpoints.testChannel, { params })).status).toBe(status);
    expect((await caller.attempt(endpoints.disconnectChannel, { params })).status).toBe(status);
  }
  expect((await readChannel(agent, channel))?.settings).toEqual({});
  expect(await readChannel(stranger, channel)).toBeUndefined();
});
