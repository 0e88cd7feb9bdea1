import {
  matchesSearch,
  searchTerms,
  seesEverything,
  type Conversation,
  type ConversationStatus,
  type InboxQuery,
  type SyncedPage,
} from '@live-chat-crm/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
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

async function searchCondition(db: Db, workspaceId: string, text: string): Promise<RawBuilder<SqlBool>> {
  const tags = await db.selectFrom('tags').select(['id', 'name']).where('workspaceId', '=', workspaceId).execute();
  const tagIds = tags.filter((tag) => matchesSearch(text, [tag.name])).map((tag) => tag.id);
  const byName = containsAny('searchText', searchTerms(text));
  if (tagIds.length === 0) return byName;
  const byTag = sql`select 1 from "contactTags" where "contactTags"."contactId" = conversations."contactId" and "tagId" || '' in (${sql.join(tagIds)})`;
  return sql`(${byName} or ("tagIds" != '' and exists (${byTag})))`;
}

/** Each status and assignee is one ordered run of an index, so each is read alone and the runs are merged. */
export async function listConversations(db: Db, viewer: Member, query: InboxQuery): Promise<SyncedPage<Conversation>> {
  const { lastSeq } = await readLogBounds(db, viewer.workspaceId);
  const search =
    query.q && searchTerms(query.q).length > 0 ? await searchCondition(db, viewer.workspaceId, query.q) : null;
  const statuses: ConversationStatus[] = query.status ? [query.status] : search ? ['open', 'closed'] : ['open'];

  let matching = db
    .selectFrom('conversations')
    .selectAll()
    .where('workspaceId', '=', viewer.workspaceId)
    .where('activitySeq', '<', readCursor(query.cursor, numberCursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('activitySeq', 'desc')
    .limit(query.limit + 1);
  if (query.channels?.length) matching = matching.where('channelType', 'in', [...new Set(query.channels)]);
  if (query.unread) matching = matching.where('unreadCount', '>', 0);
  if (search) matching = matching.where(search);

  const found = new Map<string, ConversationRow>();
  for (const status of statuses) {
    for (const assignee of assigneesOf(viewer, query)) {
      const ofStatus = matching.where('status', '=', status);
      const run =
        assignee === ANYONE ? ofStatus : ofStatus.where('assigneeId', assignee === null ? 'is' : '=', assignee);
      for (const row of await run.execute()) found.set(row.id, row);
    }
  }
  const rows = [...found.values()].sort((first, second) => second.activitySeq - first.activitySeq);
  return { ...toPage(rows, query.limit, (row) => row.activitySeq, toConversation), seq: lastSeq };
}
