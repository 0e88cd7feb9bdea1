import type { Note } from '@live-chat-crm/contract';
import type { ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Member } from './conversations';
import { insertMessage } from './messages';

export type Author = Pick<Member, 'id' | 'displayName'>;

export function noteColumns(note: Note, text: string): Pick<MessageRow, 'note' | 'text'> {
  return { note: JSON.stringify(note), text };
}

/** A system message: never the inbox preview, never unread, never sent to the customer. */
export function addNote(
  tx: Tx,
  conversation: ConversationRow,
  note: Note,
  text: string,
  author?: Author,
  id?: string,
): Promise<MessageRow> {
  return insertMessage(tx, conversation, {
    id,
    direction: 'system',
    status: 'sent',
    senderUserId: author?.id ?? null,
    senderName: author?.displayName ?? null,
    ...noteColumns(note, text),
  });
}
