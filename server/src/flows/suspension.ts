import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { AT_REST } from './moves';
import { owedStepIds } from './progress';

/**
 * For a restore, after which steps that are due may have been sent already: they wait for an admin. A send that was
 * under way is passed, since the restore leaves its message in the thread as failed, for a person to decide.
 */
export async function suspendRunningFlows(db: Db): Promise<void> {
  const running = db.selectFrom('flowSubscriptions').where('finishReason', 'is', null);
  await db
    .updateTable('workspaces')
    .set({ flowsSuspended: 1 })
    .where('id', 'in', running.select('workspaceId'))
    .execute();

  const sending = running.where('currentStepId', 'is not', null).where('waitStartedAt', 'is', null);
  for (const subscription of await sending.selectAll().execute()) {
    const stepsLeft = JSON.stringify(owedStepIds(subscription).filter((id) => id !== subscription.currentStepId));
    await db
      .updateTable('flowSubscriptions')
      .set({ ...AT_REST, stepsLeft, dueAt: subscription.subscribedAt })
      .where('id', '=', subscription.id)
      .execute();
  }
}

/** Call when an admin suspends the workspace's flows or lets them run again, which changes what each will do next. */
export async function followSuspension(tx: Tx): Promise<void> {
  const subscribers = await tx.db
    .selectFrom('flows')
    .innerJoin('flowSubscriptions', 'flowId', 'flows.id')
    .select('contactId')
    .distinct()
    .where('flows.workspaceId', '=', tx.workspaceId)
    .where('finishReason', 'is', null)
    .execute();
  for (const { contactId } of subscribers) tx.emit('subscriptions.changed', contactId);
  tx.signal('flowSteps', tx.workspaceId);
}
