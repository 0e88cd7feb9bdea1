import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { requireContact } from '../contacts/contacts';
import { addTag } from '../contacts/tagging';
import { placeSender } from './identities';
import { FEW } from './inboxList';
import { startTeam } from './testing/startTeam';

test('search finds a name, a tag or a phone as people type them, and takes wildcards as text', async () => {
  const { bo, gateway } = await startTeam();
  const { id, contactId } = await gateway.open({ id: 'j', name: 'José Núñez', phone: '+34600111222' }, 'Hola');
  const tag = await bo.call(endpoints.createTag, { body: { name: 'Café club' } });
  await bo.call(endpoints.tagContact, { params: { id: contactId }, body: { tagId: tag.id } });

  for (const q of ['jose', ' NUNEZ ', 'Jose\u0301', 'cafe', '+34 600-111-222', '(600) 111'])
    expect(await bo.inbox({ q }), q).toMatchObject([{ id }]);
  for (const q of ['%', 'j_se', "o'brien", '\\']) expect(await bo.inbox({ q }), q).toEqual([]);
});

test('the channel filter takes any case and names an unknown channel', async () => {
  const { server, bo } = await startTeam();
  const { id } = await (await server.addGateway('sms')).open('Lee', 'Hi');
  expect(await bo.inbox({ channels: 'SMS, telegram' })).toMatchObject([{ id }]);
  expect((await bo.attempt(endpoints.listConversations, { query: { channels: 'fax' } })).status).toBe(400);
});

test('pages hold each conversation once, latest first, while new ones arrive', async () => {
  const { bo, gateway } = await startTeam();
  await bo.assign((await gateway.open('Lee', 'Hi')).id, bo.user.id);
  for (const name of ['Max', 'Noa']) await gateway.write(name, 'Hi');

  const first = await bo.call(endpoints.listConversations, { query: { limit: 2 } });
  await gateway.write('Oli', 'Hi');
  const second = await bo.call(endpoints.listConversations, { query: { limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ contactName }) => contactName)).toEqual(['Noa', 'Max', 'Lee', 'Kim']);
  expect(second.nextCursor).toBeNull();
});

test('a cursor that no page gave is refused by name', async () => {
  const { bo, id } = await startTeam();
  const encoded = ['"text"', '1.5', '1e99', 'null'].map((json) => Buffer.from(json).toString('base64url'));
  for (const path of ['/conversations', `/conversations/${id}/messages`])
    for (const cursor of ['nonsense', ...encoded])
      expect(await bo.request('GET', `${path}?cursor=${cursor}`)).toMatchObject({
        status: 400,
        body: { error: { fields: { cursor: expect.any(String) } } },
      });
});

test('a filter finds the same conversations whether a channel or a tag has few of them or many', async () => {
  const { server, bo, gateway } = await startTeam();
  const sms = await server.addGateway('sms');
  const [common, rare] = await Promise.all(
    ['Common', 'Rare'].map((name) => bo.call(endpoints.createTag, { body: { name } })),
  );
  const lee = await sms.open('Lee', 'Hi');
  await server.services.database.write(bo.user.workspaceId, async (tx) => {
    for (let index = 0; index <= FEW; index++) {
      const address = `Lead ${index}`;
      const sender = { ids: [address], address, name: address };
      const { conversation } = await placeSender(tx, { ...gateway.channel, replyWindowMs: null }, sender);
      const contact = await requireContact(tx.db, tx.workspaceId, conversation.contactId);
      for (const tag of index === 7 ? [common, rare] : [common]) await addTag(tx, contact, tag.id);
    }
  });
  await bo.call(endpoints.tagContact, { params: { id: lee.contactId }, body: { tagId: rare.id } });
  await sms.write('Rare Books', 'Hi');
  const names = async (query) => (await bo.inbox({ limit: 3, ...query })).map(({ contactName }) => contactName);
  const newestLeads = [FEW, FEW - 1, FEW - 2].map((index) => `Lead ${index}`);

  expect(await names({ channels: 'sms' })).toEqual(['Rare Books', 'Lee']);
  expect(await names({ channels: gateway.channel.type })).toEqual(newestLeads);
  expect(await names({ channels: gateway.channel.type, unread: true })).toEqual(['Kim']);
  expect(await names({ q: 'common' })).toEqual(newestLeads);
  expect(await names({ q: 'common', channels: 'sms' })).toEqual([]);
  expect(await names({ q: 'rare' })).toEqual(['Rare Books', 'Lead 7', 'Lee']);
  expect(await names({ q: 'rare', channels: gateway.channel.type })).toEqual(['Lead 7']);
  await server.admin.assign(lee.id, server.admin.user.id);
  expect(await names({ q: 'rare', channels: 'sms' })).toEqual(['Rare Books']);
});
