// Runs every check. A part whose program is missing is skipped, which under CI=true is a failure.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildIfNeeded } from './bundles.mjs';
import { installIfNeeded, ROOT, run, step } from './steps.mjs';

const tally = { passed: 0, failed: 0, skipped: 0 };

async function check(title, [command, ...args], { needs, ...options } = {}) {
  if (needs && !needs.found) {
    console.log(`${title}: skipped. Install ${needs.install}`);
    tally[process.env.CI === 'true' ? 'failed' : 'skipped'] += 1;
    return;
  }
  const { code, output } = await step(title, () => run(command, args, options));
  console.log(`${output}\n${title}: ${code === 0 ? 'passed' : 'FAILED'}\n`);
  tally[code === 0 ? 'passed' : 'failed'] += 1;
}

const isOnPath = (program) =>
  process.env.PATH.split(path.delimiter).some((folder) => existsSync(path.join(folder, program)));
const postgres = {
  found: isOnPath('initdb') || existsSync('/usr/lib/postgresql'),
  install: 'PostgreSQL (apt-get install postgresql)',
};
const chromium = {
  found: Boolean(process.env.CHROMIUM_PATH) || isOnPath('chromium'),
  install: 'Chromium (apt-get install chromium), or set CHROMIUM_PATH',
};

/** These have no time-outs, so they run on whatever the tests leave idle. */
async function checkSources() {
  const spare = { niceness: 19 };
  await check('Phone bundles and native projects', ['node', 'scripts/check-phone-build.mjs'], spare);
  await check('Types', ['tsc', '--build', 'contract', 'server', 'widget', 'app', 'chaos', 'bench'], spare);
  await check('Lint', ['eslint', '.'], spare);
}

/** Parts with servers run alone: a node that is starved of CPU loses its leases, and its test fails. */
async function runTests() {
  await buildIfNeeded();
  await check('Server on SQLite', ['vitest', 'run', '--project', 'sqlite']);
  await check('Server on PostgreSQL', ['vitest', 'run', '--project', 'postgres'], { needs: postgres });
  await check('Several nodes and faults', ['vitest', 'run', '--project', 'chaos']);
  // Jest leaves a core for the rest of `checkSources`, so that the browser then has both.
  await Promise.all([
    check('App on the ios and android presets', ['jest'], { cwd: path.join(ROOT, 'app') }),
    check('Installed package', ['node', 'scripts/check-package.mjs']),
  ]);
  await check('Browser', ['playwright', 'test'], { needs: chromium });
}

// Babel and TypeScript make much short-lived garbage, which a larger young generation collects less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

await installIfNeeded();
await Promise.all([checkSources(), runTests()]);

console.log(`Parts: ${tally.passed} passed, ${tally.failed} failed, ${tally.skipped} skipped`);
process.exitCode = tally.failed > 0 ? 1 : 0;
