import type { Command } from 'commander';
import { readConfig } from '../config';

// Each command loads its code when it runs, so that `serve` starts without it.
export function addStorageCommands(program: Command): void {
  program
    .command('backup')
    .argument('<file>', 'the .tar.gz to write')
    .description('save the database, media and key; the server may keep running')
    .action(async (file: string) => {
      const { createBackup } = await import('../backup/backup');
      await createBackup(readConfig(process.env), file);
      console.log(`Saved ${file}. It holds every message and the key, so keep it private.`);
    });

  program
    .command('restore')
    .argument('<file>', 'a file that backup wrote')
    .description('fill an empty DATA_DIR from a backup')
    .action(async (file: string) => {
      const { restoreBackup } = await import('../backup/restore');
      await restoreBackup(readConfig(process.env), file);
      console.log(
        'Restored. Messages that were waiting are marked unconfirmed, and running flows wait for an admin, in Settings.',
      );
    });

  program
    .command('move-to-postgres')
    .description("copy a stopped server's SQLite database to DATABASE_URL")
    .action(async () => {
      const { moveToPostgres } = await import('../backup/moveToPostgres');
      const oldFile = await moveToPostgres(readConfig(process.env));
      console.log(
        `Moved. Start the server with this DATABASE_URL and the same DATA_DIR. The old database is kept as ${oldFile}.`,
      );
    });
}
