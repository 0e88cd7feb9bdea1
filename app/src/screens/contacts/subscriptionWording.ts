import type { FlowSubscription, HoldReason } from '@live-chat-crm/contract';
import moment from 'moment';

const HOLDS: Record<HoldReason, string> = {
  paused: 'Paused by an agent',
  windowClosed: 'Reply window shut: waits for the customer to write',
  noChannel: 'No channel yet: waits for a first conversation',
  optedOut: 'The customer has opted out',
  flowOff: 'This flow is switched off',
  suspended: 'Smart Flows are on hold until an admin resumes them',
};

const ENDINGS = {
  completed: 'Every step has run',
  replied: 'Stopped when the customer replied',
  stopped: 'The customer sent STOP',
};

/** "today 14:32", "tomorrow 10:00", "Friday 10:00", "3 Feb 10:00". */
function upcoming(time: string, now: number): string {
  const then = moment(time);
  return then.calendar(now, {
    sameDay: '[today] HH:mm',
    nextDay: '[tomorrow] HH:mm',
    nextWeek: 'dddd HH:mm',
    sameElse: then.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm',
  });
}

/** Where a subscription stands: "Step 2 of 4, tomorrow 10:00", or how it ended. */
export function progressText(subscription: FlowSubscription, now: number): string {
  const { state, stepNumber, stepCount, nextStepAt, finishReason } = subscription;
  if (state === 'finished') return ENDINGS[finishReason ?? 'completed'];
  const step = `Step ${stepNumber} of ${stepCount}`;
  if (nextStepAt && Date.parse(nextStepAt) > now) return `${step}, ${upcoming(nextStepAt, now)}`;
  return state === 'held' ? step : `${step}, due now`;
}

export function holdText({ state, holdReason }: FlowSubscription): string | null {
  if (state !== 'held') return null;
  return holdReason ? HOLDS[holdReason] : 'Held in a conversation that a teammate has';
}

/** The part of its steps that have run, from 0 to 1. */
export function shareDone({ finishReason, stepNumber, stepCount }: FlowSubscription): number {
  return finishReason === 'completed' || stepCount === 0 ? 1 : Math.min(1, (stepNumber - 1) / stepCount);
}
