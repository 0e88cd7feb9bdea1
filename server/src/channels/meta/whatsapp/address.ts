import { internationalPhone, phoneSpellings } from '@live-chat-crm/contract';
import type { Sender } from '../../../contacts/senderContact';
import { joined } from '../../inbound/descriptions';

/** A WhatsApp customer has a business-scoped user id, a number, or both. */
export interface Handles {
  userId?: string;
  number?: string;
}

/** Sorts ids by their form: a user id has a dot after its country code, and a number has none. */
export function toHandles(...given: (string | undefined)[]): Handles {
  const ids = given.filter((id): id is string => /^\S+$/.test(id ?? ''));
  return {
    userId: ids.find((id) => id.includes('.')),
    number: ids.find((id) => !id.includes('.'))?.replace(/^\+(?=\d)/, ''),
  };
}

/** A conversation's address holds both, so that it also says whose number this is. */
export function toAddress({ userId, number }: Handles): string {
  return joined(' ', userId, number);
}

export function readAddress(address: string): Handles {
  return toHandles(...address.split(' '));
}

export function spellingsOf(number: string | undefined): string[] {
  return number ? phoneSpellings(`+${number}`).map((spelling) => spelling.slice(1)) : [];
}

export function idsOf({ userId, number }: Handles): string[] {
  return [...(userId ? [userId] : []), ...spellingsOf(number)];
}

export function toSender(handles: Handles, name?: string): Sender {
  const phone = spellingsOf(handles.number).map(internationalPhone).find(Boolean) ?? undefined;
  return { ids: idsOf(handles), address: toAddress(handles), name, phone };
}
