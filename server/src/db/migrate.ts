import { sql } from 'kysely';
import { OperatorError } from '../config';
import { INSTALLATION, type Engine } from './engine';
import { team } from './migrations/001-team';
import { channels } from './migrations/002-channels';
import { contacts } from './migrations/003-contacts';
import { inbox } from './migrations/004-inbox';
import { flows } from './migrations/005-flows';
import { smsParts } from './migrations/006-sms-parts';
import { inboxFilters } from './migrations/007-inbox-filters';

/** SQL that both databases accept. A released migration never changes: add the next one. */
const MIGRATIONS: string[] = [team, channels, contacts, inbox, flows, smsParts, inboxFilters];

/** One transaction, since Kysely's own migrator would leave SQLite half-migrated after a crash. */
export async function migrate(engine: Engine, upTo: number = MIGRATIONS.length): Promise<void> {
  await engine.transaction(INSTALLATION, async (db) => {
    await sql`create table if not exists migrations (number integer primary key)`.execute(db);
    const applied = (await db.selectFrom('migrations').select('number').execute()).length;
    if (applied > MIGRATIONS.length)
      throw new OperatorError('This database belongs to a newer release: upgrade live-chat-crm');
    for (const [index, migration] of MIGRATIONS.slice(0, upTo).entries()) {
      if (index < applied) continue;
      for (const statement of migration.split(';\n').filter((part) => part.trim()))
        await sql.raw(statement).execute(db);
      await db
        .insertInto('migrations')
        .values({ number: index + 1 })
        .execute();
    }
  });
}
