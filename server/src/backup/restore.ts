import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { extract } from 'tar';
import { UNCONFIRMED_NOTICE } from '../channels/outbound/outbox';
import { OperatorError, type Config } from '../config';
import { INSTALLATION } from '../db/engine';
import { migrate } from '../db/migrate';
import { withPostgres } from '../db/postgres';
import { openSqliteFile, SQLITE_FILE } from '../db/sqlite';
import type { Db } from '../db/tables';
import { suspendRunningFlows } from '../flows/suspension';
import { KEY_FILE } from '../keyring';
import { MEDIA_FOLDER } from '../media/mediaStore';
import { BACKUP_FORMAT, MANIFEST_FILE } from './backup';
import { copyToPostgres } from './copyTables';

/** Synchronous, since tar otherwise goes on writing files after it has reported damage. */
function unpack(source: string, staging: string): { format: number } {
  try {
    extract({ file: source, cwd: staging, sync: true, strict: true, preserveOwner: false });
    return JSON.parse(readFileSync(path.join(staging, MANIFEST_FILE), 'utf8')) as { format: number };
  } catch (error) {
    throw new OperatorError(`${source} is not a whole backup: ${(error as Error).message}`);
  }
}

/** The lost server went on after the backup. Nothing that it may have done since is done again. */
async function cutOffLostFuture(db: Db): Promise<void> {
  // Above any event number that a phone can have seen, so every phone is told to refetch.
  const seq = Date.now() * 1000;
  await db.deleteFrom('events').execute();
  await db.updateTable('workspaces').set({ lastSeq: seq, prunedSeq: seq }).execute();
  await db
    .updateTable('messages')
    .set({ status: 'failed', failureReason: UNCONFIRMED_NOTICE, nextAttemptAt: null, claimedAt: null, revision: seq })
    .where('nextAttemptAt', 'is not', null)
    .execute();
  await suspendRunningFlows(db);
  await db.deleteFrom('channelLeases').execute();
  // They may have been used or withdrawn since.
  await db.deleteFrom('oneTimeCodes').execute();
}

/** Fills an empty DATA_DIR, and the empty database of DATABASE_URL if that is set. A failure leaves both empty. */
export async function restoreBackup(config: Config, source: string): Promise<void> {
  const { dataDir, databaseUrl, secretKey } = config;
  if (!existsSync(source)) throw new OperatorError(`${source} does not exist`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDir)).some((name) => name !== 'lost+found'))
    throw new OperatorError(`${dataDir} is not empty: move it away, or set another DATA_DIR`);

  const staging = await mkdtemp(path.join(dataDir, 'restore-'));
  try {
    const { format } = unpack(source, staging);
    if (format > BACKUP_FORMAT) throw new OperatorError('This backup is from a newer release: upgrade live-chat-crm');
    if (secretKey && secretKey !== (await readFile(path.join(staging, KEY_FILE), 'utf8'))) {
      throw new OperatorError(
        'SECRET_KEY is not the key of this backup: unset it, and the restore brings the right one',
      );
    }
    const databaseFile = path.join(staging, SQLITE_FILE);
    const snapshot = openSqliteFile(databaseFile);
    await migrate(snapshot)
      .then(() => snapshot.transaction(INSTALLATION, cutOffLostFuture))
      .finally(() => snapshot.close());
    if (databaseUrl) await withPostgres(databaseUrl, (postgres) => copyToPostgres(databaseFile, postgres));
    for (const name of [KEY_FILE, MEDIA_FOLDER, ...(databaseUrl ? [] : [SQLITE_FILE])])
      await rename(path.join(staging, name), path.join(dataDir, name));
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
