import { DAY } from '../clock';
import type { Database } from '../db/database';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';

const EVENTS_KEPT_MS = 7 * DAY;
const EVENTS_PER_PRUNE = 2000;
export const EVENTS_PER_PAGE = 200;

export interface LogBounds {
  prunedSeq: number;
  lastSeq: number;
}

const findLogBounds = preparedFirst((db, workspaceId: string) =>
  db.selectFrom('workspaces').select(['prunedSeq', 'lastSeq']).where('id', '=', workspaceId),
);

/** Read this before a list: the list is then current to at least `lastSeq`. */
export async function readLogBounds(db: Db, workspaceId: string): Promise<LogBounds> {
  return (await findLogBounds(db, workspaceId)) ?? { prunedSeq: 0, lastSeq: 0 };
}

export const readEvents = prepared((db, workspaceId: string, afterSeq: number, limit: number) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(limit),
);

/** In small transactions, so that no message waits behind it. */
export async function pruneEvents(database: Database, workspaceId: string): Promise<void> {
  const pruneSome = (): Promise<boolean> =>
    database.write(workspaceId, async ({ db, now }) => {
      const oldest = await readEvents(db, workspaceId, 0, EVENTS_PER_PRUNE);
      const firstKept = oldest.findIndex((event) => event.at > now - EVENTS_KEPT_MS);
      const prunedSeq = (firstKept === -1 ? oldest.at(-1) : oldest[firstKept - 1])?.seq;
      if (prunedSeq === undefined) return false;
      await db.deleteFrom('events').where('workspaceId', '=', workspaceId).where('seq', '<=', prunedSeq).execute();
      await db.updateTable('workspaces').set({ prunedSeq }).where('id', '=', workspaceId).execute();
      return true;
    });
  while (await pruneSome());
}
