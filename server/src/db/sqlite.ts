import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../config';
import { inTransaction, type Engine } from './engine';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'crm.sqlite';

function connect(file: string): Db {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which can lose acknowledged commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => connection.close() };
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

/** The operating system frees this lock when the process dies, so a crash leaves nothing to clean up. */
function lockOutOtherServers(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    return lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is using ${dataDir}: stop it, or set another DATA_DIR`);
  }
}

export function openSqlite(dataDir: string, asServer: boolean): Engine {
  const lock = asServer ? lockOutOtherServers(dataDir) : null;
  const file = path.join(dataDir, SQLITE_FILE);
  const writer = connect(file);
  const read = connect(file);
  return {
    shared: false,
    read,
    transaction: (_lock, work) => inTransaction(writer, sql`begin immediate`, work),
    tellPeers: () => Promise.resolve(),
    async close() {
      await read.destroy();
      await writer.destroy();
      lock?.close();
    },
  };
}
