import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderTemplate } from './template';

const SEEDED = { seed: 20300304, numRuns: 2000 };

function contact(fields: Record<string, string> = {}, nameSource: 'agent' | 'placeholder' = 'agent') {
  return { name: 'Maria', nameSource, company: null, email: null, phone: null, customFields: JSON.stringify(fields) };
}

test.each([
  ['Hi {{name}}!', 'Hi Maria!'],
  ['Hi {{ NAME | there }}', 'Hi Maria'],
  ['At {{company|your company}}', 'At your company'],
  ['{{tamano  DEL plan}} and {{尺寸}}', 'Pro and 大'],
  ['{{Empty|none}}', 'none'],
  ['Hi {{company}}, welcome {{unknown}} back {{company|}}', 'Hi, welcome back'],
  ['{{unknown|a|b}}', 'a|b'],
  ['{{constructor|x}} {{__proto__|y}}', 'x y'],
  ['{name} {{}} {{name', '{name} {{}} {{name'],
  ['{{{name}}}', '{Maria}'],
  ['{{Tricky}}', '{{name}} $& $1'],
])('%j becomes %j', (template, text) => {
  const fields = { 'Tamaño del plan': 'Pro', 尺寸: '大', Empty: '', Tricky: '{{name}} $& $1' };
  expect(renderTemplate(template, contact(fields))).toBe(text);
});

test('a customer is never greeted by a stand-in for their name', () => {
  expect(renderTemplate('Hi {{name|there}}', contact({}, 'placeholder'))).toBe('Hi there');
});

const scraps = fc.oneof(
  fc.constantFrom('{', '}', '{{', '}}', '|', ' ', '\n', '$&', 'name', 'Plan'),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const anyText = fc.array(scraps, { maxLength: 30 }).map((parts) => parts.join(''));

test('any text renders to well-formed text, and is left alone unless it has a placeholder', () => {
  fc.assert(
    fc.property(anyText, (template) => {
      const text = renderTemplate(template, contact({ Plan: 'Pro' }));
      expect(text.isWellFormed()).toBe(true);
      if (!/\{\{.+\}\}/s.test(template)) expect(text).toBe(template.trim());
    }),
    SEEDED,
  );
});

test('any value and the text around it arrive as they are', () => {
  const plainText = anyText.map((text) => text.replace(/[{}]/g, ''));
  fc.assert(
    fc.property(plainText, anyText, plainText, (around, value, fallback) => {
      const template = `<${around}{{plan|${fallback}}}${around}{{missing|.${fallback}.}}>`;
      expect(renderTemplate(template, contact({ Plan: `"${value}"` }))).toBe(
        `<${around}"${value}"${around}.${fallback}.>`,
      );
    }),
    SEEDED,
  );
});
