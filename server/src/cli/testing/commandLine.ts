import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../language/testing/scratchFolder';
import { isolatedSettings, launch, readyUrl, setupCodeOf, type Settings } from '../../testing/serverProcess';

/** Runs the real program, with a DATA_DIR that lasts until the test ends. */
export function commandLine(cli: string) {
  const folder = scratchFolder();

  function start(args: string[], settings?: Settings) {
    const program = launch([cli, ...args], { ...isolatedSettings(folder), ...settings });
    onTestFinished(async () => void (await program.stop('SIGKILL')));
    return program;
  }

  return {
    folder,
    run: (args: string[], settings?: Settings) => start(args, settings).ended,
    async serve(settings?: Settings) {
      const server = start(['serve'], settings);
      return { url: await readyUrl(server), stop: server.stop, setupCode: () => setupCodeOf(server) };
    },
  };
}
