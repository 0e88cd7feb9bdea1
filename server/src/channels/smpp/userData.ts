import type { Pdu } from './pdu';
import { toCodedText, type CodedText, type DefaultCoding } from './textCoding';

/** The bit of `esm_class` which says that the text starts with a header. */
export const HAS_HEADER = 0x40;
const PART_OF_8_BIT_REF = 0x00;
const PART_OF_16_BIT_REF = 0x08;

/** Where a part belongs in a long text. `number` counts from 1. */
export interface PartPlace {
  ref: number;
  total: number;
  number: number;
}

export function partHeader({ ref, total, number }: PartPlace): Buffer {
  return Buffer.from([5, PART_OF_8_BIT_REF, 3, ref, total, number]);
}

/** The header is a list of elements, each with its kind and its length in front. */
function placeInHeader(header: Buffer): PartPlace | null {
  for (let at = 1; at + 2 <= header.length; at += 2 + header.readUInt8(at + 1)) {
    const kind = header.readUInt8(at);
    const value = header.subarray(at + 2, at + 2 + header.readUInt8(at + 1));
    const refBytes = kind === PART_OF_8_BIT_REF ? 1 : kind === PART_OF_16_BIT_REF ? 2 : null;
    if (refBytes && value.length === refBytes + 2)
      return {
        ref: value.readUIntBE(0, refBytes),
        total: value.readUInt8(refBytes),
        number: value.readUInt8(refBytes + 1),
      };
  }
  return null;
}

function placeInParameters({ sar_msg_ref_num, sar_total_segments = 0, sar_segment_seqnum = 0 }: Pdu): PartPlace | null {
  return sar_msg_ref_num === undefined
    ? null
    : { ref: sar_msg_ref_num, total: sar_total_segments, number: sar_segment_seqnum };
}

export function payloadOf({ short_message, message_payload }: Pdu): Buffer {
  return short_message?.length ? short_message : (message_payload ?? Buffer.alloc(0));
}

/** A place that makes no sense is ignored, so that the text is still shown, by itself. */
export function readUserData(pdu: Pdu, defaultCoding: DefaultCoding): { text: CodedText; place: PartPlace | null } {
  const payload = payloadOf(pdu);
  const declaredBytes = (pdu.esm_class ?? 0) & HAS_HEADER ? (payload[0] ?? 0) + 1 : 0;
  const headerBytes = declaredBytes <= payload.length ? declaredBytes : 0;
  const place = placeInHeader(payload.subarray(0, headerBytes)) ?? placeInParameters(pdu);
  return {
    text: toCodedText(payload.subarray(headerBytes), pdu.data_coding ?? 0, defaultCoding, headerBytes),
    place: place && place.total > 1 && place.number >= 1 && place.number <= place.total ? place : null,
  };
}
