import { CONTACT_LIMITS, foldForSearch, LIMITS, type Contact } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import { newId } from '../db/ids';
import { insertRow, updateRow } from '../db/prepared';
import type { ContactRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { notFound } from '../http/apiError';
import { copyContactToConversations } from '../inbox/conversations';
import { recountFieldNames } from './fieldNames';

type ContactValues = Pick<ContactRow, 'name' | 'nameSource'> & Partial<ContactRow>;

/** Folding can multiply a text's length, and an entry in a PostgreSQL index holds only 2,700 bytes. */
function foldWithin(text: string | null, max: number): string {
  return foldForSearch(text ?? '')
    .slice(0, max)
    .toWellFormed();
}

function searchColumns({
  name,
  phone,
  email,
  company,
}: Pick<ContactRow, 'name' | 'phone' | 'email' | 'company'>): Pick<ContactRow, 'sortName' | 'searchText'> {
  const sortName = foldWithin(name, LIMITS.name);
  const details = [phone, foldWithin(email, LIMITS.email), foldWithin(company, CONTACT_LIMITS.company)];
  return { sortName, searchText: [sortName, ...details].join('\n') };
}

export function customFieldsOf(row: Pick<ContactRow, 'customFields'>): Record<string, string> {
  return JSON.parse(row.customFields) as Record<string, string>;
}

/** A contact that was merged away adds no field names to the workspace's. */
function fieldNamesOf(row: ContactRow): string[] {
  return row.mergedIntoId ? [] : Object.keys(customFieldsOf(row));
}

export function toContact(row: ContactRow, tagIds: string[]): Contact {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    name: row.name,
    email: row.email,
    phone: row.phone,
    company: row.company,
    notes: row.notes,
    customFields: customFieldsOf(row),
    tagIds,
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
    mergedIntoId: row.mergedIntoId,
    revision: row.revision,
  };
}

export async function tagIdsOf(db: Db, contactIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('contactTags')
    .select('tagId')
    .distinct()
    .where('contactId', 'in', contactIds)
    .orderBy('tagId')
    .execute();
  return rows.map((row) => row.tagId);
}

export async function withTags(db: Db, row: ContactRow): Promise<Contact> {
  return toContact(row, await tagIdsOf(db, [row.id]));
}

/** In the order of the ids. */
export async function loadContacts(db: Db, ids: string[]): Promise<Contact[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('contacts').selectAll().where('id', 'in', ids).execute();
  const links = await db
    .selectFrom('contactTags')
    .select(['contactId', 'tagId'])
    .where('contactId', 'in', ids)
    .orderBy('tagId')
    .execute();
  const tagIds = new Map<string, string[]>(ids.map((id) => [id, []]));
  for (const { contactId, tagId } of links) tagIds.get(contactId)?.push(tagId);
  return rows
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    .map((row) => toContact(row, tagIds.get(row.id) ?? []));
}

/** The row with this very id, even if it was merged away. */
export async function requireContactRow(db: Db, workspaceId: string, id: string): Promise<ContactRow> {
  const row = await db.selectFrom('contacts').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.workspaceId !== workspaceId) throw notFound('The contact');
  return row;
}

/** The contact that an id stands for today: after a merge, the one that took it in. */
export async function requireContact(db: Db, workspaceId: string, id: string): Promise<ContactRow> {
  const row = await requireContactRow(db, workspaceId, id);
  return row.mergedIntoId ? requireContact(db, workspaceId, row.mergedIntoId) : row;
}

export async function insertContact(tx: Tx, values: ContactValues): Promise<ContactRow> {
  const id = values.id ?? newId();
  const fields = {
    email: null,
    phone: null,
    phoneTrusted: 0,
    phoneCleared: 0,
    emailCleared: 0,
    company: null,
    notes: null,
    customFields: '{}',
    mergedIntoId: null,
    ...values,
  } as const;
  const row: ContactRow = {
    ...fields,
    ...searchColumns(fields),
    id,
    workspaceId: tx.workspaceId,
    createdAt: tx.now,
    updatedAt: tx.now,
    revision: tx.emit('contact.updated', id),
  };
  await insertRow(tx.db, 'contacts', row);
  await recountFieldNames(tx, [], fieldNamesOf(row));
  return row;
}

/** Changes a contact's own fields. `updatedAt` rises strictly, so that no two saves share one. */
export async function changeContact(tx: Tx, before: ContactRow, changes: Partial<ContactRow>): Promise<ContactRow> {
  const search = searchColumns({ ...before, ...changes });
  const columns = {
    ...changes,
    ...search,
    updatedAt: Math.max(tx.now, before.updatedAt + 1),
    revision: tx.emit('contact.updated', before.id),
  };
  await updateRow(tx.db, 'contacts', before.id, columns);
  const after = { ...before, ...columns };
  await recountFieldNames(tx, fieldNamesOf(before), fieldNamesOf(after));
  if (after.searchText !== before.searchText)
    await tx.db.updateTable('contactTags').set(search).where('contactId', '=', before.id).execute();
  if (after.name !== before.name || after.phone !== before.phone) await copyContactToConversations(tx, after);
  return after;
}
