import type { HoldReason } from '@live-chat-crm/contract';
import { addTag } from '../contacts/tagging';
import { findTag } from '../contacts/tags';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { queueStep, takeBackCurrent } from './botMessages';
import { requireFlow, type Flow, type Step } from './flows';
import { findHold } from './holds';
import { isSending, placeBefore, remainingSteps, startOfWait, waitMs } from './progress';
import { loadRecipient, type Recipient } from './recipients';
import type { SubscriptionRow } from './rows';

type Changes = Partial<SubscriptionRow>;

export const AT_REST = { currentStepId: null, waitStartedAt: null, dueAt: null } as const;

export async function changeSubscription(tx: Tx, before: SubscriptionRow, changes: Changes): Promise<SubscriptionRow> {
  const after = { ...before, ...changes };
  await tx.db.updateTable('flowSubscriptions').set(changes).where('id', '=', before.id).execute();
  tx.emit('subscriptions.changed', after.contactId);
  if (after.dueAt !== null) tx.signal('flowSteps', tx.workspaceId);
  return after;
}

/** A pause ends by the clock, and a suspension when the runner next looks. The other holds end with an event. */
function holdUntilFree(tx: Tx, hold: HoldReason, step: Step, conversation: ConversationRow | undefined): Changes {
  if (hold === 'suspended') return { dueAt: tx.now };
  if (hold !== 'paused' || !conversation) return {};
  // Pinned now, or a message on another channel would take the send round the pause.
  return {
    dueAt: conversation.automationPausedUntil,
    ...(step.type === 'send' && { conversationId: conversation.id }),
  };
}

/** Runs a send or a tag step. Returns where the subscription stops, or null if it may go on. */
async function act(
  tx: Tx,
  flow: Flow,
  subscription: SubscriptionRow,
  step: Exclude<Step, { type: 'wait' }>,
  { contact, conversation }: Recipient,
): Promise<Changes | null> {
  const hold = findHold(flow, step, conversation, tx.now);
  if (hold) return holdUntilFree(tx, hold, step, conversation);

  if (step.type === 'tag') {
    if (await findTag(tx.db, tx.workspaceId, step.tagId)) await addTag(tx, contact, step.tagId);
    return null;
  }
  const isQueued = conversation && (await queueStep(tx, subscription, step, contact, conversation));
  return isQueued ? { currentStepId: step.id, conversationId: conversation.id } : null;
}

/**
 * Runs steps until one has to wait, is held, or has put a message in the outbox. A send is over only once its message
 * has left, so the wait after it counts from then, and withdrawing the message is all that it takes to rewind.
 */
export async function runSteps(
  tx: Tx,
  flow: Flow,
  subscription: SubscriptionRow,
  steps: Step[],
  knownRecipient?: Recipient,
): Promise<SubscriptionRow> {
  let recipient = knownRecipient;
  let waitStartedAt = startOfWait(subscription, steps[0]) ?? tx.now;
  for (const [index, step] of steps.entries()) {
    let stop: Changes | null;
    if (step.type === 'wait') {
      const dueAt = waitStartedAt + waitMs(step);
      stop = dueAt > tx.now ? { currentStepId: step.id, waitStartedAt, dueAt } : null;
      waitStartedAt = dueAt;
    } else {
      recipient ??= await loadRecipient(tx.db, subscription);
      stop = await act(tx, flow, subscription, step, recipient);
      waitStartedAt = tx.now;
    }
    if (stop)
      return changeSubscription(tx, subscription, { ...AT_REST, ...placeBefore(steps.slice(index), flow), ...stop });
  }
  return changeSubscription(tx, subscription, { ...AT_REST, ...placeBefore([], flow), finishReason: 'completed' });
}

/** Brings a running subscription in line with the time, its flow and its conversation. Safe to call at any moment. */
export async function advance(
  tx: Tx,
  subscription: SubscriptionRow,
  known?: { flow: Flow; recipient: Recipient },
): Promise<SubscriptionRow> {
  if (isSending(subscription) && !(await takeBackCurrent(tx, subscription)))
    return changeSubscription(tx, subscription, { dueAt: null });
  const flow = known?.flow ?? (await requireFlow(tx.db, tx.workspaceId, subscription.flowId));
  return runSteps(tx, flow, subscription, remainingSteps(flow, subscription), known?.recipient);
}
