import { storableText } from '@live-chat-crm/contract';
import { DAY, MINUTE, SECOND } from '../../clock';
import type { Sender } from '../../contacts/senderContact';
import type { Tx } from '../../db/tx';
import { findByIds, placeSender } from '../../inbox/identities';
import { changeMessage } from '../../inbox/messages';
import { editMessage, findByProviderId, unsendMessage } from '../../inbox/receiving';
import type { Services } from '../../services';
import type { Link } from '../transport';
import { findRefByText } from './echoes';
import { addJob, takeHeldUpdates } from './jobs';
import { applyReceipt, applyWatermark, findOwnPart } from './receipts';
import { fillPlaceholder, findPieces, storeMessage } from './storeMessage';
import type { Amendment, IdentityUpdate, InboundUpdate, MessageUpdate } from './updates';

/** How long each kind of update waits for its message. Providers redeliver a message for up to a week. */
const HOLD_MS = { echo: 2 * SECOND, receipt: 10 * MINUTE, amendment: 7 * DAY };

function hold(tx: Tx, link: Link, update: InboundUpdate, awaitedId: string, ms: number): Promise<void> {
  return addJob(tx, link.id, { type: 'held', update }, { awaitedId, ms });
}

async function identify(tx: Tx, link: Link, update: MessageUpdate | IdentityUpdate): Promise<Sender> {
  return link.transport.identify?.(tx, link, update) ?? update.customer;
}

async function isSendUnderWay(tx: Tx, link: Link, { customer }: MessageUpdate): Promise<boolean> {
  const { conversation } = await findByIds(tx, link.id, customer.ids);
  if (!conversation) return false;
  const claimed = tx.db
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', conversation.id)
    .where('nextAttemptAt', 'is not', null)
    .where('claimedAt', 'is not', null);
  return (await claimed.executeTakeFirst()) !== undefined;
}

async function applyMessage(services: Services, tx: Tx, link: Link, update: MessageUpdate): Promise<void> {
  const { providerId, echo } = update;
  const stored = providerId !== null && (await findByProviderId(tx, link.id, providerId));
  if (stored) return fillPlaceholder(tx, stored, update);
  if (echo) {
    const ref = echo.ref ?? (await findRefByText(services, tx, link, update));
    const own = await findOwnPart(tx, link.id, { providerId, ref });
    if (own) return applyReceipt(services, tx, own, { status: 'sent' });
    // It may be the echo of a send whose answer, and so whose id, is still to come.
    if (providerId !== null && (await isSendUnderWay(tx, link, update)))
      return hold(tx, link, update, providerId, HOLD_MS.echo);
  }
  await storeMessage(services, tx, link, { ...update, customer: await identify(tx, link, update) });
  if (providerId !== null) await applyHeldUpdates(services, tx, link, providerId);
}

async function applyAmendment(services: Services, tx: Tx, link: Link, update: Amendment): Promise<void> {
  const pieces = await findPieces(tx, link.id, update.providerId);
  const message = pieces[0] ?? (await findOwnPart(tx, link.id, update))?.message;
  if (!message) return hold(tx, link, update, update.providerId, HOLD_MS.amendment);

  if (update.type === 'edit') {
    // A caption can be removed; an edit that would leave nothing at all is one that we could not read.
    if (update.text.trim() || message.attachment) await editMessage(tx, message, update.text, update.editedAt);
    return;
  }
  if (update.type === 'unsend') {
    for (const piece of pieces.length > 0 ? pieces : [message]) await unsendMessage(services, tx, piece);
    return;
  }
  const reaction = update.emoji ? storableText(update.emoji.slice(0, 32)) : null;
  if (reaction !== message.reaction) await changeMessage(tx, message, { reaction });
}

/** Applying an update twice changes nothing. */
export async function applyUpdate(services: Services, tx: Tx, link: Link, update: InboundUpdate): Promise<void> {
  switch (update.type) {
    case 'message':
      return applyMessage(services, tx, link, update);
    case 'receipt': {
      const own = await findOwnPart(tx, link.id, update);
      if (own) await applyReceipt(services, tx, own, update);
      else if (update.providerId) await hold(tx, link, update, update.providerId, HOLD_MS.receipt);
      return;
    }
    case 'watermark': {
      const { conversation } = await findByIds(tx, link.id, update.customerIds);
      return conversation && applyWatermark(services, tx, conversation.id, update.time);
    }
    case 'identity': {
      const customer = await identify(tx, link, update);
      if ((await findByIds(tx, link.id, customer.ids)).conversation) await placeSender(tx, link, customer);
      return;
    }
    default:
      return applyAmendment(services, tx, link, update);
  }
}

/** Call when a provider's id becomes known. */
export async function applyHeldUpdates(services: Services, tx: Tx, link: Link, providerId: string): Promise<void> {
  for (const update of await takeHeldUpdates(tx, link.id, providerId)) await applyUpdate(services, tx, link, update);
}

/**
 * Stores a provider's updates, in order, and resolves once they are on disk: acknowledge only then. One that fails
 * costs none of the others, and makes this throw afterwards, so that the provider delivers again.
 */
export async function ingest(services: Services, link: Link, updates: InboundUpdate[]): Promise<void> {
  const outcomes = await Promise.allSettled(
    updates.map((update) => services.database.write(link.workspaceId, (tx) => applyUpdate(services, tx, link, update))),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
