import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { startTeam } from './testing/startTeam';

test('Acceptance check 5: assign to teammate', async () => {
  const { bo, cy, id } = await startTeam();
  const [boSocket, cySocket] = [await bo.connect(), await cy.connect()];
  expect(await bo.inbox({ tab: 'unassigned' })).toMatchObject([{ id }]);

  await bo.assign(id, cy.user.id);
  expect(await bo.inbox({ tab: 'unassigned' })).toEqual([]);
  expect(await cy.inbox({ tab: 'mine' })).toMatchObject([{ id, lastPreview: 'Hi', unreadCount: 1 }]);
  expect((await cy.thread(id)).at(-1)).toMatchObject({
    direction: 'system',
    text: 'Bo assigned this conversation to Cy',
  });
  expect((await boSocket.waitFor('conversation.removed')).conversationId).toBe(id);
  expect(await cySocket.waitFor('alert')).toMatchObject({ conversationId: id, reason: 'assigned' });
});

test("an agent lists, finds and counts a teammate's conversation only while agents see all", async () => {
  const { admin, bo, cy, id } = await startTeam();
  await admin.assign(id, cy.user.id);
  const sight = async () => [
    (await bo.inbox()).length,
    (await bo.inbox({ q: 'kim' })).length,
    (await bo.call(endpoints.countConversations)).all,
  ];
  expect(await sight()).toEqual([0, 0, 0]);
  await admin.call(endpoints.updateWorkspace, { body: { agentsSeeAll: true } });
  expect(await sight()).toEqual([1, 1, 1]);
});

test('unread is cleared by the assignee, or by anyone when there is none', async () => {
  const { admin, bo, gateway, id } = await startTeam();
  const unreadAfter = async (reader: typeof bo) =>
    (await reader.call(endpoints.markRead, { params: { id } })).unreadCount;
  expect(await unreadAfter(admin)).toBe(0);

  await admin.assign(id, bo.user.id);
  await gateway.write('Kim', 'One');
  await gateway.write('Kim', 'Two');
  expect([await unreadAfter(admin), await unreadAfter(bo)]).toEqual([2, 0]);
  expect(await bo.inbox({ unread: 'true' })).toEqual([]);
});

test('a closed conversation leaves the inbox but not search, and a new message reopens it for its assignee', async () => {
  const { bo, gateway, id } = await startTeam();
  await bo.call(endpoints.updateConversation, { params: { id }, body: { status: 'closed', assigneeId: bo.user.id } });
  expect(await bo.inbox()).toEqual([]);
  expect(await bo.inbox({ status: 'closed' })).toMatchObject([{ id }]);
  expect(await bo.inbox({ q: 'Kim' })).toMatchObject([{ id }]);

  await gateway.write('Kim', 'Me again');
  expect(await bo.inbox({ tab: 'mine' })).toMatchObject([{ id, status: 'open' }]);
  expect(await bo.call(endpoints.countConversations)).toEqual({ mine: 1, unassigned: 0, all: 1 });
});
