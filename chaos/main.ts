// `npm run chaos`: see docs/reliability.md.
import { randomInt } from 'node:crypto';
import { InvalidArgumentError, Option, program } from 'commander';
import { buildServer } from '../server/src/testing/buildServer';
import { Installation, type DatabaseKind } from './harness/installation';
import { runChaos, type Plan } from './run';

const DATABASES: DatabaseKind[] = ['sqlite', 'postgres'];
const BREACHES_SHOWN = 20;

function wholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

const { database, ...plan } = program
  .name('npm run chaos --')
  .addOption(new Option('--database <kind>', 'run on one database only').choices(DATABASES))
  .option('--seed <text>', 'repeat the choices of an earlier run', String(randomInt(1_000_000)))
  .option('--kills <count>', 'how often to kill -9 a node', wholeNumber, 50)
  .parse()
  .opts<Pick<Plan, 'seed' | 'kills'> & Partial<Plan>>();

const build = await buildServer();
let installation = new Installation(build.cli);
const cleanUp = (): Promise<void> => installation.stop().finally(build.remove);
// PostgreSQL runs apart from this process, and would outlive it.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void cleanUp().finally(() => process.exit(1)));

try {
  for (const kind of database ? [database] : DATABASES) {
    console.log(`On ${kind}, with --seed ${plan.seed} and ${plan.kills} kills`);
    const { counts, breaches } = await runChaos(installation, { ...plan, database: kind, hangs: true });
    for (const name of Object.keys(counts).sort()) console.log(`${String(counts[name]).padStart(8)}  ${name}`);
    console.log([`Breaches: ${breaches.length}`, ...[...new Set(breaches)].slice(0, BREACHES_SHOWN), ''].join('\n'));
    if (breaches.length > 0) process.exitCode = 1;
    await installation.stop();
    installation = new Installation(build.cli);
  }
} finally {
  await cleanUp();
}
