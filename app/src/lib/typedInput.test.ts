import { readList, readNumber } from './typedInput';

test.each([
  [' 2775 ', 2775],
  ['1,5', 1.5],
  ['１２', 12],
  ['٢٤', 24],
  ['۳٫۵', 3.5],
  ['1,000', NaN],
  ['-1', NaN],
  ['', NaN],
])('"%s" reads as %d', (typed, number) => {
  expect(readNumber(typed)).toBe(number);
});

test('a list splits on lines and on the commas of any script', () => {
  expect(readList('price, how much\n价格，سعر، price,,')).toEqual(['price', 'how much', '价格', 'سعر']);
});
