import { ATTACHMENT_LABELS, fileOnlyText, type Attachment, type Message, type Note } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import { newId } from '../db/ids';
import { insertRows, updateRows } from '../db/manyRows';
import { insertRow, preparedFirst, updateRow } from '../db/prepared';
import type { ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { MediaStore, ReadyAttachment } from '../media/mediaStore';
import { changeConversation, readConversation, saveConversation } from './conversations';

const PREVIEW_CHARACTERS = 140;

export type MessageDraft = Pick<MessageRow, 'direction' | 'text' | 'status'> & Partial<MessageRow>;

/** The detail of every message event. */
export interface MessageEventDetail {
  conversationId: string;
}

export function attachmentColumns(
  attachment: Attachment | null | undefined,
): Pick<MessageRow, 'attachment' | 'mediaHash'> {
  return { attachment: attachment ? JSON.stringify(attachment) : null, mediaHash: attachment?.hash ?? null };
}

export function attachmentOf(row: Pick<MessageRow, 'attachment'>): Attachment | null {
  return row.attachment ? (JSON.parse(row.attachment) as Attachment) : null;
}

export function translationsOf(row: MessageRow): Record<string, string> {
  return row.translations ? (JSON.parse(row.translations) as Record<string, string>) : {};
}

export function storedFileOf(row: MessageRow): ReadyAttachment | null {
  return row.mediaHash ? (attachmentOf(row) as ReadyAttachment) : null;
}

export function toMessage(media: MediaStore, row: MessageRow): Message {
  const file = storedFileOf(row);
  const attachment = attachmentOf(row);
  return {
    id: row.id,
    conversationId: row.conversationId,
    direction: row.direction,
    senderUserId: row.senderUserId,
    senderName: row.senderName,
    text: row.text || (attachment && row.direction === 'in' ? fileOnlyText(attachment) : ''),
    attachmentUrl: file && media.url(file),
    attachment,
    status: row.status,
    failureReason: row.failureReason,
    createdAt: isoTime(row.createdAt),
    translations: translationsOf(row),
    sourceLang: row.sourceLang,
    note: row.note ? (JSON.parse(row.note) as Note) : null,
    reaction: row.reaction,
    edited: row.editedAt !== null,
    unsent: row.unsent === 1,
    position: row.position,
    revision: row.revision,
  };
}

export function previewOf(row: MessageRow): string {
  const attachment = attachmentOf(row);
  const text = row.text
    .trim()
    .slice(0, 2 * PREVIEW_CHARACTERS)
    .replace(/\s+/g, ' ');
  return (
    [...text].slice(0, PREVIEW_CHARACTERS).join('').toWellFormed() ||
    (attachment ? ATTACHMENT_LABELS[attachment.kind] : '')
  );
}

export const findMessage = preparedFirst((db, id: string) =>
  db.selectFrom('messages').selectAll().where('id', '=', id),
);

function emitMessageEvent(
  tx: Tx,
  type: `message.${'created' | 'updated' | 'removed'}`,
  id: string,
  conversationId: string,
): number {
  return tx.emit(type, id, { conversationId } satisfies MessageEventDetail);
}

function newMessage(tx: Tx, conversation: ConversationRow, draft: MessageDraft): MessageRow {
  const id = draft.id ?? newId();
  const seq = emitMessageEvent(tx, 'message.created', id, conversation.id);
  return {
    senderUserId: null,
    senderName: null,
    attachment: null,
    mediaHash: null,
    failureReason: null,
    translations: null,
    sourceLang: null,
    note: null,
    reaction: null,
    editedAt: null,
    unsent: 0,
    providerId: null,
    queuedAt: null,
    nextAttemptAt: null,
    attempts: 0,
    claimedAt: null,
    partCount: null,
    subscriptionId: null,
    stepId: null,
    createdAt: tx.now,
    ...draft,
    id,
    conversationId: conversation.id,
    channelId: conversation.channelId,
    position: seq,
    revision: seq,
  };
}

/** Puts a message at the end of its thread, and leaves the conversation's row alone. */
export async function insertMessage(tx: Tx, conversation: ConversationRow, draft: MessageDraft): Promise<MessageRow> {
  const row = newMessage(tx, conversation, draft);
  await insertRow(tx.db, 'messages', row);
  return row;
}

function activityAfter(tx: Tx, message: MessageRow): Partial<ConversationRow> {
  return { lastMessageAt: tx.now, lastPreview: previewOf(message), activitySeq: message.position };
}

/** Stores a message to or from the customer, and moves its conversation to the top of the inbox. */
export async function appendMessage(
  tx: Tx,
  before: ConversationRow,
  draft: MessageDraft,
  changes: Partial<ConversationRow> = {},
): Promise<{ message: MessageRow; conversation: ConversationRow }> {
  const message = await insertMessage(tx, before, draft);
  const activity = Object.assign(activityAfter(tx, message), changes);
  return { message, conversation: await saveConversation(tx, before, activity, message.position) };
}

/** `appendMessage` for a campaign: two statements for all of the messages. */
export async function appendMessages(tx: Tx, drafts: [ConversationRow, MessageDraft][]): Promise<void> {
  const rows = drafts.map(([conversation, draft]) => newMessage(tx, conversation, draft));
  await insertRows(tx.db, 'messages', rows);
  const activities = new Map(
    rows.map((row) => [row.conversationId, { ...activityAfter(tx, row), revision: row.position }]),
  );
  await updateRows(tx.db, 'conversations', activities);
}

export async function changeMessage(tx: Tx, before: MessageRow, changes: Partial<MessageRow>): Promise<MessageRow> {
  const revision = emitMessageEvent(tx, 'message.updated', before.id, before.conversationId);
  await updateRow(tx.db, 'messages', before.id, { ...changes, revision });
  return { ...before, ...changes, revision };
}

/** Call after a message's text changes or goes. */
export async function refreshPreview(tx: Tx, conversationId: string): Promise<void> {
  const conversation = await readConversation(tx.db, conversationId);
  const latest = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('direction', '!=', 'system')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastPreview = latest ? previewOf(latest) : '';
  if (lastPreview !== conversation.lastPreview) await changeConversation(tx, conversation, { lastPreview });
}

/** Takes back a queued message. False, and nothing changes, if any of it has left or is leaving. */
export async function withdrawMessage(tx: Tx, message: MessageRow): Promise<boolean> {
  if (message.status !== 'sending' || message.claimedAt !== null) return false;
  if (await tx.db.selectFrom('messageParts').select('partIndex').where('messageId', '=', message.id).executeTakeFirst())
    return false;
  await tx.db.deleteFrom('messages').where('id', '=', message.id).execute();
  emitMessageEvent(tx, 'message.removed', message.id, message.conversationId);
  await refreshPreview(tx, message.conversationId);
  return true;
}
