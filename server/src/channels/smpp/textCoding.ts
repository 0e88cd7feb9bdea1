import {
  GSM_ALPHABET,
  GSM_ESCAPE,
  GSM_EXTENSION,
  gsmSeptets,
  smsCodingOf,
  type SmsCoding,
} from '@live-chat-crm/contract';
import type { SmppSettings } from './settings';

/** What a provider means by data coding 0. */
export type DefaultCoding = SmppSettings['defaultCoding'];

export type Alphabet = 'gsm' | 'latin1' | 'utf-16be' | 'iso-8859-5' | 'iso-8859-8' | 'binary';

/** Text that is not yet decoded, since a character may continue in the next part. GSM has one septet a byte. */
export interface CodedText {
  alphabet: Alphabet;
  bytes: Buffer;
}

const DATA_CODINGS: Record<SmsCoding, number> = { gsm: 0, utf16: 8 };
const SMPP_ALPHABETS: Record<number, Alphabet> = {
  1: 'latin1',
  3: 'latin1',
  6: 'iso-8859-5',
  7: 'iso-8859-8',
  8: 'utf-16be',
};
const EXTENDED_CHARACTERS = new Map([...GSM_EXTENSION].map(([character, septet]) => [septet, character]));
const CARRIAGE_RETURN = 0x0d;

/** After a header, packed text starts at the next multiple of seven bits. */
function fillBits(headerBytes: number): number {
  return (7 - ((headerBytes * 8) % 7)) % 7;
}

function pack(septets: number[], fill: number): Buffer {
  // Seven spare bits would be read as an "@", so GSM 03.38 fills them with a carriage return.
  const padded = (fill + septets.length * 7) % 8 === 1 ? [...septets, CARRIAGE_RETURN] : septets;
  const size = Math.ceil((fill + padded.length * 7) / 8);
  const bytes = Buffer.alloc(size + 1);
  padded.forEach((septet, index) => {
    const bit = fill + index * 7;
    bytes.writeUInt16LE(bytes.readUInt16LE(bit >> 3) | (septet << (bit & 7)), bit >> 3);
  });
  return bytes.subarray(0, size);
}

function unpack(packed: Buffer, fill: number): Buffer {
  const bits = Math.max(packed.length * 8 - fill, 0);
  const bytes = Buffer.concat([packed, Buffer.alloc(1)]);
  const septets = Array.from({ length: Math.floor(bits / 7) }, (_, index) => {
    const bit = fill + index * 7;
    return (bytes.readUInt16LE(bit >> 3) >> (bit & 7)) & 0x7f;
  });
  const endsInFiller = bits % 7 === 0 && (septets.at(-1) === CARRIAGE_RETURN || septets.at(-1) === 0);
  return Buffer.from(endsInFiller ? septets.slice(0, -1) : septets);
}

/** A provider that takes Latin-1 turns it into GSM, so a text must be in both to travel as that. */
export function codingFor(text: string, defaultCoding: DefaultCoding): SmsCoding {
  return defaultCoding === 'latin1' && /[\u0100-\uffff]/.test(text) ? 'utf16' : smsCodingOf(text);
}

export function encodeText(
  text: string,
  coding: SmsCoding,
  defaultCoding: DefaultCoding,
  headerBytes: number,
): { dataCoding: number; bytes: Buffer } {
  const dataCoding = DATA_CODINGS[coding];
  if (coding === 'utf16') return { dataCoding, bytes: Buffer.from(text, 'utf16le').swap16() };
  if (defaultCoding === 'latin1') return { dataCoding, bytes: Buffer.from(text, 'latin1') };
  const septets = [...text].flatMap((character) => gsmSeptets(character) ?? []);
  return {
    dataCoding,
    bytes: defaultCoding === 'gsmPacked' ? pack(septets, fillBits(headerBytes)) : Buffer.from(septets),
  };
}

/** From 0x10 up, a data coding is GSM 03.38's own, with a message class or a waiting indicator mixed in. */
function alphabetOf(dataCoding: number): Alphabet {
  if (dataCoding === 0) return 'gsm';
  if (dataCoding < 0x10) return SMPP_ALPHABETS[dataCoding] ?? 'binary';
  if (dataCoding >= 0xf0) return dataCoding & 0x04 ? 'binary' : 'gsm';
  if (dataCoding >= 0xc0) return dataCoding >= 0xe0 ? 'utf-16be' : 'gsm';
  const isCompressed = (dataCoding & 0x20) !== 0;
  return (!isCompressed && (['gsm', 'binary', 'utf-16be'] as const)[(dataCoding >> 2) & 3]) || 'binary';
}

export function toCodedText(
  bytes: Buffer,
  dataCoding: number,
  defaultCoding: DefaultCoding,
  headerBytes: number,
): CodedText {
  const alphabet = alphabetOf(dataCoding);
  if (alphabet !== 'gsm') return { alphabet, bytes };
  if (defaultCoding === 'gsmPacked') return { alphabet, bytes: unpack(bytes, fillBits(headerBytes)) };
  return { alphabet: defaultCoding === 'latin1' ? 'latin1' : 'gsm', bytes };
}

function decodeGsm(septets: Buffer): string {
  const characters = Array.from(septets, (septet, index) => {
    if (septet === GSM_ESCAPE) return '';
    const extended = septets[index - 1] === GSM_ESCAPE ? EXTENDED_CHARACTERS.get(septet) : undefined;
    return extended ?? GSM_ALPHABET.charAt(septet);
  });
  return characters.join('');
}

/** Binary data gives no text. */
export function decodeText({ alphabet, bytes }: CodedText): string {
  if (alphabet === 'binary') return '';
  if (alphabet !== 'gsm' && alphabet !== 'latin1') return new TextDecoder(alphabet).decode(bytes);
  // GSM has no byte above 0x7F, so one shows that the provider's alphabet is Latin-1 after all.
  return alphabet === 'gsm' && bytes.every((byte) => byte < 0x80) ? decodeGsm(bytes) : bytes.toString('latin1');
}
