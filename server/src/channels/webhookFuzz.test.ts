import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mutantsOf } from '../testing/mutants';
import { ACCOUNT_IDS } from './meta/testing/graphStandIn';
import { messagingBody, SCOPED_ID, whatsappBody, whatsappMessage } from './meta/testing/webhooks';
import { telegramMessage } from './telegram/testing/startTelegram';
import { allMessages } from './testing/threads';
import { startWebhookTarget } from './testing/webhookTarget';

const RUNS = Number(process.env.FUZZ_RUNS ?? 100);

const whatsapp = (type: string, content: unknown) => ({
  contacts: [{ wa_id: '12025550123', user_id: 'US.1', profile: { name: 'Ana' } }],
  messages: [whatsappMessage({ type, [type]: content }, { id: 'm#', from: '12025550123', from_user_id: 'US.1' })],
});
const event = (content: object) => ({ sender: { id: '77' }, timestamp: 1799200000000, ...content });
const telegram = (content: object) => telegramMessage(0, { message_id: '#', ...content }, 77);

const TARGETS = {
  whatsapp: {
    samples: [
      whatsapp('text', { body: 'Hi' }),
      whatsapp('document', { id: '1', mime_type: 'a/b', caption: 'Hi', filename: 'a.pdf' }),
      whatsapp('location', { latitude: 1, longitude: 2, name: 'Depot' }),
      whatsapp('contacts', [{ name: { formatted_name: 'Fenna' }, phones: [{ phone: '1' }] }]),
      whatsapp('interactive', { nfm_reply: { response_json: '{"a":{"toString":1}}' } }),
      whatsapp('order', { product_items: [{ product_retailer_id: 'oak', quantity: 1 }] }),
      whatsapp('reaction', { message_id: 'target', emoji: '👍' }),
      whatsapp('edit', { original_message_id: 'target', message: { text: { body: 'Edit #' } } }),
      whatsapp('system', { wa_id: '1303555#', user_id: 'US.9#', previous_user_id: 'US.1' }),
      {
        statuses: [{ id: 's#', status: 'failed', biz_opaque_callback_data: 'a:0', errors: [{ code: 1, title: 'No' }] }],
      },
      { message_echoes: [whatsappMessage('Hi', { id: 'e#', to: '12025550123' })] },
    ],
    good: (id: string, text: string) => ({ messages: [whatsappMessage(text, { id })] }),
    bodies: (values: object[]) => [
      { ...whatsappBody({}), entry: values.flatMap((value) => whatsappBody(value).entry) },
    ],
  },
  messenger: {
    samples: [
      event({
        message: {
          mid: 'm#',
          text: 'Hi',
          reply_to: { story: {} },
          attachments: [{ type: 'file', payload: { url: 'none' } }],
        },
      }),
      event({
        sender: { id: ACCOUNT_IDS.messenger },
        recipient: { id: SCOPED_ID },
        message: { mid: 'e#', is_echo: true, metadata: 'a:0' },
      }),
      event({ message: { mid: 'gone#', is_deleted: true } }),
      event({ postback: { title: 'Start', payload: '#' } }),
      event({ message_edit: { mid: 'target', text: 'Edit #', num_edit: 1 } }),
      event({ reaction: { mid: 'target', action: 'react', emoji: '👍' } }),
      event({ delivery: { mids: ['s#'], watermark: 1799200000000 } }),
    ],
    good: (mid: string, text: string) => ({ message: { mid, text } }),
    bodies: (events: object[]) => [messagingBody('messenger', events)],
  },
  telegram: {
    samples: [
      { message: telegram({ text: 'Hi', entities: [{ type: 'text_link', url: 'none' }] }) },
      { message: telegram({ caption: 'Hi', photo: [{ file_id: 'f', width: 1, height: 1 }] }) },
      { message: telegram({ document: { file_id: 'f', file_name: 'a.pdf', mime_type: 'a/b' } }) },
      { message: telegram({ contact: { first_name: 'Fenna', phone_number: '1' }, location: { latitude: 1 } }) },
      { edited_message: telegramMessage(0, { message_id: 'target', text: 'Edit #', edit_date: 1799200000 }) },
      { message_reaction: telegramMessage(0, { message_id: 'target', new_reaction: [{ emoji: '👍' }] }) },
    ],
    good: (message_id: string, text: string) => ({ message: telegramMessage(0, { message_id, text }) }),
    bodies: (updates: object[]) => updates,
  },
};

test.each(['whatsapp', 'messenger', 'telegram'] as const)(
  'on %s, a damaged item is acknowledged and costs its neighbours nothing',
  async (type) => {
    const { samples, good, bodies } = TARGETS[type];
    const { server, post } = await startWebhookTarget(type);
    for (const body of bodies([good('target', 'Target')])) await post(body);

    const mutants = fc.sample(mutantsOf(samples), { seed: 20270106, numRuns: RUNS });
    for (const [run, mutant] of mutants.entries())
      for (const body of bodies([mutant(run), good(`good${run}`, `Good ${run}`)])) await post(body);

    // Reading checks every stored message against the contract.
    const texts = (await allMessages(server.admin)).map(({ text }) => text);
    expect(texts.filter((text) => text.startsWith('Good '))).toEqual(mutants.map((_, run) => `Good ${run}`));
    expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  },
);

test('ids that no database could hold still tell messages apart, and a wild time is now', async () => {
  const { server, post } = await startWebhookTarget('whatsapp');
  const long = 'x'.repeat(10_000);
  const messages = ['a', 'a\0', `${long}1`, `${long}2`].map((id) =>
    whatsappMessage('Hi\0', { id, timestamp: '1e300' }),
  );
  const before = new Date().toISOString();
  await post(whatsappBody({ messages: [...messages, ...messages] }));

  const stored = await allMessages(server.admin);
  expect(stored.map(({ text }) => text)).toEqual(['Hi', 'Hi', 'Hi', 'Hi']);
  expect(stored.every(({ createdAt }) => createdAt >= before && createdAt <= new Date().toISOString())).toBe(true);
});
