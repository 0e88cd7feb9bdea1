import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitText } from './parts';

const graphemesOf = (text: string) => [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);

test('pieces fit the limit, join to the text and cut no character', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', 'é', 'é'.normalize('NFD'), '你', '👩🏽‍💻', '🇧🇷'),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(
      texts,
      fc.integer({ min: 40, max: 120 }),
      fc.constantFrom('utf8' as const, 'utf16' as const),
      (text, max, unit) => {
        const pieces = splitText(text, { max, unit });
        for (const piece of pieces)
          expect(unit === 'utf8' ? Buffer.byteLength(piece) : piece.length).toBeLessThanOrEqual(max);
        expect(pieces.flatMap(graphemesOf)).toEqual(graphemesOf(text));
      },
    ),
    { seed: 3 },
  );
});

test('a cut falls after a word where one is near, and an endless grapheme is still cut', () => {
  expect(splitText('one two three four', { max: 10, unit: 'utf16' })).toEqual(['one two ', 'three four']);
  expect(splitText(`e${'\u0301'.repeat(24)}`, { max: 10, unit: 'utf16' }).map(({ length }) => length)).toEqual([
    10, 10, 5,
  ]);
});
