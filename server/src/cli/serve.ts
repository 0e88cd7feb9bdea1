import type { Command } from 'commander';
import { linkUrl } from '../auth/oneTimeCodes';
import { SECOND } from '../clock';
import { readConfig } from '../config';
import { startServer } from '../server';

/** Finishes what is under way at the first signal; a later one ends the process at once. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let firstAt: number | undefined;
  function onSignal(): void {
    if (firstAt === undefined) void stop().then(() => process.exit(0));
    firstAt ??= performance.now();
    // One Ctrl-C can arrive twice: from the terminal, and passed on by npm.
    if (performance.now() - firstAt > SECOND) process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, onSignal);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server')
    .action(async () => {
      const server = await startServer(readConfig(process.env));
      stopOnSignal(server.stop);
      const url = server.services.publicUrl();
      console.log(`Live Chat CRM is running at ${url}/app/`);
      if (server.setupCode)
        console.log(`Create your workspace with this one-time link:\n\n  ${linkUrl(url, 'setup', server.setupCode)}\n`);
    });
}
