import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countSmsParts, GSM_ALPHABET, gsmSeptets, smsCodingOf, splitSms } from './sms';

test.each([
  ['nothing', '', 0],
  ['160 GSM characters', 'a'.repeat(160), 1],
  ['161 GSM characters', 'a'.repeat(161), 2],
  ['306 GSM characters', 'ñ'.repeat(306), 2],
  ['307 GSM characters', 'ñ'.repeat(307), 3],
  ['80 euro signs', '€'.repeat(80), 1],
  ['81 euro signs', '€'.repeat(81), 2],
  ['70 Cyrillic letters', 'я'.repeat(70), 1],
  ['70 Latin letters and one Cyrillic', `${'a'.repeat(70)}я`, 2],
  ['135 Cyrillic letters', 'я'.repeat(135), 3],
  ['35 emoji', '😀'.repeat(35), 1],
  ['67 emoji, of which none can be cut in half', '😀'.repeat(67), 3],
])('counts the parts of %s', (_name, text, parts) => {
  expect(countSmsParts(text)).toBe(parts);
});

test('a bare escape character is not GSM text', () => {
  expect(GSM_ALPHABET).toHaveLength(128);
  expect(smsCodingOf('\x1be')).toBe('utf16');
});

test('parts join to the text, fit their SMS, and hold whole characters', () => {
  const texts = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'ab €[]ñ\n'), maxLength: 700, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'a€я😀'), maxLength: 300, size: 'max' }),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const parts = splitSms(text);
      const isGsm = smsCodingOf(text) === 'gsm';
      const room = (isGsm ? [160, 153] : [70, 67])[parts.length > 1 ? 1 : 0]!;
      expect(parts.join('')).toBe(text);
      for (const part of parts) {
        expect(isGsm ? [...part].flatMap(gsmSeptets).length : part.length).toBeLessThanOrEqual(room);
        expect(part).not.toMatch(/\p{Surrogate}/u);
      }
    }),
    { seed: 338 },
  );
});
