import { HOUR } from '../../clock';
import type { ConversationRow, Db, MessagePartRow, MessageRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import { readConversation } from '../../inbox/conversations';
import { changeMessage, findMessage } from '../../inbox/messages';
import { findSendBar, SEND_BARS } from '../../inbox/sending';
import type { Services } from '../../services';
import { asReason, backoffMs } from '../faults';
import type { ProviderError } from '../transport';

export const UNCONFIRMED_NOTICE = 'Delivery unconfirmed';
const RETRY_FOR_MS = HOUR;
const OUT_OF_OUTBOX = { nextAttemptAt: null, claimedAt: null } as const;

export type DueMessage = MessageRow & Pick<ConversationRow, 'address'>;

/** Messages that are due and first in their conversation's queue, the longest waiting first. */
export function findDueMessages(
  db: Db,
  channelId: string,
  direction: 'out' | 'bot',
  now: number,
  limit: number,
): Promise<DueMessage[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .select((row) =>
      row
        .selectFrom('conversations')
        .select('address')
        .whereRef('conversations.id', '=', 'messages.conversationId')
        .$asScalar()
        .$notNull()
        .as('address'),
    )
    .where('channelId', '=', channelId)
    .where('direction', '=', direction)
    .where('nextAttemptAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('messages as earlier')
            .select('earlier.position')
            .whereRef('earlier.conversationId', '=', 'messages.conversationId')
            .whereRef('earlier.position', '<', 'messages.position')
            .where('earlier.nextAttemptAt', 'is not', null),
        ),
      ),
    )
    .orderBy('nextAttemptAt')
    .orderBy('position')
    .limit(limit)
    .execute();
}

export async function findNextAttempt(db: Db, channelId: string, now: number): Promise<number | null> {
  const next = await db
    .selectFrom('messages')
    .select((row) => row.fn.min('nextAttemptAt').as('at'))
    .where('channelId', '=', channelId)
    .where('direction', 'in', ['out', 'bot'])
    .where('nextAttemptAt', '>', now)
    .executeTakeFirst();
  return next?.at ?? null;
}

export function readParts(db: Db, messageId: string): Promise<MessagePartRow[]> {
  return db.selectFrom('messageParts').selectAll().where('messageId', '=', messageId).execute();
}

async function reportLeft({ hooks }: Services, tx: Tx, before: MessageRow): Promise<void> {
  if (before.direction !== 'bot' || before.status !== 'sending') return;
  for (const hook of hooks) await hook.botMessageLeft?.(tx, before);
}

export async function failMessage(services: Services, tx: Tx, message: MessageRow, reason: string): Promise<void> {
  await changeMessage(tx, message, { ...OUT_OF_OUTBOX, status: 'failed', failureReason: asReason(reason) });
  tx.signal('outbox', message.channelId);
  await reportLeft(services, tx, message);
}

/** Sets a message's status from its parts, once the provider has them all. */
export async function settleMessage(services: Services, tx: Tx, message: MessageRow): Promise<void> {
  const parts = await readParts(tx.db, message.id);
  if (parts.length < (message.partCount ?? 1) || parts.some((part) => part.status === 'failed')) return;
  const status = parts.every((part) => part.status === 'delivered') ? 'delivered' : 'sent';
  if (status === message.status) return;
  await changeMessage(tx, message, { ...OUT_OF_OUTBOX, status, failureReason: null });
  if (message.status === 'sending') tx.signal('outbox', message.channelId);
  await reportLeft(services, tx, message);
}

async function isWithdrawn(
  { hooks }: Services,
  tx: Tx,
  message: MessageRow,
  conversation: ConversationRow,
): Promise<boolean> {
  if (message.direction !== 'bot') return false;
  for (const hook of hooks) if (await hook.withdrawIfHeld?.(tx, message, conversation)) return true;
  return false;
}

/**
 * Marks a part as leaving, if it still may. The mark is on disk before the provider is called, so one that is
 * found here is from a send whose outcome was never stored.
 */
export async function claimPart(
  services: Services,
  tx: Tx,
  { id: messageId, position }: MessageRow,
  part: { index: number; count: number },
  idempotent: boolean,
): Promise<{ at: number; conversation: ConversationRow } | null> {
  const message = await findMessage(tx.db, messageId);
  // A flow may have withdrawn it since it was read, and queued new text under the same id.
  if (message?.status !== 'sending' || message.position !== position) return null;
  // It may have been read just before an attempt put it off.
  if ((message.nextAttemptAt ?? 0) > tx.now) return null;
  if ((await readParts(tx.db, messageId)).some(({ partIndex }) => partIndex === part.index)) return null;
  const conversation = await readConversation(tx.db, message.conversationId);
  if (await isWithdrawn(services, tx, idempotent ? { ...message, claimedAt: null } : message, conversation))
    return null;

  const bar = findSendBar(conversation, message.direction === 'bot' ? 'bot' : 'person', tx.now);
  const reason = message.claimedAt !== null && !idempotent ? UNCONFIRMED_NOTICE : bar && SEND_BARS[bar];
  if (reason) {
    await failMessage(services, tx, message, reason);
    return null;
  }
  await tx.db
    .updateTable('messages')
    .set({ claimedAt: tx.now, partCount: part.count })
    .where('id', '=', messageId)
    .execute();
  return { at: tx.now, conversation };
}

/** Records that the provider has a part. A receipt or an echo may have done so first. */
export async function recordPart(
  tx: Tx,
  message: MessageRow,
  partIndex: number,
  providerId: string | null,
): Promise<void> {
  await tx.db
    .insertInto('messageParts')
    .values({
      messageId: message.id,
      partIndex,
      channelId: message.channelId,
      providerId,
      status: 'sent',
      sentAt: tx.now,
    })
    .onConflict((conflict) =>
      providerId === null
        ? conflict.doNothing()
        : conflict.columns(['messageId', 'partIndex']).doUpdateSet({ providerId }),
    )
    .execute();
}

export async function recordFailure(
  services: Services,
  tx: Tx,
  message: MessageRow,
  fault: ProviderError,
  idempotent: boolean,
): Promise<void> {
  if (fault.kind === 'unknown' && !idempotent) return failMessage(services, tx, message, UNCONFIRMED_NOTICE);
  const isOverdue = tx.now - (message.queuedAt ?? 0) >= RETRY_FOR_MS;
  if (fault.kind === 'permanent' || fault.kind === 'credentials' || isOverdue)
    return failMessage(services, tx, message, fault.message);

  const wait = Math.min(Math.max(backoffMs(message.attempts), fault.retryAfterMs), RETRY_FOR_MS);
  const retry = { claimedAt: null, attempts: message.attempts + 1, nextAttemptAt: tx.now + Math.ceil(wait) };
  await tx.db.updateTable('messages').set(retry).where('id', '=', message.id).execute();
  // A pause that began while it was with the provider could not withdraw it then.
  await isWithdrawn(services, tx, { ...message, ...retry }, await readConversation(tx.db, message.conversationId));
}
