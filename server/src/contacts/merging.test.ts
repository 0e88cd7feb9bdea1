import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { HOUR } from '../clock';
import { at, send, settle, startFlowDesk, subscriber, wait } from '../flows/testing/flowDesk';
import { contactBook } from './testing/contactBook';

async function start() {
  const desk = await startFlowDesk();
  return { ...desk, mariaId: desk.conversation.contactId, book: contactBook(desk.admin) };
}

test('a merge gives what its preview showed, and every conversation, tag and differing value survives', async () => {
  const { server, admin, gateway, conversation, mariaId, book } = await start();
  const [shared, own] = [await book.createTag('shared'), await book.createTag('own')];
  const target = await book.create('María Ruiz', {
    email: 'maria@work.example',
    phone: '+34600111222',
    notes: 'Met at the fair',
    customFields: { Plan: 'Pro', City: 'Madrid' },
  });
  await book.edit(mariaId, {
    email: 'maria@home.example',
    phone: '+34600999888',
    company: 'Acme',
    notes: 'Prefers mornings',
    customFields: { plan: 'Free', City: 'Madrid', Budget: '5k' },
  });
  await book.tag(target.id, shared.id);
  for (const tag of [shared, own]) await book.tag(mariaId, tag.id);
  const socket = await admin.connect();

  const preview = await admin.call(endpoints.previewMerge, { params: { id: target.id }, query: { sourceId: mariaId } });
  const merged = await book.merge(target.id, mariaId);

  expect(merged).toMatchObject({
    name: 'María Ruiz',
    email: 'maria@work.example',
    company: 'Acme',
    notes: 'Met at the fair\n\nPrefers mornings',
    tagIds: [shared.id, own.id],
  });
  expect(merged.customFields).toEqual({
    Plan: 'Pro',
    'plan (2)': 'Free',
    City: 'Madrid',
    Budget: '5k',
    'Other name': 'Maria',
    'Other email': 'maria@home.example',
    'Other phone': '+34600999888',
  });
  const { updatedAt, revision } = merged;
  expect({ ...preview.contact, updatedAt, revision }).toEqual(merged);
  expect(preview).toMatchObject({ conversationCount: 1, subscriptionCount: 0 });
  expect([await book.names(), await book.tagCounts()]).toEqual([['María Ruiz'], { shared: 1, own: 1 }]);
  expect(await book.fieldNames()).not.toContain('plan');
  await socket.waitFor('contact.updated', ({ contact }) => contact.mergedIntoId === target.id);
  expect(await gateway.open('Maria', 'Me again')).toMatchObject({
    id: conversation.id,
    contactId: target.id,
    contactName: 'María Ruiz',
    tagIds: merged.tagIds,
  });
  const sms = await server.addGateway('sms');
  for (const phone of ['+34600111222', '+34600999888'])
    expect((await sms.open({ id: phone, phone }, 'Hola')).contactId).toBe(target.id);
});

test('a contact that was merged away stays readable, and writes to it reach the one that took it in', async () => {
  const { mariaId, book } = await start();
  const opened = await book.read(mariaId);
  const [middle, last] = [await book.create('Middle'), await book.create('Last')];
  await book.merge(middle.id, mariaId);
  await book.merge(last.id, middle.id);

  const stale = await book.trySave(opened, { company: 'Acme' });
  const again = await book.trySave({ ...opened, updatedAt: stale.body.contact.updatedAt }, { company: 'Acme' });

  expect(await book.read(mariaId)).toMatchObject({ name: 'Maria', mergedIntoId: middle.id });
  expect([stale.status, stale.body.contact.id]).toEqual([409, last.id]);
  expect(again.body).toMatchObject({ id: last.id, company: 'Acme' });
  expect((await book.tag(mariaId, (await book.createTag('vip')).id)).id).toBe(last.id);
});

test('subscriptions keep their place, a flow that both have runs once, and a held one gains a channel', async () => {
  const { server, admin, mariaId, book, enrol, createFlow, received } = await start();
  const both = await enrol([send('one'), wait(HOUR), send('two')]);
  const target = await book.create('María Ruiz');
  const targetsFlows = subscriber(admin, target.id);
  await targetsFlows.subscribe(both.id);
  await targetsFlows.subscribe((await createFlow([send('held until now')])).id);

  await book.merge(target.id, mariaId);
  await settle(server);

  expect((await targetsFlows.list()).map(({ state }) => state)).toEqual(['running', 'finished']);
  expect(await received(at('11:00'))).toEqual(['one', 'held until now', 'two']);
});

test('a real name replaces a stand-in for one', async () => {
  const { gateway, mariaId, book } = await start();
  const nameless = await gateway.open({ id: '4242' }, 'Hi');
  const merged = await book.merge(nameless.contactId, mariaId);
  expect([merged.name, merged.customFields]).toEqual(['Maria', {}]);
});

test('two admins who merge a pair in opposite directions leave one contact', async () => {
  const { mariaId, book } = await start();
  const { id } = await book.create('Other');
  const outcomes = await Promise.allSettled([book.merge(id, mariaId), book.merge(mariaId, id)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await book.names()).toHaveLength(1);
});

test('an agent may not merge, and a merge that would lose text is refused', async () => {
  const { server, mariaId, book } = await start();
  await book.edit(mariaId, { notes: 'a'.repeat(6000) });
  const { id } = await book.create('Other', { notes: 'b'.repeat(6000) });

  await expect(contactBook(await server.addMember('Bea')).merge(id, mariaId)).rejects.toThrow('403');
  await expect(book.merge(id, mariaId)).rejects.toThrow('more than 10000 characters of notes');
  expect(await book.names()).toHaveLength(2);
});
