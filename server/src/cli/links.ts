import { existsSync } from 'node:fs';
import path from 'node:path';
import type { OneTimeLink } from '@live-chat-crm/contract';
import type { Command } from 'commander';
import { issueLink } from '../auth/oneTimeCodes';
import { systemClock } from '../clock';
import { OperatorError, readConfig } from '../config';
import type { Database } from '../db/database';
import { INSTALLATION } from '../db/engine';
import { openDatabase } from '../db/openDatabase';
import { publicUrlOf } from '../http/listening';
import { createLog } from '../log';
import { findMemberByEmail } from '../team/members';

async function printLink(issue: (database: Database, publicUrl: string) => Promise<OneTimeLink>): Promise<void> {
  const config = readConfig(process.env);
  // Opening would create a database, and a link from that one would be dead on the real server.
  const { SQLITE_FILE } = await import('../db/sqlite');
  if (!config.databaseUrl && !existsSync(path.join(config.dataDir, SQLITE_FILE)))
    throw new OperatorError(`There is no database in ${config.dataDir}: set the server's DATA_DIR and DATABASE_URL`);
  const database = await openDatabase(config, { clock: systemClock, log: createLog('silent') }, 'command');
  const { url, expiresAt } = await issue(database, publicUrlOf(config, config.port)).finally(() => database.close());
  console.log(`${url}\nIt works once, until ${expiresAt}.`);
}

export function addLinkCommands(program: Command): void {
  program
    .command('setup-link')
    .description('print a link that creates a further workspace')
    .action(() =>
      printLink((database, publicUrl) =>
        database.write(INSTALLATION, (tx) => issueLink(tx, publicUrl, { purpose: 'setup' })),
      ),
    );

  program
    .command('reset-link')
    .argument('<email>')
    .description("print a link that sets a member's password")
    .action((typed: string) =>
      printLink(async (database, publicUrl) => {
        const member = await findMemberByEmail(database.read, typed.trim());
        if (!member) throw new OperatorError(`No member has the email ${typed}`);
        return database.write(member.workspaceId, (tx) =>
          issueLink(tx, publicUrl, { purpose: 'reset', email: member.email }),
        );
      }),
    );
}
