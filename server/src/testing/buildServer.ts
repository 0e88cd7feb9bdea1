import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(import.meta.dirname, '../../..');

interface Build {
  cli: string;
  remove(): Promise<void>;
}

/** A build that nothing replaces while processes start from it. It is in the checkout, where its packages are. */
export async function buildServer(): Promise<Build> {
  const cache = path.join(ROOT, '.cache');
  await mkdir(cache, { recursive: true });
  const out = await mkdtemp(path.join(cache, 'server-'));
  await promisify(execFile)(process.execPath, [path.join(ROOT, 'scripts/build.mjs'), 'server', '--out', out]);
  return { cli: path.join(out, 'cli.js'), remove: () => rm(out, { recursive: true, force: true }) };
}
