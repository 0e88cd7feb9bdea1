import { mkdirSync } from 'node:fs';
import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Log } from '../log';
import { Database } from './database';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { Signals } from './signals';

/** A command may run beside the server; a second server on one SQLite file may not. */
type Opener = 'server' | 'command';

async function openEngine(config: Config, signals: Signals, log: Log, opener: Opener): Promise<Engine> {
  if (config.databaseUrl) {
    const { openPostgres, withPostgres } = await import('./postgres');
    await withPostgres(config.databaseUrl, migrate);
    return openPostgres(config.databaseUrl, signals, log);
  }
  const engine = (await import('./sqlite')).openSqlite(config.dataDir, opener === 'server');
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return engine;
}

export async function openDatabase(
  config: Config,
  { clock, log }: { clock: Clock; log: Log },
  opener: Opener,
): Promise<Database> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const signals = new Signals();
  return new Database(await openEngine(config, signals, log, opener), signals, clock, log);
}
