import { setTimeout as sleep } from 'node:timers/promises';
import { baseLanguage } from '@live-chat-crm/contract';
import type { ConversationRow } from '../db/tables';
import type { Arrival } from '../inbox/hooks';
import { findMessage } from '../inbox/messages';
import type { Services } from '../services';
import { Worker } from '../worker';
import type { Translator } from './engines/engine';
import type { MessageTranslations } from './messageTranslations';

const MAX_WAITING = 100;
const MAX_CHARS = 1000;
const MAX_LANGUAGES = 3;
/** Holds the work to ten messages a second, however many arrive. */
const REST_MS = 100;

/**
 * Translates new messages before anyone taps, with models that are already here. It is only a head start:
 * in a flood the oldest are dropped, and a restart forgets the rest.
 */
export class TranslateAhead {
  private readonly waiting: Arrival[] = [];
  private readonly worker: Worker;

  constructor(
    private readonly services: Services,
    private readonly translator: Translator,
    private readonly translations: MessageTranslations,
  ) {
    this.worker = new Worker('translate ahead', services, () => this.workOff());
  }

  add(arrival: Arrival): void {
    if (arrival.message.text.length > MAX_CHARS) return;
    if (this.waiting.push(arrival) > MAX_WAITING) this.waiting.shift();
    this.worker.wake();
  }

  stop(): Promise<void> {
    this.waiting.length = 0;
    return this.worker.stop();
  }

  private async workOff(): Promise<null> {
    for (let arrival = this.waiting.pop(); arrival; arrival = this.waiting.pop()) {
      if (this.translator.isReady()) {
        await this.translate(arrival).catch((err: unknown) => this.services.log.debug({ err }, 'Not translated ahead'));
      } else {
        this.waiting.length = 0;
      }
      await sleep(REST_MS);
    }
    return null;
  }

  private async translate({ conversation, message: { id } }: Arrival): Promise<void> {
    const message = await findMessage(this.services.database.read, id);
    if (!message || message.unsent) return;
    const { lang: source } = await this.translations.languageOf(message, { urgent: false });
    for (const target of await this.readersLanguages(conversation)) {
      if (!source || source === target || !this.translator.isReady({ source, target })) continue;
      await this.translations.translate({ workspaceId: conversation.workspaceId, message, target }, false);
    }
  }

  /** The assignee's language, or with no assignee the commonest among those who are online. */
  private async readersLanguages({ workspaceId, assigneeId }: ConversationRow): Promise<Set<string>> {
    const readers = await this.services.database.read
      .selectFrom('users')
      .select('translateLang')
      .where('workspaceId', '=', workspaceId)
      .where('removedAt', 'is', null)
      .where((is) => (assigneeId ? is('id', '=', assigneeId) : is('availability', '=', 'online')))
      .groupBy('translateLang')
      .orderBy(({ fn }) => fn.countAll(), 'desc')
      .limit(MAX_LANGUAGES)
      .execute();
    return new Set(readers.map(({ translateLang }) => baseLanguage(translateLang)));
  }
}
