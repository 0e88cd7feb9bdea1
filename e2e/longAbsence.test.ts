import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../server/src/testing/eventually';
import { TestServer } from '../server/src/testing/testServer';
import { Phone } from './support/phone';

test('a phone that is thousands of events behind fetches afresh, and still sends what it had queued', async () => {
  const server = await TestServer.start();
  const phone = new Phone(server.url, server.admin);
  onTestFinished(() => (phone.stop(), server.stop()));
  const gateway = await server.addGateway();
  const { id } = await gateway.open('José', 'Hola');
  await phone.launch();
  await eventually(() => phone.state.connection === 'live');
  phone.setOnline(false);
  await phone.client.outbox.add(id, { text: 'Thanks' });
  for (let batch = 0; batch < 21; batch += 1) {
    await Promise.all(Array.from({ length: 100 }, () => gateway.write('Mei', 'Hello')));
  }

  phone.setOnline(true);
  await eventually(() => phone.state.connection === 'live');
  expect(phone.state.resets).toBe(1);
  await phone.showInbox();
  await gateway.write('Mei', 'Still there?');
  const mei = () => Object.values(phone.state.conversations).find(({ contactName }) => contactName === 'Mei');
  await eventually(() => mei()?.unreadCount === 2101);
  expect(await gateway.waitForTexts(1)).toEqual(['Thanks']);
});
