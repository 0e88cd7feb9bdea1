import { expect, test } from 'vitest';
import { findLinks } from './links';

test.each([
  ['See https://shop.example/a?b=1.', ['https://shop.example/a?b=1']],
  ['(www.shop.example/a_(b))', ['https://www.shop.example/a_(b)']],
  ['请看https://shop.example。谢谢', ['https://shop.example']],
  ['javascript:alert(1), https:// and www.', []],
])('finds the links in %s, and keeps all its text', (text, links) => {
  const runs = findLinks(text);
  expect(runs.flatMap(({ href }) => href ?? [])).toEqual(links);
  expect(runs.map((run) => run.text).join('')).toBe(text);
});
