import type { CompiledQuery, Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Tables } from './tables';

type Value = string | number | null;
type Run<Args extends Value[], Row> = (db: Db, ...args: Args) => Promise<Row[]>;

/** Stands for an argument while its query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

const statementNames = new Map<string, string>();

/** A prepared query's name, under which PostgreSQL keeps its plan. */
export function statementName(text: string): string | undefined {
  return statementNames.get(text);
}

/**
 * For a query that runs for every message or request: building one costs more than running it, so it is built once.
 * `build` must pass its arguments to the query as they are, and never look at them.
 */
export function prepared<Args extends Value[], Row>(build: (db: Db, ...args: Args) => Compilable<Row>): Run<Args, Row> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const executor = db.getExecutor();
    let query = byDialect.get(executor.adapter);
    if (!query) {
      query = build(db, ...(args.map((_, index) => new Slot(index)) as unknown as Args)).compile();
      byDialect.set(executor.adapter, query);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `prepared_${statementNames.size}`);
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** `prepared`, for a query that finds one row or none. */
export function preparedFirst<Args extends Value[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, ...args) => (await run(db, ...args))[0];
}

const rowWrites = new LRUCache<string, Run<Value[], unknown>>({ max: 300 });

/** Prepares a write once for each set of columns. As in Kysely, an undefined value leaves its column out. */
async function writeColumns(
  db: Db,
  statement: string,
  row: object,
  id: string | null,
  build: (db: Db, row: never, id: never) => Compilable,
): Promise<void> {
  const entries = Object.entries(row).filter(([, value]) => value !== undefined) as [string, Value][];
  const columns = entries.map(([column]) => column);
  const key = `${statement} ${columns.join()}`;
  let run = rowWrites.get(key);
  if (!run) {
    run = prepared((db, id: Value, ...values: Value[]) =>
      build(db, Object.fromEntries(columns.map((column, index) => [column, values[index]])) as never, id as never),
    );
    rowWrites.set(key, run);
  }
  await run(db, id, ...entries.map(([, value]) => value));
}

export type TableWithId = { [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never }[keyof Tables];

export function insertRow<Name extends keyof Tables>(db: Db, table: Name, row: Tables[Name]): Promise<void> {
  return writeColumns(db, `insert ${table}`, row, null, (db, values) => db.insertInto(table).values(values));
}

export function updateRow<Name extends TableWithId>(
  db: Db,
  table: Name,
  id: string,
  changes: Partial<Tables[Name]>,
): Promise<void> {
  return writeColumns(db, `update ${table}`, changes, id, (db, values, id) =>
    db
      .updateTable(table as TableWithId)
      .set(values)
      .where('id', '=', id),
  );
}
