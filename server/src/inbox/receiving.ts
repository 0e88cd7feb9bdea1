import { storableText, type Attachment } from '@live-chat-crm/contract';
import type { Sender } from '../contacts/senderContact';
import { preparedFirst } from '../db/prepared';
import type { MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Services } from '../services';
import { pauseAutomation } from './automationPause';
import type { InboxChannel } from './conversations';
import type { Arrival } from './hooks';
import { placeSender } from './identities';
import { appendMessage, attachmentColumns, changeMessage, refreshPreview, type MessageDraft } from './messages';
import { applyOptOutWords } from './optOut';

export const UNSENT_TEXT = 'The customer deleted this message';

/** A message that reached us from a channel, in the one shape that the inbox knows. */
export interface Incoming {
  /** Null where the provider gives none: such a message is never taken for a repeat. */
  providerId: string | null;
  customer: Sender;
  text: string;
  /** The provider's time. */
  sentAt?: number;
  attachment?: Attachment;
}

const selectByProviderId = preparedFirst((db, channelId: string, providerId: string) =>
  db.selectFrom('messages').selectAll().where('channelId', '=', channelId).where('providerId', '=', providerId),
);

export function findByProviderId({ db }: Tx, channelId: string, providerId: string): Promise<MessageRow | undefined> {
  return selectByProviderId(db, channelId, providerId);
}

function toDraft(
  tx: Tx,
  { providerId, text, sentAt = tx.now, attachment }: Incoming,
): Pick<MessageDraft, 'text' | 'providerId' | 'attachment'> & { createdAt: number } {
  const createdAt = sentAt > 0 ? Math.min(Math.round(sentAt), tx.now) : tx.now;
  return { providerId, text: storableText(text), createdAt, ...attachmentColumns(attachment) };
}

/** Stores a customer's message that is not a repeat. It reopens a closed conversation, which keeps its assignee. */
export async function receiveMessage(
  { hooks }: Services,
  tx: Tx,
  channel: InboxChannel,
  incoming: Incoming,
): Promise<Arrival> {
  const { conversation: before, isNewConversation, isNewContact } = await placeSender(tx, channel, incoming.customer);
  const draft = toDraft(tx, incoming);
  const { message, conversation } = await appendMessage(
    tx,
    before,
    { direction: 'in', status: 'delivered', ...draft },
    {
      status: 'open',
      unreadCount: before.unreadCount + 1,
      lastInboundAt: Math.max(before.lastInboundAt ?? 0, draft.createdAt),
    },
  );
  const arrival: Arrival = {
    isNewConversation,
    isNewContact,
    isFirstInbound: before.lastInboundAt === null,
    message,
    conversation: await applyOptOutWords(tx, conversation, message.text),
  };
  for (const hook of hooks) await hook.messageArrived?.(tx, arrival);
  return arrival;
}

/** Stores a reply that someone typed in the provider's own app. The bot must not talk over them either. */
export async function receiveEcho(
  services: Services,
  tx: Tx,
  channel: InboxChannel,
  incoming: Incoming,
): Promise<Arrival> {
  const { conversation: before, ...novelty } = await placeSender(tx, channel, incoming.customer);
  const { message, conversation } = await appendMessage(tx, before, {
    ...toDraft(tx, incoming),
    direction: 'out',
    status: 'sent',
  });
  return {
    ...novelty,
    isFirstInbound: false,
    message,
    conversation: await pauseAutomation(services, tx, conversation),
  };
}

/** Edits can repeat and arrive out of order: the one with the highest `editedAt` stands. */
export async function editMessage(tx: Tx, message: MessageRow, newText: string, editedAt: number): Promise<void> {
  const text = storableText(newText);
  if (message.unsent || text === message.text || editedAt < (message.editedAt ?? 0)) return;
  await changeMessage(tx, message, { text, editedAt: Math.round(editedAt), translations: null, sourceLang: null });
  await refreshPreview(tx, message.conversationId);
}

/** Erases the text, its translations and the file. The row stays, so a redelivery is still known as a repeat. */
export async function unsendMessage({ media }: Services, tx: Tx, message: MessageRow): Promise<void> {
  if (message.unsent) return;
  const text = message.direction === 'in' ? UNSENT_TEXT : 'This message was deleted';
  await changeMessage(tx, message, {
    text,
    unsent: 1,
    translations: null,
    sourceLang: null,
    reaction: null,
    ...attachmentColumns(null),
  });
  await refreshPreview(tx, message.conversationId);
  if (message.mediaHash) await media.eraseIfUnused(tx, message.mediaHash);
}
