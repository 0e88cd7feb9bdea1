import { foldForSearch, type FlowTrigger } from '@live-chat-crm/contract';
import { HOUR } from '../clock';
import type { Signals } from '../db/signals';
import type { Tx } from '../db/tx';
import { findFlow } from './flows';
import { keywordTest } from './keywords';
import type { SubscriptionRow } from './rows';
import { deleteSubscription, findSubscription, startSubscription } from './subscriptions';

/** Keeps a flow and a customer's auto-responder from answering each other for ever. */
const RERUN_AFTER_MS = HOUR;

interface WorkspaceTriggers {
  newContactFlowIds: string[];
  keywordFlows: { id: string; matches(foldedText: string): boolean }[];
}

async function loadTriggers({ db, workspaceId }: Tx): Promise<WorkspaceTriggers> {
  const rows = await db
    .selectFrom('flows')
    .select(['id', 'startsOn'])
    .where('workspaceId', '=', workspaceId)
    .where('active', '=', 1)
    .orderBy('id')
    .execute();
  const triggers: WorkspaceTriggers = { newContactFlowIds: [], keywordFlows: [] };
  for (const { id, startsOn } of rows) {
    const trigger = JSON.parse(startsOn) as FlowTrigger;
    if (trigger.type === 'newContact') triggers.newContactFlowIds.push(id);
    if (trigger.type === 'keyword') triggers.keywordFlows.push({ id, matches: keywordTest(trigger.keywords) });
  }
  return triggers;
}

/** After a STOP, only a person restarts it. */
function mayRerun({ finishReason, subscribedAt }: SubscriptionRow, now: number): boolean {
  return finishReason !== null && finishReason !== 'stopped' && now - subscribedAt >= RERUN_AFTER_MS;
}

async function trigger(tx: Tx, flowId: string, contactId: string): Promise<void> {
  const earlier = await findSubscription(tx.db, contactId, flowId);
  if (earlier && !mayRerun(earlier, tx.now)) return;
  const flow = await findFlow(tx.db, tx.workspaceId, flowId);
  // The triggers in memory may be a moment behind.
  if (!flow?.active) return;
  if (earlier) await deleteSubscription(tx, earlier);
  await startSubscription(tx, flow, contactId);
}

/** Starts flows by themselves. Each node keeps the triggers in memory, so a message that fits none costs no query. */
export class Triggers {
  private readonly known = new Map<string, WorkspaceTriggers>();

  constructor(signals: Signals) {
    signals.on('flows', (workspaceId) => (workspaceId === null ? this.known.clear() : this.known.delete(workspaceId)));
  }

  async onNewContact(tx: Tx, contactId: string): Promise<void> {
    for (const flowId of (await this.of(tx)).newContactFlowIds) await trigger(tx, flowId, contactId);
  }

  async onText(tx: Tx, contactId: string, text: string, exceptFlowIds: string[]): Promise<void> {
    const { keywordFlows } = await this.of(tx);
    if (keywordFlows.length === 0) return;
    const folded = foldForSearch(text);
    for (const flow of keywordFlows)
      if (flow.matches(folded) && !exceptFlowIds.includes(flow.id)) await trigger(tx, flow.id, contactId);
  }

  private async of(tx: Tx): Promise<WorkspaceTriggers> {
    const triggers = this.known.get(tx.workspaceId) ?? (await loadTriggers(tx));
    this.known.set(tx.workspaceId, triggers);
    return triggers;
  }
}
