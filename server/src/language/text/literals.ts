/** A stretch of text that a translation must carry over character for character. */
export interface Literal {
  text: string;
  start: number;
  end: number;
  /** Models mostly copy a figure, and read the sentence better with it in place. They mangle the other kinds. */
  kind: 'emoji' | 'address' | 'figure';
}

const PICTURE = String.raw`\p{Extended_Pictographic}|\p{Regional_Indicator}|[#*\d]\uFE0F?\u20E3`;
const PICTURE_PART = String.raw`\p{Emoji_Modifier}|\uFE0F|\u200D|[\u{E0020}-\u{E007F}]`;
const EMOTICON = String.raw`(?<!\S)(?:[:;]-?[()DPp]+|<3)(?!\S)`;
const EMOJI = `(?:(?:${PICTURE})(?:${PICTURE_PART})*)+|${EMOTICON}`;

// Chinese, Japanese and Thai put no space after a link.
const LINK_CHAR = String.raw`[^\s<>"\p{Extended_Pictographic}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\u3000-\u303F\uFF00-\uFFEF]`;
const LINK_TAIL = String.raw`${LINK_CHAR}*(?<![.,;:!?)\]'»”،؟])`;
const NAME_CHAR = String.raw`[\w\p{sc=Latin}.+%-]`;
const EMAIL = String.raw`(?<!${NAME_CHAR})${NAME_CHAR}+@[\w\p{sc=Latin}-]+(?:\.[\w-]+)+`;
const LINK = String.raw`(?:[Hh]ttps?://|HTTPS?://|[Ww]ww\.|WWW\.)${LINK_TAIL}`;
const DOMAIN = String.raw`(?<![\w.-])(?:[\w-]+\.)+(?:(?:com|net|org|io|app|shop)(?:\.[a-z]{2})?\b|[a-z]{2,}(?=/))(?:/${LINK_TAIL})?`;
const HANDLE = String.raw`(?<!\w)@\w(?:[\w.]*\w)?`;

const NUMBER = String.raw`\d+(?:[.,:/'-]\d+|[ \u00A0\u202F]\d{3}(?!\d))*`;
const CURRENCY = String.raw`(?:R|US|MX)?\p{Sc}|\b(?:USD|EUR|GBP|BRL|MXN|INR|IDR|CHF)\b`;
const CURRENCY_WORD = '[Ee]uro|[Dd][oó]l|[Pp]eso|[Pp]ound|[Rr]eais|[Rr]up|евро|руб|元|円';
const PRICE = String.raw`(?:${CURRENCY})\s?${NUMBER}|${NUMBER}(?:\s?(?:${CURRENCY})|(?=\s?(?:${CURRENCY_WORD})))`;
const PHONE = String.raw`\+\d(?:[ ()-]{0,2}\d){6,}`;
const CODE = String.raw`#[A-Za-z-]*\d[\w-]*|\b[A-Za-z]+(?:-[A-Z]+){0,8}-?\d\w*(?:[-/][A-Z\d]+)*|\b\d+-?[A-Z]+\d[A-Z\d-]*`;
/** One or two digits are a count, which the sentence's grammar depends on. */
const LONG_NUMBER = String.raw`(?=\d{3}|\d\d?[.,:/-]\d)${NUMBER}`;

const LITERAL = new RegExp(
  `(?<emoji>${EMOJI})|(?<address>${LINK}|${EMAIL}|${DOMAIN}|${HANDLE})|${PRICE}|${PHONE}|${CODE}|${LONG_NUMBER}`,
  'gu',
);

export function findLiterals(text: string): Literal[] {
  return Array.from(text.matchAll(LITERAL), ({ 0: found, index, groups }) => ({
    text: found,
    start: index,
    end: index + found.length,
    kind: groups?.emoji ? 'emoji' : groups?.address ? 'address' : 'figure',
  }));
}

function numbersIn(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

/** Whether a translation has every literal whole: "$50" and "$5.99" are not "$5", nor is a longer link the same. */
export function keepsLiterals(source: string, translation: string): boolean {
  const numbers = new Set(numbersIn(translation));
  const kept = new Set(findLiterals(translation).map(({ text }) => text));
  return findLiterals(source).every(({ text, kind }) =>
    kind === 'address' ? kept.has(text) : translation.includes(text) && numbersIn(text).every((n) => numbers.has(n)),
  );
}

/** What is left to translate or to detect a language in. */
export function proseOf(text: string): string {
  return text.replace(LITERAL, ' ');
}

export function hasWords(text: string): boolean {
  return /\p{L}/u.test(proseOf(text));
}
