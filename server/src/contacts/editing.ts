import { CONTACT_CHANGED_NOTICE, type BodyOf, type ContactFields, type endpoints } from '@live-chat-crm/contract';
import { findRepeat } from '../db/repeats';
import { flag, type ContactRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import type { Services } from '../services';
import { changeContact, insertContact, withTags } from './contacts';

/** Only what differs counts as typed: a form that resends a visitor's number does not vouch for it. */
function typedColumns(
  { name, phone, email, customFields, ...texts }: Partial<ContactFields>,
  before: Partial<ContactRow> = { phone: null, email: null },
): Partial<ContactRow> {
  return {
    ...texts,
    ...(name !== undefined && name !== before.name && { name, nameSource: 'agent' }),
    ...(phone !== undefined &&
      phone !== before.phone && { phone, phoneTrusted: flag(phone !== null), phoneCleared: flag(phone === null) }),
    ...(email !== undefined && email !== before.email && { email, emailCleared: flag(email === null) }),
    ...(customFields && { customFields: JSON.stringify(customFields) }),
  };
}

export async function createContact(
  { hooks }: Services,
  tx: Tx,
  { id, ...fields }: BodyOf<typeof endpoints.createContact>,
): Promise<ContactRow> {
  const repeat = await findRepeat(tx, 'contacts', id);
  if (repeat) return repeat;
  const contact = await insertContact(tx, { ...typedColumns(fields), id, name: fields.name, nameSource: 'agent' });
  for (const hook of hooks) await hook.contactCreated?.(tx, contact);
  return contact;
}

/** Saves the fields given, unless the editor has not seen the latest save: they then get it, to save over or not. */
export async function saveContact(
  tx: Tx,
  before: ContactRow,
  { updatedAt, ...fields }: BodyOf<typeof endpoints.updateContact>,
): Promise<ContactRow> {
  if (Date.parse(updatedAt) !== before.updatedAt)
    throw new ApiError('contact_changed', CONTACT_CHANGED_NOTICE, {
      beside: { contact: await withTags(tx.db, before) },
    });
  return changeContact(tx, before, typedColumns(fields, before));
}
