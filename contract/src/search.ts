import { withoutInvisibles } from './fields';
import { withAsciiDigits } from './phone';

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Drops case, accents and spare spaces, so that "jose" finds "José". Marks that spell a word, as in Hindi, stay. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|[\u200b-\u200f]|[\u202a-\u202e]/g, '')
    .replace(/[ßæœøłđıς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** What to look for in folded text: the query, and its bare digits if it reads as a phone number. */
export function searchTerms(query: string): string[] {
  const folded = foldForSearch(withoutInvisibles(query));
  if (folded === '') return [];
  const number = withAsciiDigits(folded);
  const digits = /^[+\d\s()./\u2010-\u2015-]+$/.test(number)
    ? number.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '')
    : '';
  return digits.length >= 3 && digits !== folded ? [folded, digits] : [folded];
}

/** Whether any of a record's texts answers the query. */
export function matchesSearch(query: string, texts: readonly string[]): boolean {
  const terms = searchTerms(query);
  return terms.length === 0 || texts.map(foldForSearch).some((text) => terms.some((term) => text.includes(term)));
}
