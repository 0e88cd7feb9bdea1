import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { HOUR } from '../clock';
import { INSTALLATION } from '../db/engine';
import { startTestServer } from '../testing/startTestServer';
import { suspendRunningFlows } from './suspension';
import { at, send, settle, startFlowDesk, subscriber, wait } from './testing/flowDesk';

const CUSTOMERS = Array.from({ length: 60 }, (_, index) => `c${index}`);

/** More subscribers than one transaction runs, all due at 11:00. */
async function startCampaign() {
  const desk = await startFlowDesk();
  const flow = await desk.createFlow([wait(HOUR), send('one {{name}}'), send('two {{name}}')]);
  await Promise.all(CUSTOMERS.map((name) => desk.gateway.write(name, 'Hello')));
  const conversations = (await desk.admin.inbox()).filter(({ id }) => id !== desk.conversation.id);
  await Promise.all(conversations.map(({ contactId }) => subscriber(desk.admin, contactId).subscribe(flow.id)));
  return desk;
}

function expectEachOnceInOrder(texts: string[]) {
  expect(texts).toHaveLength(2 * CUSTOMERS.length);
  for (const name of CUSTOMERS)
    expect(texts.filter((text) => text.endsWith(` ${name}`))).toEqual([`one ${name}`, `two ${name}`]);
}

test('each step runs once though the server restarts in the middle of them', async () => {
  const { server, gateway } = await startCampaign();
  await server.halt();
  server.clock.set(at('11:00'));

  await server.resume();
  await server.restart();
  await settle(server);

  expectEachOnceInOrder(gateway.attempts.map(({ text }) => text));
});

test.runIf(process.env.TEST_POSTGRES_URL)('each step runs once when two nodes find it due', async () => {
  const { server, gateway } = await startCampaign();
  const peer = await startTestServer({ at: at('10:00'), env: server.env, skipSetup: true });

  for (const { clock } of [server, peer]) clock.set(at('11:00'));
  await settle(server);

  expectEachOnceInOrder(gateway.attempts.map(({ text }) => text));
});

test('steps that fall due together each get their own text and next step, also two for one customer', async () => {
  const { admin, gateway, maria, enrol, received } = await startFlowDesk();
  const first = await enrol([wait(HOUR), send('Hi {{name}}')]);
  await enrol([wait(HOUR), send('Bye {{name}}')]);
  await enrol([wait(HOUR), wait(2 * HOUR), send('later')]);
  await subscriber(admin, (await gateway.open('Omar', 'Hello')).contactId).subscribe(first.id);

  expect((await received(at('11:00'))).toSorted()).toEqual(['Bye Maria', 'Hi Maria', 'Hi Omar']);
  expect((await admin.inbox()).map(({ lastPreview }) => lastPreview)).toEqual(['Hi Omar', 'Bye Maria']);
  expect((await maria.list()).map(({ nextStepAt }) => nextStepAt)).toEqual([null, null, at('13:00')]);
  expect(await received(at('13:00'))).toContain('later');
});

test('a subscription whose step fails holds up no other', async () => {
  const { server, enrol, received } = await startFlowDesk();
  const broken = await enrol([wait(HOUR), send('never')]);
  await enrol([wait(HOUR), send('one')]);
  await server.services.database.write(broken.workspaceId, ({ db }) =>
    db.updateTable('flowSubscriptions').set({ stepsLeft: 'damaged' }).where('flowId', '=', broken.id).execute(),
  );

  expect(await received(at('11:00'))).toEqual(['one']);
  expect(server.logLines.filter((line) => line.includes('A flow step failed'))).toHaveLength(1);
});

test('after a restore, flows wait for an admin, and a send that was under way is not repeated', async () => {
  const { server, admin, gateway, maria, enrol, received } = await startFlowDesk();
  gateway.answer = () => ({ status: 503 });
  await enrol([send('one'), send('two')]);
  gateway.answer = () => ({ status: 200 });

  await server.services.database.write(INSTALLATION, ({ db }) => suspendRunningFlows(db));

  expect(await received(at('11:00'))).toEqual([]);
  expect(await maria.status()).toMatchObject({ holdReason: 'suspended', stepNumber: 2 });
  await admin.call(endpoints.updateWorkspace, { body: { flowsSuspended: false } });
  expect(await received()).toEqual(['two']);
});
