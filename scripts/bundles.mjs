import { createHash } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { installIfNeeded, ROOT, runOrThrow, step } from './steps.mjs';

export const DIST = path.join(ROOT, 'dist');
const NOT_SOURCE = /^(node_modules|dist|ios|android|testing|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesUnder(entry) {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

/** The server sends these copies as they are, so it compresses nothing while it runs. */
function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }));
}

async function buildServer(out) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  if (existsSync(out)) for (const name of readdirSync(out)) if (name.startsWith('part-')) rmSync(path.join(out, name));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli/main.ts', modelWorker: 'server/src/language/modelWorker.ts' },
    outdir: out,
    bundle: true,
    // Keeps what is imported on first use out of the start. The parts stay beside cli.js, where the assets are.
    splitting: true,
    chunkNames: 'part-[hash]',
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  chmodSync(path.join(out, 'cli.js'), 0o755);
}

async function buildWidget(out) {
  const { build } = await import('esbuild');
  const outfile = path.join(out, 'widget.js');
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['widget/src/main.ts'],
    outfile,
    bundle: true,
    minify: true,
    target: 'es2020',
    loader: { '.css': 'text' },
  });
  compress(outfile);
}

async function buildWeb(out) {
  const folder = path.join(out, 'web');
  await runOrThrow('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    cwd: path.join(ROOT, 'app'),
    env: { CI: '1', NODE_ENV: 'production' },
  });
  for (const file of filesUnder(folder)) if (/\.(js|css|html|json|svg|webmanifest)$/.test(file)) compress(file);
}

const BUNDLES = {
  server: { title: 'Building the server', sources: ['server/src'], build: buildServer },
  widget: { title: 'Building the webchat widget', sources: ['widget'], build: buildWidget },
  web: { title: 'Building the web app (about a minute)', sources: ['app'], build: buildWeb },
};

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const source of [...sources, 'contract/src', 'package-lock.json', 'scripts/bundles.mjs']) {
    for (const file of filesUnder(path.join(ROOT, source)))
      hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Installs, then builds those of the bundles whose sources have changed. */
export async function buildIfNeeded(names = Object.keys(BUNDLES), out = DIST) {
  await installIfNeeded();
  mkdirSync(out, { recursive: true });
  for (const name of names) {
    const { title, sources, build } = BUNDLES[name];
    const stampFile = path.join(out, `.${name}.stamp`);
    const stamp = fingerprint(sources);
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) continue;
    rmSync(stampFile, { force: true });
    await step(title, () => build(out));
    writeFileSync(stampFile, stamp);
  }
}
