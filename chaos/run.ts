import { audit } from './audit';
import { Dice } from './dice';
import type { DatabaseKind, Installation } from './harness/installation';
import { Listener } from './listener';
import { Phones } from './phones';
import { PROVIDERS } from './providers';
import { Stage } from './stage';
import { rage, type Weather } from './storm';
import { Traffic } from './traffic';

const LISTENERS = 3;
const STUCK_AFTER_MS = 120_000;

export interface Plan extends Weather {
  database: DatabaseKind;
  seed: string;
}

type Report = Pick<Stage, 'counts' | 'breaches'>;

/** The storm waits for the server's progress, so a server that makes none would hold it up for ever. */
function unlessStuck(phones: Phones, storm: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const patience = setTimeout(() => reject(new Error('The server has stopped sending')), STUCK_AFTER_MS);
    phones.on('offer', () => patience.refresh());
    void storm.then(resolve, reject).finally(() => clearTimeout(patience));
  });
}

/** One run, on an installation that is not yet started: one node on SQLite, two on PostgreSQL. */
export async function runChaos(installation: Installation, plan: Plan): Promise<Report> {
  const { database, seed } = plan;
  await installation.start(database);
  if (database === 'postgres') await installation.addNode();
  const over = new AbortController();
  const stage = new Stage(installation, new Dice(seed), over.signal);
  const phones = new Phones(stage);
  const traffic = new Traffic(stage, phones);
  await traffic.prepare(await Promise.all(PROVIDERS.map((connect) => connect(stage, phones))));
  installation.atEnd(() => over.abort());
  const listeners = Array.from({ length: LISTENERS }, () => new Listener(stage));

  stage.isStormy = true;
  await unlessStuck(phones, Promise.all([traffic.run(), rage(stage, phones, listeners, plan)]));
  await audit(stage, traffic.chats, listeners);
  return stage;
}
