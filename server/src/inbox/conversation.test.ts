import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';

test('a customer writes, an agent sees it live and answers, and all of it survives a restart', async () => {
  const server = await startTestServer();
  const { admin } = server;
  const gateway = await server.addGateway('whatsapp');
  const socket = await admin.connect();

  const conversation = await gateway.open({ id: 'c1', name: 'José', phone: '34 600 111 222' }, 'Hola');
  expect(conversation).toMatchObject({
    contactName: 'José',
    contactPhone: '+34600111222',
    unreadCount: 1,
    lastPreview: 'Hola',
  });
  expect((await socket.waitFor('message.created')).message.text).toBe('Hola');

  const reply = await admin.send(conversation.id, 'Hello');
  await admin.waitForStatus(reply, 'sent');
  expect(gateway.delivered).toEqual([{ id: reply.id, to: 'c1', text: 'Hello' }]);
  await gateway.post({ messageId: reply.id, status: 'delivered' });

  await server.restart();
  expect((await admin.thread(conversation.id)).map(({ direction, status }) => [direction, status])).toEqual([
    ['in', 'delivered'],
    ['out', 'delivered'],
    ['system', 'sent'],
  ]);
  expect(await admin.call(endpoints.countConversations)).toEqual({ mine: 0, unassigned: 1, all: 1 });
});
