import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { PostgresOutage } from './outage';
import { statementName } from './prepared';
import type { Db, Tables } from './tables';

/**
 * SQLSTATEs: a lost connection, no resources, a shutdown or time-out, I/O, read-only, a lock, a deadlock,
 * or a kept plan that a newer node's migration has outdated.
 */
const OUTAGE_STATES = /^(080|53|57|58|25006|25P03|55P03|40|0A000)/;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A connection that meets an outage is not used again: after a failover, a new one finds the new primary. */
async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => Promise.reject(new PostgresOutage(error)));
  let isSpoilt = false;

  function explain(error: Error): never {
    const isAnswer = error instanceof pg.DatabaseError;
    if (isAnswer && !OUTAGE_STATES.test(error.code ?? '')) throw error;
    isSpoilt = true;
    // The driver would queue the rollback behind the query that got no answer.
    if (!isAnswer) void client.end();
    throw new PostgresOutage(error);
  }

  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ text, values, name: statementName(text) }).catch(explain);
  return { query: query as PostgresPoolClient['query'], release: () => client.release(isSpoilt) };
}

export function openPool(options: pg.PoolConfig): Db {
  const pool = new pg.Pool(options);
  // An unheard error would crash the process. A drop that matters fails a query, which reports it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect: () => borrow(pool), end: () => pool.end() } }),
  });
}
