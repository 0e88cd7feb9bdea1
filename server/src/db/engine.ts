import { sql, type RawBuilder } from 'kysely';
import type { Signal } from './signals';
import type { Db } from './tables';

/** The lock for writes that belong to no workspace. */
export const INSTALLATION = '';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  /** Whether other server processes may use the database too. */
  readonly shared: boolean;
  /** Sees committed data only. */
  readonly read: Db;
  /** Runs `work` durably, after every earlier transaction with this lock on any node. */
  transaction<Result>(lock: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Tells the other nodes; given a transaction, when it commits. */
  tellPeers(db: Db, signals: Signal[]): Promise<void>;
  close(): Promise<void>;
}

export function inTransaction<Result>(
  pool: Db,
  begin: RawBuilder<unknown>,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return pool.connection().execute(async (db) => {
    try {
      await begin.execute(db);
      const result = await work(db);
      await sql`commit`.execute(db);
      return result;
    } catch (error) {
      // A full disk or a dropped connection has ended the transaction already.
      await sql`rollback`.execute(db).catch(() => {});
      throw error;
    }
  });
}
