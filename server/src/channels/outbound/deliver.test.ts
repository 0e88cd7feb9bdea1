import { expect, test } from 'vitest';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';

test("a refusal that is stored late does not overrule another node's later try", async () => {
  const server = await startTestServer();
  const { admin, services } = server;
  const gateway = await server.addGateway();
  const { id } = await gateway.open('Maria', 'Hello');
  gateway.answer = async () => {
    if (gateway.attempts.length > 1) return { status: 200 };
    // What a node that took over the channel leaves behind, when its own try gets no answer.
    await services.database.write(admin.user.workspaceId, ({ db }) =>
      db.updateTable('messages').set({ claimedAt: null, attempts: 1 }).where('status', '=', 'sending').execute(),
    );
    return { status: 403 };
  };

  await admin.send(id, 'Sure');

  const outcome = await eventually(async () =>
    (await admin.thread(id)).find(({ text, status }) => text === 'Sure' && status !== 'sending'),
  );
  expect(outcome.status).toBe('sent');
});
