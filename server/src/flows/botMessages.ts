import { textLimitFor } from '@live-chat-crm/contract';
import { v5 } from 'uuid';
import type { ContactRow, ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { appendMessage, findMessage, withdrawMessage } from '../inbox/messages';
import type { OutboundDraft } from '../inbox/sending';
import type { SubscriptionRow } from './rows';
import { renderTemplate } from './template';

/** The same for every try at a step: a withdrawn message may have reached a gateway, which drops a repeated id. */
function messageIdOf(subscription: SubscriptionRow, stepId: string): string {
  return v5(stepId, subscription.id);
}

/** The step's message for the outbox. An empty one is left out, and one too long is shown as failed instead. */
export async function draftStep(
  tx: Tx,
  subscription: SubscriptionRow,
  step: { id: string; text: string },
  contact: ContactRow,
  conversation: ConversationRow,
): Promise<OutboundDraft | null> {
  const text = renderTemplate(step.text, contact);
  if (text === '') return null;

  const id = messageIdOf(subscription, step.id);
  const origin = { id, direction: 'bot', subscriptionId: subscription.id, stepId: step.id } as const;
  const limit = textLimitFor(conversation.channelType);
  if (text.length <= limit) return { ...origin, text };
  await appendMessage(tx, conversation, {
    ...origin,
    text: `${text.slice(0, limit - 1).toWellFormed()}…`,
    status: 'failed',
    failureReason: `Longer than the ${limit} characters that this channel takes. Retry sends it cut short`,
  });
  return null;
}

/** False if it has left or is leaving. */
export async function takeBack(tx: Tx, message: MessageRow): Promise<boolean> {
  if (!(await withdrawMessage(tx, message))) return false;
  // The message behind it may go now.
  tx.signal('outbox', message.channelId);
  return true;
}

/** Takes back the message of the send that is under way. False if there is none, or it is too late. */
export async function takeBackCurrent(tx: Tx, subscription: SubscriptionRow): Promise<boolean> {
  const { currentStepId } = subscription;
  const message = currentStepId && (await findMessage(tx.db, messageIdOf(subscription, currentStepId)));
  return message ? takeBack(tx, message) : false;
}
