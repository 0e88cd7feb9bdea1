import { z } from 'zod';
import { SECOND } from '../../clock';
import { messageIdField } from '../payloads';
import { imageForm } from '../providerHttp';
import type { OutboundPart, Transport } from '../transport';
import { BotApi } from './botApi';
import { Receiver } from './receiver';
import { SETTING_FIELDS, settingsSchema, type TelegramSettings } from './settings';
import { registerWebhook, serveTelegramWebhook, webhookPath } from './telegramWebhook';
import { toProviderId } from './updates';

const sentSchema = z.object({ message_id: messageIdField });

/** With no `parse_mode`, so the text arrives as it was typed. */
async function send(bot: BotApi, { to, text, image }: OutboundPart): Promise<string | null> {
  const photoForm =
    image &&
    imageForm(
      { chat_id: to, ...(text && { caption: text }) },
      'photo',
      await bot.services.media.read(image.hash),
      image.mime,
    );
  const answer = await (photoForm ? bot.call('sendPhoto', photoForm) : bot.call('sendMessage', { chat_id: to, text }));
  const messageId = sentSchema.safeParse(answer).data?.message_id;
  return messageId ? toProviderId(to, messageId) : null;
}

export const telegramTransport: Transport<TelegramSettings> = {
  name: 'telegram',
  label: 'Telegram bot',
  description: 'A bot of yours, made with @BotFather. It needs no public address.',
  types: ['telegram'],
  settings: settingsSchema,
  fields: SETTING_FIELDS,
  limits: () => ({
    text: { max: 4096, unit: 'utf16' },
    image: { maxBytes: 10_000_000, maxSide: 5000, maxRatio: 20, caption: 1024 },
    replyWindowMs: null,
    perSecond: 30,
    perCustomer: { burst: 3, everyMs: SECOND },
    concurrency: 16,
    idempotent: false,
  }),
  // A token starts with its bot's id, which stays when the token is replaced.
  account: ({ botToken }) => botToken.replace(/:.*/, ''),
  login: ({ botToken }) => botToken,
  links: ({ id, settings }, publicUrl) =>
    settings.mode === 'webhook'
      ? [{ kind: 'webhook', label: 'Webhook address', value: publicUrl + webhookPath(id) }]
      : [],
  routes: (http, services) => serveTelegramWebhook(http, services, telegramTransport),
  async check(link, services, signal) {
    const bot = new BotApi(link, services, signal);
    await bot.call('getMe');
    if (link.settings.mode === 'webhook') await registerWebhook(bot);
  },
  checkIsProof: true,
  connect(link, services) {
    const receiver = new Receiver(link, services);
    return { send: (part, signal) => send(new BotApi(link, services, signal), part), close: () => receiver.stop() };
  },
  async release(link, services, signal) {
    if (link.settings.mode === 'webhook') await new BotApi(link, services, signal).call('deleteWebhook');
  },
  fetchMedia: (link, fileId, services, signal) => new BotApi(link, services, signal).download(fileId),
};
