import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../clock';
import type { MessageRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import type { Lane } from '../../db/writeQueue';
import { findMessage, storedFileOf } from '../../inbox/messages';
import { fitImage } from '../../media/images';
import type { Services } from '../../services';
import { reportHealth } from '../channelRecords';
import { askProvider, PROVIDER_TIMEOUT_MS } from '../faults';
import { applyHeldUpdates } from '../inbound/ingest';
import { ProviderError, type OutboundPart } from '../transport';
import { claimPart, readParts, recordFailure, recordPart, settleMessage } from './outbox';
import { partRef, planParts } from './parts';
import type { Line } from './sender';

interface Errand {
  services: Services;
  line: Line;
  lane: Lane;
  aborted: AbortSignal;
  awaitTurn(): Promise<boolean>;
}

/** What the provider said is known only here, so it is offered to the database until it is stored. */
async function storeOutcome(
  { services, line, lane, aborted }: Errand,
  messageId: string,
  record: (tx: Tx, message: MessageRow) => Promise<void>,
): Promise<void> {
  async function store(tx: Tx): Promise<void> {
    const message = await findMessage(tx.db, messageId);
    if (message) await record(tx, message);
  }
  for (;;) {
    try {
      return await services.database.write(line.link.workspaceId, store, lane);
    } catch (err) {
      if (aborted.aborted) throw err;
      services.log.error({ err }, "A send's outcome could not be stored, and will be tried again");
      await sleep(SECOND / 2);
    }
  }
}

async function prepareImage(
  { services: { media }, line: { link, limits } }: Errand,
  message: MessageRow,
): Promise<OutboundPart['image']> {
  const original = storedFileOf(message);
  if (!original || limits.image === 'link') return null;
  const image = await fitImage(media, link, original, limits.image);
  return { ...image, url: media.url(image) };
}

async function recordSent(
  { services, line: { link } }: Errand,
  tx: Tx,
  message: MessageRow,
  index: number,
  providerId: string | null,
): Promise<void> {
  await recordPart(tx, message, index, providerId);
  await tx.db.updateTable('messages').set({ claimedAt: null }).where('id', '=', message.id).execute();
  await settleMessage(services, tx, { ...message, claimedAt: null });
  link.transport.onSent?.(tx, message.conversationId);
  if (providerId !== null) await applyHeldUpdates(services, tx, link, providerId);
}

/** `claimedAt` names the try that met the fault, if it came to one. */
async function recordFault(
  errand: Errand,
  messageId: string,
  index: number,
  fault: ProviderError,
  claimedAt?: number,
): Promise<void> {
  const { services, line } = errand;
  const { idempotent } = line.limits;
  await storeOutcome(errand, messageId, async (tx, message) => {
    // A receipt can prove that a part arrived though its send got no answer.
    const hasArrived = (await readParts(tx.db, messageId)).some(({ partIndex }) => partIndex === index);
    // A node that took over the channel has tried again since, and its try may have reached the customer.
    const isOutdated = idempotent && claimedAt !== undefined && claimedAt !== message.claimedAt;
    if (hasArrived) await recordSent(errand, tx, message, index, null);
    else if (message.status === 'sending' && !isOutdated) await recordFailure(services, tx, message, fault, idempotent);
  });
  if (fault.kind === 'credentials') await reportHealth(services, line.link, fault.message);
}

/** Sends, in order, the parts of a message that its provider does not have yet. */
export async function deliver(errand: Errand, message: MessageRow): Promise<void> {
  const { services, line, aborted } = errand;
  const { link, limits, connection } = line;
  const plan = planParts(services.media, message, limits);
  const taken = new Set((await readParts(services.database.read, message.id)).map((part) => part.partIndex));
  const missing = [...plan.entries()].filter(([index]) => !taken.has(index));
  if (plan.length === 0)
    return recordFault(errand, message.id, 0, new ProviderError('permanent', 'The message is empty'));
  if (missing.length === 0)
    return storeOutcome(errand, message.id, (tx, stored) =>
      settleMessage(services, tx, { ...stored, partCount: plan.length }),
    );

  for (const [index, { text, hasImage }] of missing) {
    const image = hasImage ? await prepareImage(errand, message).catch(() => undefined) : null;
    if (image === undefined)
      return recordFault(errand, message.id, index, new ProviderError('permanent', 'The image could not be read'));
    if (!(await errand.awaitTurn())) return;
    const place = { index, count: plan.length };
    const claim = await services.database.write(
      link.workspaceId,
      (tx) => claimPart(services, tx, message, place, limits.idempotent),
      errand.lane,
    );
    if (!claim) return;

    const { address: to, lastInboundAt } = claim.conversation;
    const part: OutboundPart = {
      ...place,
      messageId: message.id,
      ref: partRef(message.id, index),
      to,
      text,
      wholeText: plan.map((planned) => planned.text).join(''),
      image,
      fromBot: message.direction === 'bot',
      lastInboundAt,
    };
    const outcome = await askProvider(link, (signal) => connection.send(part, signal), PROVIDER_TIMEOUT_MS, aborted);
    if (outcome instanceof ProviderError) return recordFault(errand, message.id, index, outcome, claim.at);
    await storeOutcome(errand, message.id, (tx, stored) => recordSent(errand, tx, stored, index, outcome));
  }
  await reportHealth(services, link, null);
}
