import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitForModel } from './sentences';
import { translateText } from './translateText';

/** Runs the text through a model whose behaviour is `write`, and records what the model was shown. */
async function run(text: string, write: (sentence: string) => string = (sentence) => `<${sentence}>`) {
  const shown: string[] = [];
  const result = await translateText(text, async (sentence) => {
    shown.push(sentence);
    return { text: write(sentence), finished: true };
  });
  return { result, shown };
}

describe('what the model is shown', () => {
  test.each([
    ['hola. donde esta mi pedido? gracias', ['Hola.', 'Donde esta mi pedido?', 'Gracias']],
    ['hola!donde esta?¿y el otro?', ['Hola!', 'Donde esta?', '¿Y el otro?']],
    ['DÓNDE ESTÁ MI PEDIDO!!!', ['Dónde está mi pedido!']],
    ['Lo trae DHL pero NO HA LLEGADO', ['Lo trae DHL pero no ha llegado']],
    ['holaaaaa', ['Hola']],
    ['El Sr. Ruiz vive en la Av. Sol.', ['El Sr. Ruiz vive en la Av. Sol.']],
    ['Es kam am 3. Mai an, z.B. hier.', ['Es kam am 3. Mai an, z.B. hier.']],
    ['你好。我的订单在哪里？', ['你好。', '我的订单在哪里？']],
    ['नमस्ते। मेरा ऑर्डर कहाँ है?', ['नमस्ते।', 'मेरा ऑर्डर कहाँ है?']],
    ['😊 mira https://a.example/x?y=1, son 49,99 € 👍🏽', ['Mira X1, son 49,99 €']],
    ['👍 https://a.example\n#A-1234', []],
  ])('%s', async (text, expected) => {
    expect((await run(text)).shown).toEqual(expected);
  });
});

test('keeps line breaks, bullets and the emoji around a sentence', async () => {
  const { result } = await run('hola 😊\r\n\n- dos camisas\n- un sombrero 🇪🇸');
  expect(result).toBe('<Hola> 😊\r\n\n- <Dos camisas>\n- <Un sombrero> 🇪🇸');
});

test('puts a space between the translations of Chinese sentences', async () => {
  expect((await run('你好。谢谢。', () => 'Hello.')).result).toBe('Hello. Hello.');
});

const LITERALS = [
  '👨‍👩‍👧',
  '1️⃣',
  ':)',
  'https://shop.example.com/a_b?id=7&x=%20#top',
  'www.example.org/Ayuda',
  'tienda.example.com',
  'josé.ruiz+crm@example.co.uk',
  '@ana_ruiz',
  '#AB-12345',
  'ORD-2024-00071',
  '1Z999AA10123456784',
  'X1',
  '884213',
  '1.299,00 €',
  'R$ 49,90',
  '$5',
  '20 USD',
  '+34 600 123 456',
  '10:30',
];

describe.each([
  ['copies them', (sentence: string) => sentence],
  ['rewrites figures', (sentence: string) => sentence.replace(/(?<![X\d])\d+/g, '0')],
  ['lengthens figures', (sentence: string) => sentence.replace(/(?<![X\d])\d+/g, '$&0')],
  ['loses all but words', (sentence: string) => sentence.replace(/\S*[^\p{L}\s]\S*/gu, '')],
  ['says placeholders twice', (sentence: string) => sentence.replace(/X\d/g, '$& $&')],
])('with a model that %s', (_behaviour, write) => {
  test.each(LITERALS)('%s comes through once, unchanged', async (literal) => {
    const { result } = await run(`MIRA ESTO ${literal} POR FAVOR`, write);
    expect(result.toLowerCase()).toBe(`mira esto ${literal} por favor`.toLowerCase());
    expect(result).toContain(literal);
  });
});

test('follows the model when it reorders placeholders', async () => {
  const { result } = await run('de a@example.com a b@example.com', () => 'To X2 from X1');
  expect(result).toBe('To b@example.com from a@example.com');
});

test('retries a looping sentence in halves', async () => {
  const looping = (sentence: string) => (sentence.includes(', y') ? 'I want it, '.repeat(9) : `<${sentence}>`);
  expect((await run('quiero el rojo, y quiero el azul', looping)).result).toBe('<Quiero el rojo,> <Y quiero el azul>');
});

test('leaves a word as written rather than show a loop', async () => {
  expect((await run('jajaja', () => 'ha '.repeat(20))).result).toBe('jajaja');
});

test("lets a customer's own repetition through", async () => {
  const { result } = await run('hola '.repeat(8).trim(), () => 'hello '.repeat(8).trim());
  expect(result).toBe('hello '.repeat(8).trim());
});

test('drops no word of 4,096 characters without punctuation, though the model drops long input', async () => {
  const words = fc.sample(fc.stringMatching(/^[b-h][aeiou][k-t][aeiou][k-t]$/), { seed: 1, numRuns: 682 });
  const { result } = await run(words.join(' '), (sentence) => (sentence.length > 150 ? 'Yes' : sentence));
  expect(result.toLowerCase().split(' ')).toEqual(words);
});

test('splitting loses no character', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('. ', '\n', '。', '?', ', ', ...LITERALS));
  const texts = fc.array(piece, { maxLength: 80 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(texts, (text) => splitForModel(text).join('') === text),
    { seed: 5 },
  );
});
