import { foldForSearch } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { keywordTest } from './keywords';

test.each([
  ['price', 'The PRICE?', true],
  ['price', 'priceless, but the price?', true],
  ['price', 'overpriced', false],
  ['información', 'mas informacion', true],
  ['free trial', 'a free\n trial', true],
  ['цена', 'Какая Цена?', true],
  ['цена', 'сцена', false],
  ['价格', '请问价格是多少', true],
  ['demo', '我要demo谢谢', true],
  ['c++', 'I use C++17', true],
  ['.*', 'anything', false],
  ['\u200b', 'anything', false],
])('the keyword %j in %j: %s', (keyword, text, found) => {
  expect(keywordTest([keyword])(foldForSearch(text))).toBe(found);
});
