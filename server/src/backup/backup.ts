import { existsSync, statSync } from 'node:fs';
import { link, mkdir, mkdtemp, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { create } from 'tar';
import { OperatorError, type Config } from '../config';
import { withPostgres } from '../db/postgres';
import { SQLITE_FILE } from '../db/sqlite';
import { KEY_FILE, loadSecretKey } from '../keyring';
import { MEDIA_FOLDER, mediaPath } from '../media/mediaStore';
import { copyFromPostgres } from './copyTables';

export const MANIFEST_FILE = 'backup.json';
export const BACKUP_FORMAT = 1;

/** Neither way migrates the database, which a server of an earlier release may be using. */
async function snapshotDatabase(config: Config, target: string): Promise<void> {
  if (config.databaseUrl) return withPostgres(config.databaseUrl, (postgres) => copyFromPostgres(postgres, target));
  const live = new Sqlite(path.join(config.dataDir, SQLITE_FILE), { fileMustExist: true });
  try {
    live.prepare('vacuum into ?').run(target);
  } finally {
    live.close();
  }
}

/** Hard links take no room, and keep a file that the server erases while the archive is written. */
async function linkMedia(dataDir: string, staging: string): Promise<void> {
  const snapshot = new Sqlite(path.join(staging, SQLITE_FILE));
  const hashes = snapshot
    .prepare<[], string | null>(
      'select "mediaHash" from messages where "mediaHash" is not null union select hash from uploads union select "avatarHash" from users',
    )
    .pluck()
    .all();
  snapshot.close();
  await mkdir(path.join(staging, MEDIA_FOLDER));
  for (const hash of hashes.filter((found) => found !== null)) {
    const file = path.join(MEDIA_FOLDER, mediaPath(hash));
    await mkdir(path.dirname(path.join(staging, file)), { recursive: true });
    await link(path.join(dataDir, file), path.join(staging, file)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/** Writes the database, media and key to one .tar.gz, while the server runs. The file appears only when it is whole. */
export async function createBackup(config: Config, target: string): Promise<void> {
  if (!existsSync(config.databaseUrl ? config.dataDir : path.join(config.dataDir, SQLITE_FILE))) {
    throw new OperatorError(
      `There is nothing to back up in ${config.dataDir}: set the server's DATA_DIR and DATABASE_URL`,
    );
  }
  if (statSync(target, { throwIfNoEntry: false })?.isDirectory())
    throw new OperatorError(`${target} is a folder: name the file to write, such as crm.tar.gz`);
  const partial = `${target}.partial`;
  const output = await open(partial, 'w', 0o600).catch((error: Error) => {
    throw new OperatorError(`Cannot write the backup: ${error.message}`);
  });
  const staging = await mkdtemp(path.join(config.dataDir, 'backup-'));
  try {
    await snapshotDatabase(config, path.join(staging, SQLITE_FILE));
    await linkMedia(config.dataDir, staging);
    await writeFile(path.join(staging, KEY_FILE), loadSecretKey(config), { mode: 0o600 });
    await writeFile(
      path.join(staging, MANIFEST_FILE),
      JSON.stringify({ format: BACKUP_FORMAT, createdAt: new Date() }),
    );
    const archive = create({ cwd: staging, gzip: { level: 1 }, strict: true }, [
      MANIFEST_FILE,
      KEY_FILE,
      SQLITE_FILE,
      MEDIA_FOLDER,
    ]);
    await pipeline(archive, output.createWriteStream({ flush: true }));
    await rename(partial, target);
  } finally {
    await output.close();
    await rm(partial, { force: true });
    await rm(staging, { recursive: true, force: true });
  }
}
