import type { SelectQueryBuilder } from 'kysely';
import { ApiError } from '../http/apiError';

/** Refuses one more of a workspace's records once the query finds `most` of them. Returns how many there are. */
export async function requireRoom<Tables, Table extends keyof Tables>(
  records: SelectQueryBuilder<Tables, Table, object>,
  most: number,
  what: string,
): Promise<number> {
  const counting = records.select((row) => row.fn.countAll().as('count'));
  const { count } = (await counting.executeTakeFirstOrThrow()) as { count: number };
  if (count >= most) throw new ApiError('conflict', `A workspace can have at most ${most} ${what}`);
  return count;
}
