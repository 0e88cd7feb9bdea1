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
  if (config.databaseUrl) return (await import('./postgres')).openPostgres(config.databaseUrl, signals, log);
  return (await import('./sqlite')).openSqlite(config.dataDir, opener === 'server');
}

export async function openDatabase(
  config: Config,
  { clock, log }: { clock: Clock; log: Log },
  opener: Opener,
): Promise<Database> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const signals = new Signals();
  const engine = await openEngine(config, signals, log, opener);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return new Database(engine, signals, clock, log);
}
