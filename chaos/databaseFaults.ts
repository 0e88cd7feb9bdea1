import { execFileSync } from 'node:child_process';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { runSql } from '../server/src/testing/postgres';
import type { Dice } from './dice';
import type { Installation } from './harness/installation';

/** Breaks the database for as long as `lasting` takes, and mends it. */
type DatabaseFault = (lasting: () => Promise<void>) => Promise<void>;

function sqliteFaults({ nodes, sqliteFile }: Installation): Record<string, DatabaseFault> {
  function limitFileSize(bytes: string): void {
    for (const { pid } of nodes.filter(({ isUp }) => isUp))
      execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  }

  return {
    ...(process.platform === 'linux' && {
      async 'disk takes no writes'(lasting) {
        limitFileSize('0');
        await lasting();
        limitFileSize('unlimited');
      },
    }),
    async 'write lock held'(lasting) {
      const intruder = new Sqlite(sqliteFile, { timeout: 60_000 }).exec('begin immediate');
      await lasting().finally(() => intruder.close());
    },
  };
}

function postgresFaults({ nodes, postgres }: Installation, dice: Dice, hangs: boolean): Record<string, DatabaseFault> {
  if (!postgres) return {};
  const { url } = postgres;

  async function setReadOnly(value: 'on' | 'off'): Promise<void> {
    await runSql(url, `alter system set default_transaction_read_only = ${value}`);
    await runSql(url, 'select pg_reload_conf()');
  }

  return {
    async 'read-only'(lasting) {
      await setReadOnly('on');
      await lasting();
      await setReadOnly('off');
    },
    async 'some rows refused'(lasting) {
      await runSql(
        url,
        `begin read write;
        create function refuse() returns trigger language plpgsql as $$
          begin if random() < 0.3 then raise disk_full; end if; return new; end $$;
        create trigger refuse before insert or update on messages for each row execute function refuse();
        commit`,
      );
      await lasting();
      await runSql(url, 'drop function refuse cascade');
    },
    async 'write lock held'(lasting) {
      const intruder = new pg.Client(url);
      await intruder.connect();
      await intruder.query('begin; lock messages in exclusive mode');
      await lasting().finally(() => intruder.end());
    },
    async 'crashed and restarted'(lasting) {
      postgres.halt();
      await lasting();
      await postgres.start();
    },
    async 'one node cut off'(lasting) {
      const { line } = dice.pick(nodes);
      line?.cut();
      await lasting();
      line?.mend();
    },
    async "a commit's answer lost"(lasting) {
      for (const { line } of nodes) line?.loseCommitOf('Reply');
      await lasting();
    },
    ...(hangs && {
      async "one node's connections hung"(lasting) {
        const { line, isUp } = dice.pick(nodes);
        if (isUp) line?.hang();
        await lasting();
      },
    }),
  };
}

/** The ways in which this installation's database can really refuse, by name. */
export function databaseFaults(installation: Installation, dice: Dice, hangs: boolean): Record<string, DatabaseFault> {
  return installation.postgres ? postgresFaults(installation, dice, hangs) : sqliteFaults(installation);
}
