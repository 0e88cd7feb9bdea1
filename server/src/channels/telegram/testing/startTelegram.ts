import { endpoints } from '@live-chat-crm/contract';
import type { ApiClient } from '../../../testing/apiClient';
import { startTestServer } from '../../../testing/startTestServer';
import type { TestServerOptions } from '../../../testing/testServer';
import { waitForMessage } from '../../testing/threads';
import { BOT_TOKEN, BotApiStandIn } from './botApiStandIn';

/** Over 32 bits, as real ones are. */
export const CHAT_ID = 7_100_000_000;

/** A string is a text message. */
export function telegramMessage(messageId: number, content: string | object, chatId = CHAT_ID) {
  return {
    message_id: messageId,
    from: { id: chatId, is_bot: false, first_name: 'Anselm', last_name: 'Roth' },
    chat: { id: chatId, type: 'private' },
    date: Math.floor(Date.now() / 1000),
    ...(typeof content === 'string' ? { text: content } : content),
  };
}

export function connectTelegram(admin: ApiClient, settings: object = {}) {
  return admin.call(endpoints.createChannel, {
    body: {
      type: 'telegram',
      label: 'Shop bot',
      transport: 'telegram',
      settings: { botToken: BOT_TOKEN, ...settings },
    },
  });
}

/** A server with one channel to a stand-in for Telegram. */
export async function startTelegram(settings: object = {}, options: TestServerOptions = {}) {
  const telegram = await new BotApiStandIn().listen();
  const server = await startTestServer({ ...options, env: { TELEGRAM_API_URL: telegram.url, ...options.env } });
  const { admin } = server;
  const channel = await connectTelegram(admin, settings);
  const write = (...args: Parameters<typeof telegramMessage>) => telegram.push({ message: telegramMessage(...args) });

  /** The usual customer writes "Hello", as message 1; returns their conversation's id. */
  async function open() {
    await write(1, 'Hello');
    return (await waitForMessage(admin, 'Hello')).conversationId;
  }

  return { server, admin, telegram, channel, write, open };
}
