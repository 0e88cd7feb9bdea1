import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { SECOND } from '../clock';
import type { Database } from '../db/database';
import { INSTALLATION } from '../db/engine';

export const LEASE_MS = 5 * SECOND;
export const LEASE_RENEWAL_MS = SECOND;

/** PostgreSQL's time, so that the nodes' clocks need not agree. */
const DATABASE_NOW = sql<number>`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

/** Gives each channel one node, which alone polls, binds and sends for it. A lone server has them all. */
export class Leases {
  private readonly nodeId = randomUUID();

  constructor(private readonly database: Database) {}

  /** Renews this node's leases, takes those that are free, and returns the channels that it now holds. */
  async claim(channelIds: string[]): Promise<Set<string>> {
    if (!this.database.shared || channelIds.length === 0) return new Set(channelIds);
    const lease = { nodeId: this.nodeId, expiresAt: sql<number>`${DATABASE_NOW} + ${LEASE_MS}` };
    const held = await this.database.write(INSTALLATION, ({ db }) =>
      db
        .insertInto('channelLeases')
        .values(channelIds.map((channelId) => ({ channelId, ...lease })))
        .onConflict((conflict) =>
          conflict
            .column('channelId')
            .doUpdateSet(lease)
            .where((row) =>
              row.or([
                row('channelLeases.nodeId', '=', this.nodeId),
                row('channelLeases.expiresAt', '<', DATABASE_NOW),
              ]),
            ),
        )
        .returning('channelId')
        .execute(),
    );
    return new Set(held.map(({ channelId }) => channelId));
  }

  async release(): Promise<void> {
    if (this.database.shared)
      await this.database.write(INSTALLATION, ({ db }) =>
        db.deleteFrom('channelLeases').where('nodeId', '=', this.nodeId).execute(),
      );
  }
}
