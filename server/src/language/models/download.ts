import { createHash } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { mkdir, open, rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Model } from './catalogue';

const SILENCE_MS = 30_000;
const ATTEMPTS = 4;
const RETRY_MS = 250;

interface RemoteFile {
  url: string;
  path: string;
  /** Named after the remote version, so that the halves of two versions are never joined. */
  partPath: string;
  bytes: number;
}

interface DownloadOptions {
  hubUrl: string;
  folder: string;
  signal: AbortSignal;
  /** First called once the hub is known to have every file. */
  onProgress(fraction: number): void;
}

async function request(url: string, method: string, signal: AbortSignal, range = {}): Promise<Response> {
  // Sizes and ranges must count the file's own bytes, not compressed ones.
  const response = await fetch(url, { method, signal, headers: { 'accept-encoding': 'identity', ...range } }).catch(
    (cause: unknown) => {
      throw new Error("the model hub can't be reached", { cause });
    },
  );
  if (!response.ok) throw new Error(`the model hub answered ${response.status}`);
  return response;
}

async function describe(url: string, path: string, signal: AbortSignal): Promise<RemoteFile> {
  const { headers } = await request(url, 'HEAD', AbortSignal.any([signal, AbortSignal.timeout(SILENCE_MS)]));
  const bytes = Number(headers.get('content-length'));
  const version = createHash('sha256')
    .update(`${headers.get('etag')} ${bytes}`)
    .digest('hex');
  return { url, path, bytes, partPath: `${path}.${version.slice(0, 12)}.part` };
}

async function fetchRest(file: RemoteFile, signal: AbortSignal, onBytes: (held: number) => void): Promise<void> {
  const part = await open(file.partPath, constants.O_WRONLY | constants.O_CREAT);
  const silence = new AbortController();
  const watchdog = setTimeout(() => silence.abort(new Error('the model hub stopped sending')), SILENCE_MS);
  try {
    let held = (await part.stat()).size;
    if (held === 0 || held < file.bytes) {
      const range = held > 0 ? { range: `bytes=${held}-` } : {};
      const response = await request(file.url, 'GET', AbortSignal.any([signal, silence.signal]), range);
      if (response.status !== 206) held = 0;
      for await (const chunk of response.body ?? []) {
        // Writing by position lets the command line and the server fetch the same file at once.
        held += (await part.write(chunk, 0, chunk.length, held)).bytesWritten;
        watchdog.refresh();
        onBytes(held);
      }
    }
    await part.sync();
  } finally {
    clearTimeout(watchdog);
    await part.close();
  }
  if ((await stat(file.partPath)).size < file.bytes) throw new Error('the download was cut short');
  await rename(file.partPath, file.path);
}

async function fetchFile(file: RemoteFile, signal: AbortSignal, onBytes: (held: number) => void): Promise<void> {
  await mkdir(dirname(file.path), { recursive: true });
  for (let attempt = 1; !existsSync(file.path); attempt++) {
    try {
      await fetchRest(file, signal, onBytes);
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      await sleep(RETRY_MS * attempt, undefined, { signal });
    }
  }
}

/** Fetches the files that the folder lacks. A file gets its name only when whole, and a partial one is resumed. */
export async function downloadModel(
  model: Model,
  { hubUrl, folder, signal, onProgress }: DownloadOptions,
): Promise<void> {
  const files = await Promise.all(
    model.files
      .filter((name) => !existsSync(join(folder, name)))
      .map((name) => describe(`${hubUrl}/${model.id}/resolve/main/${name}`, join(folder, name), signal)),
  );
  const total = files.reduce((sum, file) => sum + file.bytes, 0) || 1;
  let finished = 0;
  onProgress(0);
  for (const file of files) {
    await fetchFile(file, signal, (held) => onProgress(Math.min(1, (finished + held) / total)));
    finished += file.bytes;
  }
}
