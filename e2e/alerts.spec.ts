import { endpoints } from '@live-chat-crm/contract';
import { bubble, expect, inboxRow, signIn, test } from './support';
import { recordNotifications } from './support/notifications';

test('Acceptance check 2: inbound message and push', async ({ page, server, gateway }) => {
  const agent = await server.addMember('Ana');
  const params = { id: (await gateway.open('Lucía', 'Hola')).id };
  await agent.call(endpoints.updateConversation, { params, body: { assigneeId: agent.user.id } });
  await agent.call(endpoints.markRead, { params });
  const unread = async () => (await agent.call(endpoints.getConversation, { params })).unreadCount;
  const notifications = await recordNotifications(page);
  await signIn(page, server, agent);
  await expect(inboxRow(page, 'Lucía')).toBeVisible();
  await notifications.hideTab();

  await gateway.write('Lucía', 'Is it in stock?');
  await expect.poll(notifications.shown).toEqual([['Lucía', 'Is it in stock?']]);
  expect(await unread()).toBe(1);

  await notifications.tapLatest();
  await expect(bubble(page, 'Is it in stock?')).toBeVisible();
  await expect.poll(unread).toBe(0);
  expect((await agent.call(endpoints.getMe)).pushTokens).toHaveLength(1);
});
