import { sql } from 'kysely';
import type pg from 'pg';
import { SECOND } from '../clock';
import { OperatorError } from '../config';
import type { Log } from '../log';
import { inTransaction, type Engine } from './engine';
import { PostgresOutage } from './outage';
import { Peers } from './postgresPeers';
import { openPool } from './postgresPool';
import type { Signals } from './signals';
import type { Db } from './tables';

/** Either end takes this long a silence for a dead connection, so that none holds a workspace's lock or queue. */
const SILENCE_MS = 10 * SECOND;
/** Sooner, so that PostgreSQL ends a slow statement itself, and does not go on with one that nobody waits for. */
const STATEMENT_MS = 8 * SECOND;

function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
    connectionTimeoutMillis: SILENCE_MS,
    idle_in_transaction_session_timeout: SILENCE_MS,
  };
}

function toEngine(read: Db, peers?: Peers): Engine {
  return {
    shared: true,
    read,
    async transaction(lock, work) {
      const begin = sql`begin; select pg_advisory_xact_lock(hashtext(${sql.lit(lock)}))`;
      let isCommitting = false;
      try {
        return await inTransaction(read, begin, async (db) => {
          const result = await work(db);
          isCommitting = true;
          return result;
        });
      } catch (error) {
        if (isCommitting && error instanceof PostgresOutage) peers?.doubtCommit();
        throw error;
      }
    },
    tellPeers: async (db, signals) => peers?.tell(db, signals),
    close: () => Promise.all([peers?.stop(), read.destroy()]).then(() => {}),
  };
}

function cannotUse({ message }: PostgresOutage): OperatorError {
  return new OperatorError(`Cannot use the PostgreSQL of DATABASE_URL: ${message}`);
}

/** For a running node: it hears the other nodes, and gives up on a query that takes too long. */
export async function openPostgres(url: string, signals: Signals, log: Log): Promise<Engine> {
  const options = { ...connectionOptions(url), query_timeout: SILENCE_MS };
  const peers = new Peers(options, signals, log);
  await peers.start().catch((error: Error) => Promise.reject(cannotUse(new PostgresOutage(error))));
  const pool = openPool({ ...options, onConnect: (client) => client.query(`set statement_timeout = ${STATEMENT_MS}`) });
  return toEngine(pool, peers);
}

/** For migrations and copies, whose statements take as long as the data needs. */
export async function withPostgres(url: string, work: (postgres: Engine) => Promise<void>): Promise<void> {
  const postgres = toEngine(openPool(connectionOptions(url)));
  try {
    await work(postgres);
  } catch (error) {
    throw error instanceof PostgresOutage ? cannotUse(error) : error;
  } finally {
    await postgres.close();
  }
}
