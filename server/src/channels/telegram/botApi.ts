import { z } from 'zod';
import { SECOND } from '../../clock';
import type { Services } from '../../services';
import { maybe, maybeNumber, maybeText } from '../payloads';
import { callApi, faultOfStatus, readMedia } from '../providerHttp';
import { ProviderError, type DownloadedMedia } from '../transport';
import type { TelegramLink } from './settings';

const answerSchema = z
  .object({
    ok: maybe(z.boolean()),
    result: z.unknown().optional(),
    error_code: maybeNumber,
    description: maybeText,
    parameters: maybe(z.object({ retry_after: maybeNumber })),
  })
  .catch({});
const fileSchema = z.object({ file_path: z.string().refine((path) => !path.split('/').includes('..')) });

const REASONS: Partial<Record<number, string>> = {
  401: 'Telegram refused the bot token. An admin must enter a new one',
  403: 'The customer has blocked the bot, or deleted their account',
  404: 'Telegram knows no bot with this token',
  409: "Another program is taking this bot's messages. Stop it, or give this channel a bot of its own",
};

function toFault(code: number, { description, parameters }: z.infer<typeof answerSchema>): ProviderError {
  const reason = REASONS[code] ?? (description ? `Telegram says: ${description}` : `Telegram answered ${code}`);
  return new ProviderError(faultOfStatus(code), reason, (parameters?.retry_after ?? 0) * SECOND);
}

/** Telegram's Bot API, as one channel, for the length of one errand. Its addresses hold the token: never log them. */
export class BotApi {
  constructor(
    readonly link: TelegramLink,
    readonly services: Services,
    private readonly signal: AbortSignal,
  ) {}

  async call(method: string, body: object = {}): Promise<unknown> {
    const { config, network } = this.services;
    const url = `${config.telegramApiUrl}/bot${this.link.settings.botToken}/${method}`;
    const { status, json } = await callApi(network, url, { body, signal: this.signal });
    const answer = answerSchema.parse(json);
    if (status >= 300 || answer.ok === false) throw toFault(answer.error_code ?? status, answer);
    return answer.result;
  }

  async download(fileId: string): Promise<DownloadedMedia> {
    const { config, network } = this.services;
    const path = fileSchema.safeParse(await this.call('getFile', { file_id: fileId })).data?.file_path;
    if (!path) throw new ProviderError('permanent', 'Telegram gave no address for the file');
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    const url = `${config.telegramApiUrl}/file/bot${this.link.settings.botToken}/${encodedPath}`;
    return readMedia(await network.fetchTrusted(url, { redirect: 'manual', signal: this.signal }));
  }
}
