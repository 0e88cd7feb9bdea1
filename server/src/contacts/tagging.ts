import type { ContactRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { copyContactToConversations } from '../inbox/conversations';

/** Tags raise `revision` but not `updatedAt`, so they never spoil a teammate's save. */
async function recordChange(tx: Tx, contact: ContactRow, tagId: string, countChange: 1 | -1): Promise<void> {
  await tx.db
    .updateTable('tags')
    .set((tag) => ({ contactCount: tag('contactCount', '+', countChange) }))
    .where('id', '=', tagId)
    .execute();
  const revision = tx.emit('contact.updated', contact.id);
  await tx.db.updateTable('contacts').set({ revision }).where('id', '=', contact.id).execute();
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
