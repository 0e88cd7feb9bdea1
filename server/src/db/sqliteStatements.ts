import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

type Row = Record<string, unknown>;

/** The driver's own row objects take twice as long to make and to copy as clones of a blank one. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank: Row = {};

  function toRow(values: unknown[]): Row {
    // At the first row, and again if a migration has widened a `select *`.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (const [index, name] of names.entries()) row[name] = values[index];
    return row;
  }

  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** A connection as Kysely wants it, which prepares each statement once. */
export function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({ max: 500 });
  return {
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) statements.set(text, (statement = withQuickRows(connection.prepare(text))));
      return statement;
    },
    close: () => connection.close(),
  };
}
