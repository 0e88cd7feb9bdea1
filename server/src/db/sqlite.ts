import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import { OperatorError } from '../config';
import { inTransaction, type Engine } from './engine';
import { withStatementCache } from './sqliteStatements';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'crm.sqlite';

function openConnection(file: string): SqliteDatabase {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which can lose acknowledged commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  return withStatementCache(connection);
}

/** Opens on first use, since Kysely closes only a connection that it has used. */
function connect(file: string): Db {
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database: () => Promise.resolve(openConnection(file)) }) });
}

/** The operating system frees this lock when the process dies, so a crash leaves nothing to clean up. */
export function lockOutOtherServers(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    return lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is using ${dataDir}: stop it, or set another DATA_DIR`);
  }
}

export function openSqliteFile(file: string, lock?: Sqlite.Database): Engine {
  // One connection, since each commit would empty a second one's cache. A read waits for the transaction under way.
  const db = connect(file);
  return {
    shared: false,
    read: db,
    transaction: (_lock, work) => inTransaction(db, sql`begin immediate`, work),
    tellPeers: () => Promise.resolve(),
    async close() {
      await db.destroy();
      lock?.close();
    },
  };
}

export function openSqlite(dataDir: string, asServer: boolean): Engine {
  return openSqliteFile(path.join(dataDir, SQLITE_FILE), asServer ? lockOutOtherServers(dataDir) : undefined);
}
