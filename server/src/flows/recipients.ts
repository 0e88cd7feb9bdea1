import type { ContactRow, ConversationRow, Db } from '../db/tables';
import type { SubscriptionRow } from './rows';

export interface Recipient {
  contact: ContactRow;
  /** The one that the subscription is pinned to or, before its first send, the contact's most recently active. */
  conversation: ConversationRow | undefined;
}

/** Two queries, for one or more subscriptions. */
export async function loadRecipients(
  db: Db,
  subscriptions: SubscriptionRow[],
): Promise<(subscription: SubscriptionRow) => Recipient> {
  const ids = subscriptions.map(({ contactId }) => contactId);
  const contacts = await db.selectFrom('contacts').selectAll().where('id', 'in', ids).execute();
  const conversations = await db
    .selectFrom('conversations')
    .selectAll()
    .where('contactId', 'in', ids)
    .orderBy('activitySeq', 'desc')
    .execute();

  return ({ contactId, conversationId }) => {
    const contact = contacts.find(({ id }) => id === contactId);
    if (!contact) throw new Error(`Contact ${contactId} was not loaded`);
    const conversation = conversations.find((row) =>
      conversationId ? row.id === conversationId : row.contactId === contactId,
    );
    return { contact, conversation };
  };
}

export async function loadRecipient(db: Db, subscription: SubscriptionRow): Promise<Recipient> {
  return (await loadRecipients(db, [subscription]))(subscription);
}
