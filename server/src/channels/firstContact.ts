import { canSee, phoneSpellings } from '@live-chat-crm/contract';
import type { Sender } from '../contacts/senderContact';
import type { ContactRow, ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, invalid } from '../http/apiError';
import { conversationsOfContact, type Member } from '../inbox/conversations';
import { findByIds, openConversation } from '../inbox/identities';
import { assign } from '../inbox/triage';
import type { Services } from '../services';
import type { Link } from './transport';

/** An SMS customer's ids: the number with and without its plus, in each spelling, since providers differ. */
export function phoneIdentity(e164: string): Pick<Sender, 'ids' | 'address'> {
  return { ids: phoneSpellings(e164).flatMap((spelling) => [spelling, spelling.slice(1)]), address: e164 };
}

/** Only SMS lets a business write first. */
export function linksThatReach({ channels }: Services, contact: ContactRow): Link[] {
  if (!contact.phone) return [];
  return channels.all.flatMap(({ link }) =>
    link?.workspaceId === contact.workspaceId && link.type === 'sms' ? [link] : [],
  );
}

/** The contact's conversation on a channel, opened for the agent if there is none yet. */
export async function startConversation(
  services: Services,
  tx: Tx,
  agent: Member,
  contact: ContactRow,
  channelId: string,
): Promise<ConversationRow> {
  const link = linksThatReach(services, contact).find(({ id }) => id === channelId);
  const identity = link && contact.phone ? phoneIdentity(contact.phone) : null;
  const onChannel = (await conversationsOfContact(tx.db, contact.id)).filter(
    (conversation) => conversation.channelId === channelId,
  );
  const existing = identity ? (await findByIds(tx, channelId, identity.ids)).conversation : onChannel[0];

  if (existing && existing.contactId !== contact.id)
    throw new ApiError('conflict', 'This number already has a conversation, under another contact');
  if (existing && !canSee(agent, existing.assigneeId))
    throw new ApiError('conflict', 'A teammate has this conversation');
  if (existing) return existing;
  if (!link || !identity) throw invalid('channelId', 'This channel cannot reach the contact until they write first');

  const conversation = await assign(tx, await openConversation(tx, link, contact, identity), agent, agent);
  for (const hook of services.hooks) await hook.conversationStarted?.(tx, conversation);
  return conversation;
}
