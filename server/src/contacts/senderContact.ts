import {
  CHANNEL_NAMES,
  emailField,
  LIMITS,
  phoneSpellings,
  storableText,
  type ChannelType,
} from '@live-chat-crm/contract';
import { flag, type ContactRow, type ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { conversationsOfContact } from '../inbox/conversations';
import { changeContact, insertContact, requireContact } from './contacts';

/** A customer, as a channel describes them. */
export interface Sender {
  /** Every id by which the channel may know them, the surest first. */
  ids: string[];
  /** Where replies go. */
  address: string;
  name?: string;
  /** E.164. It links to a contact only on a channel that vouches for it. */
  phone?: string;
  /** Typed by the customer, so it never links to a contact. */
  email?: string;
}

function vouchesForPhones(type: ChannelType): boolean {
  return type === 'whatsapp' || type === 'sms';
}

function profileName({ name = '' }: Sender): string {
  return storableText(name.trim().slice(0, LIMITS.name)).trim();
}

function typedEmail({ email }: Sender): string | null {
  return email === undefined ? null : (emailField.safeParse(email).data ?? null);
}

/** The number of a contact that was merged away leads to the one that took it in. */
async function findOnlyOwner({ db, workspaceId }: Tx, phone: string): Promise<ContactRow | undefined> {
  const holders = await db
    .selectFrom('contacts')
    .select('id')
    .where('phone', 'in', phoneSpellings(phone))
    .where('workspaceId', '=', workspaceId)
    .where('phoneTrusted', '=', 1)
    .execute();
  let owner: ContactRow | undefined;
  for (const { id } of holders) {
    const contact = await requireContact(db, workspaceId, id);
    if (owner && owner.id !== contact.id) return undefined;
    owner = contact;
  }
  return owner;
}

/** The contact for an identity that its channel has not seen before. */
export async function contactForSender(
  tx: Tx,
  type: ChannelType,
  sender: Sender,
): Promise<{ contact: ContactRow; isNewContact: boolean }> {
  const phoneTrusted = sender.phone !== undefined && vouchesForPhones(type);
  const owner = phoneTrusted && sender.phone && (await findOnlyOwner(tx, sender.phone));
  const name = profileName(sender);
  if (owner) {
    const isNamedNow = name !== '' && owner.nameSource === 'placeholder';
    return {
      contact: isNamedNow ? await changeContact(tx, owner, { name, nameSource: 'provider' }) : owner,
      isNewContact: false,
    };
  }

  const placeholder =
    sender.phone ??
    `${type === 'webchat' ? 'Visitor' : `${CHANNEL_NAMES[type]} user`} ${storableText(sender.address.slice(-4))}`;
  const contact = await insertContact(tx, {
    name: name || placeholder,
    nameSource: name ? 'provider' : 'placeholder',
    email: typedEmail(sender),
    phone: sender.phone ?? null,
    phoneTrusted: flag(phoneTrusted),
  });
  return { contact, isNewContact: true };
}

/** A contact on several channels keeps its first name, or their profiles would take turns with every message. */
async function followsProfileName({ db }: Tx, contact: ContactRow): Promise<boolean> {
  if (contact.nameSource !== 'provider') return contact.nameSource === 'placeholder';
  return (await conversationsOfContact(db, contact.id)).length === 1;
}

/** Fills in what a known sender's contact lacks. What an agent typed or cleared stays. True if anything changed. */
export async function learnFromSender(tx: Tx, conversation: ConversationRow, sender: Sender): Promise<boolean> {
  const name = profileName(sender);
  const hasNewName = name !== '' && name !== conversation.contactName;
  const newPhone = conversation.contactPhone === null ? sender.phone : undefined;
  const email = typedEmail(sender);
  if (!hasNewName && !newPhone && !email) return false;

  const contact = await requireContact(tx.db, tx.workspaceId, conversation.contactId);
  const phoneTrusted = flag(vouchesForPhones(conversation.channelType));
  const changes: Partial<ContactRow> = {
    ...(hasNewName && (await followsProfileName(tx, contact)) && { name, nameSource: 'provider' }),
    ...(newPhone && !contact.phoneCleared && { phone: newPhone, phoneTrusted }),
    ...(email && contact.email === null && !contact.emailCleared && { email }),
  };
  if (Object.keys(changes).length === 0) return false;
  await changeContact(tx, contact, changes);
  return true;
}
