import { z } from 'zod';
import type { Sender } from '../../../contacts/senderContact';
import { sha256 } from '../../../keyring';
import type { InboundUpdate } from '../../inbound/updates';
import { addressField, listOf, maybe, maybeText, maybeTime, messageIdField } from '../../payloads';
import type { Batch } from '../product';
import { contentSchema, readContent } from './content';

const party = maybe(z.object({ id: addressField }));
const maybeFlag = maybe(z.boolean());
const maybeMid = maybe(messageIdField);
const receiptSchema = z.object({ mid: maybeMid, mids: listOf(messageIdField), watermark: maybeTime(1) });

const eventSchema = z.object({
  sender: party,
  recipient: party,
  timestamp: maybeTime(1),
  message: maybe(
    contentSchema.extend({
      mid: messageIdField,
      is_echo: maybeFlag,
      is_deleted: maybeFlag,
      metadata: maybe(addressField),
    }),
  ),
  postback: maybe(z.object({ mid: maybeMid, title: maybeText, payload: maybeText })),
  message_edit: maybe(z.object({ mid: messageIdField, text: z.string(), num_edit: maybeTime(1) })),
  reaction: maybe(z.object({ mid: messageIdField, action: maybeText, emoji: maybeText, reaction: maybeText })),
  delivery: maybe(receiptSchema),
  read: maybe(receiptSchema),
});
type RawEvent = z.infer<typeof eventSchema>;

/** Events come under `standby` while another app controls the thread. */
const entrySchema = z.object({ id: addressField, messaging: listOf(eventSchema), standby: listOf(eventSchema) });

function readReceipt(receipt: z.infer<typeof receiptSchema>, { ids }: Sender, time?: number): InboundUpdate[] {
  // Instagram names only the last message that was read, which vouches for those before it.
  const { mid, mids, watermark = mid ? time : undefined } = receipt;
  const receipts = [...mids, ...(mid ? [mid] : [])].map((providerId): InboundUpdate => ({
    type: 'receipt',
    providerId,
    status: 'delivered',
  }));
  return watermark ? [...receipts, { type: 'watermark', customerIds: ids, time: watermark }] : receipts;
}

/** What only a customer does. */
function readAction(event: RawEvent, customer: Sender): InboundUpdate[] {
  const { postback, reaction, timestamp: sentAt } = event;
  if (postback) {
    const providerId = postback.mid ?? sha256(JSON.stringify([customer.address, sentAt, postback.payload]));
    return [{ type: 'message', providerId, customer, sentAt, text: postback.title ?? postback.payload ?? '' }];
  }
  if (reaction) {
    const emoji = reaction.action === 'unreact' ? null : (reaction.emoji ?? reaction.reaction ?? null);
    return [{ type: 'reaction', providerId: reaction.mid, emoji }];
  }
  const receipt = event.delivery ?? event.read;
  return receipt ? readReceipt(receipt, customer, sentAt) : [];
}

function readEvent(event: RawEvent, accountId: string): InboundUpdate[] {
  const { message, message_edit: edit } = event;
  if (message?.is_deleted) return [{ type: 'unsend', providerId: message.mid }];
  if (edit) return [{ type: 'edit', providerId: edit.mid, text: edit.text, editedAt: edit.num_edit ?? 0 }];

  const isEcho = message?.is_echo === true || event.sender?.id === accountId;
  const id = (isEcho ? event.recipient : event.sender)?.id;
  if (!id || id === accountId) return [];
  const customer = { ids: [id], address: id };
  if (!message) return isEcho ? [] : readAction(event, customer);
  const echo = isEcho ? { ref: message.metadata } : undefined;
  return [
    { type: 'message', providerId: message.mid, customer, sentAt: event.timestamp, echo, ...readContent(message) },
  ];
}

export function readMessagingEntry(raw: unknown): Batch[] {
  const entry = entrySchema.safeParse(raw).data;
  if (!entry) return [];
  const events = [...entry.messaging, ...entry.standby];
  return [{ accountId: entry.id, updates: events.flatMap((event) => readEvent(event, entry.id)) }];
}
