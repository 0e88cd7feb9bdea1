import type { OneTimeLink } from '@live-chat-crm/contract';
import { DAY, isoTime } from '../clock';
import type { Database } from '../db/database';
import { INSTALLATION } from '../db/engine';
import type { Db, OneTimeCodeRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import { randomToken, sha256 } from '../keyring';
import type { Services } from '../services';

type Purpose = OneTimeCodeRow['purpose'];
export type LinkPage = Exclude<Purpose, 'firstSetup'>;
type Grant = { purpose: LinkPage } & Partial<Pick<OneTimeCodeRow, 'email' | 'role' | 'issuedBy'>>;

const LIFETIME_MS: Record<LinkPage, number> = { setup: 7 * DAY, invite: 7 * DAY, reset: DAY };

export function linkUrl(publicUrl: string, page: LinkPage, code: string): string {
  return `${publicUrl}/app/${page}?code=${encodeURIComponent(code)}`;
}

export function deadLink(): ApiError {
  return new ApiError('forbidden', 'This link has expired or was already used. Ask for a new one');
}

/** A new link for an email replaces the one before. */
export async function issueLink(tx: Tx, publicUrl: string, grant: Grant): Promise<OneTimeLink> {
  const code = randomToken();
  const expiresAt = tx.now + LIFETIME_MS[grant.purpose];
  if (grant.email) await revokeLinksFor(tx, grant.email);
  await tx.db
    .insertInto('oneTimeCodes')
    .values({ ...grant, workspaceId: tx.workspaceId || null, codeHash: sha256(code), expiresAt })
    .execute();
  return { code, url: linkUrl(publicUrl, grant.purpose, code), expiresAt: isoTime(expiresAt) };
}

export async function revokeLinksFor(tx: Tx, email: string): Promise<void> {
  await tx.db.deleteFrom('oneTimeCodes').where('workspaceId', '=', tx.workspaceId).where('email', '=', email).execute();
}

export async function revokeLinksBy(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('oneTimeCodes').where('issuedBy', '=', userId).execute();
}

export function findCode(db: Db, page: LinkPage, code: string, now: number): Promise<OneTimeCodeRow | undefined> {
  const purposes: Purpose[] = page === 'setup' ? ['setup', 'firstSetup'] : [page];
  return db
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where('codeHash', '=', sha256(code))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Of two requests with one code, only the first gets past this. */
export async function spendCode(tx: Tx, { codeHash }: OneTimeCodeRow): Promise<void> {
  const { numDeletedRows } = await tx.db.deleteFrom('oneTimeCodes').where('codeHash', '=', codeHash).executeTakeFirst();
  if (numDeletedRows === 0n) throw deadLink();
}

/** Returns the code for the first workspace, if there is none yet. Every node and restart gives the same one. */
export function prepareFirstSetup({ database, config, keyring }: Services): Promise<string | null> {
  return database.write(INSTALLATION, async ({ db }) => {
    await db.deleteFrom('oneTimeCodes').where('purpose', '=', 'firstSetup').execute();
    if (await db.selectFrom('workspaces').select('id').limit(1).executeTakeFirst()) return null;
    const code = config.setupCode ?? keyring.sign('firstSetup');
    await db
      .insertInto('oneTimeCodes')
      .values({ codeHash: sha256(code), purpose: 'firstSetup', expiresAt: Number.MAX_SAFE_INTEGER })
      .execute();
    return code;
  });
}

export async function pruneOneTimeCodes(database: Database): Promise<void> {
  await database.write(INSTALLATION, ({ db, now }) =>
    db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute(),
  );
}
