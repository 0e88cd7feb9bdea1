import { endpoints } from '@live-chat-crm/contract';
import { bubble, expect, inboxRow, signIn, test } from './support';

// Headless Chromium shows no notifications and never hides a tab, so the page gets stand-ins for both.
const STAND_INS = `
  window.shown = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { shown.push(Object.assign(this, { title, body })); }
    close() {}
  };
  window.setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };`;

test('Acceptance check 2: inbound message and push', async ({ page, server, gateway }) => {
  const agent = await server.addMember('Ana');
  const params = { id: (await gateway.open('Lucía', 'Hola')).id };
  await agent.call(endpoints.updateConversation, { params, body: { assigneeId: agent.user.id } });
  await agent.call(endpoints.markRead, { params });
  const unread = async () => (await agent.call(endpoints.getConversation, { params })).unreadCount;
  await page.addInitScript(STAND_INS);
  await signIn(page, server, agent);
  await expect(inboxRow(page, 'Lucía')).toBeVisible();
  await page.evaluate('setVisibility("hidden")');

  await gateway.write('Lucía', 'Is it in stock?');
  await expect
    .poll(() => page.evaluate('shown.map(({ title, body }) => [title, body])'))
    .toEqual([['Lucía', 'Is it in stock?']]);
  expect(await unread()).toBe(1);

  await page.evaluate('setVisibility("visible"), shown[0].onclick()');
  await expect(bubble(page, 'Is it in stock?')).toBeVisible();
  await expect.poll(unread).toBe(0);
  expect((await agent.call(endpoints.getMe)).pushTokens).toHaveLength(1);
});
