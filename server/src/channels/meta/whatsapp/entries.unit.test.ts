import { expect, test } from 'vitest';
import { NUMBER, whatsappBody, whatsappMessage } from '../testing/webhooks';
import { readWhatsappEntry } from './entries';

const read = (value: object) => readWhatsappEntry(whatsappBody(value).entry[0]).flatMap(({ updates }) => updates);
const readMessage = (type: string, content: unknown, extra = {}) =>
  read({ messages: [whatsappMessage({ type, [type]: content }, extra)] });

test.each([
  ['location', { latitude: 0, longitude: -9.14, name: 'Depot', address: 'Rua 1' }, 'Location: 0, -9.14\nDepot\nRua 1'],
  ['contacts', [{ name: { formatted_name: 'Fenna R' }, phones: [{ phone: '+44 77' }] }], 'Contact: Fenna R\n+44 77'],
  ['button', { text: 'Yes please', payload: 'yes' }, 'Yes please'],
  ['interactive', { type: 'button_reply', button_reply: { id: 'b1', title: 'Oak' } }, 'Oak'],
  ['interactive', { type: 'list_reply', list_reply: { id: 'l1', title: 'Pine', description: '2 m' } }, 'Pine\n2 m'],
  [
    'interactive',
    { nfm_reply: { response_json: '{"flow_token":"t","size":"L","n":2}' } },
    'Form answers\nsize: L\nn: 2',
  ],
  ['interactive', undefined, ''],
  [
    'order',
    {
      text: 'By Friday',
      product_items: [{ product_retailer_id: 'oak', quantity: '2', item_price: 9.5, currency: 'EUR' }],
    },
    'Order\n2 × oak at 9.5 EUR\nBy Friday',
  ],
  ['hologram', { depth: 3 }, ''],
])('%s %j is a message', (type, content, text) => {
  expect(readMessage(type, content)).toMatchObject([{ type: 'message', text, customer: { phone: `+${NUMBER}` } }]);
});

test.each([
  ['image', 'image'],
  ['sticker', 'image'],
  ['video', 'video'],
  ['audio', 'audio'],
  ['document', 'file'],
])('%s is a file with its caption', (type, kind) => {
  expect(readMessage(type, { id: '77', mime_type: 'a/b', caption: 'See', filename: 'x.pdf' })).toMatchObject([
    { text: 'See', media: [{ kind, ref: '77', mime: 'a/b', name: 'x.pdf' }] },
  ]);
});

test('an unreadable message from an ad names the ad', () => {
  const referral = { headline: 'Oak sale', source_url: 'https://ads.example/1' };
  expect(readMessage('unsupported', {}, { referral })).toMatchObject([
    { text: expect.stringContaining('Oak sale https://ads.example/1') },
  ]);
});

test('reactions, edits and revokes amend a message, even when they are malformed they add none', () => {
  expect(readMessage('reaction', { message_id: 'm1', emoji: '👍' })).toEqual([
    { type: 'reaction', providerId: 'm1', emoji: '👍' },
  ]);
  expect(readMessage('reaction', { message_id: 'm1', emoji: '' })).toMatchObject([{ emoji: null }]);
  expect(readMessage('revoke', { original_message_id: 'm1' })).toEqual([{ type: 'unsend', providerId: 'm1' }]);
  expect(readMessage('edit', { original_message_id: 'm1', message: { image: { caption: 'New' } } })).toMatchObject([
    { type: 'edit', providerId: 'm1', text: 'New' },
  ]);
  for (const type of ['reaction', 'edit', 'revoke', 'system']) expect(readMessage(type, {})).toEqual([]);
});

test('a reply typed in the Business app is an echo to its recipient', () => {
  expect(read({ message_echoes: [whatsappMessage('Sure', { from: '12025550100', to: NUMBER })] })).toMatchObject([
    { text: 'Sure', echo: {}, customer: { ids: [NUMBER] } },
  ]);
});

test('read and played count as delivered, and a failure says why', () => {
  const statuses = [
    { id: 'a', status: 'read' },
    { id: 'b', status: 'played' },
    { id: 'c', status: 'failed', errors: [{ code: 131026, title: 'Message undeliverable' }] },
    { id: 'd', status: 'pondering' },
  ];
  expect(read({ statuses })).toMatchObject([
    { status: 'delivered' },
    { status: 'delivered' },
    { status: 'failed', reason: expect.stringContaining('cannot be reached') },
  ]);
});

test("a shared number's old chats are not taken for new messages", () => {
  const [entry] = whatsappBody({ messages: [whatsappMessage('From last year')] }).entry;
  entry!.changes[0]!.field = 'history';
  expect(readWhatsappEntry(entry)).toEqual([]);
});
