import { sql } from 'kysely';
import { insertRow, updateRow, type TableWithId } from './prepared';
import type { Db, Tables } from './tables';

// On PostgreSQL each statement is a round trip, during which the workspace's other writes wait.

/** One statement for all of the rows. */
export async function insertRows<Name extends keyof Tables>(db: Db, table: Name, rows: Tables[Name][]): Promise<void> {
  if (rows.length > 1)
    await db
      .insertInto(table)
      .values(rows as never)
      .execute();
  else if (rows[0]) await insertRow(db, table, rows[0]);
}

/** One statement, which gives each row, by its id, its own values. All set the same columns. */
export async function updateRows<Name extends TableWithId>(
  db: Db,
  table: Name,
  changesById: Map<string, Partial<Tables[Name]>>,
): Promise<void> {
  const rows = [...changesById];
  const [first] = rows;
  if (!first) return;
  if (rows.length === 1) return updateRow(db, table, ...first);

  const assignments = (Object.keys(first[1]) as (keyof Tables[Name] & string)[]).map((column) => {
    if (rows.every(([, changes]) => changes[column] === first[1][column])) return [column, first[1][column]];
    const cases = rows.map(([id, changes]) => sql`when ${id} then ${changes[column]}`);
    // No row takes the last branch, but it tells PostgreSQL the type of the others.
    return [column, sql`case id ${sql.join(cases, sql` `)} else ${sql.ref(column)} end`];
  });
  await db
    .updateTable(table as TableWithId)
    .set(Object.fromEntries(assignments))
    .where('id', 'in', [...changesById.keys()])
    .execute();
}
