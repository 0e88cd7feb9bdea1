import { OPTED_OUT_NOTICE, textLimitFor, WINDOW_CLOSED_NOTICE, type NewMessage } from '@live-chat-crm/contract';
import type { ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, invalid, notFound } from '../http/apiError';
import type { Services } from '../services';
import { pauseAutomation } from './automationPause';
import { replyWindowEnd, requireVisibleConversation, type Member } from './conversations';
import {
  appendMessage,
  appendMessages,
  attachmentColumns,
  changeMessage,
  findMessage,
  type MessageDraft,
} from './messages';
import { addNote } from './notes';

export const SEND_BARS = { opted_out: OPTED_OUT_NOTICE, window_closed: WINDOW_CLOSED_NOTICE } as const;

/** Why nothing may be sent in a conversation now, if there is a reason. */
export function findSendBar(
  conversation: ConversationRow,
  sender: 'person' | 'bot',
  now: number,
): keyof typeof SEND_BARS | null {
  if (conversation.optedOut) return 'opted_out';
  return now > (replyWindowEnd(conversation, sender) ?? Infinity) ? 'window_closed' : null;
}

function requireSendable(conversation: ConversationRow, sender: 'person' | 'bot', now: number): void {
  const bar = findSendBar(conversation, sender, now);
  if (bar) throw new ApiError(bar, SEND_BARS[bar]);
}

function enterOutbox(
  tx: Tx,
  channelId: string,
): Pick<MessageRow, 'status' | 'failureReason' | 'queuedAt' | 'nextAttemptAt' | 'attempts'> {
  tx.signal('outbox', channelId);
  return { status: 'sending', failureReason: null, queuedAt: tx.now, nextAttemptAt: tx.now, attempts: 0 };
}

export type OutboundDraft = Omit<MessageDraft, 'status' | 'text' | 'direction'> & {
  direction: 'out' | 'bot';
  text: string;
};

/** Stores an agent's or a bot's message in the outbox. */
export function queueMessage(
  tx: Tx,
  conversation: ConversationRow,
  draft: OutboundDraft,
): ReturnType<typeof appendMessage> {
  return appendMessage(tx, conversation, { ...draft, ...enterOutbox(tx, conversation.channelId) });
}

export function queueMessages(tx: Tx, drafts: [ConversationRow, OutboundDraft][]): Promise<void> {
  return appendMessages(
    tx,
    drafts.map(([conversation, draft]) => [conversation, { ...draft, ...enterOutbox(tx, conversation.channelId) }]),
  );
}

/** Asked before anything else, so that a repeat succeeds even if the conversation has since moved or its window shut. */
async function findRepeat(tx: Tx, agent: Member, conversationId: string, id: string): Promise<MessageRow | undefined> {
  const known = await findMessage(tx.db, id);
  if (known && (known.senderUserId !== agent.id || known.conversationId !== conversationId))
    throw new ApiError('conflict', 'This id is taken');
  return known;
}

export async function sendAgentMessage(
  services: Services,
  tx: Tx,
  agent: Member,
  conversationId: string,
  { id, text, attachmentId }: NewMessage,
): Promise<MessageRow> {
  const repeat = await findRepeat(tx, agent, conversationId, id);
  if (repeat) return repeat;

  const before = await requireVisibleConversation(tx.db, agent, conversationId);
  const limit = textLimitFor(before.channelType);
  if (text.length > limit) throw invalid('text', `A message on this channel can have at most ${limit} characters`);
  requireSendable(before, 'person', tx.now);
  const image = attachmentId ? await services.media.findUpload(tx.db, agent, attachmentId) : null;
  if (image === undefined) throw invalid('attachmentId', 'Upload the image first');

  const sender = { senderUserId: agent.id, senderName: agent.displayName };
  const { message, conversation } = await queueMessage(tx, before, {
    id,
    direction: 'out',
    text,
    ...sender,
    ...attachmentColumns(image),
  });
  await pauseAutomation(services, tx, conversation);
  return message;
}

export async function addPrivateNote(
  tx: Tx,
  agent: Member,
  conversationId: string,
  { id, text }: { id: string; text: string },
): Promise<MessageRow> {
  const repeat = await findRepeat(tx, agent, conversationId, id);
  return (
    repeat ??
    addNote(tx, await requireVisibleConversation(tx.db, agent, conversationId), { kind: 'private' }, text, agent, id)
  );
}

/** Only a failed message goes again, so a double tap sends it once. Parts that the provider has are left out. */
export async function retryMessage(
  services: Services,
  tx: Tx,
  conversation: ConversationRow,
  messageId: string,
): Promise<MessageRow> {
  const message = await findMessage(tx.db, messageId);
  if (message?.conversationId !== conversation.id) throw notFound('The message');
  if (message.status !== 'failed') return message;

  requireSendable(conversation, message.direction === 'bot' ? 'bot' : 'person', tx.now);
  await tx.db.deleteFrom('messageParts').where('messageId', '=', message.id).where('status', '=', 'failed').execute();
  // A person chose to send it, so its flow no longer holds or withdraws it.
  const queued = await changeMessage(tx, message, { ...enterOutbox(tx, message.channelId), subscriptionId: null });
  if (message.direction === 'out') await pauseAutomation(services, tx, conversation);
  return queued;
}
