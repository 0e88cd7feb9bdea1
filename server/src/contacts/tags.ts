import {
  TAG_COLORS,
  tagKey,
  type BodyOf,
  type CountedTag,
  type endpoints,
  type Page,
  type PageQuery,
  type Tag,
} from '@live-chat-crm/contract';
import type { Database } from '../db/database';
import { newId } from '../db/ids';
import { readCursor, textCursor, toPage } from '../db/paging';
import { requireRoom } from '../db/requireRoom';
import type { Db, TagRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, notFound } from '../http/apiError';
import { stripTag } from './tagging';

type TagFields = BodyOf<typeof endpoints.createTag>;

const MOST_TAGS = 2000;
const CONTACTS_PER_WRITE = 250;
/** Normalising can multiply a name's length, and a key has to fit in a cursor. */
const LONGEST_KEY = 120;

export function toTag({ id, workspaceId, name, color }: TagRow): Tag {
  return { id, workspaceId, name, color };
}

export async function findTag(db: Db, workspaceId: string, id: string): Promise<TagRow | undefined> {
  const row = await db.selectFrom('tags').selectAll().where('id', '=', id).executeTakeFirst();
  return row?.workspaceId === workspaceId ? row : undefined;
}

export async function requireTag({ db, workspaceId }: Tx, id: string): Promise<TagRow> {
  const tag = await findTag(db, workspaceId, id);
  if (!tag) throw notFound('The tag');
  return tag;
}

export async function listTags(db: Db, workspaceId: string, { cursor, limit }: PageQuery): Promise<Page<CountedTag>> {
  const rows = await db
    .selectFrom('tags')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('nameKey', '>', readCursor(cursor, textCursor) ?? '')
    .orderBy('nameKey')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => row.nameKey,
    (row) => ({ ...toTag(row), contactCount: row.contactCount }),
  );
}

/** The refusal carries the tag that has the name, so that whoever lost a race can use it. */
async function claimName(tx: Tx, id: string, name: string): Promise<Pick<TagRow, 'name' | 'nameKey'>> {
  const nameKey = tagKey(name).slice(0, LONGEST_KEY).toWellFormed();
  const holder = await tx.db
    .selectFrom('tags')
    .selectAll()
    .where('workspaceId', '=', tx.workspaceId)
    .where('nameKey', '=', nameKey)
    .executeTakeFirst();
  if (!holder || holder.id === id) return { name, nameKey };
  const message = `There is already a tag "${holder.name}"`;
  throw new ApiError('conflict', message, { fields: { name: message }, beside: { tag: toTag(holder) } });
}

export async function createTag(tx: Tx, { name, color }: TagFields): Promise<TagRow> {
  const id = newId();
  const naming = await claimName(tx, id, name);
  const count = await requireRoom(
    tx.db.selectFrom('tags').where('workspaceId', '=', tx.workspaceId),
    MOST_TAGS,
    'tags',
  );

  const nextColor = TAG_COLORS[count % TAG_COLORS.length] ?? TAG_COLORS[0];
  const row: TagRow = { id, workspaceId: tx.workspaceId, ...naming, color: color ?? nextColor, contactCount: 0 };
  await tx.db.insertInto('tags').values(row).execute();
  tx.emit('tag.updated', id);
  return row;
}

export async function changeTag(tx: Tx, before: TagRow, { name, color }: Partial<TagFields>): Promise<TagRow> {
  const changes = { ...(await claimName(tx, before.id, name ?? before.name)), color: color ?? before.color };
  await tx.db.updateTable('tags').set(changes).where('id', '=', before.id).execute();
  tx.emit('tag.updated', before.id);
  return { ...before, ...changes };
}

/** True once the tag is gone. One event stands for all of its contacts, however many they are. */
async function deleteSome(tx: Tx, id: string): Promise<boolean> {
  await requireTag(tx, id);
  if ((await stripTag(tx, id, CONTACTS_PER_WRITE)) === CONTACTS_PER_WRITE) return false;
  await tx.db.deleteFrom('tags').where('id', '=', id).execute();
  tx.emit('tag.removed', id);
  return true;
}

/** In short writes, since one for 50,000 contacts would hold up the inbox for seconds. If cut short, ask again. */
export async function deleteTag(database: Database, workspaceId: string, id: string): Promise<void> {
  let isGone = false;
  while (!isGone) isGone = await database.write(workspaceId, (tx) => deleteSome(tx, id), 'tagDeletion');
}
