import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError, type Config } from '../config';
import { migrate } from '../db/migrate';
import { withPostgres } from '../db/postgres';
import { lockOutOtherServers, openSqliteFile, SQLITE_FILE } from '../db/sqlite';
import { copyToPostgres } from './copyTables';

/** Returns the new name of the SQLite file, which is set aside so that no server sends its outbox a second time. */
export async function moveToPostgres({ dataDir, databaseUrl }: Config): Promise<string> {
  const file = path.join(dataDir, SQLITE_FILE);
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to');
  if (!existsSync(file))
    throw new OperatorError(`There is no SQLite database in ${dataDir}: set the server's DATA_DIR`);

  const lock = lockOutOtherServers(dataDir);
  try {
    const sqlite = openSqliteFile(file);
    await migrate(sqlite).finally(() => sqlite.close());
    await withPostgres(databaseUrl, (postgres) => copyToPostgres(file, postgres));
    await rename(file, `${file}.moved`);
    return `${file}.moved`;
  } finally {
    lock.close();
  }
}
