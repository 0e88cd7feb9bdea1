import type { HoldReason } from '@live-chat-crm/contract';
import { addTag } from '../contacts/tagging';
import { findTag } from '../contacts/tags';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { draftStep, takeBackCurrent } from './botMessages';
import { requireFlow, type Flow, type Step } from './flows';
import { findHold } from './holds';
import { AT_REST, storeMoves, type Move } from './moves';
import { isSending, placeBefore, remainingSteps, startOfWait, waitMs } from './progress';
import { loadRecipient, type Recipient } from './recipients';
import type { SubscriptionRow } from './rows';

type Stop = Partial<SubscriptionRow> & Pick<Move, 'send'>;

/** A pause ends by the clock, and a suspension when the runner next looks. The other holds end with an event. */
function holdUntilFree(tx: Tx, hold: HoldReason, step: Step, conversation: ConversationRow | undefined): Stop {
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
): Promise<Stop | null> {
  const hold = findHold(flow, step, conversation, tx.now);
  if (hold) return holdUntilFree(tx, hold, step, conversation);

  if (step.type === 'tag') {
    if (await findTag(tx.db, tx.workspaceId, step.tagId)) await addTag(tx, contact, step.tagId);
    return null;
  }
  const draft = conversation && (await draftStep(tx, subscription, step, contact, conversation));
  return draft ? { currentStepId: step.id, conversationId: conversation.id, send: [conversation, draft] } : null;
}

/**
 * Runs steps until one has to wait, is held, or has a message for the outbox. A send is over only once its message
 * has left, so the wait after it counts from then, and withdrawing the message is all that it takes to rewind.
 */
async function moveThrough(
  tx: Tx,
  flow: Flow,
  subscription: SubscriptionRow,
  steps: Step[],
  knownRecipient?: Recipient,
): Promise<Move> {
  const stopBefore = (stepsLeft: Step[], { send, ...changes }: Stop): Move => ({
    after: { ...subscription, ...AT_REST, ...placeBefore(stepsLeft, flow), ...changes },
    send,
  });
  let recipient = knownRecipient;
  let waitStartedAt = startOfWait(subscription, steps[0]) ?? tx.now;
  for (const [index, step] of steps.entries()) {
    let stop: Stop | null;
    if (step.type === 'wait') {
      const dueAt = waitStartedAt + waitMs(step);
      stop = dueAt > tx.now ? { currentStepId: step.id, waitStartedAt, dueAt } : null;
      waitStartedAt = dueAt;
    } else {
      recipient ??= await loadRecipient(tx.db, subscription);
      stop = await act(tx, flow, subscription, step, recipient);
      waitStartedAt = tx.now;
    }
    if (stop) return stopBefore(steps.slice(index), stop);
  }
  return stopBefore([], { finishReason: 'completed' });
}

export async function runSteps(
  tx: Tx,
  flow: Flow,
  subscription: SubscriptionRow,
  steps: Step[],
): Promise<SubscriptionRow> {
  const move = await moveThrough(tx, flow, subscription, steps);
  await storeMoves(tx, [move]);
  return move.after;
}

/** The move that brings a running subscription in line with the time, its flow and its conversation. */
export async function nextMove(
  tx: Tx,
  flow: Flow,
  subscription: SubscriptionRow,
  recipient?: Recipient,
): Promise<Move> {
  if (isSending(subscription) && !(await takeBackCurrent(tx, subscription)))
    return { after: { ...subscription, dueAt: null } };
  return moveThrough(tx, flow, subscription, remainingSteps(flow, subscription), recipient);
}

/** Makes the next move. Safe to call at any moment. */
export async function advance(tx: Tx, subscription: SubscriptionRow): Promise<void> {
  const flow = await requireFlow(tx.db, tx.workspaceId, subscription.flowId);
  await storeMoves(tx, [await nextMove(tx, flow, subscription)]);
}
