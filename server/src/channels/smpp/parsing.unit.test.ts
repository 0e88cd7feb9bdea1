import { splitSms } from '@live-chat-crm/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { customerAt, destinationOf, readOwnAddress } from './addresses';
import { decodePdu, encodePdu, type PduFields } from './pdu';
import { readReceipt } from './receipts';
import { utf16 } from './testing/smscStandIn';
import { codingFor, decodeText, encodeText, type DefaultCoding } from './textCoding';
import { HAS_HEADER, partHeader, readUserData } from './userData';

const SEEDED = { seed: 2775, numRuns: 1000 };
const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const delivery = (fields: PduFields) => decodePdu(encodePdu('deliver_sm', fields));
const anyBytes = fc.uint8Array({ maxLength: 254 }).map((bytes) => Buffer.from(bytes));
const anyDefaultCoding = fc.constantFrom<DefaultCoding>('gsm', 'gsmPacked', 'latin1');

describe('texts', () => {
  test.each<[string, number, DefaultCoding, string, string]>([
    ['packed GSM', 0, 'gsmPacked', 'E8329BFD4697D9EC37', 'hellohello'],
    ['packed GSM with seven spare bits', 0, 'gsmPacked', '31D98C56B3DD00', '1234567'],
    ['Latin-1 as the default', 0, 'latin1', '61 5F 40', 'a_@'],
    ['Latin-1 that calls itself GSM', 0, 'gsm', '4F 6C E1', 'Olá'],
    ['an escape that GSM does not define', 0, 'gsm', '1B 41 1B', 'A'],
    ['a flash text', 0xf0, 'gsm', '48 69 00', 'Hi@'],
    ['a flash text in UTF-16', 0x18, 'gsm', '044F', 'я'],
    ['Cyrillic', 6, 'gsm', 'B4 D0', 'Да'],
  ])('reads %s', (_name, data_coding, defaultCoding, bytes, text) => {
    const { text: coded } = readUserData(delivery({ data_coding, short_message: hex(bytes) }), defaultCoding);
    expect(decodeText(coded)).toBe(text);
  });

  test.each([
    ['a 16-bit reference', '06 0804 1234 03 02', { ref: 0x1234, total: 3, number: 2 }],
    ['a place after another element', '09 0402 F0F0 0003 07 02 01', { ref: 7, total: 2, number: 1 }],
    ['no place in part 0', '05 0003 07 02 00', null],
    ['no place in a part past the last', '05 0003 07 02 03', null],
    ['no place in a text of one part', '05 0003 07 01 01', null],
  ])('finds %s', (_name, header, place) => {
    const read = readUserData(delivery({ esm_class: HAS_HEADER, short_message: hex(`${header} 4869`) }), 'gsm');
    expect({ place: read.place, text: decodeText(read.text) }).toEqual({ place, text: 'Hi' });
  });

  test('any text fits its SMS and comes back the same, whatever the default coding', () => {
    const texts = fc.oneof(
      ...['ab€[ñ_\n', 'abñ~', 'aя😀@'].map((characters) =>
        fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 400, size: 'max' }),
      ),
    );
    const roundTrip = (text: string, defaultCoding: DefaultCoding) => {
      const coding = codingFor(text, defaultCoding);
      const parts = splitSms(text, coding).map((part, index, { length: total }) => {
        const header = total > 1 ? partHeader({ ref: 1, total, number: index + 1 }) : Buffer.alloc(0);
        const { dataCoding, bytes } = encodeText(part, coding, defaultCoding, header.length);
        const short_message = Buffer.concat([header, bytes]);
        expect(short_message.length).toBeLessThanOrEqual(dataCoding === 0 && defaultCoding !== 'gsmPacked' ? 160 : 140);
        const pdu = delivery({ esm_class: total > 1 ? HAS_HEADER : 0, data_coding: dataCoding, short_message });
        return decodeText(readUserData(pdu, defaultCoding).text);
      });
      expect(parts.join('')).toBe(text);
    };
    fc.assert(fc.property(texts, anyDefaultCoding, roundTrip), { ...SEEDED, numRuns: 300 });
  });

  test('any bytes give a text, and a place only within its total', () => {
    const nearlyAHeader = fc.array(fc.constantFrom(0, 1, 2, 3, 4, 5, 6, 8, 255), { maxLength: 10 }).map(Buffer.from);
    const read = (short_message: Buffer, data_coding: number, defaultCoding: DefaultCoding) => {
      const pdu = delivery({ esm_class: HAS_HEADER, data_coding, short_message });
      const { text, place } = readUserData(pdu, defaultCoding);
      expect(decodeText(text).isWellFormed()).toBe(true);
      expect(place === null || (place.number >= 1 && place.number <= place.total)).toBe(true);
    };
    fc.assert(fc.property(fc.oneof(anyBytes, nearlyAHeader), fc.nat(255), anyDefaultCoding, read), SEEDED);
  });
});

describe('receipts', () => {
  const receipt = (text: string, fields: PduFields = {}) => delivery({ short_message: Buffer.from(text), ...fields });

  test.each([
    ['auto', '001A2B3D', ['1a2b3d', '1715005']],
    ['auto', '0001715005', ['1715005', '1a2b3d']],
    ['auto', '10', ['10']],
    ['auto', 'AB-12', ['ab-12']],
    ['same', '1715005', ['1715005']],
    ['decimal', '16', ['10']],
    ['decimal', '18446744073709551615', ['ffffffffffffffff']],
    ['hex', '10', ['16']],
  ] as const)('with ids set to %s, %s may be %j', (setting, id, ids) => {
    expect(readReceipt(receipt(`id:${id} stat:DELIVRD`), setting)?.ids).toEqual(ids);
  });

  test.each([
    ['DELIVRD', 'delivered'],
    ['delivered', 'delivered'],
    ['UNDELIV', 'failed'],
    ['EXPIRED', 'failed'],
    ['REJECTD', 'failed'],
    ['DELETED', 'failed'],
    ['ENROUTE', undefined],
    ['ACCEPTD', undefined],
  ])('%s means %s', (stat, status) => {
    expect(readReceipt(receipt(`id:1 stat:${stat} err:000`), 'same')?.status).toBe(status);
  });

  test('one is read from its parameters, from ASCII marked as UTF-16, and from UTF-16', () => {
    const forms = [
      receipt('', { receipted_message_id: '0A', message_state: 2 }),
      receipt('id:999 stat:DELIVRD', { receipted_message_id: 'A' }),
      receipt('id:A stat:DELIVRD', { data_coding: 8 }),
      receipt('', { data_coding: 8, message_payload: utf16('id:A stat:DELIVRD') }),
    ];
    for (const pdu of forms) expect(readReceipt(pdu, 'same')).toMatchObject({ ids: ['a'], status: 'delivered' });
  });

  test('the quote from the message has no say', () => {
    expect(readReceipt(receipt('id:1 Text:stat:DELIVRD'), 'same')).toBeNull();
  });

  test('any bytes give ids that can be stored, or nothing', () => {
    const words = fc.constantFrom('id:', 'stat:DELIVRD', 'stat:UNDELIV', 'err:', ' ', '0', '9', 'F', '\0', '-', 'ÿ');
    const nearlyAReceipt = fc.array(words, { maxLength: 18, size: 'max' }).map((all) => Buffer.from(all.join('')));
    const settings = fc.constantFrom('auto', 'same', 'decimal', 'hex' as const);
    fc.assert(
      fc.property(fc.oneof(anyBytes, nearlyAReceipt), settings, (short_message, setting) => {
        for (const id of readReceipt(delivery({ short_message }), setting)?.ids ?? [])
          expect(id).toMatch(/^[^\s\0]{1,200}$/);
      }),
      SEEDED,
    );
  });
});

describe('addresses', () => {
  test.each([
    ['+1 (415) 555-0100', { ton: 1, npi: 1, text: '14155550100' }],
    ['0044 7700 900123', { ton: 1, npi: 1, text: '447700900123' }],
    ['415-555-0100', { ton: 0, npi: 1, text: '4155550100' }],
    ['72975', { ton: 3, npi: 0, text: '72975' }],
    ['Acme Shop', { ton: 5, npi: 0, text: 'Acme Shop' }],
    ['Acme Shop Ltd', null],
    ['Магазин', null],
    ['+1', null],
  ])('the sender %s', (typed, address) => {
    expect(readOwnAddress(typed)).toEqual(address);
  });

  test.each([
    [1, '447700900123', '+447700900123'],
    [0, '447700900123', '+447700900123'],
    [0, '4155550123', undefined],
    [0, '07700900123', undefined],
    [2, '447700900123', undefined],
    [1, '72975', undefined],
  ])('a customer of type %i at %s has the phone %s, and is answered there', (ton, text, phone) => {
    const customer = customerAt({ ton, npi: 1, text });
    expect(customer.phone).toBe(phone);
    expect(destinationOf(customer.address)).toEqual({ ton, npi: 1, text });
  });
});
