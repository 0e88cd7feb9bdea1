import { isDeepStrictEqual } from 'node:util';
import type { BodyOf, endpoints, FlowStep, SmartFlow } from '@live-chat-crm/contract';
import { HOUR, SECOND } from '../clock';
import { findTag } from '../contacts/tags';
import { newId } from '../db/ids';
import { findRepeat } from '../db/repeats';
import { requireRoom } from '../db/requireRoom';
import { flag } from '../db/tables';
import type { Tx } from '../db/tx';
import { invalid } from '../http/apiError';
import { toSmartFlow, type Flow } from './flows';
import type { FlowRow } from './rows';
import { identifySteps } from './stepIds';

type NewFlow = BodyOf<typeof endpoints.createFlow>;
type FlowChanges = BodyOf<typeof endpoints.updateFlow>;
type EditableFlow = Omit<Flow, 'suspended'>;

const MOST_FLOWS = 500;

export const ONBOARDING: NewFlow = {
  name: 'Onboarding',
  description: 'Welcomes a new customer, and checks in 20 hours later.',
  steps: [
    { type: 'send', text: 'Hi {{name|there}}, welcome! Write to us here whenever you have a question.' },
    // Within a day, since WhatsApp lets a bot write only for 24 hours after the customer did.
    { type: 'wait', seconds: (20 * HOUR) / SECOND },
    { type: 'send', text: 'Hi {{name|there}}, how is it going so far? We are happy to help.' },
  ],
};

/** A tag that was deleted after it was put in the flow may stay there, so that it blocks no other edit. */
async function requireKnownTags({ db, workspaceId }: Tx, before: FlowStep[], steps: FlowStep[]): Promise<void> {
  for (const [index, step] of steps.entries()) {
    if (step.type !== 'tag' || before.some((old) => old.type === 'tag' && old.tagId === step.tagId)) continue;
    if (!(await findTag(db, workspaceId, step.tagId))) throw invalid(`steps.${index}.tagId`, 'Choose an existing tag');
  }
}

async function prepareSave(tx: Tx, before: EditableFlow, changes: FlowChanges): Promise<FlowRow> {
  const flow = { ...before, ...changes };
  await requireKnownTags(tx, before.steps, flow.steps);
  const { steps, lastStepId } = identifySteps(before, flow.steps);
  tx.emit('flow.updated', flow.id);
  tx.signal('flows', tx.workspaceId);
  return {
    id: flow.id,
    workspaceId: flow.workspaceId,
    name: flow.name,
    description: flow.description,
    active: flag(flow.active),
    startsOn: JSON.stringify(flow.trigger),
    stopOnReply: flag(flow.stopOnReply),
    steps: JSON.stringify(steps),
    lastStepId,
  };
}

export async function createFlow(tx: Tx, { id, ...fields }: NewFlow): Promise<SmartFlow> {
  const repeat = await findRepeat(tx, 'flows', id);
  if (repeat) return toSmartFlow(repeat);
  await requireRoom(tx.db.selectFrom('flows').where('workspaceId', '=', tx.workspaceId), MOST_FLOWS, 'flows');
  const blank: EditableFlow = {
    id: id ?? newId(),
    workspaceId: tx.workspaceId,
    name: fields.name,
    description: '',
    active: true,
    trigger: { type: 'manual' },
    stopOnReply: false,
    steps: [],
    lastStepId: 0,
  };
  const row = await prepareSave(tx, blank, fields);
  await tx.db.insertInto('flows').values(row).execute();
  return toSmartFlow(row);
}

/** Subscribers are only marked as due here: the runner fits each to the new steps, a few at a time. */
export async function changeFlow(tx: Tx, before: Flow, changes: FlowChanges): Promise<SmartFlow> {
  const row = await prepareSave(tx, before, changes);
  await tx.db.updateTable('flows').set(row).where('id', '=', row.id).execute();
  const after = toSmartFlow(row);
  if (after.active !== before.active || !isDeepStrictEqual(after.steps, before.steps)) {
    await tx.db
      .updateTable('flowSubscriptions')
      .set({ dueAt: tx.now })
      .where('flowId', '=', row.id)
      .where('finishReason', 'is', null)
      .execute();
    tx.signal('flowSteps', tx.workspaceId);
  }
  return after;
}
