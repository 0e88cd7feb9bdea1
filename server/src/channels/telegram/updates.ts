import { z } from 'zod';
import { SECOND } from '../../clock';
import { joined } from '../inbound/descriptions';
import type { InboundUpdate } from '../inbound/updates';
import { addressField, listOf, maybe, maybeText, maybeTime, messageIdField } from '../payloads';
import { contentSchema, readContent } from './content';

/** The kinds to ask Telegram for. It sends no reactions unless they are named. */
export const ALLOWED_UPDATES = ['message', 'edited_message', 'message_reaction'];

const personSchema = z.object({ first_name: maybeText, last_name: maybeText, username: maybeText });

/** Groups and channels are not customers. */
const placeSchema = z.object({
  message_id: messageIdField,
  chat: personSchema.extend({ id: addressField, type: z.literal('private').optional() }),
});

const messageSchema = contentSchema.extend({
  ...placeSchema.shape,
  from: maybe(personSchema),
  date: maybeTime(SECOND),
  edit_date: maybeTime(SECOND),
});

/** Telegram reports these changes to a chat as messages, though the customer said nothing. */
const CHAT_NEWS = ['pinned_message', 'message_auto_delete_timer_changed', 'chat_background_set'];
const saidSchema = z
  .looseObject({})
  .refine((raw) => !CHAT_NEWS.some((field) => field in raw))
  .pipe(messageSchema);

const updateSchema = z.object({
  message: maybe(saidSchema),
  edited_message: maybe(messageSchema),
  message_reaction: maybe(placeSchema.extend({ new_reaction: listOf(z.object({ emoji: z.string() })) })),
});

/** A `message_id` is unique only within its chat. */
export function toProviderId(chatId: string, messageId: string): string {
  return messageIdField.parse(`${chatId}:${messageId}`);
}

const idOf = ({ chat, message_id }: z.infer<typeof placeSchema>): string => toProviderId(chat.id, message_id);

export function readUpdate(raw: unknown): InboundUpdate[] {
  const { message, edited_message: edited, message_reaction: reaction } = updateSchema.safeParse(raw).data ?? {};
  if (edited)
    return [
      { type: 'edit', providerId: idOf(edited), text: readContent(edited).text, editedAt: edited.edit_date ?? 0 },
    ];
  if (reaction)
    return [{ type: 'reaction', providerId: idOf(reaction), emoji: reaction.new_reaction.at(-1)?.emoji ?? null }];
  if (!message) return [];

  const { chat, from = chat, date: sentAt } = message;
  const name = joined(' ', from.first_name, from.last_name) || from.username;
  const customer = { ids: [chat.id], address: chat.id, name };
  return [{ type: 'message', providerId: idOf(message), customer, sentAt, ...readContent(message) }];
}
