import { prepared, updateRow } from '../db/prepared';
import type { ContactRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { dropTagFromConversations } from '../inbox/contactSummary';
import { copyContactToConversations } from '../inbox/conversations';

const changeCount = prepared((db, tagId: string, by: number) =>
  db
    .updateTable('tags')
    .set((tag) => ({ contactCount: tag('contactCount', '+', by) }))
    .where('id', '=', tagId),
);

/** Tags raise `revision` but not `updatedAt`, so they never spoil a teammate's save. */
async function recordChange(tx: Tx, contact: ContactRow, tagId: string, countChange: 1 | -1): Promise<void> {
  await changeCount(tx.db, tagId, countChange);
  await updateRow(tx.db, 'contacts', contact.id, { revision: tx.emit('contact.updated', contact.id) });
  await copyContactToConversations(tx, contact);
}

/** False if the contact has the tag already. */
export async function addTag(tx: Tx, contact: ContactRow, tagId: string): Promise<boolean> {
  const added = await tx.db
    .insertInto('contactTags')
    .values({ contactId: contact.id, tagId, sortName: contact.sortName, searchText: contact.searchText })
    .onConflict((conflict) => conflict.doNothing())
    .returning('tagId')
    .executeTakeFirst();
  if (added) await recordChange(tx, contact, tagId, 1);
  return added !== undefined;
}

export async function removeTag(tx: Tx, contact: ContactRow, tagId: string): Promise<void> {
  const removed = await tx.db
    .deleteFrom('contactTags')
    .where('contactId', '=', contact.id)
    .where('tagId', '=', tagId)
    .returning('tagId')
    .executeTakeFirst();
  if (removed) await recordChange(tx, contact, tagId, -1);
}

/** Takes a tag that is being deleted off up to `limit` contacts, with no event for each. Returns how many. */
export async function stripTag(tx: Tx, tagId: string, limit: number): Promise<number> {
  const links = await tx.db
    .selectFrom('contactTags')
    .select('contactId')
    .where('tagId', '=', tagId)
    .orderBy('sortName')
    .limit(limit)
    .execute();
  const contactIds = links.map(({ contactId }) => contactId);
  if (contactIds.length === 0) return 0;
  await dropTagFromConversations(tx, tagId, contactIds);
  await tx.db.deleteFrom('contactTags').where('tagId', '=', tagId).where('contactId', 'in', contactIds).execute();
  await changeCount(tx.db, tagId, -contactIds.length);
  return contactIds.length;
}
