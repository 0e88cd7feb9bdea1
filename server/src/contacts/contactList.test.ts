import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';
import { contactBook } from './testing/contactBook';

test('contacts are listed by name, whatever its case or accents', async () => {
  const book = contactBook((await startTestServer()).admin);
  for (const name of ['Zoe', 'émile', 'Eva', 'adam']) await book.create(name);
  expect(await book.names()).toEqual(['adam', 'émile', 'Eva', 'Zoe']);
});

test('pages neither repeat nor drop a contact, in any script and with equal or extreme names', async () => {
  const book = contactBook((await startTestServer()).admin);
  const tag = await book.createTag('all');
  const names = [
    '李雷',
    'محمد',
    'Иван',
    'Ann',
    'Ann',
    'ann',
    '😀',
    '\uffe6',
    'हिन्दी',
    '"\\',
    '\u200fשרה',
    'ﷺ'.repeat(100),
  ];
  for (const name of names) await book.tag((await book.create(name, { company: 'ﷺ'.repeat(200) })).id, tag.id);

  const whole = await book.names({ limit: 100 });

  expect(whole.toSorted()).toEqual(names.toSorted());
  expect(await book.names({ limit: 1 })).toEqual(whole);
  expect(await book.names({ limit: 2, tagId: tag.id })).toEqual(whole);
});

test('search finds a name, phone, email or company as people type it', async () => {
  const book = contactBook((await startTestServer()).admin);
  await book.create('José Núñez', { phone: '+442079460958', email: 'jn@example.com', company: 'Straße 100%' });
  await book.create('Ольга', { company: 'Acme 1000' });

  for (const q of ['jose  NUNEZ', '020 7946 0958', '+44 (0)20 7946', 'JN@example', 'strasse', '100%'])
    expect([q, await book.names({ q })]).toEqual([q, ['José Núñez']]);
  expect(await book.names({ q: 'ОЛЬГА' })).toEqual(['Ольга']);
  expect(await book.names({ q: '_' })).toEqual([]);
  expect(await book.names({ q: '  ' })).toHaveLength(2);
});

test('the tag filter combines with search, and follows a rename', async () => {
  const book = contactBook((await startTestServer()).admin);
  const { id: tagId } = await book.createTag('vip');
  const [ann, bob] = [await book.create('Ann'), await book.create('Bob'), await book.create('Zoe Untagged')];
  for (const { id } of [ann, bob]) await book.tag(id, tagId);

  await book.edit(ann.id, { name: 'Zoe' });

  expect(await book.names({ tagId })).toEqual(['Bob', 'Zoe']);
  expect(await book.names({ tagId, q: 'zoe' })).toEqual(['Zoe']);
});

test('a cursor that the server did not give is refused', async () => {
  const { admin } = await startTestServer();
  const { status, body } = await admin.attempt(endpoints.listContacts, { query: { cursor: 'page-2' } });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['cursor']]);
});
