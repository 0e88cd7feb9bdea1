import type { Sender } from '../contacts/senderContact';
import { contactForSender, learnFromSender } from '../contacts/senderContact';
import { insertRow, preparedFirst } from '../db/prepared';
import type { ContactRow, ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { changeConversation, createConversation, readConversation, type InboxChannel } from './conversations';
import { smsConversationsAt } from './optOut';

export interface Placement {
  conversation: ConversationRow;
  isNewConversation: boolean;
  isNewContact: boolean;
}

const findByIdentity = preparedFirst((db, channelId: string, externalId: string) =>
  db
    .selectFrom('identities')
    .innerJoin('conversations', 'conversations.id', 'identities.conversationId')
    .selectAll('conversations')
    .where('identities.channelId', '=', channelId)
    .where('externalId', '=', externalId),
);

/** The conversation of the first of the ids that is known, and the ids that are not. */
export async function findByIds(
  { db }: Tx,
  channelId: string,
  ids: string[],
): Promise<{ conversation?: ConversationRow; unknownIds: string[] }> {
  const unknownIds: string[] = [];
  let conversation: ConversationRow | undefined;
  for (const externalId of new Set(ids)) {
    const found = await findByIdentity(db, channelId, externalId);
    if (!found) unknownIds.push(externalId);
    conversation ??= found;
  }
  return { conversation, unknownIds };
}

export async function addIds({ db }: Tx, { id, channelId }: ConversationRow, ids: string[]): Promise<void> {
  for (const externalId of ids) await insertRow(db, 'identities', { channelId, externalId, conversationId: id });
}

/** For ids that the channel does not know yet. A number that opted out on another line stays opted out. */
export async function openConversation(
  tx: Tx,
  channel: InboxChannel,
  contact: ContactRow,
  { ids, address }: Pick<Sender, 'ids' | 'address'>,
): Promise<ConversationRow> {
  const conversation = await createConversation(tx, channel, contact, address);
  await addIds(tx, conversation, [...new Set(ids)]);
  const optedOut =
    channel.type === 'sms' && (await smsConversationsAt(tx, contact.id, address)).some((line) => line.optedOut);
  return optedOut ? changeConversation(tx, conversation, { optedOut: 1 }) : conversation;
}

/** Finds or creates a sender's contact and conversation, and keeps the ids, address and profile that they came with. */
export async function placeSender(tx: Tx, channel: InboxChannel, sender: Sender): Promise<Placement> {
  const known = await findByIds(tx, channel.id, sender.ids);
  if (!known.conversation) {
    const { contact, isNewContact } = await contactForSender(tx, channel.type, sender);
    return {
      conversation: await openConversation(tx, channel, contact, sender),
      isNewConversation: true,
      isNewContact,
    };
  }

  let { conversation } = known;
  await addIds(tx, conversation, known.unknownIds);
  if (conversation.address !== sender.address)
    conversation = await changeConversation(tx, conversation, { address: sender.address });
  if (await learnFromSender(tx, conversation, sender)) conversation = await readConversation(tx.db, conversation.id);
  return { conversation, isNewConversation: false, isNewContact: false };
}
