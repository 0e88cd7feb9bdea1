import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export type Settings = Record<string, string>;

/** Nothing listens here, so a test that forgets a stand-in reaches no real provider. */
export const NOWHERE = 'http://127.0.0.1:2';

/** Keeps a server's files in `folder`, and all that it connects to on loopback. */
export function isolatedSettings(folder: string): Settings {
  return {
    PORT: '0',
    DATA_DIR: path.join(folder, 'data'),
    MODELS_DIR: path.join(folder, 'models'),
    MODEL_DOWNLOADS: 'off',
    PRIVATE_HOSTS: '127.0.0.1',
    META_API_URL: NOWHERE,
    INSTAGRAM_API_URL: NOWHERE,
    TELEGRAM_API_URL: NOWHERE,
  };
}

/** Runs `node` with these arguments, and with no settings but the given ones. */
export function launch(args: string[], settings: Settings) {
  const child = spawn(process.execPath, args, { env: { PATH: process.env.PATH, ...settings } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));

  return {
    child,
    output,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    /** Resolves as soon as the program has printed this, and rejects if it ends first. */
    printed(pattern: RegExp) {
      return new Promise<RegExpExecArray>((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output.stdout);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match);
        };
        child.stdout.on('data', look);
        look();
        void ended.then(() => reject(new Error(`It ended without printing ${pattern}: ${output.stderr}`)));
      });
    },
  };
}

export type Launched = ReturnType<typeof launch>;

/** Waits until a launched `serve` takes requests, and returns its address. */
export async function readyUrl(server: Launched) {
  return (await server.printed(/running at (\S+)\/app\//))[1]!;
}

/** The code of the one-time link that a command printed. */
export function codeIn(output: string) {
  return new URL(/http\S+\?code=\S+/.exec(output)![0]).searchParams.get('code')!;
}

export async function setupCodeOf(server: Launched) {
  return codeIn((await server.printed(/\?code=\S+\s/)).input);
}
