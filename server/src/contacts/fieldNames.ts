import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';

const MOST_SUGGESTIONS = 200;

/** Keeps count of the custom field names in use, so that suggesting them reads no contact. */
export async function recountFieldNames({ db, workspaceId }: Tx, before: string[], after: string[]): Promise<void> {
  const added = after.filter((name) => !before.includes(name));
  const dropped = before.filter((name) => !after.includes(name));
  if (added.length + dropped.length === 0) return;

  await db
    .insertInto('contactFieldNames')
    .values([
      ...added.map((name) => ({ workspaceId, name, contactCount: 1 })),
      ...dropped.map((name) => ({ workspaceId, name, contactCount: -1 })),
    ])
    .onConflict((conflict) =>
      conflict.columns(['workspaceId', 'name']).doUpdateSet((row) => ({
        contactCount: row('contactFieldNames.contactCount', '+', row.ref('excluded.contactCount')),
      })),
    )
    .execute();
  if (dropped.length > 0)
    await db
      .deleteFrom('contactFieldNames')
      .where('workspaceId', '=', workspaceId)
      .where('name', 'in', dropped)
      .where('contactCount', '<=', 0)
      .execute();
}

/** The most used first. */
export async function listFieldNames(db: Db, workspaceId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('contactFieldNames')
    .select('name')
    .where('workspaceId', '=', workspaceId)
    .orderBy('contactCount', 'desc')
    .orderBy('name')
    .limit(MOST_SUGGESTIONS)
    .execute();
  return rows.map((row) => row.name);
}
