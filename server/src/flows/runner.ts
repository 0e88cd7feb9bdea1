import { MINUTE } from '../clock';
import { isOutage } from '../db/outage';
import { prepared } from '../db/prepared';
import type { Tx } from '../db/tx';
import type { Services } from '../services';
import { Worker } from '../worker';
import { advance, nextMove } from './advance';
import { requireFlow, type Flow } from './flows';
import { storeMoves, type Move } from './moves';
import { loadRecipients } from './recipients';
import type { SubscriptionRow } from './rows';

/** Few, because every other write in the workspace waits for the transaction that runs them. */
const STEPS_PER_WRITE = 50;
/** Steps that add a tag or take a message back need statements of their own, so a write may stop short. */
const MS_PER_WRITE = 10;

const findDue = prepared((db, workspaceId: string, now: number) =>
  db
    .selectFrom('flowSubscriptions')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(STEPS_PER_WRITE),
);

/** When each workspace that is not suspended next has a step due, if it has any. */
const findDueTimes = prepared((db) =>
  db
    .selectFrom('workspaces')
    .select('id as workspaceId')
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
    .where('flowsSuspended', '=', 0),
);

/** The subscriptions are read inside the write, so no other node has run them meanwhile. */
async function runSomeDue(tx: Tx): Promise<void> {
  const due = await findDue(tx.db, tx.workspaceId, tx.now);
  if (due.length === 0) return;
  const recipientOf = await loadRecipients(tx.db, due);
  const flows = new Map<string, Flow>();
  const moves: Move[] = [];
  const stopAt = performance.now() + MS_PER_WRITE;
  for (const subscription of due) {
    const flow = flows.get(subscription.flowId) ?? (await requireFlow(tx.db, tx.workspaceId, subscription.flowId));
    flows.set(flow.id, flow);
    moves.push(await nextMove(tx, flow, subscription, recipientOf(subscription)));
    if (performance.now() > stopAt) break;
  }
  await storeMoves(tx, moves);
}

/** Sets the subscription aside if it fails, so that it holds up no other. */
async function runAlone({ database, log }: Services, { id, workspaceId }: SubscriptionRow): Promise<void> {
  const ifStillDue = (work: (tx: Tx, subscription: SubscriptionRow) => Promise<void>): Promise<void> =>
    database.write(workspaceId, async (tx) => {
      const subscription = (await findDue(tx.db, workspaceId, tx.now)).find((due) => due.id === id);
      if (subscription) await work(tx, subscription);
    });
  try {
    await ifStillDue(advance);
  } catch (err) {
    if (isOutage(err)) throw err;
    log.error({ err, subscriptionId: id }, 'A flow step failed, and will be tried again in a minute');
    await ifStillDue((tx, failed) => storeMoves(tx, [{ after: { ...failed, dueAt: tx.now + MINUTE } }]));
  }
}

async function runWorkspace(services: Services, workspaceId: string): Promise<void> {
  const { database, clock } = services;
  try {
    await database.write(workspaceId, runSomeDue, 'flowSteps');
  } catch (err) {
    if (isOutage(err)) throw err;
    for (const subscription of await findDue(database.read, workspaceId, clock.now()))
      await runAlone(services, subscription);
  }
}

/** Runs the steps that time makes due, the workspaces in turn. Any number of nodes may run one. */
export function createFlowRunner(services: Services): Worker {
  const { database, clock } = services;
  const worker = new Worker('flows', services, async () => {
    const workspaces = await findDueTimes(database.read);
    const due = workspaces.filter(({ dueAt }) => dueAt !== null && dueAt <= clock.now());
    for (const { workspaceId } of due) await runWorkspace(services, workspaceId);
    if (due.length > 0) worker.wake();
    const times = workspaces.flatMap(({ dueAt }) => dueAt ?? []);
    return times.length > 0 && due.length === 0 ? Math.min(...times) : null;
  });
  database.signals.on('flowSteps', worker.wake);
  return worker;
}
