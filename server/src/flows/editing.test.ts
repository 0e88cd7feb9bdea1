import { endpoints, type FlowStep } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { HOUR } from '../clock';
import { contactBook } from '../contacts/testing/contactBook';
import { at, send, startFlowDesk, wait } from './testing/flowDesk';

const [a, hour, b, c] = [send('a'), wait(HOUR), send('b'), send('c')];

test.each<[string, FlowStep[], string[]]>([
  ['rewords a sent step', [send('A'), hour, b, c], ['b', 'c']],
  ['rewords a coming step', [a, hour, send('B'), c], ['B', 'c']],
  ['inserts steps behind the subscriber', [send('x'), hour, a, hour, b, c], ['b', 'c']],
  ['inserts a step ahead', [a, hour, send('x'), b, c], ['x', 'b', 'c']],
  ['removes a sent step', [hour, b, c], ['b', 'c']],
  ['removes a coming step', [a, hour, c], ['c']],
  ['moves a sent step to the end', [hour, b, c, a], ['b', 'c']],
  ['moves a coming step to the start', [c, a, hour, b], ['c', 'b']],
  ['removes every step', [], []],
])('an edit without step ids that %s neither repeats nor skips', async (_edit, steps, rest) => {
  const { maria, enrol, editFlow, received } = await startFlowDesk();
  const flow = await enrol([a, hour, b, c]);

  await editFlow(flow.id, { steps });

  expect(await received(at('10:59'))).toEqual(['a']);
  expect(await received(at('11:00'))).toEqual(['a', ...rest]);
  expect(await maria.status()).toMatchObject({ finishReason: 'completed' });
});

test('with step ids, a step stays itself however it is reworded and moved', async () => {
  const { enrol, editFlow, received } = await startFlowDesk();
  const flow = await enrol([a, hour, b]);
  const [sent, waiting, coming] = flow.steps;

  await editFlow(flow.id, { steps: [waiting!, { ...send('a'), id: coming!.id }, { ...send('b'), id: sent!.id }, c] });

  expect(await received(at('11:00'))).toEqual(['a', 'a', 'c']);
});

test('a changed wait counts from when the subscriber began it', async () => {
  const { maria, enrol, editFlow, received } = await startFlowDesk();
  const flow = await enrol([wait(3 * HOUR), a]);
  await received(at('10:30'));

  await editFlow(flow.id, { steps: [hour, a] });

  expect(await maria.status()).toMatchObject({ nextStepAt: at('11:00') });
  expect(await received(at('11:00'))).toEqual(['a']);
});

test('an edit corrects a message that is still queued', async () => {
  const { server, gateway, enrol, editFlow, received } = await startFlowDesk();
  gateway.answer = ({ text }) => ({ status: text === 'Helo' ? 503 : 200 });
  const flow = await enrol([send('Helo')]);

  await editFlow(flow.id, { steps: [send('Hello')] });

  expect(await received()).toEqual(['Hello']);
  server.clock.advance(HOUR);
  expect(await received()).toEqual(['Hello']);
});

test('only an admin edits flows, and every phone hears of it', async () => {
  const { server, createFlow, editFlow } = await startFlowDesk();
  const agent = await server.addMember('Bea');
  const flow = await createFlow([a], { description: 'For leads', stopOnReply: true });
  const socket = await agent.connect();

  const renamed = await editFlow(flow.id, { name: 'Nurture' });

  expect(renamed).toEqual({ ...flow, name: 'Nurture' });
  expect((await socket.waitFor('flow.updated')).flow).toEqual(renamed);
  expect((await agent.attempt(endpoints.updateFlow, { params: { id: flow.id }, body: {} })).status).toBe(403);
  expect((await agent.attempt(endpoints.createFlow, { body: { name: 'Mine' } })).status).toBe(403);
});

test('a new step needs a tag that exists, but a tag deleted since blocks no edit', async () => {
  const { admin, createFlow, editFlow } = await startFlowDesk();
  const tag = await contactBook(admin).createTag('gone');
  const flow = await createFlow([{ type: 'tag', tagId: tag.id }]);
  await admin.call(endpoints.deleteTag, { params: { id: tag.id } });

  expect((await editFlow(flow.id, { steps: [...flow.steps, a] })).steps).toHaveLength(2);
  await expect(createFlow([a, ...flow.steps])).rejects.toThrow('"steps.1.tagId":"Choose an existing tag"');
});

test("creating a flow again under the client's id returns the first, so a new customer is greeted once", async () => {
  const { admin, gateway, received } = await startFlowDesk();
  const body = { id: crypto.randomUUID(), name: 'Welcome', trigger: { type: 'newContact' } } as const;
  const create = () => admin.call(endpoints.createFlow, { body: { ...body, steps: [a] } });

  expect(await create()).toEqual(await create());
  await gateway.write('Omar', 'Hello');

  expect(await received()).toEqual(['a']);
});
