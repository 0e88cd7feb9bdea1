import { newId } from '../db/ids';
import { insertRow, prepared, updateRow } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { advance, runSteps } from './advance';
import { takeBackCurrent } from './botMessages';
import type { Flow } from './flows';
import { AT_REST, storeMoves } from './moves';
import { isSending, owedStepIds, placeBefore } from './progress';
import type { SubscriptionRow } from './rows';

export function findSubscription(db: Db, contactId: string, flowId: string): Promise<SubscriptionRow | undefined> {
  return db
    .selectFrom('flowSubscriptions')
    .selectAll()
    .where('contactId', '=', contactId)
    .where('flowId', '=', flowId)
    .executeTakeFirst();
}

/** A contact's unfinished subscriptions, oldest first, with the switches of their flows. */
export const runningSubscriptions = prepared((db, contactId: string) =>
  db
    .selectFrom('flowSubscriptions')
    .innerJoin('flows', 'flows.id', 'flowId')
    .selectAll('flowSubscriptions')
    .select(['active', 'stopOnReply'])
    .where('contactId', '=', contactId)
    .where('finishReason', 'is', null)
    .orderBy('flowSubscriptions.id'),
);

/** For a contact that has no subscription to the flow. Its first steps run at once. */
export async function startSubscription(tx: Tx, flow: Flow, contactId: string): Promise<SubscriptionRow> {
  const row: SubscriptionRow = {
    id: newId(),
    workspaceId: tx.workspaceId,
    contactId,
    flowId: flow.id,
    subscribedAt: tx.now,
    conversationId: null,
    finishReason: null,
    ...placeBefore(flow.steps, flow),
    ...AT_REST,
  };
  await insertRow(tx.db, 'flowSubscriptions', row);
  return runSteps(tx, flow, row, flow.steps);
}

/** Ends it early. It stays listed, with the reason. */
export async function endSubscription(
  tx: Tx,
  subscription: SubscriptionRow,
  finishReason: 'replied' | 'stopped',
): Promise<void> {
  await takeBackCurrent(tx, subscription);
  await storeMoves(tx, [{ after: { ...subscription, ...AT_REST, finishReason } }]);
}

export async function deleteSubscription(tx: Tx, subscription: SubscriptionRow): Promise<void> {
  await takeBackCurrent(tx, subscription);
  await tx.db.deleteFrom('flowSubscriptions').where('id', '=', subscription.id).execute();
  tx.emit('subscriptions.changed', subscription.contactId);
}

/** Call when what held a contact's subscriptions may have ended. */
export async function releaseHeld(tx: Tx, contactId: string): Promise<void> {
  for (const subscription of await runningSubscriptions(tx.db, contactId))
    if (!isSending(subscription)) await advance(tx, subscription);
}

/** Of two runs of one flow, a STOP stands; else one that still runs; else the one that has got further. */
function outranks(first: SubscriptionRow, second: SubscriptionRow): boolean {
  const standing = ({ finishReason }: SubscriptionRow): number =>
    finishReason === 'stopped' ? 2 : Number(finishReason === null);
  return (standing(first) - standing(second) || owedStepIds(second).length - owedStepIds(first).length) > 0;
}

/** For a merge. A person gets a flow once, so where both contacts have it one run goes. */
export async function moveSubscriptions(tx: Tx, fromId: string, toId: string): Promise<void> {
  const moving = await tx.db.selectFrom('flowSubscriptions').selectAll().where('contactId', '=', fromId).execute();
  for (const subscription of moving) {
    const rival = await findSubscription(tx.db, toId, subscription.flowId);
    const dropped = rival && (outranks(subscription, rival) ? rival : subscription);
    if (dropped) await deleteSubscription(tx, dropped);
    if (dropped !== subscription) await updateRow(tx.db, 'flowSubscriptions', subscription.id, { contactId: toId });
  }
  tx.emit('subscriptions.changed', toId);
  await releaseHeld(tx, toId);
}
