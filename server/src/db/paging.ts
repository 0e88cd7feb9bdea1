import { storableText, type Page, type PageQuery } from '@live-chat-crm/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/apiError';

export const numberCursor = z.int();
export const textCursor = z.string().overwrite(storableText);

/** The key of the last item that the client has, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the page before');
  }
}

/** Takes up to `limit + 1` rows: the spare one shows that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** One page of a query's rows, in the order of their ids, which is that of their age. */
export async function pageById<Tables, Table extends keyof Tables, Row extends { id: string }, Item>(
  rows: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const id = sql.ref<string>('id');
  const found = await rows
    .where(id, '>', readCursor(cursor, textCursor) ?? '')
    .orderBy(id)
    .limit(limit + 1)
    .execute();
  return toPage(found as Row[], limit, (row) => row.id, toItem);
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
