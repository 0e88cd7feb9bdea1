import { foldForSearch, type Contact } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import { newId } from '../db/ids';
import type { ContactRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { notFound } from '../http/apiError';
import { copyContactToConversations } from '../inbox/conversations';

type ContactValues = Pick<ContactRow, 'name' | 'nameSource'> & Partial<ContactRow>;

function searchColumns({
  name,
  phone,
  email,
  company,
}: Pick<ContactRow, 'name' | 'phone' | 'email' | 'company'>): Pick<ContactRow, 'sortName' | 'searchText'> {
  return {
    sortName: foldForSearch(name),
    searchText: [name, phone, email, company].map((text) => foldForSearch(text ?? '')).join('\n'),
  };
}

export async function toContacts(db: Db, rows: ContactRow[]): Promise<Contact[]> {
  if (rows.length === 0) return [];
  const tags = await db
    .selectFrom('contactTags')
    .selectAll()
    .where(
      'contactId',
      'in',
      rows.map((row) => row.id),
    )
    .orderBy('tagId')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    workspaceId: row.workspaceId,
    name: row.name,
    email: row.email,
    phone: row.phone,
    company: row.company,
    notes: row.notes,
    customFields: JSON.parse(row.customFields) as Record<string, string>,
    tagIds: tags.filter((tag) => tag.contactId === row.id).map((tag) => tag.tagId),
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
    mergedIntoId: row.mergedIntoId,
    revision: row.revision,
  }));
}

export async function requireContact(db: Db, workspaceId: string, id: string): Promise<ContactRow> {
  const row = await db.selectFrom('contacts').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.workspaceId !== workspaceId) throw notFound('The contact');
  return row;
}

export async function insertContact(tx: Tx, values: ContactValues): Promise<ContactRow> {
  const id = newId();
  const fields = {
    email: null,
    phone: null,
    phoneTrusted: 0 as const,
    company: null,
    notes: null,
    customFields: '{}',
    mergedIntoId: null,
    ...values,
  };
  const row: ContactRow = {
    ...fields,
    ...searchColumns(fields),
    id,
    workspaceId: tx.workspaceId,
    createdAt: tx.now,
    updatedAt: tx.now,
    revision: tx.emit('contact.updated', id),
  };
  await tx.db.insertInto('contacts').values(row).execute();
  return row;
}

/** Changes a contact's own fields. `updatedAt` rises strictly, so that no two saves share one. */
export async function changeContact(tx: Tx, before: ContactRow, changes: Partial<ContactRow>): Promise<ContactRow> {
  const columns = {
    ...changes,
    ...searchColumns({ ...before, ...changes }),
    updatedAt: Math.max(tx.now, before.updatedAt + 1),
    revision: tx.emit('contact.updated', before.id),
  };
  await tx.db.updateTable('contacts').set(columns).where('id', '=', before.id).execute();
  const after = { ...before, ...columns };
  await copyContactToConversations(tx, after);
  return after;
}
