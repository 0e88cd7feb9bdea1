import { endpoints } from '@live-chat-crm/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { allTexts } from '../testing/threads';
import { PARTS_WAIT_MS } from './longTexts';
import { encodePdu, STATUS } from './pdu';
import { CUSTOMER, utf16 } from './testing/smscStandIn';
import { startSms } from './testing/startSms';

const AT = { at: '2027-01-06T10:00:00Z' };

test('a text is read in its coding, from the message or its payload, and binary data becomes a placeholder', async () => {
  const { admin, smsc } = await startSms();
  await smsc.deliver(Buffer.from([0x00, 0x11, 0x1b, 0x65, 0x7d]));
  await smsc.deliver('a_b@c', { data_coding: 1 });
  await smsc.deliver('', { data_coding: 8, message_payload: utf16('я'.repeat(300)) });
  await smsc.request('data_sm', {
    source_addr_ton: 1,
    source_addr: CUSTOMER,
    data_coding: 3,
    message_payload: Buffer.from('Olá', 'latin1'),
  });
  await smsc.deliver('id:1A2B3D stat:DELIVRD');
  await smsc.deliver(Buffer.from([0xde, 0xad]), { data_coding: 4 });

  expect(await allTexts(admin)).toEqual([
    '@_€ñ',
    'a_b@c',
    'я'.repeat(300),
    'Olá',
    'id:1A2B3D stat:DELIVRD',
    expect.stringContaining('cannot be shown'),
  ]);
});

test('parts join by their number, however they are ordered, repeated, mixed with others or cut', async () => {
  const { admin, smsc } = await startSms();
  const emoji = utf16('Hi 😀 there');
  await smsc.deliverPart(emoji.subarray(8), [7, 2, 2], { data_coding: 8 });
  await smsc.deliverPart(emoji.subarray(8), [7, 2, 2], { data_coding: 8 });
  await smsc.deliverPart('Another ', [7, 2, 1], { source_addr: '447700900002' });
  await smsc.deliver('by ', { sar_msg_ref_num: 900, sar_total_segments: 2, sar_segment_seqnum: 1 });
  expect(await allTexts(admin)).toEqual([]);

  await smsc.deliverPart(emoji.subarray(0, 8), [7, 2, 1], { data_coding: 8 });
  await smsc.deliver('parameters', { sar_msg_ref_num: 900, sar_total_segments: 2, sar_segment_seqnum: 2 });
  await smsc.deliverPart('customer', [7, 2, 2], { source_addr: '447700900002' });
  expect(await allTexts(admin)).toEqual(['Hi 😀 there', 'by parameters', 'Another customer']);
});

test('an acknowledged part survives a long outage, and still waits for the rest', async () => {
  const { server, admin, smsc } = await startSms({}, AT);
  expect(await smsc.deliverPart('Before and ', [1, 2, 1])).toBe(STATUS.ok);
  await server.halt();
  server.clock.advance(10 * PARTS_WAIT_MS);
  await server.resume();

  await smsc.deliverPart('after', [1, 2, 2]);
  expect(await allTexts(admin)).toEqual(['Before and after']);
});

test('a text whose parts never all come is shown after a while, with its gaps marked', async () => {
  const { server, admin, smsc } = await startSms({}, AT);
  await smsc.deliverPart('First', [1, 4, 1]);
  await smsc.deliverPart('third', [1, 4, 3]);
  expect(await allTexts(admin)).toEqual([]);

  server.clock.advance(PARTS_WAIT_MS);
  await expect.poll(() => allTexts(admin)).toEqual(['First […] third […]']);
});

test('a reference that is used again does not mix two texts', async () => {
  const { admin, smsc } = await startSms();
  await smsc.deliverPart('Old', [1, 2, 1]);
  await smsc.deliverPart('New ', [1, 2, 1]);
  await smsc.deliverPart('text', [1, 2, 2]);
  expect(await allTexts(admin)).toEqual(['Old […]', 'New text']);
});

test('a text that cannot be stored is not acknowledged, and its repeat is stored once', async () => {
  const { server, admin, smsc } = await startSms();
  vi.spyOn(server.services.log, 'error').mockImplementation(() => {});
  vi.spyOn(server.services.database, 'write').mockRejectedValueOnce(new Error('The disk is full'));

  expect(await smsc.deliver('Important')).toBe(STATUS.tryLater);
  expect(await smsc.deliver('Important')).toBe(STATUS.ok);
  expect(await allTexts(admin)).toEqual(['Important']);
});

test('a number joins its contact, and the answer to a first text lands in that conversation', async () => {
  const { admin, smsc, channel } = await startSms();
  const contact = await admin.call(endpoints.createContact, { body: { name: 'Mei', phone: '+6581234567' } });
  const { id } = await admin.call(endpoints.startConversation, {
    params: { id: contact.id },
    body: { channelId: channel.id },
  });
  await smsc.deliver('Typed', { source_addr: '6581234567' });
  await smsc.deliver('Untyped', { source_addr: '6581234567', source_addr_ton: 0 });

  expect(await admin.inbox()).toMatchObject([{ id, contactName: 'Mei', unreadCount: 2 }]);
});

test('a national number or a short code gets no country, and is answered as it came; a name cannot be', async () => {
  const { admin, smsc } = await startSms();
  await smsc.deliver('National', { source_addr: '4155550123', source_addr_ton: 2 });
  await smsc.deliver('Short', { source_addr: '72975', source_addr_ton: 3, source_addr_npi: 0 });
  await smsc.deliver('Name', { source_addr: 'MyBank', source_addr_ton: 5, source_addr_npi: 0 });
  const [name, short, national] = await admin.inbox();
  expect([name, short, national].map((row) => row!.contactName)).toEqual(['MyBank', '72975', '4155550123']);
  expect((await admin.call(endpoints.listContacts)).items.map(({ phone }) => phone)).toEqual([null, null, null]);

  for (const { id } of [national!, short!]) await admin.waitForStatus(await admin.send(id, 'Hi'), 'sent');
  const unanswerable = await admin.waitForStatus(await admin.send(name!.id, 'Hi'), 'failed');
  expect(unanswerable.failureReason).toMatch(/no number/);
  expect(smsc.submits).toMatchObject([
    { dest_addr_ton: 2, dest_addr_npi: 1, destination_addr: '4155550123' },
    { dest_addr_ton: 3, dest_addr_npi: 0, destination_addr: '72975' },
  ]);
});

test('damaged messages are each answered, and cost neither the bind nor the text after them', async () => {
  const { server, admin, smsc } = await startSms();
  const good = encodePdu('deliver_sm', {
    source_addr: CUSTOMER,
    esm_class: 0x40,
    data_coding: 8,
    short_message: Buffer.concat([Buffer.from([5, 0, 3, 1, 2, 1]), utf16('Hello')]),
    sar_msg_ref_num: 1,
  });
  const damage = fc.record({
    length: fc.integer({ min: 16, max: good.length }),
    changes: fc.array(fc.tuple(fc.integer({ min: 16, max: good.length - 1 }), fc.nat(255)), { maxLength: 8 }),
  });
  const { socket } = await smsc.session();
  for (const { length, changes } of fc.sample(damage, { seed: 34, numRuns: 200 })) {
    const bytes = Buffer.from(good);
    for (const [at, value] of changes) bytes[at] = value;
    bytes.writeUInt32BE(length);
    socket.write(bytes.subarray(0, length));
  }

  await smsc.deliver('Still here');
  await expect.poll(() => smsc.count('deliver_sm_resp')).toBe(201);
  expect((await admin.inbox())[0]).toMatchObject({ lastPreview: 'Still here' });
  expect(smsc.count('bind_transceiver')).toBe(1);
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
