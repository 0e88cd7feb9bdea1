import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export type PhoneReading = { e164: string } | { problem: string };

const INVALID: PhoneReading = { problem: 'Enter a valid phone number' };
const DIGIT = /\p{Nd}/u;

/** Unicode keeps every script's digits in runs from zero to nine. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((code - start) % 10);
}

export function withAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, asciiDigit);
}

/** Reads a number as people type or paste it. A country is never guessed. */
export function readPhone(typed: string): PhoneReading {
  const tidy = withAsciiDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^tel: ?/i, '')
    .replace(/^\(? ?(?:\+ ?00|\+|00) ?/, '+');
  if (!tidy.startsWith('+'))
    return DIGIT.test(tidy) && !/\p{L}/u.test(tidy) ? { problem: 'Add the country code, such as +1 or +44' } : INVALID;
  const number = parsePhoneNumberFromString(tidy, { extract: false });
  return number?.isPossible() && !number.ext ? { e164: number.number } : INVALID;
}

/** For providers, which always give the country code but often no plus. */
export function internationalPhone(digits: string): string | null {
  const reading = readPhone(/^\s*(\+|00)/.test(digits) ? digits : `+${digits}`);
  return 'e164' in reading ? reading.e164 : null;
}

/** An E.164 number grouped for reading: "+44 20 7946 0958". */
export function spacedPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

const SPELLING_PAIRS: [RegExp, string][] = [
  [/^(\+55\d\d)9([6-9]\d{7})$/, '$1$2'],
  [/^(\+55\d\d)([6-9]\d{7})$/, '$19$2'],
  [/^\+521(\d{10})$/, '+52$1'],
  [/^\+52(\d{10})$/, '+521$1'],
  [/^\+549(\d{10})$/, '+54$1'],
  [/^\+54(\d{10})$/, '+549$1'],
];

/** A number and its other spelling: mobiles in Brazil, Mexico and Argentina each have two. */
export function phoneSpellings(e164: string): string[] {
  const pair = SPELLING_PAIRS.find(([pattern]) => pattern.test(e164));
  return pair ? [e164, e164.replace(...pair)] : [e164];
}
