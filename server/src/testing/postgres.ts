import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).map((version) => path.join(DEBIAN_ROOT, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(path.delimiter), ...debian].find((folder) =>
    existsSync(path.join(folder, 'initdb')),
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A throw-away PostgreSQL on loopback. `durable` keeps its disk syncs, for benchmarks and crashes. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: apt-get install postgresql');
  const folder = mkdtempSync(path.join(tmpdir(), 'crm-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const command = (program: string, ...args: string[]) =>
    [path.join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder }] as const;
  // Stand-ins in this process must go on answering while PostgreSQL starts.
  const run = (...line: Parameters<typeof command>) => promisify(execFile)(...command(...line));

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', '-w', '-o', options, '-l', path.join(folder, 'log'), 'start');
  const halt = () => execFileSync(...command('pg_ctl', '-w', '-m', 'immediate', 'stop'));
  await run('initdb', '-U', 'crm', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://crm@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      if (existsSync(path.join(folder, 'postmaster.pid'))) halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty, unless it is a copy of a `template`. */
export async function createTestDatabase(serverUrl: string, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name} template ${template}`);
  return { url: new URL(name, serverUrl).href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
