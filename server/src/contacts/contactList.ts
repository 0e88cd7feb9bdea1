import { searchTerms, type Contact, type endpoints, type Page, type QueryOf } from '@live-chat-crm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, textCursor, toPage } from '../db/paging';
import type { Db } from '../db/tables';
import { containsAny } from '../db/textSearch';
import { loadContacts } from './contacts';
import { findTag } from './tags';

const nameCursor = z.tuple([textCursor, textCursor]);

/** Finds the page in one index, which holds all that the filters need, and only then reads its contacts. */
export async function listContacts(
  db: Db,
  workspaceId: string,
  { q = '', tagId, cursor, limit }: QueryOf<typeof endpoints.listContacts>,
): Promise<Page<Contact>> {
  if (tagId && !(await findTag(db, workspaceId, tagId))) return { items: [], nextCursor: null };
  const listed = tagId
    ? db.selectFrom('contactTags').select(['contactId as id', 'sortName', 'searchText']).where('tagId', '=', tagId)
    : db
        .selectFrom('contacts')
        .select(['id', 'sortName', 'searchText'])
        .where('workspaceId', '=', workspaceId)
        .where('mergedIntoId', 'is', null);

  let matching = db
    .selectFrom(listed.as('listed'))
    .select(['sortName', 'id'])
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1);
  const terms = searchTerms(q);
  if (terms.length > 0) matching = matching.where(containsAny('searchText', terms));
  const last = readCursor(cursor, nameCursor);
  if (last) matching = matching.where(sql<boolean>`("sortName", id) > (${sql.join(last)})`);

  const page = toPage(
    await matching.execute(),
    limit,
    (row) => [row.sortName, row.id],
    (row) => row.id,
  );
  return { ...page, items: await loadContacts(db, page.items) };
}
