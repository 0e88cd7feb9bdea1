import type { Translation } from '@live-chat-crm/contract';
import type { Guess } from './detector';
import type { Translator } from './engines/engine';
import { hasWords } from './text/literals';
import type { Ticket } from './worker/modelProcess';

/** BCP-47's tag for a language that could not be told. */
export const UNDETERMINED = 'und';

function lettersOf(text: string): string {
  return text.toLowerCase().replace(/\P{L}+/gu, '');
}

/** "331 West Superior Street", "Ana Ruiz de la Vega". */
function isMostlyNames(text: string): boolean {
  const words = text.match(/\p{L}+/gu) ?? [];
  return 2 * words.filter((word) => /^\p{Lu}\p{Ll}/u.test(word)).length > words.length;
}

/** Translates a text whose language has been guessed, and never passes off an unchanged text as a translation. */
export async function interpret(
  translator: Translator,
  { text, source, target }: { text: string; source: Guess; target: string },
  ticket: Ticket,
): Promise<Translation> {
  const asWritten = { text, sourceLang: source.lang ?? target, alreadyInLanguage: true };
  if (source.lang === target || !hasWords(text)) return asWritten;

  const translated = await translator.translate(text, { source: source.lang, target }, ticket);
  if (lettersOf(translated) !== lettersOf(text)) {
    return { text: translated, sourceLang: source.lang ?? UNDETERMINED, alreadyInLanguage: false };
  }
  if (source.sure && !isMostlyNames(text)) throw new Error('The model left the text unchanged');
  // A name, an address or a word such as "ok", reads the same in both languages.
  return asWritten;
}
