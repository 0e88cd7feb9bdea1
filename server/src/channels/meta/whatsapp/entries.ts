import { z } from 'zod';
import { SECOND } from '../../../clock';
import type { InboundUpdate, ReceiptUpdate } from '../../inbound/updates';
import { addressField, listOf, maybe, maybeText, maybeTime, messageIdField } from '../../payloads';
import { graphErrorSchema, toGraphFault } from '../graphErrors';
import type { Batch } from '../product';
import { idsOf, spellingsOf, toHandles, toSender, type Handles } from './address';
import { contentSchema, readContent } from './content';

const maybeId = maybe(addressField);

const profileSchema = z.object({
  wa_id: maybeId,
  user_id: maybeId,
  profile: maybe(z.object({ name: maybeText, username: maybeText })),
});

const messageSchema = contentSchema.extend({
  id: messageIdField,
  timestamp: maybeTime(SECOND),
  from: maybeId,
  from_user_id: maybeId,
  to: maybeId,
  to_user_id: maybeId,
  group_id: maybeText,
  reaction: maybe(z.object({ message_id: messageIdField, emoji: maybeText })),
  edit: maybe(z.object({ original_message_id: messageIdField, message: contentSchema })),
  revoke: maybe(z.object({ original_message_id: messageIdField })),
  system: maybe(z.object({ wa_id: maybeId, new_wa_id: maybeId, user_id: maybeId, previous_user_id: maybeId })),
});

const statusSchema = z.object({
  id: messageIdField,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: maybeId,
  errors: listOf(graphErrorSchema),
});

const valueSchema = z.object({
  metadata: z.object({ phone_number_id: addressField }),
  contacts: listOf(profileSchema),
  messages: listOf(messageSchema),
  message_echoes: listOf(messageSchema),
  statuses: listOf(statusSchema),
});
/** A `history` change has the same shape, and holds the old chats of a number that is shared with the Business app. */
const changeSchema = z.object({ field: maybeText, value: valueSchema }).refine(({ field }) => field !== 'history');
const entrySchema = z.object({ changes: listOf(changeSchema) });

type RawMessage = z.infer<typeof messageSchema>;
type Profile = z.infer<typeof profileSchema>;

/** These are about an earlier message or about the customer, and are never messages themselves. */
const NEWS_TYPES = ['reaction', 'edit', 'revoke', 'system'];

function findProfile(profiles: Profile[], { userId, number }: Handles): Profile | undefined {
  const spellings = spellingsOf(number);
  return profiles.find(({ user_id, wa_id = '' }) =>
    userId && user_id ? userId === user_id : spellings.includes(wa_id),
  );
}

function readMove({ from, from_user_id }: RawMessage, system: NonNullable<RawMessage['system']>): InboundUpdate[] {
  const next = toHandles(system.user_id, system.wa_id, system.new_wa_id);
  const formerUserId = system.previous_user_id ?? (from_user_id === next.userId ? undefined : from_user_id);
  if (idsOf(next).length === 0) return [];
  return [{ type: 'identity', customer: toSender(next), formerIds: idsOf(toHandles(formerUserId, from)) }];
}

function readNews(message: RawMessage, isEcho: boolean): InboundUpdate[] {
  const { reaction, edit, revoke, system, timestamp: editedAt = 0 } = message;
  if (revoke) return [{ type: 'unsend', providerId: revoke.original_message_id }];
  if (edit)
    return [{ type: 'edit', providerId: edit.original_message_id, text: readContent(edit.message).text, editedAt }];
  if (isEcho) return [];
  if (reaction) return [{ type: 'reaction', providerId: reaction.message_id, emoji: reaction.emoji ?? null }];
  return system ? readMove(message, system) : [];
}

function readMessage(message: RawMessage, profiles: Profile[], isEcho: boolean): InboundUpdate[] {
  // A private reply to something said in a group would surprise its reader.
  if (message.group_id) return [];
  if (NEWS_TYPES.includes(message.type ?? '')) return readNews(message, isEcho);

  const given = isEcho ? toHandles(message.to_user_id, message.to) : toHandles(message.from_user_id, message.from);
  const { user_id, wa_id, profile } = findProfile(profiles, given) ?? {};
  const customer = toSender(toHandles(given.userId, given.number, user_id, wa_id), profile?.name ?? profile?.username);
  if (customer.ids.length === 0) return [];
  const { id: providerId, timestamp: sentAt } = message;
  return [{ type: 'message', providerId, customer, sentAt, ...readContent(message), ...(isEcho && { echo: {} }) }];
}

function readStatus(raw: z.infer<typeof statusSchema>): ReceiptUpdate {
  const [error] = raw.errors;
  return {
    type: 'receipt',
    providerId: raw.id,
    ref: raw.biz_opaque_callback_data,
    status: raw.status === 'read' || raw.status === 'played' ? 'delivered' : raw.status,
    reason: error && toGraphFault(error).message,
  };
}

export function readWhatsappEntry(entry: unknown): Batch[] {
  return (entrySchema.safeParse(entry).data?.changes ?? []).map(({ value }) => ({
    accountId: value.metadata.phone_number_id,
    updates: [
      ...value.messages.flatMap((message) => readMessage(message, value.contacts, false)),
      ...value.message_echoes.flatMap((message) => readMessage(message, value.contacts, true)),
      ...value.statuses.map(readStatus),
    ],
  }));
}
