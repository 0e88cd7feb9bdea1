import type { Availability, Viewer } from '@live-chat-crm/contract';
import { DAY } from '../clock';
import type { Database } from '../db/database';
import { INSTALLATION } from '../db/engine';
import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import { randomToken, sha256 } from '../keyring';

/** A token ends after this long without use. */
const SESSION_MS = 90 * DAY;

/** A signed-in member, as the rules need them. */
export interface Caller extends Viewer {
  workspaceId: string;
  displayName: string;
  translateLang: string;
  pushEnabled: boolean;
  availability: Availability;
  tokenHash: string;
  expiresAt: number;
}

/** The members behind those of the tokens that are still good. */
export async function findCallers(db: Db, tokenHashes: string[], now: number): Promise<Caller[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select(['users.id', 'workspaceId', 'displayName', 'role', 'translateLang', 'pushEnabled', 'availability'])
    .select(['agentsSeeAll', 'tokenHash', 'expiresAt'])
    .where('tokenHash', 'in', tokenHashes)
    .where('expiresAt', '>', now)
    .where('removedAt', 'is', null)
    .execute();
  return rows.map((row) => ({ ...row, agentsSeeAll: row.agentsSeeAll === 1, pushEnabled: row.pushEnabled === 1 }));
}

export async function authenticate(database: Database, token: string): Promise<Caller> {
  const now = database.clock.now();
  const [caller] = await findCallers(database.read, [sha256(token)], now);
  if (!caller) throw new ApiError('unauthorized', 'Sign in to continue');
  if (caller.expiresAt < now + SESSION_MS - DAY) {
    // A database that refuses writes must not stop people from reading; the next request renews it.
    await database
      .write(caller.workspaceId, ({ db }) =>
        db
          .updateTable('sessions')
          .set({ expiresAt: now + SESSION_MS })
          .where('tokenHash', '=', caller.tokenHash)
          .execute(),
      )
      .catch(() => {});
  }
  return caller;
}

/** Returns the token. Only its hash is stored. */
export async function startSession(tx: Tx, userId: string): Promise<string> {
  const token = randomToken();
  await tx.db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, expiresAt: tx.now + SESSION_MS })
    .execute();
  return token;
}

/** Ends a user's tokens, or some of them, and closes their sockets on every node. */
export async function endSessions(
  tx: Tx,
  userId: string,
  which: { only?: string; except?: string } = {},
): Promise<void> {
  let query = tx.db.deleteFrom('sessions').where('userId', '=', userId);
  if (which.only) query = query.where('tokenHash', '=', which.only);
  if (which.except) query = query.where('tokenHash', '!=', which.except);
  await query.execute();
  tx.signal('sessions', userId);
}

export async function pruneSessions(database: Database): Promise<void> {
  await database.write(INSTALLATION, async (tx) => {
    const expired = await tx.db.deleteFrom('sessions').where('expiresAt', '<=', tx.now).returning('userId').execute();
    for (const { userId } of expired) tx.signal('sessions', userId);
  });
}
