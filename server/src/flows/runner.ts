import { MINUTE } from '../clock';
import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Services } from '../services';
import { Worker } from '../worker';
import { advance, changeSubscription } from './advance';
import { requireFlow, type Flow } from './flows';
import { loadRecipients } from './recipients';
import type { SubscriptionRow } from './rows';

/** Few, because every other write in the workspace waits for the transaction that runs them. */
const STEPS_PER_WRITE = 50;

/** Read inside the write, so no other node has run them meanwhile. */
function findDue({ db, workspaceId, now }: Tx): Promise<SubscriptionRow[]> {
  return db
    .selectFrom('flowSubscriptions')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(STEPS_PER_WRITE)
    .execute();
}

/** When each workspace that is not suspended next has a step due. */
async function findDueTimes(db: Db): Promise<{ workspaceId: string; dueAt: number }[]> {
  const rows = await db
    .selectFrom('workspaces')
    .select('id')
    .select((workspace) =>
      workspace
        .selectFrom('flowSubscriptions')
        .select('dueAt')
        .whereRef('workspaceId', '=', 'workspaces.id')
        .where('dueAt', 'is not', null)
        .orderBy('dueAt')
        .limit(1)
        .as('dueAt'),
    )
    .where('flowsSuspended', '=', 0)
    .execute();
  return rows.flatMap(({ id, dueAt }) => (dueAt === null ? [] : [{ workspaceId: id, dueAt }]));
}

class StepFault extends Error {
  constructor(
    readonly subscriptionId: string,
    cause: unknown,
  ) {
    super('A flow step failed, and will be tried again in a minute', { cause });
  }
}

async function runSomeDue(tx: Tx): Promise<void> {
  const due = await findDue(tx);
  if (due.length === 0) return;
  const recipientOf = await loadRecipients(tx.db, due);
  const flows = new Map<string, Flow>();
  for (const subscription of due) {
    try {
      const flow = flows.get(subscription.flowId) ?? (await requireFlow(tx.db, tx.workspaceId, subscription.flowId));
      flows.set(flow.id, flow);
      await advance(tx, subscription, { flow, recipient: recipientOf(subscription) });
    } catch (cause) {
      throw new StepFault(subscription.id, cause);
    }
  }
}

/** Sets a subscription that fails aside, so that it holds up no other. */
async function runWorkspace({ database, log }: Services, workspaceId: string): Promise<void> {
  try {
    await database.write(workspaceId, runSomeDue);
  } catch (err) {
    if (!(err instanceof StepFault)) throw err;
    log.error({ err: err.cause, subscriptionId: err.subscriptionId }, err.message);
    await database.write(workspaceId, async (tx) => {
      const failed = (await findDue(tx)).find(({ id }) => id === err.subscriptionId);
      if (failed) await changeSubscription(tx, failed, { dueAt: tx.now + MINUTE });
    });
  }
}

/** Runs the steps that time makes due, the workspaces in turn. Any number of nodes may run one. */
export function createFlowRunner(services: Services): Worker {
  const { database, clock } = services;
  const worker = new Worker('flows', services, async () => {
    const times = await findDueTimes(database.read);
    const due = times.filter(({ dueAt }) => dueAt <= clock.now());
    for (const { workspaceId } of due) await runWorkspace(services, workspaceId);
    if (due.length > 0) worker.wake();
    return times.length > 0 && due.length === 0 ? Math.min(...times.map(({ dueAt }) => dueAt)) : null;
  });
  database.signals.on('flowSteps', worker.wake);
  return worker;
}
