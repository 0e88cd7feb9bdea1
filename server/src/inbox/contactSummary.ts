import { foldForSearch } from '@live-chat-crm/contract';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { ContactRow, ConversationRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';

type ContactSummary = Pick<ConversationRow, 'contactName' | 'contactPhone' | 'tagIds' | 'searchText'>;

/** How the `tagIds` column holds one id. */
function tagEntry(tagId: string): string {
  return `${tagId} `;
}

export function readTagIds(column: string): string[] {
  return column.split(' ').slice(0, -1);
}

const tagsOfContact = prepared((db, contactId: string) =>
  db.selectFrom('contactTags').select('tagId').where('contactId', '=', contactId).orderBy('tagId'),
);

/** What a conversation keeps of its contact, for its row in the inbox and for search. */
export async function summarizeContact(db: Db, contact: ContactRow): Promise<ContactSummary> {
  const tags = await tagsOfContact(db, contact.id);
  return {
    contactName: contact.name,
    contactPhone: contact.phone,
    tagIds: tags.map(({ tagId }) => tagEntry(tagId)).join(''),
    // A folded query holds no line break, so no match spans the two.
    searchText: `${foldForSearch(contact.name)}\n${contact.phone ?? ''}`,
  };
}

/** No event goes out for each conversation: phones apply the tag's own. */
export async function dropTagFromConversations({ db }: Tx, tagId: string, contactIds: string[]): Promise<void> {
  await db
    .updateTable('conversations')
    .set({ tagIds: sql`replace("tagIds", ${tagEntry(tagId)}, '')` })
    .where('contactId', 'in', contactIds)
    .execute();
}
