import { canSee, type Conversation, type Viewer } from '@live-chat-crm/contract';
import { DAY, isoTime } from '../clock';
import { newId } from '../db/ids';
import { insertRow, prepared, preparedFirst, updateRow } from '../db/prepared';
import type { ContactRow, ConversationRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { notFound } from '../http/apiError';
import { readTagIds, summarizeContact } from './contactSummary';
import { adjustOpenCount } from './openCounts';

export type Member = Viewer & { workspaceId: string; displayName: string };

/** All that the inbox knows of a channel. */
export interface InboxChannel {
  id: string;
  type: ConversationRow['channelType'];
  replyWindowMs: number | null;
}

/** The detail of a `conversation.updated` event that moved it. */
export interface Handover {
  from: string | null;
  to: string | null;
  by?: string;
}

/** A provider's longer window is for people only. */
const BOT_WINDOW_MS = DAY;

/** Null where the channel has no window. One that the customer never opened ended long ago. */
export function replyWindowEnd(
  { replyWindowMs, lastInboundAt }: ConversationRow,
  sender: 'person' | 'bot',
): number | null {
  if (replyWindowMs === null) return null;
  if (lastInboundAt === null) return 0;
  return lastInboundAt + (sender === 'bot' ? Math.min(replyWindowMs, BOT_WINDOW_MS) : replyWindowMs);
}

export function toConversation(row: ConversationRow): Conversation {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    contactId: row.contactId,
    channelId: row.channelId,
    status: row.status,
    assigneeId: row.assigneeId,
    lastMessageAt: isoTime(row.lastMessageAt),
    lastPreview: row.lastPreview,
    unreadCount: row.unreadCount,
    automationPausedUntil: isoTime(row.automationPausedUntil),
    lastInboundAt: isoTime(row.lastInboundAt),
    contactName: row.contactName,
    contactPhone: row.contactPhone,
    tagIds: readTagIds(row.tagIds),
    channelType: row.channelType,
    replyWindowEndsAt: isoTime(replyWindowEnd(row, 'person')),
    optedOut: row.optedOut === 1,
    activitySeq: row.activitySeq,
    revision: row.revision,
  };
}

const findConversation = preparedFirst((db, id: string) =>
  db.selectFrom('conversations').selectAll().where('id', '=', id),
);

export async function readConversation(db: Db, id: string): Promise<ConversationRow> {
  const row = await findConversation(db, id);
  if (!row) throw new Error(`The conversation ${id} is missing`);
  return row;
}

export const conversationsOfContact = prepared((db, contactId: string) =>
  db.selectFrom('conversations').selectAll().where('contactId', '=', contactId).orderBy('activitySeq', 'desc'),
);

export async function findVisibleConversation(
  db: Db,
  viewer: Member,
  id: string,
): Promise<ConversationRow | undefined> {
  const row = await findConversation(db, id);
  return row?.workspaceId === viewer.workspaceId && canSee(viewer, row.assigneeId) ? row : undefined;
}

export async function requireVisibleConversation(db: Db, viewer: Member, id: string): Promise<ConversationRow> {
  const row = await findVisibleConversation(db, viewer, id);
  if (!row) throw notFound('The conversation');
  return row;
}

export async function createConversation(
  tx: Tx,
  channel: InboxChannel,
  contact: ContactRow,
  address: string,
): Promise<ConversationRow> {
  const id = newId();
  const seq = tx.emit('conversation.updated', id);
  const row: ConversationRow = {
    id,
    workspaceId: tx.workspaceId,
    contactId: contact.id,
    channelId: channel.id,
    channelType: channel.type,
    address,
    status: 'open',
    assigneeId: null,
    lastMessageAt: tx.now,
    lastPreview: '',
    unreadCount: 0,
    automationPausedUntil: null,
    pauseNoteId: null,
    lastInboundAt: null,
    replyWindowMs: channel.replyWindowMs,
    optedOut: 0,
    ...(await summarizeContact(tx.db, contact)),
    activitySeq: seq,
    revision: seq,
  };
  await insertRow(tx.db, 'conversations', row);
  await adjustOpenCount(tx, row, 1);
  return row;
}

/** Every change to a conversation goes through here. `revision` is the event that carries it to the phones. */
export async function saveConversation(
  tx: Tx,
  before: ConversationRow,
  changes: Partial<ConversationRow>,
  revision: number,
): Promise<ConversationRow> {
  const after = { ...before, ...changes, revision };
  await updateRow(tx.db, 'conversations', before.id, { revision, ...changes });
  if (after.status !== before.status || after.assigneeId !== before.assigneeId) {
    await adjustOpenCount(tx, before, -1);
    await adjustOpenCount(tx, after, 1);
  }
  return after;
}

export function changeConversation(
  tx: Tx,
  before: ConversationRow,
  changes: Partial<ConversationRow>,
  handover?: Handover,
): Promise<ConversationRow> {
  return saveConversation(tx, before, changes, tx.emit('conversation.updated', before.id, handover));
}

/** Call after a change to a contact's name, phone or tags. */
export async function copyContactToConversations(tx: Tx, contact: ContactRow): Promise<void> {
  const summary = await summarizeContact(tx.db, contact);
  for (const conversation of await conversationsOfContact(tx.db, contact.id)) {
    const isCurrent = Object.entries(summary).every(
      ([column, value]) => conversation[column as keyof typeof summary] === value,
    );
    if (!isCurrent) await changeConversation(tx, conversation, summary);
  }
}
