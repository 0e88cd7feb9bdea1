import type { Translation } from '@live-chat-crm/contract';
import type { Database } from '../db/database';
import type { Db, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import { changeMessage, findMessage, translationsOf } from '../inbox/messages';
import { type Guess, RECENT_MESSAGES } from './detector';
import { interpret, UNDETERMINED } from './interpreter';
import type { LanguageTools } from './languageTools';
import type { Ticket } from './worker/modelProcess';

interface TranslationOrder {
  workspaceId: string;
  message: MessageRow;
  target: string;
  /** The source language, as an agent corrected it. */
  corrected?: string;
}

/** The customer's last messages, up to a position in the thread. */
export async function recentTexts(db: Db, conversationId: string, upTo = Number.MAX_SAFE_INTEGER): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .select('text')
    .where('conversationId', '=', conversationId)
    .where('position', '<=', upTo)
    .where('direction', '=', 'in')
    .where('unsent', '=', 0)
    .orderBy('position', 'desc')
    .limit(RECENT_MESSAGES)
    .execute();
  return rows.map(({ text }) => text);
}

async function store(tx: Tx, { message, target, corrected }: TranslationOrder, result: Translation): Promise<void> {
  const current = await findMessage(tx.db, message.id);
  if (current?.text !== message.text) throw new ApiError('conflict', 'The message has just changed');
  const sameSource = current.sourceLang === result.sourceLang;
  const correctedMeanwhile = !corrected && !sameSource && current.sourceLang !== message.sourceLang;
  if (correctedMeanwhile) return;
  // Translations from another source language were wrong.
  const translations = {
    ...(sameSource && translationsOf(current)),
    ...(!result.alreadyInLanguage && { [target]: result.text }),
  };
  await changeMessage(tx, current, { translations: JSON.stringify(translations), sourceLang: result.sourceLang });
}

/** Translates stored messages, each once: the result is kept on the message, and so reaches every phone. */
export class MessageTranslations {
  private readonly underWay = new Map<string, { ticket: Ticket; result: Promise<Translation> }>();

  constructor(
    private readonly database: Database,
    private readonly tools: LanguageTools,
  ) {}

  async translate(order: TranslationOrder, urgent: boolean): Promise<Translation> {
    const { message, target, corrected } = order;
    const text = translationsOf(message)[target];
    const sourceLang = message.sourceLang ?? UNDETERMINED;
    if (text && (corrected ?? sourceLang) === sourceLang) return { text, sourceLang, alreadyInLanguage: false };

    const key = JSON.stringify([message.id, target, corrected, message.text]);
    let work = this.underWay.get(key);
    if (!work) {
      const ticket = { urgent };
      work = { ticket, result: this.produce(order, ticket).finally(() => this.underWay.delete(key)) };
      this.underWay.set(key, work);
    }
    work.ticket.urgent ||= urgent;
    return work.result;
  }

  async languageOf(message: MessageRow, ticket: Ticket): Promise<Guess> {
    if (message.sourceLang && message.sourceLang !== UNDETERMINED) return { lang: message.sourceLang, sure: false };
    return this.tools.detector.detect(message.text, ticket, async () =>
      message.direction === 'in' ? recentTexts(this.database.read, message.conversationId, message.position) : [],
    );
  }

  private async produce(order: TranslationOrder, ticket: Ticket): Promise<Translation> {
    const { workspaceId, message, target, corrected } = order;
    const source = corrected ? { lang: corrected, sure: true } : await this.languageOf(message, ticket);
    const result = await interpret(this.tools.translator, { text: message.text, source, target }, ticket);
    if (corrected || !result.alreadyInLanguage)
      await this.database.write(workspaceId, (tx) => store(tx, order, result));
    return result;
  }
}
