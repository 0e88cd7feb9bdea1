import type { ServerResponse } from 'node:http';
import type { Update } from '@grammyjs/types';
import sharp from 'sharp';
import { bytesOf, HttpProvider, type Call, type Reply } from '../../testing/httpProvider';

export const BOT_TOKEN = '7000000001:AAF-bot-token';

export function botError(status: number, description: string, parameters?: object): Reply {
  return { status, json: { ok: false, error_code: status, description, parameters } };
}

const ok = (result: unknown) => ({ json: { ok: true, result } });

/** Telegram's Bot API for one bot, with its documented limits and errors. */
export class BotApiStandIn extends HttpProvider {
  token = BOT_TOKEN;
  webhook: { url: string; secret_token: string } | null = null;
  /** Updates that no offset has confirmed yet. */
  pending: Update[] = [];
  nextUpdateId = 880_000_001;
  readonly sent: { chatId: number; text: string; image?: Buffer }[] = [];
  readonly files = new Map<string, Buffer>();
  private endPoll: ((reply?: Reply) => void) | null = null;

  get isPolled() {
    return this.endPoll !== null;
  }

  /** As when its time is up. */
  endLongPoll() {
    this.endPoll?.();
  }

  /** Posts an update to the webhook if one is set, and otherwise keeps it for a poll. */
  async push(content: object) {
    const update = { update_id: this.nextUpdateId++, ...content };
    if (!this.webhook) {
      this.pending.push(update);
      return this.endLongPoll();
    }
    const response = await fetch(this.webhook.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-telegram-bot-api-secret-token': this.webhook.secret_token },
      body: JSON.stringify(update),
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`The webhook answered ${response.status} ${answer}`);
  }

  protected answer({ url, body }: Call, response: ServerResponse) {
    const [, isFile, token, method = ''] = /^(\/file)?\/bot([^/]+)\/(.+)$/.exec(url.pathname) ?? [];
    if (token !== this.token) return botError(401, 'Unauthorized');
    if (isFile) return { file: this.files.get(method.replace('files/', ''))!, mime: 'application/octet-stream' };
    switch (method) {
      case 'getMe':
        return ok({ id: 7000000001, is_bot: true, first_name: 'Shop' });
      case 'getUpdates':
        return this.poll(body, response);
      case 'setWebhook':
        if (!/^[\w-]{1,256}$/.test(body.secret_token)) return botError(400, 'Bad Request: wrong secret token');
        this.webhook = body;
        this.endPoll?.(botError(409, 'Conflict: terminated by setWebhook request'));
        return ok(true);
      case 'deleteWebhook':
        this.webhook = null;
        return ok(true);
      case 'getFile':
        return this.files.has(body.file_id)
          ? ok({ file_id: body.file_id, file_path: `files/${body.file_id}` })
          : botError(400, 'Bad Request: file is too big');
      case 'sendMessage':
      case 'sendPhoto':
        return this.take(body);
      default:
        return botError(404, 'Not Found');
    }
  }

  private async poll({ offset = 0, timeout = 0 }, response: ServerResponse) {
    if (this.webhook) return botError(409, "Conflict: can't use getUpdates method while webhook is active");
    this.endPoll?.(botError(409, 'Conflict: terminated by other getUpdates request'));
    this.pending = this.pending.filter(({ update_id }) => update_id >= offset);
    if (this.pending.length > 0 || timeout === 0) return ok(this.pending.slice(0, 100));
    const interruption = await new Promise<Reply | undefined>((resolve) => {
      const end = (reply?: Reply) => {
        if (this.endPoll === end) this.endPoll = null;
        resolve(reply);
      };
      this.endPoll = end;
      response.on('close', () => end());
    });
    return interruption ?? ok(this.pending.slice(0, 100));
  }

  private async take({ chat_id, text, caption = '', photo, parse_mode }: any) {
    if (this.behaviour === 'refusing') return botError(403, 'Forbidden: bot was blocked by the user');
    if (this.behaviour === 'down') return botError(502, 'Bad Gateway');
    if (parse_mode) return botError(400, "Bad Request: can't parse entities");
    const image = photo && (await bytesOf(photo));
    if (image) {
      const { width, height } = await sharp(image).metadata();
      if (image.length > 10 * 1024 * 1024 || width + height > 10_000 || Math.max(width / height, height / width) > 20)
        return botError(400, 'Bad Request: PHOTO_INVALID_DIMENSIONS');
      if (caption.length > 1024) return botError(400, 'Bad Request: message caption is too long');
    } else if (!text.trim() || text.length > 4096) return botError(400, 'Bad Request: message is empty or too long');
    this.sent.push({ chatId: Number(chat_id), text: text ?? caption, image });
    return this.acknowledge(ok({ message_id: 1000 + this.sent.length, chat: { id: Number(chat_id) } }).json);
  }
}
