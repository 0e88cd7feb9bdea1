import { SECOND } from '../clock';
import type { Flow, Step } from './flows';
import type { SubscriptionRow } from './rows';

type Place = Pick<SubscriptionRow, 'stepsLeft' | 'lastKnownStepId' | 'currentStepId'>;

export function owedStepIds({ stepsLeft }: Place): string[] {
  return JSON.parse(stepsLeft) as string[];
}

/**
 * What a subscriber has yet to get of today's flow, the step under way first. A step that they have had never
 * returns and one that they are owed never goes, wherever an edit moves it. A new one counts if it is ahead of them.
 */
export function remainingSteps({ steps }: Pick<Flow, 'steps'>, place: Place): Step[] {
  const owedIds = new Set(owedStepIds(place));
  const isNew = (step: Step): boolean => Number(step.id) > place.lastKnownStepId;
  const isOwed = (step: Step): boolean => owedIds.has(step.id) && step.id !== place.currentStepId;
  const lastReached = steps.findLastIndex((step) => !isNew(step) && !isOwed(step));
  const firstAhead = steps.findIndex((step, index) => isOwed(step) || index > lastReached);
  const ahead = firstAhead < 0 ? [] : steps.slice(firstAhead).filter((step) => isNew(step) || isOwed(step));
  return [...steps.filter((step) => step.id === place.currentStepId), ...ahead];
}

export function placeBefore(steps: Step[], { lastStepId }: Pick<Flow, 'lastStepId'>): Omit<Place, 'currentStepId'> {
  return { stepsLeft: JSON.stringify(steps.map((step) => step.id)), lastKnownStepId: lastStepId };
}

/** Whether a message of the subscription is in the outbox. */
export function isSending({ currentStepId, waitStartedAt }: SubscriptionRow): boolean {
  return currentStepId !== null && waitStartedAt === null;
}

/** When a step began if it is the wait that is counting. */
export function startOfWait(subscription: SubscriptionRow, step: Step | undefined): number | null {
  return step?.id === subscription.currentStepId ? subscription.waitStartedAt : null;
}

export function waitMs({ seconds }: { seconds: number }): number {
  return Math.round(seconds * SECOND);
}
