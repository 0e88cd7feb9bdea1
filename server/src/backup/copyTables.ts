import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import { OperatorError } from '../config';
import { INSTALLATION, inTransaction, type Engine } from '../db/engine';
import { migrate } from '../db/migrate';
import { openSqliteFile } from '../db/sqlite';
import type { Db } from '../db/tables';

const ROWS_AT_ONCE = 1000;

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** In the order of their creation, so a table comes after those that it refers to. */
function dataTables(file: Sqlite.Database): string[] {
  return file
    .prepare<[], string>(
      "select name from sqlite_master where type = 'table' and name not like 'sqlite_%' and name != 'migrations' order by rowid",
    )
    .pluck()
    .all();
}

async function withFile<Result>(path: string, work: (file: Sqlite.Database) => Promise<Result>): Promise<Result> {
  const file = new Sqlite(path, { fileMustExist: true });
  return work(file).finally(() => file.close());
}

async function dumpTable(source: Db, table: string, file: Sqlite.Database): Promise<void> {
  await sql`declare dump cursor for select * from ${sql.table(table)}`.execute(source);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from dump`.execute(source);
    if (!rows[0]) break;
    const columns = Object.keys(rows[0]);
    const insert = file.prepare(`insert into "${table}" ("${columns.join('", "')}") values (@${columns.join(', @')})`);
    file.transaction(() => rows.forEach((row) => insert.run(row)))();
  }
  await sql`close dump`.execute(source);
}

async function loadTable(file: Sqlite.Database, table: string, target: AnyDb): Promise<void> {
  let rows: Row[] = [];
  for (const row of file.prepare<[], Row>(`select * from "${table}"`).iterate()) {
    if (rows.push(row) < ROWS_AT_ONCE) continue;
    await target.insertInto(table).values(rows).execute();
    rows = [];
  }
  if (rows.length > 0) await target.insertInto(table).values(rows).execute();
}

/** Writes one moment of a PostgreSQL database, at whichever migration it is, to a new SQLite file. */
export function copyFromPostgres(postgres: Engine, path: string): Promise<void> {
  const snapshot = sql`begin isolation level repeatable read read only; set local idle_in_transaction_session_timeout = 0`;
  return inTransaction(postgres.read, snapshot, async (source) => {
    const target = openSqliteFile(path);
    const applied = await source.selectFrom('migrations').select('number').execute();
    await migrate(target, applied.length).finally(() => target.close());
    await withFile(path, async (file) => {
      for (const table of dataTables(file)) await dumpTable(source, table, file);
    });
  });
}

/** Fills an empty PostgreSQL database from a SQLite file that is fully migrated: all of it, or nothing. */
export async function copyToPostgres(path: string, postgres: Engine): Promise<void> {
  await migrate(postgres);
  await withFile(path, (file) =>
    postgres.transaction(INSTALLATION, async (db) => {
      if (await db.selectFrom('workspaces').select('id').executeTakeFirst())
        throw new OperatorError('The database of DATABASE_URL already holds a workspace: use an empty one');
      await db.deleteFrom('oneTimeCodes').execute();
      for (const table of dataTables(file)) await loadTable(file, table, db as unknown as AnyDb);
      await sql`analyze`.execute(db);
    }),
  );
}
