import type { ReceiptUpdate } from '../inbound/updates';
import type { Pdu } from './pdu';
import type { SmppSettings } from './settings';
import { payloadOf } from './userData';

type Outcome = Pick<ReceiptUpdate, 'status' | 'reason'>;

interface Receipt extends Outcome {
  /** The ids under which the part may be known, the likeliest first. */
  ids: string[];
}

/** The final states, by their `message_state` and the start of their name. Any other means that it is on its way. */
const FINAL_STATES: (Outcome & { state: number; name: string })[] = [
  { state: 2, name: 'DELIV', status: 'delivered' },
  { state: 3, name: 'EXPIRED', status: 'failed', reason: 'The phone could not be reached in time' },
  { state: 4, name: 'DELETED', status: 'failed', reason: 'The provider deleted the text before it was delivered' },
  { state: 5, name: 'UNDELIV', status: 'failed', reason: 'The text could not be delivered to this number' },
  { state: 5, name: 'FAILED', status: 'failed', reason: 'The text could not be delivered to this number' },
  { state: 8, name: 'REJECT', status: 'failed', reason: 'The carrier rejected the text' },
];

const LONGEST_ID = 100;
/** Short ids lie so close together that one's other spelling is likely to be a neighbour's id. */
const SURELY_HEX = /^(?=.*[a-f])[0-9a-f]{5,}$/;

/** Providers differ between a response and a receipt in case and in leading zeros. */
export function normalId(id: string): string {
  return id
    .trim()
    .toLowerCase()
    .slice(0, LONGEST_ID)
    .replace(/^0+(?=.)/, '');
}

function decimalToHex(id: string): string[] {
  return /^\d+$/.test(id) ? [BigInt(id).toString(16)] : [];
}

function hexToDecimal(id: string): string[] {
  return /^[0-9a-f]+$/.test(id) ? [BigInt(`0x${id}`).toString()] : [];
}

/** An id of digits alone is valid in both bases, so with no setting it is converted only where a letter shows the way. */
function inOtherBase(id: string, receiptIds: SmppSettings['receiptIds'] = 'auto'): string[] {
  if (receiptIds === 'decimal') return decimalToHex(id);
  if (receiptIds === 'hex') return hexToDecimal(id);
  if (receiptIds === 'same') return [];
  return SURELY_HEX.test(id) ? hexToDecimal(id) : decimalToHex(id).filter((hex) => SURELY_HEX.test(hex));
}

function readFields(pdu: Pdu): (name: string) => string | undefined {
  // It is ASCII whatever its data coding says, or else UTF-16, which is the same without the zeros.
  const whole = payloadOf(pdu).toString('latin1').replaceAll('\0', '');
  // What follows "text:" is a quote from the message, which may say anything.
  const [fields = ''] = whole.split(/\btext:/i);
  return (name) => new RegExp(`\\b${name}: ?(\\S+)`, 'i').exec(fields)?.[1];
}

/** Null if it names no message or no final state. */
export function readReceipt(pdu: Pdu, receiptIds: SmppSettings['receiptIds']): Receipt | null {
  const field = readFields(pdu);
  const stat = field('stat')?.toUpperCase();
  const final = FINAL_STATES.find(({ state, name }) => (stat ? stat.startsWith(name) : state === pdu.message_state));
  const id = normalId(pdu.receipted_message_id || field('id') || '');
  if (!final || !id) return null;

  const converted = inOtherBase(id, receiptIds);
  // The parameter usually repeats the response's id, even where the text has another base.
  const isOnlyConverted =
    (receiptIds === 'decimal' || receiptIds === 'hex') && !pdu.receipted_message_id && converted.length > 0;
  const code = field('err');
  const detail = code && /^(?!0+$)\w{1,10}$/.test(code) ? ` (error ${code})` : '';
  return {
    ids: isOnlyConverted ? converted : [id, ...converted],
    status: final.status,
    reason: final.reason && final.reason + detail,
  };
}
