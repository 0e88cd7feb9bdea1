import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '../clock';
import type { Log } from '../log';
import type { Signal, Signals } from './signals';
import type { Db } from './tables';

const NOTIFY_CHANNEL = 'live_chat_crm';
/** Keeps a notification under PostgreSQL's 8,000 bytes. */
const SIGNALS_PER_NOTICE = 20;
const PING_EVERY_MS = 2 * SECOND;
const RECONNECT_MS = SECOND / 2;

interface Notice {
  nodeId: string;
  signals: Signal[];
}

/** Carries signals between the nodes, by LISTEN and NOTIFY, and reports a gap wherever some may have been missed. */
export class Peers {
  private nodeId = randomUUID();
  private readonly stopping = new AbortController();
  private listening: Promise<void> = Promise.resolve();

  constructor(
    private readonly options: pg.ClientConfig,
    private readonly signals: Signals,
    private readonly log: Log,
  ) {}

  async start(): Promise<void> {
    this.listening = this.keepListening(await this.connect());
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.listening;
  }

  async tell(db: Db, all: Signal[]): Promise<void> {
    for (let start = 0; start < all.length; start += SIGNALS_PER_NOTICE) {
      const notice: Notice = { nodeId: this.nodeId, signals: all.slice(start, start + SIGNALS_PER_NOTICE) };
      await sql`select pg_notify(${NOTIFY_CHANNEL}, ${JSON.stringify(notice)})`.execute(db);
    }
  }

  /**
   * A commit that got no answer may have happened, or may yet, and this node has not signalled it to itself. The gap
   * covers its notice if that has passed already; under a new name, the node heeds it if it is still to come.
   */
  doubtCommit(): void {
    this.nodeId = randomUUID();
    this.signals.reportGap();
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client(this.options);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && this.hear(JSON.parse(payload) as Notice));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  private hear({ nodeId, signals }: Notice): void {
    if (nodeId !== this.nodeId) for (const signal of signals) this.signals.deliver(signal);
  }

  private async keepListening(first: pg.Client): Promise<void> {
    const { signal } = this.stopping;
    await this.untilLost(first);
    while (await sleep(RECONNECT_MS, true, { signal }).catch(() => false)) {
      const client = await this.connect().catch(() => null);
      if (!client) continue;
      this.log.info('The connection to PostgreSQL is back');
      this.signals.reportGap();
      await this.untilLost(client);
    }
  }

  /** A connection that hangs sounds just like one with no news, so it is asked. */
  private async untilLost(client: pg.Client): Promise<void> {
    const { signal } = this.stopping;
    const ping = setTimeout(() => {
      client.query('select').then(
        () => ping.refresh(),
        () => client.end(),
      );
    }, PING_EVERY_MS);
    await once(client, 'end', { signal }).catch(() => {});
    clearTimeout(ping);
    if (!signal.aborted) this.log.warn('The connection to PostgreSQL was lost');
    await client.end();
  }
}
