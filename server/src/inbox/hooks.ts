import type { ContactRow, ConversationRow, MessageRow } from '../db/tables';
import type { Tx } from '../db/tx';

export interface Arrival {
  conversation: ConversationRow;
  message: MessageRow;
  isNewConversation: boolean;
  isNewContact: boolean;
  /** The customer had not written in this conversation before. */
  isFirstInbound: boolean;
}

/** How other subjects take part in the inbox's transactions, without the inbox knowing them. */
export interface InboxHooks {
  workspaceCreated?(tx: Tx): Promise<void>;
  /** An agent created a contact. One that a customer's message creates comes with `messageArrived`. */
  contactCreated?(tx: Tx, contact: ContactRow): Promise<void>;
  /** The source's conversations and tags are the target's by now. */
  contactsMerged?(tx: Tx, target: ContactRow, source: ContactRow): Promise<void>;
  /** Runs for every inbound message, so keep it cheap. */
  messageArrived?(tx: Tx, arrival: Arrival): Promise<void> | void;
  /** An agent opened a conversation in which the customer has not written yet. */
  conversationStarted?(tx: Tx, conversation: ConversationRow): Promise<void>;
  /** A pause began or was pushed forward. */
  automationPaused?(tx: Tx, conversation: ConversationRow): Promise<void>;
  automationResumed?(tx: Tx, conversation: ConversationRow): Promise<void>;
  /** Asked before each attempt at a bot message of which no part has left. True if the hook withdrew it. */
  withdrawIfHeld?(tx: Tx, message: MessageRow, conversation: ConversationRow): Promise<boolean>;
  /** A bot message left the outbox: it was sent, or failed for good. */
  botMessageLeft?(tx: Tx, message: MessageRow): Promise<void>;
}
