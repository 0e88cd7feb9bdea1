import type { Engine } from '../db/engine';
import { openPostgres } from '../db/postgres';
import { Signals } from '../db/signals';
import { createLog } from '../log';

export async function withPostgres(url: string, work: (postgres: Engine) => Promise<void>): Promise<void> {
  const postgres = await openPostgres(url, new Signals(), createLog('silent'));
  await work(postgres).finally(() => postgres.close());
}
