import { requireContact } from '../contacts/contacts';
import type { ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { conversationsOfContact } from '../inbox/conversations';
import type { Arrival, InboxHooks } from '../inbox/hooks';
import { asksToStop } from '../inbox/optOut';
import { advance, runSteps } from './advance';
import { takeBack } from './botMessages';
import { createFlow, ONBOARDING } from './editing';
import { toFlow, type Flow } from './flows';
import { findHold } from './holds';
import { isSending, remainingSteps } from './progress';
import type { SubscriptionRow } from './rows';
import { endSubscription, moveSubscriptions, releaseHeld, runningSubscriptions } from './subscriptions';
import type { Triggers } from './triggers';

/** A message written before the flow began is no reply to it, nor is a contact's very first. */
async function isReply({ db }: Tx, subscription: SubscriptionRow, arrival: Arrival): Promise<boolean> {
  if (arrival.message.createdAt < subscription.subscribedAt) return false;
  return !arrival.isNewConversation || (await conversationsOfContact(db, subscription.contactId)).length > 1;
}

/** Someone whom a teammate wrote to first, in the provider's own app, is new when they first write themselves. */
async function isNewCustomer({ db, workspaceId }: Tx, arrival: Arrival): Promise<boolean> {
  if (arrival.isNewContact || !arrival.isFirstInbound) return arrival.isNewContact;
  const contact = await requireContact(db, workspaceId, arrival.conversation.contactId);
  return contact.nameSource !== 'agent' && (await conversationsOfContact(db, contact.id)).length === 1;
}

async function followArrival(tx: Tx, triggers: Triggers, arrival: Arrival): Promise<void> {
  const { conversation, message, isNewContact } = arrival;
  const { contactId } = conversation;
  const running = isNewContact ? [] : await runningSubscriptions(tx.db, contactId);
  if (asksToStop(conversation, message.text)) {
    for (const subscription of running) await endSubscription(tx, subscription, 'stopped');
    return;
  }

  for (const subscription of running) {
    const awaitsEvent = subscription.active && subscription.dueAt === null && !isSending(subscription);
    if (subscription.stopOnReply && (await isReply(tx, subscription, arrival)))
      await endSubscription(tx, subscription, 'replied');
    else if (awaitsEvent) await advance(tx, subscription);
  }
  // A message can open the window for a step that is not due yet, which the Contact screen shows.
  if (running.length > 0) tx.emit('subscriptions.changed', contactId);

  if (conversation.optedOut) return;
  if (await isNewCustomer(tx, arrival)) await triggers.onNewContact(tx, contactId);
  await triggers.onText(
    tx,
    contactId,
    message.text,
    running.map((subscription) => subscription.flowId),
  );
}

/** Withdraws what is queued in the paused conversation, in the transaction of the agent's own message. */
async function holdForPause(tx: Tx, conversation: ConversationRow): Promise<void> {
  for (const subscription of await runningSubscriptions(tx.db, conversation.contactId))
    if ((subscription.conversationId ?? conversation.id) === conversation.id) await advance(tx, subscription);
}

/** Undefined if the subscription has ended since it queued the message. */
async function findSender(
  { db }: Tx,
  { subscriptionId, stepId }: MessageRow,
): Promise<{ subscription: SubscriptionRow; flow: Flow } | undefined> {
  const row = await db
    .selectFrom('flowSubscriptions')
    .innerJoin('flows', 'flows.id', 'flowId')
    .innerJoin('workspaces', 'workspaces.id', 'flows.workspaceId')
    .selectAll('flowSubscriptions')
    .select(['flows.name', 'description', 'active', 'startsOn', 'stopOnReply', 'steps', 'lastStepId', 'flowsSuspended'])
    .where('flowSubscriptions.id', '=', subscriptionId)
    .where('currentStepId', '=', stepId)
    .executeTakeFirst();
  return row && { subscription: row, flow: toFlow({ ...row, id: row.flowId }) };
}

async function withdrawIfHeld(tx: Tx, message: MessageRow, conversation: ConversationRow): Promise<boolean> {
  // A person has retried it.
  if (message.subscriptionId === null) return false;
  const sender = await findSender(tx, message);
  if (!sender) return takeBack(tx, message);

  const { subscription, flow } = sender;
  const step = flow.steps.find(({ id }) => id === message.stepId);
  const mayLeave = step && !findHold(flow, step, conversation, tx.now);
  if (mayLeave || !(await takeBack(tx, message))) return false;
  await runSteps(tx, flow, subscription, remainingSteps(flow, subscription));
  return true;
}

/** A failed message is passed too: it stays in the thread with its Retry, and the flow never sends it again. */
async function passSend(tx: Tx, message: MessageRow): Promise<void> {
  const sender = await findSender(tx, message);
  if (!sender) return;
  const { subscription, flow } = sender;
  const later = remainingSteps(flow, subscription).filter(({ id }) => id !== message.stepId);
  await runSteps(tx, flow, subscription, later);
}

export function flowHooks(triggers: Triggers): InboxHooks {
  return {
    workspaceCreated: async (tx) => void (await createFlow(tx, ONBOARDING)),
    contactCreated: (tx, contact) => triggers.onNewContact(tx, contact.id),
    contactsMerged: (tx, target, source) => moveSubscriptions(tx, source.id, target.id),
    messageArrived: (tx, arrival) => followArrival(tx, triggers, arrival),
    conversationStarted: (tx, conversation) => releaseHeld(tx, conversation.contactId),
    automationPaused: holdForPause,
    automationResumed: (tx, conversation) => releaseHeld(tx, conversation.contactId),
    withdrawIfHeld,
    botMessageLeft: passSend,
  };
}
