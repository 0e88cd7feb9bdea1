import { changeContact, requireContact } from '../../../contacts/contacts';
import type { Sender } from '../../../contacts/senderContact';
import type { ConversationRow } from '../../../db/tables';
import type { Tx } from '../../../db/tx';
import { changeConversation } from '../../../inbox/conversations';
import { addIds, findByIds } from '../../../inbox/identities';
import type { IdentityUpdate, MessageUpdate } from '../../inbound/updates';
import { readAddress, spellingsOf, toAddress, toHandles, toSender, type Handles } from './address';

// A user id stays with its person. A number does not: carriers give old ones to new people.

interface Match {
  /** The conversation of this very person. */
  own?: ConversationRow;
  /** The conversation of someone else, who had the number. */
  formerHolder?: ConversationRow;
}

async function match(tx: Tx, channelId: string, { userId, number }: Handles): Promise<Match> {
  const byUserId = userId ? (await findByIds(tx, channelId, [userId])).conversation : undefined;
  const byNumber = (await findByIds(tx, channelId, spellingsOf(number))).conversation;
  const isSomeoneElse = userId && byNumber && byNumber.id !== byUserId?.id && readAddress(byNumber.address).userId;
  return isSomeoneElse ? { own: byUserId, formerHolder: byNumber } : { own: byUserId ?? byNumber };
}

/** Afterwards nothing from the number reaches this conversation or its contact, and no reply goes to it. */
async function releaseNumber(tx: Tx, conversation: ConversationRow, number?: string, newPhone?: string): Promise<void> {
  const spellings = spellingsOf(number);
  if (spellings.length === 0) return;
  await tx.db
    .deleteFrom('identities')
    .where('channelId', '=', conversation.channelId)
    .where('externalId', 'in', spellings)
    .where('conversationId', '=', conversation.id)
    .execute();
  const current = readAddress(conversation.address);
  if (current.userId && spellings.includes(current.number ?? ''))
    await changeConversation(tx, conversation, { address: current.userId });
  const contact = await requireContact(tx.db, tx.workspaceId, conversation.contactId);
  if (spellings.includes(contact.phone?.slice(1) ?? ''))
    await changeContact(tx, contact, newPhone ? { phone: newPhone } : { phoneTrusted: 0 });
}

async function identifyWriter(tx: Tx, channelId: string, { customer, sentAt }: MessageUpdate): Promise<Sender> {
  const { userId, number } = readAddress(customer.address);
  const { own, formerHolder } = await match(tx, channelId, { userId, number });
  const current = own ? readAddress(own.address) : {};

  // Late deliveries, from before the person or the number moved on, change nothing.
  if (own && userId && current.userId && current.userId !== userId) return { ids: [userId], address: own.address };
  if (formerHolder && (sentAt ?? tx.now) < (formerHolder.lastInboundAt ?? 0))
    return toSender({ userId }, customer.name);

  if (formerHolder) await releaseNumber(tx, formerHolder, number);
  return { ...customer, address: toAddress({ userId: userId ?? current.userId, number }) };
}

async function followMove(tx: Tx, channelId: string, { customer, formerIds = [] }: IdentityUpdate): Promise<Sender> {
  const next = readAddress(customer.address);
  const former = toHandles(...formerIds);
  const { own: moving } = await match(tx, channelId, former);
  const { own: arrived, formerHolder } = await match(tx, channelId, next);
  const isKnownUser = next.userId && (await findByIds(tx, channelId, [next.userId])).conversation;
  // A stranger, a repeat, or someone whose new number has a conversation of its own by now.
  if (!moving || isKnownUser || (arrived && arrived.id !== moving.id)) return { ids: [], address: customer.address };

  if (formerHolder && formerHolder.id !== moving.id) await releaseNumber(tx, formerHolder, next.number);
  const oldNumber = former.number ?? readAddress(moving.address).number;
  if (!spellingsOf(next.number).includes(oldNumber ?? '')) await releaseNumber(tx, moving, oldNumber, customer.phone);
  await addIds(tx, moving, (await findByIds(tx, channelId, customer.ids)).unknownIds);
  return customer;
}

export function identifyCustomer(tx: Tx, channelId: string, update: MessageUpdate | IdentityUpdate): Promise<Sender> {
  return update.type === 'message' ? identifyWriter(tx, channelId, update) : followMove(tx, channelId, update);
}
