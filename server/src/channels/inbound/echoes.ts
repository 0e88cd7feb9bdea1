import { HOUR, MINUTE } from '../../clock';
import type { MessageRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import { findByIds } from '../../inbox/identities';
import type { Services } from '../../services';
import { readParts, UNCONFIRMED_NOTICE } from '../outbound/outbox';
import { partRef, planParts } from '../outbound/parts';
import type { Link } from '../transport';
import type { MessageUpdate } from './updates';

/** Longer than a message is retried for. */
const LATEST_SEND_MS = 2 * HOUR;
const CLOCK_SKEW_MS = MINUTE;

/** A provider can pass a message on and still answer with an error, or not at all. */
function mayHaveLeft({ status, failureReason, claimedAt, attempts }: MessageRow): boolean {
  return status === 'sending' ? claimedAt !== null || attempts > 0 : failureReason === UNCONFIRMED_NOTICE;
}

/**
 * For an echo that carries no `ref`, as on Instagram: the part with these very words, among those whose outcome is
 * open. Even if a teammate typed them in the provider's app, the customer has them, and must not get them again.
 * An image is never matched, since nothing shows that it is the same one.
 */
export async function findRefByText(
  { media }: Services,
  tx: Tx,
  link: Link,
  { customer, text, media: files = [], sentAt = tx.now }: MessageUpdate,
): Promise<string | undefined> {
  const { conversation } = await findByIds(tx, link.id, customer.ids);
  if (!conversation || files.length > 0) return undefined;
  const unsettled = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversation.id)
    .where('status', 'in', ['sending', 'failed'])
    .where('queuedAt', '>=', Math.round(sentAt - LATEST_SEND_MS))
    .where('queuedAt', '<=', Math.round(sentAt + CLOCK_SKEW_MS))
    .orderBy('position')
    .execute();

  for (const message of unsettled.filter(mayHaveLeft)) {
    const taken = new Set((await readParts(tx.db, message.id)).map(({ partIndex }) => partIndex));
    const plan = planParts(media, message, link.transport.limits(link.type, link.settings));
    const index = plan.findIndex((_part, place) => !taken.has(place));
    const part = plan[index];
    if (part && !part.hasImage && part.text.trim() === text.trim()) return partRef(message.id, index);
  }
  return undefined;
}
