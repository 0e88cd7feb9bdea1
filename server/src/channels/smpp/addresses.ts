import { internationalPhone } from '@live-chat-crm/contract';
import type { Sender } from '../../contacts/senderContact';
import { phoneIdentity } from '../firstContact';

/** A type of number, a numbering plan, and the digits or name. */
export interface SmppAddress {
  ton: number;
  npi: number;
  text: string;
}

const UNKNOWN = { ton: 0, npi: 1 };
const INTERNATIONAL = { ton: 1, npi: 1 };
const SHORT_CODE = { ton: 3, npi: 0 };
const ALPHANUMERIC = { ton: 5, npi: 0 };

/** With fewer digits, or a zero in front, it may as well be a national number. */
const HAS_COUNTRY_CODE = /^(\+|00|[1-9]\d{10,}$)/;

function toInternational(e164: string): SmppAddress {
  return { ...INTERNATIONAL, text: e164.slice(1) };
}

/** The business's own sender, as an admin types it. Null if no network would take it. */
export function readOwnAddress(typed: string): SmppAddress | null {
  const number = typed.normalize('NFKC').replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  if (!/^\+?\d+$/.test(number)) return /^[\w .&'!+-]{1,11}$/.test(typed) ? { ...ALPHANUMERIC, text: typed } : null;
  const phone = HAS_COUNTRY_CODE.test(number) ? internationalPhone(number) : null;
  if (phone) return toInternational(phone);
  if (/^\d{3,8}$/.test(number)) return { ...SHORT_CODE, text: number };
  return /^\d{9,20}$/.test(number) ? { ...UNKNOWN, text: number } : null;
}

/**
 * The customer at an address. One that may lack its country code gets no phone number, so it joins no contact.
 * Unless it came as international, replies go to it exactly as it came, and the provider decides what it means.
 */
export function customerAt({ ton, npi, text }: SmppAddress): Sender {
  const isInternational = ton === INTERNATIONAL.ton || text.startsWith('+');
  const isUntyped = !isInternational && ton === UNKNOWN.ton && /^\d+$/.test(text);
  const phone = (isInternational || (isUntyped && HAS_COUNTRY_CODE.test(text))) && internationalPhone(text);
  if (phone) return { ...phoneIdentity(phone), phone, ...(isUntyped && { address: text }) };
  // Bare digits are also an id of the international number that they spell, in case an agent wrote to it first.
  if (isUntyped) return { ids: [text], address: text };
  return { ids: [`local:${text}`], address: `${ton}/${npi}/${text}` };
}

/** Reads a conversation's address. Null where the sender was a name, to which nothing can be sent. */
export function destinationOf(address: string): SmppAddress | null {
  if (/^\+\d+$/.test(address)) return toInternational(address);
  if (/^\d+$/.test(address)) return { ...UNKNOWN, text: address };
  const [, ton, npi, text] = /^(\d+)\/(\d+)\/(\+?\d+)$/.exec(address) ?? [];
  return text ? { ton: Number(ton), npi: Number(npi), text } : null;
}
