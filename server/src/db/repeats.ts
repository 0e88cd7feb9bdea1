import { ApiError } from '../http/apiError';
import type { Tables } from './tables';
import type { Tx } from './tx';

/** The record that an earlier request created under the id that a client chose, if its reply was lost. */
export async function findRepeat<Table extends 'contacts' | 'flows'>(
  { db, workspaceId }: Tx,
  table: Table,
  id: string | undefined,
): Promise<Tables[Table] | undefined> {
  if (id === undefined) return undefined;
  const row = await db.selectFrom<'contacts' | 'flows'>(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (row && row.workspaceId !== workspaceId) throw new ApiError('conflict', 'This id is taken');
  return row as Tables[Table] | undefined;
}
