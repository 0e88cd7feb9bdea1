import { canSee, type FlowSubscription, type HoldReason, type Viewer } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import type { ConversationRow, Db } from '../db/tables';
import { requireFlow, type Flow, type Step } from './flows';
import { findHold } from './holds';
import { remainingSteps, startOfWait, waitMs } from './progress';
import { loadRecipient } from './recipients';
import type { SubscriptionRow } from './rows';

type Outlook = Pick<FlowSubscription, 'state' | 'stepNumber' | 'nextStepAt' | 'holdReason'>;

const CONVERSATION_HOLDS: HoldReason[] = ['paused', 'windowClosed', 'optedOut'];

/** The next step that does something, or else the last wait, and when the waits up to it end. */
function findNext(flow: Flow, subscription: SubscriptionRow, now: number): { step?: Step; at: number } {
  const steps = remainingSteps(flow, subscription);
  let at = startOfWait(subscription, steps[0]) ?? now;
  for (const step of steps) {
    if (step.type !== 'wait') return { step, at };
    at += waitMs(step);
  }
  return { step: steps.at(-1), at };
}

/** A pause that ends before the step is due does not hold it, and a window that is open now may stay so. */
function expectedHold(
  flow: Flow,
  step: Step,
  conversation: ConversationRow | undefined,
  times: { now: number; due: number },
): HoldReason | null {
  const whenDue = findHold(flow, step, conversation, times.due);
  if (whenDue !== 'windowClosed') return whenDue;
  return findHold(flow, step, conversation && { ...conversation, automationPausedUntil: null }, times.now);
}

function outlookOf(
  flow: Flow,
  subscription: SubscriptionRow,
  conversation: ConversationRow | undefined,
  now: number,
): Outlook {
  const { step, at } = findNext(flow, subscription, now);
  const stepCount = flow.steps.length;
  const stepNumber = step && subscription.finishReason !== 'completed' ? flow.steps.indexOf(step) + 1 : stepCount;
  if (subscription.finishReason) return { state: 'finished', stepNumber, nextStepAt: null, holdReason: null };

  const due = Math.max(at, now);
  const holdReason = step ? expectedHold(flow, step, conversation, { now, due }) : null;
  if (!holdReason) return { state: 'running', stepNumber, nextStepAt: isoTime(due), holdReason };
  const freeAt = holdReason === 'paused' ? (conversation?.automationPausedUntil ?? null) : null;
  return { state: 'held', stepNumber, nextStepAt: isoTime(freeAt), holdReason };
}

/** What the subscription will do next. Of a conversation out of their sight, a viewer learns only that it is held. */
export async function describeSubscription(
  db: Db,
  viewer: Viewer,
  subscription: SubscriptionRow,
  now: number,
): Promise<FlowSubscription> {
  const flow = await requireFlow(db, subscription.workspaceId, subscription.flowId);
  const { conversation } = await loadRecipient(db, subscription);
  const outlook = outlookOf(flow, subscription, conversation, now);
  const isInSight = conversation !== undefined && canSee(viewer, conversation.assigneeId);
  const hidesHold = !isInSight && CONVERSATION_HOLDS.some((reason) => reason === outlook.holdReason);
  return {
    id: subscription.id,
    contactId: subscription.contactId,
    flowId: flow.id,
    flowName: flow.name,
    subscribedAt: isoTime(subscription.subscribedAt),
    channelType: isInSight && subscription.conversationId ? conversation.channelType : null,
    stepCount: flow.steps.length,
    finishReason: subscription.finishReason,
    ...outlook,
    ...(hidesHold && { holdReason: null, nextStepAt: null }),
  };
}
