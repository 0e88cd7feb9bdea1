import { expect, test } from 'vitest';
import { HOUR } from '../clock';
import { contactBook } from '../contacts/testing/contactBook';
import { at, send, startFlowDesk, subscriber, wait } from './testing/flowDesk';

const onPrice = { trigger: { type: 'keyword' as const, keywords: ['price'] } };

test('a flow on new contacts starts once for each, whoever creates them', async () => {
  const { admin, gateway, createFlow, received } = await startFlowDesk();
  await createFlow([send('Welcome {{name}}')], { trigger: { type: 'newContact' }, stopOnReply: true });

  await gateway.write('Maria', 'I am not new');
  await gateway.write('Omar', 'Hello');
  await received();
  await gateway.write('Omar', 'Anyone?');
  const typed = await contactBook(admin).create('Lena');

  expect(await received()).toEqual(['Welcome Omar']);
  expect(await subscriber(admin, typed.id).status()).toMatchObject({ holdReason: 'noChannel' });
});

test('a keyword starts its flow, and starts it again at most once an hour', async () => {
  const { gateway, createFlow, received } = await startFlowDesk();
  await createFlow([send('From 10 a month')], onPrice);
  async function answersAfter(text: string) {
    await gateway.write('Maria', text);
    return (await received()).length;
  }

  expect(await answersAfter('Priceless!')).toBe(0);
  expect(await answersAfter("What's the PRICE?")).toBe(1);
  expect(await answersAfter('price')).toBe(1);
  await received(at('11:00'));
  expect(await answersAfter('price')).toBe(2);
});

test('a trigger ends with the edit that removes it or switches its flow off', async () => {
  const { gateway, maria, createFlow, editFlow } = await startFlowDesk();
  const [first, second] = [await createFlow([send('one')], onPrice), await createFlow([send('two')], onPrice)];
  await gateway.write('Maria', 'Hello');

  await editFlow(first.id, { trigger: { type: 'manual' } });
  await editFlow(second.id, { active: false });
  await gateway.write('Maria', 'price');

  expect(await maria.list()).toEqual([]);
});

test('a reply ends only the flows that are set to stop on one', async () => {
  const { gateway, maria, enrol, received } = await startFlowDesk();
  await enrol([wait(HOUR), send('nudge')], { stopOnReply: true });
  await enrol([wait(HOUR), send('tip')]);
  await gateway.write('Maria', 'Written before, delivered late', { sentAt: at('09:59') });
  expect(await maria.status()).toMatchObject({ state: 'running' });

  await gateway.write('Maria', 'Thanks');

  expect(await maria.status()).toMatchObject({ state: 'finished', finishReason: 'replied' });
  expect(await received(at('11:00'))).toEqual(['tip']);
});

test("a customer's STOP on one channel ends all their flows, and no keyword restarts them", async () => {
  const { server, admin, gateway, conversation, maria, enrol, received } = await startFlowDesk();
  const instagram = await server.addGateway('instagram');
  await contactBook(admin).merge(conversation.contactId, (await instagram.open('maria.ig', 'Hi')).contactId);
  await gateway.write('Maria', 'Please stop by tomorrow');
  await enrol([wait(HOUR), send('later')], onPrice);
  gateway.answer = () => ({ status: 503 });
  await enrol([send('queued')]);
  gateway.answer = () => ({ status: 200 });

  await instagram.write('maria.ig', '  sToP ');
  await received(at('12:00'));
  await gateway.write('Maria', 'price');

  expect((await maria.list()).map(({ finishReason }) => finishReason)).toEqual(['stopped', 'stopped']);
  expect([await received(at('14:00')), instagram.delivered]).toEqual([[], []]);
});

test('a first message that says STOP starts nothing', async () => {
  const { gateway, createFlow, received } = await startFlowDesk();
  await createFlow([send('Welcome')], { trigger: { type: 'newContact' } });
  await gateway.write('Omar', 'STOP');
  expect(await received()).toEqual([]);
});
