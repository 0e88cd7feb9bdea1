import { endpoints } from '@live-chat-crm/contract';
import { describe, expect, test, vi } from 'vitest';
import { SECOND } from '../../clock';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';
import { plainPng } from '../testing/pictures';
import { allMessages, allTexts, readChannel, waitForMessage } from '../testing/threads';
import { BOT_TOKEN, botError } from './testing/botApiStandIn';
import { startTelegram, telegramMessage } from './testing/startTelegram';

const isPoll = ({ url }: { url: URL }) => url.pathname.endsWith('/getUpdates');

describe('polling', () => {
  test('an update is confirmed only once it is stored', async () => {
    const { server, admin, telegram, write } = await startTelegram();
    const logged = vi.spyOn(server.services.log, 'error').mockImplementation(() => {});
    const broken = vi.spyOn(server.services.database, 'write').mockRejectedValue(new Error('The disk is full'));
    await write(1, 'Precious');
    await eventually(() => logged.mock.calls.length > 0);
    expect(telegram.pending).toHaveLength(1);

    broken.mockRestore();
    await expect.poll(() => telegram.pending).toEqual([]);
    expect(await allTexts(admin)).toEqual(['Precious']);
  });

  test('what came while the server was down arrives, and ids may start again lower', async () => {
    const { server, admin, telegram, open, write } = await startTelegram();
    await open();
    await server.halt();
    await write(2, 'While down');
    await server.resume();
    await waitForMessage(admin, 'While down');

    // The long poll ends empty, as it does many times in a quiet week.
    await eventually(() => telegram.pending.length === 0 && telegram.isPolled);
    telegram.endLongPoll();
    await eventually(() => telegram.isPolled);
    telegram.nextUpdateId = 5;
    await write(3, 'Lower id');
    await waitForMessage(admin, 'Lower id');
  });

  test('polls that are answered at once are spaced', async () => {
    const { server, admin, telegram, open } = await startTelegram({}, { at: new Date().toISOString() });
    const id = await open();
    await eventually(() => telegram.pending.length === 0 && telegram.isPolled);
    const polls = telegram.callsTo('/getUpdates').length;
    telegram.intercept = (call) => (isPoll(call) ? { json: {} } : undefined);
    telegram.endLongPoll();
    await admin.waitForStatus(await admin.send(id, 'Meanwhile'), 'sent');
    expect(telegram.callsTo('/getUpdates')).toHaveLength(polls);

    await eventually(() => {
      server.clock.advance(SECOND);
      return telegram.callsTo('/getUpdates').length > polls;
    });
  });

  test.runIf(process.env.TEST_POSTGRES_URL)('of two nodes one polls, and the other takes over from it', async () => {
    const { server, admin, telegram, open, write } = await startTelegram();
    await open();
    await startTestServer({ env: server.env, skipSetup: true });
    await write(2, 'With two nodes');
    await waitForMessage(admin, 'With two nodes');
    // A node clears the webhook before its first poll.
    expect(telegram.callsTo('/deleteWebhook')).toHaveLength(1);

    await server.halt();
    await write(3, 'After the first has gone');
    await expect.poll(() => telegram.pending).toEqual([]);
    await server.resume();
    expect(await allTexts(admin)).toEqual(['Hello', 'With two nodes', 'After the first has gone']);
  });

  test('another poller puts the channel in error, until it stops', async () => {
    const { server, admin, telegram, channel } = await startTelegram();
    const waitForError = (isShown: boolean) =>
      eventually(async () => {
        server.clock.advance(SECOND);
        const { lastError } = (await readChannel(admin, channel))!;
        return isShown ? lastError?.includes('Another program') : lastError === null;
      });
    await eventually(() => telegram.isPolled);
    telegram.intercept = (call) => (isPoll(call) ? botError(409, 'Conflict') : undefined);
    telegram.endLongPoll();
    await waitForError(true);

    telegram.intercept = () => undefined;
    await waitForError(false);
  });
});

test('switching mode and disconnecting leave no stale poller or webhook', async () => {
  const { admin, telegram, channel, open, write } = await startTelegram();
  const params = { id: channel.id };
  const switchTo = (mode: string) => admin.call(endpoints.updateChannel, { params, body: { settings: { mode } } });
  await open();

  const { links } = await switchTo('webhook');
  expect(telegram.webhook?.url).toBe(links[0]!.value);
  await write(2, 'By webhook');
  expect(telegram.isPolled).toBe(false);

  await switchTo('polling');
  await eventually(() => telegram.isPolled && !telegram.webhook);
  await write(3, 'By poll');
  await waitForMessage(admin, 'By poll');

  await admin.call(endpoints.disconnectChannel, { params });
  await eventually(() => !telegram.isPolled);
  await admin.call(endpoints.updateChannel, { params, body: { settings: { botToken: BOT_TOKEN, mode: 'webhook' } } });
  await eventually(() => telegram.callsTo('/setWebhook').length === 4);
  await admin.call(endpoints.disconnectChannel, { params });
  expect(telegram.webhook).toBeNull();
  expect(await allTexts(admin)).toEqual(['Hello', 'By webhook', 'By poll']);
});

test('the webhook takes only its own secret', async () => {
  const { admin, telegram, write } = await startTelegram({ mode: 'webhook', webhookSecret: 'our-secret' });
  const { url, secret_token } = telegram.webhook!;
  expect(secret_token).toBe('our-secret');

  for (const wrong of [{}, { 'x-telegram-bot-api-secret-token': 'another' }] as Record<string, string>[]) {
    const body = JSON.stringify({ update_id: 1, message: telegramMessage(1, 'Unsigned') });
    expect(
      (await fetch(url, { method: 'POST', headers: { 'content-type': 'application/json', ...wrong }, body })).status,
    ).toBe(401);
  }
  await write(2, 'Signed');
  expect(await allTexts(admin)).toEqual(['Signed']);
});

test('edits and reactions change their message; a file that is too big costs only the file', async () => {
  const { admin, telegram, open, write } = await startTelegram({ mode: 'webhook' });
  await admin.waitForStatus(await admin.send(await open(), 'Reply'), 'sent');
  await telegram.push({ edited_message: telegramMessage(1, { text: 'Hello again', edit_date: 1 }) });
  await telegram.push({ message_reaction: telegramMessage(1001, { new_reaction: [{ type: 'emoji', emoji: '👍' }] }) });
  await write(2, { caption: 'The plans', document: { file_id: 'huge', file_name: 'plans.zip' } });

  await expect
    .poll(() => allMessages(admin))
    .toMatchObject([
      { text: 'Hello again', edited: true },
      { text: 'Reply', reaction: '👍' },
      { text: 'The plans', attachment: { name: 'plans.zip', state: 'failed' } },
    ]);
  expect(await admin.inbox()).toMatchObject([{ contactName: 'Anselm Roth' }]);
});

test('a send waits as long as retry_after says', async () => {
  const { server, admin, telegram, open } = await startTelegram({ mode: 'webhook' }, { at: new Date().toISOString() });
  const times: number[] = [];
  telegram.intercept = ({ body }) =>
    body.text && times.push(server.clock.now()) === 1
      ? botError(429, 'Too Many Requests', { retry_after: 90 })
      : undefined;
  await admin.send(await open(), 'Patience');

  await eventually(() => {
    server.clock.advance(10 * SECOND);
    return telegram.sent.length > 0;
  });
  expect(times[1]! - times[0]!).toBeGreaterThanOrEqual(90 * SECOND);
});

test("a long, thin image is made to fit Telegram's shape", async () => {
  const { admin, open } = await startTelegram();
  const attachmentId = await admin.upload(await plainPng(12_000, 20));
  await admin.waitForStatus(await admin.send(await open(), '', { attachmentId }), 'sent');
});
