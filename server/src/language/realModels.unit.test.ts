import { endpoints, LIMITS } from '@live-chat-crm/contract';
import { describe, expect, test, type TestContext } from 'vitest';
import { readConfig } from '../config';
import { Catalogue } from './models/catalogue';
import { ModelStore } from './models/store';
import { startInbox } from './testing/startInbox';

const config = readConfig(process.env);
const catalogue = new Catalogue(config.modelsDir);
const store = new ModelStore(config);
const LITERALS = ['#AB-12345', '1.299,00 €', 'ana.ruiz@example.com', 'https://shop.example.com/o?id=7&x=1', '😡', '👍🏽'];
const [ORDER, PRICE, EMAIL, LINK, ANGRY, THUMB] = LITERALS;

/** The expected words are model-labelled, and loose enough for any fair translation. */
const PAIRS = [
  {
    pair: 'es-en',
    downloaded: true,
    plain: ['¿Dónde está mi pedido?', /where.*order/i],
    uncapitalised: ['hola. donde esta mi pedido? pagué ayer. necesito ayuda', /where.*paid yesterday.*help/i],
    shouted: ['QUIERO QUE ME DEVUELVAN MI DINERO!!!', /money/i],
    lines: ['quiero dos camisas rojas\n\n- un sombrero azul', /red.*\n\n- .*blue/i],
    oneWord: ['gracias', /thank/i],
    literals: [
      `Pagué ${PRICE} por el pedido ${ORDER} y escribí a ${EMAIL} pero ${LINK} no funciona ${ANGRY} necesito ayuda ${THUMB}`,
      /help/i,
    ],
    numbered: (number: number) =>
      `La caja ${number} llegó ayer a nuestra casa, pero la chaqueta azul no estaba dentro. `,
  },
  {
    pair: 'en-de',
    downloaded: false,
    plain: ['Where is my order?', /wo.*bestellung/i],
    uncapitalised: ['hi. where is my order? i paid yesterday. please help', /wo.*gestern.*h[ei]lf/i],
    shouted: ['I WANT MY MONEY BACK!!!', /geld/i],
    lines: ['i want two red shirts\n\n- one blue hat', /rote.*\n\n- .*blau/i],
    oneWord: ['thanks', /dank/i],
    literals: [
      `I paid ${PRICE} for order ${ORDER} and wrote to ${EMAIL} but ${LINK} is broken ${ANGRY} please help ${THUMB}`,
      /h[ei]lf/i,
    ],
    numbered: (number: number) =>
      `Box ${number} arrived at our house yesterday, but the blue jacket was not inside it. `,
  },
] as const;

describe.each(PAIRS)('the real $pair model', ({ pair, downloaded, numbered, plain, ...messy }) => {
  const { model } = catalogue.pairs.get(pair)!;
  const [sourceLang, targetLang] = pair.split('-');
  let whyAbsent: Promise<string> | undefined;

  /** One model is downloaded for these tests. Any other runs only if MODELS_DIR has it. */
  async function start({ skip }: TestContext) {
    whyAbsent ??= downloaded && config.modelDownloads ? store.pull(model, () => {}).then(() => '', String) : undefined;
    const why = (await whyAbsent) ?? 'it is not in MODELS_DIR';
    skip(!store.has(model), `${model.id} is not available: ${why}`);
    const { receive, translate } = await startInbox({ MODELS_DIR: config.modelsDir });
    return async (text: string) => {
      const { body } = await translate(await receive(text), { targetLang });
      expect(body).toMatchObject({ sourceLang, alreadyInLanguage: false });
      return body.text as string;
    };
  }

  test('Acceptance check 7: translate, on a real model', { timeout: 300_000 }, async (context) => {
    expect(await (await start(context))(plain[0])).toMatch(plain[1]);
  });

  test('reads chat as people type it, and keeps what must not change', async (context) => {
    const translate = await start(context);
    for (const [text, expected] of Object.values(messy)) expect(await translate(text)).toMatch(expected);
    const result = await translate(messy.literals[0]);
    for (const literal of LITERALS) expect(result).toContain(literal);
  });

  test('drops no sentence of the longest message', { timeout: 300_000 }, async (context) => {
    const count = Math.floor(LIMITS.messageText / numbered(100).length);
    const numbers = Array.from({ length: count }, (_, index) => 100 + index);
    const result = await (await start(context))(numbers.map(numbered).join(''));
    expect(result.match(/\d{3}/g)?.map(Number)).toEqual(numbers);
  });
});

test('the real draft model writes a reply', async ({ skip }) => {
  skip(
    !store.has(catalogue.drafter),
    `${catalogue.drafter.id} is not in MODELS_DIR, and is too large to download here`,
  );
  const { admin } = await startInbox({ MODELS_DIR: config.modelsDir });
  await admin.call(endpoints.updateWorkspace, { body: { businessDescription: 'We sell outdoor clothes.' } });
  const messages = [{ direction: 'in' as const, text: 'Hello, what do you sell?' }];
  const { text } = await admin.call(endpoints.draftReply, { body: { contactName: 'Ana', messages } });
  expect(text).toMatch(/outdoor/i);
});
