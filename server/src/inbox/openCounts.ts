import { canSee, type TabCounts, type Viewer } from '@live-chat-crm/contract';
import { prepared } from '../db/prepared';
import type { ConversationRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';

const UNASSIGNED = '';

const addToCount = prepared((db, workspaceId: string, assigneeId: string, change: number) =>
  db
    .insertInto('openCounts')
    .values({ workspaceId, assigneeId, count: change })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'assigneeId'])
        .doUpdateSet((row) => ({ count: row('openCounts.count', '+', change) })),
    ),
);

/** Counts are kept as conversations change, so that the tabs cost the same in any size of workspace. */
export async function adjustOpenCount(
  { db, workspaceId }: Tx,
  { status, assigneeId }: ConversationRow,
  change: 1 | -1,
): Promise<void> {
  if (status === 'open') await addToCount(db, workspaceId, assigneeId ?? UNASSIGNED, change);
}

export async function readTabCounts(db: Db, workspaceId: string, viewer: Viewer): Promise<TabCounts> {
  const rows = await db
    .selectFrom('openCounts')
    .select(['assigneeId', 'count'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  const total = (counts: (assigneeId: string | null) => boolean): number =>
    rows.reduce((sum, row) => sum + (counts(row.assigneeId === UNASSIGNED ? null : row.assigneeId) ? row.count : 0), 0);
  return {
    mine: total((assigneeId) => assigneeId === viewer.id),
    unassigned: total((assigneeId) => assigneeId === null),
    all: total((assigneeId) => canSee(viewer, assigneeId)),
  };
}
