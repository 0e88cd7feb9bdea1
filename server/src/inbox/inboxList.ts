import {
  matchesSearch,
  searchTerms,
  seesEverything,
  type ChannelType,
  type Conversation,
  type ConversationStatus,
  type InboxQuery,
  type SyncedPage,
} from '@live-chat-crm/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { numberCursor, readCursor, toPage } from '../db/paging';
import type { ConversationRow, Db } from '../db/tables';
import { containsAny } from '../db/textSearch';
import { readLogBounds } from '../realtime/eventLog';
import { toConversation, type Member } from './conversations';

const ANYONE = Symbol('anyone');
type Assignee = string | null | typeof ANYONE;

function assigneesOf(viewer: Member, { tab }: InboxQuery): Assignee[] {
  if (tab === 'mine') return [viewer.id];
  if (tab === 'unassigned') return [null];
  return seesEverything(viewer) ? [ANYONE] : [viewer.id, null];
}

type Rows = SelectQueryBuilder<{ conversations: ConversationRow }, 'conversations', ConversationRow>;

/** Up to this many conversations are quicker to fetch and sort than to find in the inbox's order. */
export const FEW = 500;

const everyRow = (db: Db): Rows => db.selectFrom('conversations').selectAll();

/** The limit is never reached. It keeps the database from merging the two queries, and walking the inbox after all. */
function startingFrom(db: Db, few: Rows): Rows {
  return db.selectFrom(few.limit(Number.MAX_SAFE_INTEGER).as('conversations')).selectAll();
}

async function rowsOnChannels(db: Db, workspaceId: string, types: ChannelType[]): Promise<Rows> {
  const onChannels = everyRow(db).where('channelType', 'in', types).where('workspaceId', '=', workspaceId);
  const hasMany = await onChannels.clearSelect().select('channelType').limit(1).offset(FEW).executeTakeFirst();
  return hasMany ? everyRow(db) : startingFrom(db, onChannels);
}

/** Those of the rows that answer a search, as one or two queries. */
async function searchIn(rows: Rows, db: Db, workspaceId: string, text: string): Promise<Rows[]> {
  const byName = containsAny('searchText', searchTerms(text));
  const allTags = db.selectFrom('tags').select(['id', 'name', 'contactCount']).where('workspaceId', '=', workspaceId);
  const tags = (await allTags.execute()).filter((tag) => matchesSearch(text, [tag.name]));
  if (tags.length === 0) return [rows.where(byName)];

  const tagIds = tags.map(({ id }) => id);
  if (tags.reduce((sum, tag) => sum + tag.contactCount, 0) <= FEW) {
    const tagged = db.selectFrom('contactTags').select('contactId').where('tagId', 'in', tagIds);
    return [rows.where(byName), startingFrom(db, everyRow(db).where('contactId', 'in', tagged))];
  }
  // Each row looks up its own tags. Without `|| ''` and the offset, a database would first read all who have the tag.
  const byTag = sql`select 1 from "contactTags" where "contactTags"."contactId" = conversations."contactId"
    and "tagId" || '' in (${sql.join(tagIds)}) limit 1 offset 0`;
  return [rows.where(sql<SqlBool>`(${byName} or ("tagIds" != '' and exists (${byTag})))`)];
}

/** Each status and assignee is one ordered run of an index, so each is read alone and the runs are merged. */
export async function listConversations(db: Db, viewer: Member, query: InboxQuery): Promise<SyncedPage<Conversation>> {
  const { workspaceId } = viewer;
  const { lastSeq } = await readLogBounds(db, workspaceId);
  const before = readCursor(query.cursor, numberCursor) ?? Number.MAX_SAFE_INTEGER;
  const types = [...new Set(query.channels)];
  const search = query.q && searchTerms(query.q).length > 0 ? query.q : null;
  const statuses: ConversationStatus[] = query.status ? [query.status] : search ? ['open', 'closed'] : ['open'];
  const candidates = types.length > 0 ? await rowsOnChannels(db, workspaceId, types) : everyRow(db);

  const found = new Map<string, ConversationRow>();
  for (const source of search ? await searchIn(candidates, db, workspaceId, search) : [candidates]) {
    let matching = source
      .where('workspaceId', '=', workspaceId)
      .where('activitySeq', '<', before)
      .orderBy('activitySeq', 'desc')
      .limit(query.limit + 1);
    if (types.length > 0) matching = matching.where('channelType', 'in', types);
    // A literal, or the index of unread conversations would not be used.
    if (query.unread) matching = matching.where('unreadCount', '>', sql.lit(0));
    for (const status of statuses) {
      for (const assignee of assigneesOf(viewer, query)) {
        const ofStatus = matching.where('status', '=', status);
        const run =
          assignee === ANYONE ? ofStatus : ofStatus.where('assigneeId', assignee === null ? 'is' : '=', assignee);
        for (const row of await run.execute()) found.set(row.id, row);
      }
    }
  }
  const rows = [...found.values()].sort((first, second) => second.activitySeq - first.activitySeq);
  return { ...toPage(rows, query.limit, (row) => row.activitySeq, toConversation), seq: lastSeq };
}
