import type { FlowSubscription } from '@live-chat-crm/contract';
import type { Flag } from '../db/tables';

export interface FlowRow {
  id: string;
  workspaceId: string;
  name: string;
  description: string;
  active: Flag;
  /** JSON. */
  startsOn: string;
  stopOnReply: Flag;
  /** JSON. */
  steps: string;
  /** A flow numbers its steps as they are added, and never uses a number twice. */
  lastStepId: number;
}

/** One run of a flow for a contact. A restart is a new row. */
export interface SubscriptionRow {
  id: string;
  workspaceId: string;
  contactId: string;
  flowId: string;
  subscribedAt: number;
  /** Pinned at the first send. */
  conversationId: string | null;
  /** JSON: the ids of the steps still to finish. */
  stepsLeft: string;
  /** The flow's `lastStepId` when `stepsLeft` was written, so a step with a higher id was added since. */
  lastKnownStepId: number;
  /** The wait that is counting, or the send whose message is in the outbox. */
  currentStepId: string | null;
  waitStartedAt: number | null;
  /** Null when no time will move it on, only an event. */
  dueAt: number | null;
  finishReason: FlowSubscription['finishReason'];
}
