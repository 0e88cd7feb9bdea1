import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';
import { contactBook } from './testing/contactBook';

const phone = '+34600111222';

async function start() {
  const server = await startTestServer();
  const [whatsapp, sms, webchat] = [
    await server.addGateway('whatsapp'),
    await server.addGateway('sms'),
    await server.addGateway('webchat'),
  ];
  return { whatsapp, sms, webchat, book: contactBook(server.admin) };
}

test('a number that a channel vouches for links to the one contact that has it, in either spelling', async () => {
  const { whatsapp, sms, book } = await start();
  const typed = await book.create('Ana', { phone: '+55 11 98765-4321' });

  const first = await whatsapp.open({ id: 'w1', name: 'Aninha', phone: '551187654321' }, 'Oi');
  const second = await sms.open({ id: 's1', phone: '+5511987654321' }, 'Oi');

  expect([first.contactId, second.contactId]).toEqual([typed.id, typed.id]);
  expect(await book.names()).toEqual(['Ana']);
});

test('a number that two contacts have links to neither', async () => {
  const { sms, book } = await start();
  for (const name of ['Ana', 'Luis']) await book.create(name, { phone });
  await sms.write({ id: 's1', phone }, 'Hola');
  expect(await book.names()).toHaveLength(3);
});

test("a visitor's typed number links neither way, even after a form has saved it unchanged", async () => {
  const { whatsapp, webchat, book } = await start();
  const visitor = await webchat.open({ id: 'v1', name: 'Claims to be Ana', phone }, 'Hi');
  await book.edit(visitor.contactId, { phone: '+34 600 111 222', company: 'Acme' });

  await whatsapp.write({ id: 'w1', name: 'Ana', phone }, 'Hola');
  await webchat.write({ id: 'v2', name: 'Second visitor', phone }, 'Hi');

  expect(await book.names()).toEqual(['Ana', 'Claims to be Ana', 'Second visitor']);
});

test('a profile name is followed until an agent types another', async () => {
  const { whatsapp, book } = await start();
  const { contactId } = await whatsapp.open({ id: 'w1', phone }, 'Hola');
  async function nameAfter(name: string) {
    await whatsapp.write({ id: 'w1', name, phone }, 'Hola');
    return (await book.read(contactId)).name;
  }

  expect(await nameAfter('Ana')).toBe('Ana');
  await book.edit(contactId, { name: 'Ana', company: 'Acme' });
  expect(await nameAfter('Ana 🌸')).toBe('Ana 🌸');
  await book.edit(contactId, { name: 'Ana Ruiz' });
  expect(await nameAfter('Ana 🌞')).toBe('Ana Ruiz');
});

test("two channels' profile names do not take turns, so an agent's save goes through", async () => {
  const { whatsapp, sms, book } = await start();
  const opened = await book.read((await whatsapp.open({ id: 'w1', name: 'Ana', phone }, 'Hola')).contactId);

  for (let round = 0; round < 2; round += 1) {
    await sms.write({ id: 's1', name: 'A. Ruiz', phone }, 'Hola');
    await whatsapp.write({ id: 'w1', name: 'Ana', phone }, 'Hola');
  }

  expect((await book.trySave(opened, { company: 'Acme' })).body).toMatchObject({ name: 'Ana', company: 'Acme' });
});

test('a missing number is filled in, but one that an agent cleared does not come back', async () => {
  const { whatsapp, book } = await start();
  const { contactId } = await whatsapp.open('Ana', 'Hola');
  await book.edit(contactId, { phone: '', company: 'Acme' });
  await whatsapp.write({ id: 'Ana', phone }, 'Hola');
  expect((await book.read(contactId)).phone).toBe(phone);

  await book.edit(contactId, { phone: '' });
  await whatsapp.write({ id: 'Ana', phone }, 'Hola');

  expect((await book.read(contactId)).phone).toBeNull();
});
