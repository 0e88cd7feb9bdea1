import type { MessagePartRow, MessageRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import { findMessage } from '../../inbox/messages';
import type { Services } from '../../services';
import { failMessage, recordPart, settleMessage } from '../outbound/outbox';
import { readPartRef } from '../outbound/parts';
import type { PartPointer, ReceiptUpdate } from './updates';

interface OwnPart {
  message: MessageRow;
  part: MessagePartRow;
}

/** Finds the part of our own that an update names. One named by `ref` is recorded as sent, if it was not yet. */
export async function findOwnPart(
  tx: Tx,
  channelId: string,
  { providerId = null, ref }: PartPointer,
): Promise<OwnPart | undefined> {
  const parts = tx.db.selectFrom('messageParts').selectAll();
  // Some providers reuse ids in time, so the latest part is the one meant.
  const known =
    providerId &&
    (await parts
      .where('channelId', '=', channelId)
      .where('providerId', '=', providerId)
      .orderBy('sentAt', 'desc')
      .executeTakeFirst());
  const named = known ? { messageId: known.messageId, index: known.partIndex } : ref && readPartRef(ref);
  const message = named && (await findMessage(tx.db, named.messageId));
  if (!named || !message || message.channelId !== channelId || named.index >= (message.partCount ?? 0))
    return undefined;
  if (known) return { message, part: known };

  const stored = parts.where('messageId', '=', message.id).where('partIndex', '=', named.index);
  const part = await stored.executeTakeFirst();
  // It is about an earlier attempt, which a person has since sent or queued again.
  const isUntried = message.status === 'sending' && message.claimedAt === null && message.attempts === 0;
  if (providerId && (part?.providerId || isUntried)) return undefined;
  await recordPart(tx, message, named.index, providerId);
  return { message, part: await stored.executeTakeFirstOrThrow() };
}

/** A part's status only moves forward: nothing undoes "delivered". */
export async function applyReceipt(
  services: Services,
  tx: Tx,
  { message, part }: OwnPart,
  { status, reason }: Pick<ReceiptUpdate, 'status' | 'reason'>,
): Promise<void> {
  if (status !== 'sent' && part.status !== 'delivered' && part.status !== status) {
    await tx.db
      .updateTable('messageParts')
      .set({ status })
      .where('messageId', '=', message.id)
      .where('partIndex', '=', part.partIndex)
      .execute();
    if (status === 'failed') return failMessage(services, tx, message, reason || 'The provider could not deliver it');
  }
  await settleMessage(services, tx, message);
}

export async function applyWatermark(services: Services, tx: Tx, conversationId: string, time: number): Promise<void> {
  const awaiting = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('status', '=', 'sent')
    .where('queuedAt', '<=', Math.round(time))
    .execute();
  for (const message of awaiting) {
    await tx.db.updateTable('messageParts').set({ status: 'delivered' }).where('messageId', '=', message.id).execute();
    await settleMessage(services, tx, message);
  }
}
