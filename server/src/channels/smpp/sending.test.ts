import { randomUUID } from 'node:crypto';
import { endpoints, OPTED_OUT_NOTICE } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { SECOND } from '../../clock';
import { eventually } from '../../testing/eventually';
import { UNCONFIRMED_NOTICE } from '../outbound/outbox';
import { allTexts } from '../testing/threads';
import { CUSTOMER } from './testing/smscStandIn';
import { startSms } from './testing/startSms';

test('a long text goes in parts of one coding, which the phone joins', async () => {
  const { admin, smsc, converse } = await startSms();
  const id = await converse();
  const gsm = `${'a'.repeat(152)}€ñ@_${'b'.repeat(160)}`;
  const unicode = `${'a'.repeat(66)}😀${'b'.repeat(100)}`;
  await admin.send(id, gsm);
  await admin.waitForStatus(await admin.send(id, unicode), 'sent');

  expect(smsc.texts).toEqual([gsm, unicode].map((text) => ({ to: CUSTOMER, text })));
  expect(smsc.submits.map(({ data_coding }) => data_coding)).toEqual([0, 0, 0, 8, 8, 8]);
  expect(smsc.submits[0]).toMatchObject({ source_addr: '14155550100', source_addr_ton: 1, dest_addr_ton: 1 });
  expect(smsc.submits.every(({ registered_delivery }) => registered_delivery === 1)).toBe(true);
});

test('a long text is delivered when all its parts are, and Retry sends only the one that failed', async () => {
  const { admin, smsc, converse } = await startSms();
  const id = await converse();
  const message = await admin.waitForStatus(await admin.send(id, 'a'.repeat(200)), 'sent');
  const [first, second] = smsc.submits;
  await smsc.sendReceipt(first!.id);
  await smsc.sendReceipt(second!.id, 'ENROUTE');
  await admin.waitForStatus(message, 'sent');

  await smsc.sendReceipt(second!.id, 'UNDELIV', '027');
  expect((await admin.waitForStatus(message, 'failed')).failureReason).toBe(
    'The text could not be delivered to this number (error 027)',
  );

  await admin.call(endpoints.retryMessage, { params: { id, messageId: message.id } });
  await admin.waitForStatus(message, 'sent');
  expect(smsc.submits.slice(2).map(({ short_message }) => short_message)).toEqual([second!.short_message]);
  await smsc.sendReceipt(smsc.submits[2]!.id);
  await admin.waitForStatus(message, 'delivered');
});

test('a decimal receipt finds its hexadecimal id, also when it comes before the response', async () => {
  const { admin, smsc, converse } = await startSms();
  const id = await converse();
  const late = await admin.waitForStatus(await admin.send(id, 'One'), 'sent');
  await smsc.sendReceipt('0001715005');
  await admin.waitForStatus(late, 'delivered');

  smsc.beforeAnswer = () => smsc.sendReceipt('0001715006');
  await admin.waitForStatus(await admin.send(id, 'Two'), 'delivered');
  await smsc.sendReceipt('unknown-id');
  expect(await allTexts(admin)).toEqual(['Hello', 'One', 'Two']);
});

test('with the base set, an id of digits alone finds the right message and no other', async () => {
  const { admin, smsc, converse } = await startSms({ receiptIds: 'decimal' });
  const id = await converse();
  smsc.nextId = 0x10;
  const meant = await admin.waitForStatus(await admin.send(id, 'Hex 10'), 'sent');
  smsc.nextId = 0x16;
  const other = await admin.waitForStatus(await admin.send(id, 'Hex 16'), 'sent');

  await smsc.sendReceipt('16');
  await admin.waitForStatus(meant, 'delivered');
  await admin.waitForStatus(other, 'sent');
});

test('ten submits, and no more, are unanswered at once', async () => {
  const { admin, smsc } = await startSms();
  await Promise.all(Array.from({ length: 14 }, (_, n) => smsc.deliver('Hi', { source_addr: `4477009001${10 + n}` })));
  let answer = () => {};
  const answering = new Promise<void>((resolve) => (answer = resolve));
  smsc.beforeAnswer = () => answering;
  const messages = await Promise.all((await admin.inbox()).map(({ id }) => admin.send(id, 'Offer')));
  await eventually(() => smsc.submits.length === 10);
  answer();

  for (const message of messages) await admin.waitForStatus(message, 'sent');
  expect(smsc.mostUnanswered).toBe(10);
  expect(smsc.count('submit_sm')).toBe(14);
});

test('a submit that a drop leaves unanswered is not sent again, and the next one waits for the new bind', async () => {
  const { server, admin, smsc, converse } = await startSms();
  const id = await converse();
  smsc.behaviour = 'silent';
  const lost = await admin.send(id, 'Unanswered');
  const next = await admin.send(id, 'Next');
  await eventually(() => smsc.submits.length === 1);
  smsc.behaviour = 'working';
  (await smsc.session()).destroy();

  expect((await admin.waitForStatus(lost, 'failed')).failureReason).toBe(UNCONFIRMED_NOTICE);
  await eventually(() => {
    server.clock.advance(SECOND);
    return smsc.submits.length === 2;
  });
  await admin.waitForStatus(next, 'sent');
  expect(smsc.texts.map(({ text }) => text)).toEqual(['Unanswered', 'Next']);
});

test('after STOP the number gets nothing, not even what was queued, until START', async () => {
  const { server, admin, smsc, converse } = await startSms();
  const id = await converse();
  smsc.submitStatus = 0x58;
  const queued = await admin.send(id, 'Throttled');
  await eventually(() => smsc.count('submit_sm') > 0);
  await smsc.deliver(' Stop ');
  smsc.submitStatus = 0;

  await eventually(async () => {
    server.clock.advance(SECOND);
    return (await admin.thread(id)).some(({ status }) => status === 'failed');
  });
  expect((await admin.waitForStatus(queued, 'failed')).failureReason).toBe(OPTED_OUT_NOTICE);
  expect(
    await admin.attempt(endpoints.sendMessage, { params: { id }, body: { id: randomUUID(), text: 'Hi' } }),
  ).toMatchObject({ status: 409, body: { error: { message: OPTED_OUT_NOTICE } } });

  await smsc.deliver('start');
  await admin.waitForStatus(await admin.send(id, 'Welcome back'), 'sent');
  expect(smsc.texts).toEqual([{ to: CUSTOMER, text: 'Welcome back' }]);
});
