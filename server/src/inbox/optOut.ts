import { internationalPhone } from '@live-chat-crm/contract';
import { flag, type ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { changeConversation, conversationsOfContact } from './conversations';
import { addNote } from './notes';

const STOP_WORDS = /^(stop|stopall|unsubscribe|cancel|end|quit|revoke|optout)$/i;
const START_WORDS = /^(start|unstop)$/i;
const LONGEST_KEYWORD_MESSAGE = 100;

function asKeyword(text: string): string {
  return text.length > LONGEST_KEYWORD_MESSAGE ? '' : text.normalize('NFKC').replace(/[\s.!-]/g, '');
}

/** On SMS, the carriers' whole list of words; elsewhere "cancel" or "end" is ordinary talk, and only STOP counts. */
export function asksToStop({ channelType }: ConversationRow, text: string): boolean {
  return (channelType === 'sms' ? STOP_WORDS : /^stop$/i).test(asKeyword(text));
}

/** The customer's SMS conversations at this number, on each of the workspace's lines. */
export async function smsConversationsAt(tx: Tx, contactId: string, address: string): Promise<ConversationRow[]> {
  const numberOf = (given: string): string => internationalPhone(given) ?? given;
  const all = await conversationsOfContact(tx.db, contactId);
  return all.filter((other) => other.channelType === 'sms' && numberOf(other.address) === numberOf(address));
}

/** Follows an SMS customer's STOP or START, and returns the conversation as it then is. */
export async function applyOptOutWords(tx: Tx, conversation: ConversationRow, text: string): Promise<ConversationRow> {
  if (conversation.channelType !== 'sms') return conversation;
  const stops = asksToStop(conversation, text);
  if (!stops && !START_WORDS.test(asKeyword(text))) return conversation;

  let result = conversation;
  for (const line of await smsConversationsAt(tx, conversation.contactId, conversation.address)) {
    if (line.optedOut === flag(stops)) continue;
    const changed = await changeConversation(tx, line, { optedOut: flag(stops) });
    await addNote(
      tx,
      changed,
      { kind: stops ? 'optedOut' : 'optedIn' },
      stops ? 'The customer opted out of text messages' : 'The customer opted back in to text messages',
    );
    if (changed.id === conversation.id) result = changed;
  }
  return result;
}
