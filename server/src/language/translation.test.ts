import { endpoints } from '@live-chat-crm/contract';
import { describe, expect, test } from 'vitest';
import type { MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { findMessage } from '../inbox/messages';
import { editMessage, unsendMessage } from '../inbox/receiving';
import { eventually } from '../testing/eventually';
import type { LlmAnswer } from './testing/llmStandIn';
import { startInboxWithLlm } from './testing/startInbox';

const SPANISH = 'Hola, ¿dónde está mi pedido? Lo compré la semana pasada.';
const ENGLISH = 'Hello, where is my order? I bought it last week.';

/** An answer that the test lets go. */
function heldAnswer() {
  let release = () => {};
  const answer = new Promise<LlmAnswer>((resolve) => (release = () => resolve(ENGLISH)));
  return { script: () => answer, release };
}

test('Acceptance check 7: translate', async () => {
  const { llm, server, admin, receive, translate, stored } = await startInboxWithLlm(ENGLISH);
  const message = await receive(SPANISH);
  const phone = await admin.connect();
  const expected = { status: 200, body: { text: ENGLISH, sourceLang: 'es', alreadyInLanguage: false } };

  expect(await translate(message, { targetLang: 'en' })).toEqual(expected);
  const both = { text: SPANISH, translations: { en: ENGLISH }, sourceLang: 'es' };
  expect((await phone.waitFor('message.updated')).message).toMatchObject(both);

  await server.restart();
  expect(await stored(message)).toMatchObject(both);
  expect(await translate(message, { targetLang: 'en-GB' })).toEqual(expected);
  expect(await translate(message)).toEqual(expected);
  expect(llm.requests.map(({ text }) => text)).toEqual([SPANISH]);
});

test('tells languages, from recent messages where one is too short', async () => {
  const { llm, admin, receive, translate } = await startInboxWithLlm('Fine');
  const languageOf = async (text: string, from: string) => (await translate(await receive(text, from))).body.sourceLang;

  for (const text of [ENGLISH, '👍', 'https://example.com/pedido #12345']) {
    const { body } = await translate(await receive(text, 'Bob'), { targetLang: 'en-US' });
    expect(body).toEqual({ text, sourceLang: 'en', alreadyInLanguage: true });
  }
  expect(llm.requests).toEqual([]);

  expect(await languageOf('merci', 'Luc')).toBe('fr');
  expect(await languageOf('मुझे पानी दो।', 'Raj')).toBe('hi');
  expect(await languageOf('Saya ingin tahu kapan pesanan saya akan dikirim', 'Budi')).toBe('id');
  expect(await languageOf('WO BLEIBT MEINE BESTELLUNG', 'Ute')).toBe('de');
  const { conversationId } = await receive(SPANISH, 'Ana');
  expect(await languageOf('no', 'Ana')).toBe('es');
  expect(await admin.call(endpoints.getContactLanguage, { params: { id: conversationId } })).toEqual({ lang: 'es' });
});

test("an agent's correction replaces the language and its translations, or translates anyway", async () => {
  const { llm, receive, translate, stored } = await startInboxWithLlm('First');
  const message = await receive(SPANISH);
  await Promise.all([translate(message), translate(message, { targetLang: 'de' })]);
  expect((await stored(message)).translations).toEqual({ en: 'First', de: 'First' });

  llm.answerWith('Second');
  await translate(message, { sourceLang: 'pt-BR' });
  const { translations, sourceLang } = await stored(message);
  expect({ translations, sourceLang }).toEqual({ translations: { en: 'Second' }, sourceLang: 'pt' });
  expect((await translate(await receive(ENGLISH), { sourceLang: 'hi' })).body.text).toBe('Second');
});

test('a failed, looping or unchanged output is neither shown nor kept', async () => {
  const { llm, receive, translate, stored } = await startInboxWithLlm();
  const message = await receive(SPANISH);
  for (const answer of [{ status: 500 }, { refusal: 'No' }, '', 'my order, '.repeat(30), SPANISH]) {
    llm.answerWith(answer);
    expect(await translate(message)).toMatchObject({ status: 503, body: { error: { code: 'model_failed' } } });
  }
  expect((await stored(message)).translations).toEqual({});
  llm.answerWith(`<think>Spanish, it seems.</think>\n${ENGLISH}`);
  expect((await translate(message)).body.text).toBe(ENGLISH);
});

test("a model server's reply that changes a link or a price is not shown: the text goes again with them hidden", async () => {
  const { llm, receive, translate } = await startInboxWithLlm();
  const message = () => receive('Ayer pagué $5 en https://shop.example.com/a y todavía no tengo mi pedido.');
  const english = (price: string, link: string) => `Yesterday I paid ${price} at ${link} and I have no order yet.`;
  const faithful = english('$5', 'https://shop.example.com/a');

  for (const wrong of [english('$5.99', 'https://shop.example.com/a'), english('$5', 'https://shop.example.com/an')]) {
    llm.answerWith(({ text }) => (text.includes('X2') ? english('X1', 'X2') : wrong));
    expect((await translate(await message())).body.text).toBe(faithful);
  }
  llm.requests.length = 0;
  llm.answerWith(faithful);
  expect([(await translate(await message())).body.text, llm.requests.length]).toEqual([faithful, 1]);
});

test('a street address that the model leaves as it is reads the same in both languages', async () => {
  const { receive, translate } = await startInboxWithLlm(({ text }) => text);
  const { body } = await translate(await receive('331 West Superior Street.'), { targetLang: 'de' });
  expect(body).toEqual({ text: '331 West Superior Street.', sourceLang: 'en', alreadyInLanguage: true });
});

test('follows the visibility rule, also for a cached translation', async () => {
  const { server, admin, receive, translate } = await startInboxWithLlm(ENGLISH);
  const [agent, stranger] = [await server.addMember('Bea'), await server.addWorkspace()];
  const message = await receive(SPANISH);
  expect((await translate(message, {}, agent)).status).toBe(200);

  await admin.assign(message.conversationId, admin.user.id);
  for (const outsider of [agent, stranger]) {
    expect((await translate(message, {}, outsider)).status).toBe(404);
    const params = { id: message.conversationId };
    expect((await outsider.attempt(endpoints.getContactLanguage, { params })).status).toBe(404);
  }
});

test.each(['edit', 'unsend'])('a translation that ends after an %s is dropped', async (change) => {
  const held = heldAnswer();
  const { llm, server, admin, receive, translate, stored } = await startInboxWithLlm(held.script);
  const message = await receive(SPANISH);
  const reply = translate(message);
  await eventually(() => llm.requests[0]);

  const apply = (tx: Tx, row: MessageRow) =>
    change === 'edit' ? editMessage(tx, row, 'Ya llegó', 1) : unsendMessage(server.services, tx, row);
  await server.services.database.write(admin.user.workspaceId, async (tx) =>
    apply(tx, (await findMessage(tx.db, message.id))!),
  );
  held.release();

  expect((await reply).status).toBe(409);
  expect((await stored(message)).translations).toEqual({});
});

test("translates an agent's reply, and sends nothing", async () => {
  const { llm, admin, receive } = await startInboxWithLlm('Mañana');
  const { conversationId } = await receive(SPANISH);
  const translateDraft = (text: string) => admin.call(endpoints.translateDraft, { body: { text, targetLang: 'es' } });

  expect(await translateDraft('Tomorrow')).toEqual({ text: 'Mañana', sourceLang: 'en', alreadyInLanguage: false });
  expect(llm.requests[0]!.instructions).toContain('into Spanish');
  expect(await translateDraft(SPANISH)).toMatchObject({ text: SPANISH, alreadyInLanguage: true });
  expect(await admin.thread(conversationId)).toHaveLength(1);
});

describe('translating ahead', () => {
  test('serves those online, or the assignee alone', async () => {
    const { llm, server, admin, receive, stored } = await startInboxWithLlm('Translated');
    await (await server.addMember('Dora')).call(endpoints.updateMe, { body: { translateLang: 'de-AT' } });
    const translatedInto = async (text: string) => {
      const message = await receive(text);
      await eventually(async () => (await stored(message)).sourceLang);
      return { message, languages: Object.keys((await stored(message)).translations) };
    };

    const { message, languages } = await translatedInto(SPANISH);
    expect(languages).toEqual(['de']);
    await admin.assign(message.conversationId, admin.user.id);
    expect((await translatedInto('¿Pueden enviarlo mañana por la tarde?')).languages).toEqual(['en']);
    expect(llm.requests).toHaveLength(2);
  });

  test('holds up neither new messages nor a tap', async () => {
    const held = heldAnswer();
    const { llm, server, admin, receive, translate } = await startInboxWithLlm(held.script);
    await admin.call(endpoints.updateMe, { body: { availability: 'online' } });
    const first = await receive(SPANISH);
    await eventually(() => llm.requests[0]);

    const waiting = await receive(`${SPANISH} Gracias.`);
    const flood = await server.addGateway('sms');
    await Promise.all(Array.from({ length: 100 }, (_, index) => flood.write(`Customer ${index}`, SPANISH)));
    llm.answerWith('Tapped');
    expect((await translate(waiting)).body.text).toBe('Tapped');

    const joined = translate(first);
    held.release();
    expect((await joined).body.text).toBe(ENGLISH);
  });
});
