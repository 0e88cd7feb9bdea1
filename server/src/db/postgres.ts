import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '../clock';
import { OperatorError } from '../config';
import type { Log } from '../log';
import { inTransaction, type Engine } from './engine';
import type { Signal, Signals } from './signals';
import type { Tables } from './tables';

const NOTIFY_CHANNEL = 'live_chat_crm';
/** Keeps a notification under PostgreSQL's 8,000 bytes. */
const SIGNALS_PER_NOTICE = 20;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

interface Notice {
  nodeId: string;
  signals: Signal[];
}

/** Listens until the returned function is called, reconnecting after each drop. */
async function listenToPeers(
  options: pg.ClientConfig,
  onNotice: (notice: Notice) => void,
  onGap: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(options);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && onNotice(JSON.parse(payload) as Notice));
    await client.connect();
    await client.query(`listen ${NOTIFY_CHANNEL}`);
    client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (!stopped) retry = setTimeout(() => connect().then(onGap, reconnectSoon), SECOND / 2);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(connectionString: string, signals: Signals, log: Log): Promise<Engine> {
  const options: pg.ClientConfig = {
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
    // A frozen node must not hold its workspace's lock for ever.
    idle_in_transaction_session_timeout: 30 * SECOND,
  };
  const nodeId = randomUUID();
  const stopListening = await listenToPeers(
    options,
    (notice) => notice.nodeId !== nodeId && notice.signals.forEach((signal) => signals.deliver(signal)),
    () => signals.reportGap(),
  ).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to the PostgreSQL of DATABASE_URL: ${error.message || error.code}`);
  });

  const pool = new pg.Pool(options);
  pool.on('error', (err) => log.warn({ err }, 'A PostgreSQL connection dropped'));
  // A connection that is in use reports its drop on itself, and would crash the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const read = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    shared: true,
    read,
    transaction: (lock, work) =>
      inTransaction(read, sql`begin; select pg_advisory_xact_lock(hashtext(${sql.lit(lock)}))`, work),
    async tellPeers(db, all) {
      for (let start = 0; start < all.length; start += SIGNALS_PER_NOTICE) {
        const notice: Notice = { nodeId, signals: all.slice(start, start + SIGNALS_PER_NOTICE) };
        await sql`select pg_notify(${NOTIFY_CHANNEL}, ${JSON.stringify(notice)})`.execute(db);
      }
    },
    async close() {
      await stopListening();
      await read.destroy();
    },
  };
}
