import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../language/testing/scratchFolder';
import { eventually } from '../../testing/eventually';

const MAIN = path.resolve(import.meta.dirname, '../main.ts');

type Settings = Record<string, string>;

/** Runs the real program from its sources, with a DATA_DIR that lasts until the test ends. */
export function commandLine() {
  const folder = scratchFolder();
  const defaults = { PORT: '0', DATA_DIR: path.join(folder, 'data'), MODELS_DIR: folder, MODEL_DOWNLOADS: 'off' };

  function launch(args: string[], settings?: Settings) {
    const env = { PATH: process.env.PATH, ...defaults, ...settings };
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return ended;
    };
    onTestFinished(async () => void (await stop('SIGKILL')));
    return { output, ended, stop };
  }

  return {
    folder,
    run: (args: string[], settings?: Settings) => launch(args, settings).ended,
    async serve(settings?: Settings) {
      const { output, stop } = launch(['serve'], settings);
      const [, url] = await eventually(() => /running at (\S+)\/app\//.exec(output.stdout), 50_000);
      return { url: url!, stop, setupCode: () => eventually(() => codeIn(output.stdout)) };
    },
  };
}

/** The code of the one-time link that a command printed. */
export function codeIn(output: string) {
  return new URL(/http\S+\?code=\S+/.exec(output)![0]).searchParams.get('code')!;
}
