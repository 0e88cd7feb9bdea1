import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../http/apiError';
import { secretsMatch } from '../../keyring';
import type { Services } from '../../services';
import { ingest } from '../inbound/ingest';
import type { Transport } from '../transport';
import type { BotApi } from './botApi';
import type { TelegramLink, TelegramSettings } from './settings';
import { ALLOWED_UPDATES, readUpdate } from './updates';

export function webhookPath(channelId: string): string {
  return `/webhooks/telegram/${channelId}`;
}

function secretOf({ id, settings }: TelegramLink, { keyring }: Services): string {
  return settings.webhookSecret ?? keyring.sign('telegram webhook', id);
}

export function registerWebhook(bot: BotApi): Promise<unknown> {
  const { link, services } = bot;
  return bot.call('setWebhook', {
    url: services.publicUrl() + webhookPath(link.id),
    secret_token: secretOf(link, services),
    allowed_updates: ALLOWED_UPDATES,
  });
}

export function serveTelegramWebhook(
  http: FastifyInstance,
  services: Services,
  transport: Transport<TelegramSettings>,
): void {
  http.post<{ Params: { channelId: string } }>(webhookPath(':channelId'), async ({ params, headers, body }) => {
    const link = await services.channels.findLink(transport, params.channelId);
    const given = String(headers['x-telegram-bot-api-secret-token'] ?? '');
    if (link?.settings.mode !== 'webhook' || !secretsMatch(given, secretOf(link, services)))
      throw new ApiError('unauthorized', 'Wrong channel or secret');
    await ingest(services, link, readUpdate(body));
    return { ok: true };
  });
}
