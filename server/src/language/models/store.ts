import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Config } from '../../config';
import { ApiError } from '../../http/apiError';
import type { Model } from './catalogue';
import { downloadModel } from './download';

/** How long a caller waits to learn whether the hub has the model. */
const FIRST_ANSWER_MS = 2000;
const RETRY_AFTER_FAILURE_MS = 30_000;

type StoreSettings = Pick<Config, 'modelsDir' | 'modelDownloads' | 'modelHubUrl'>;

interface Download {
  progress: number;
  /** Settles when bytes begin to flow, or the download has failed. */
  underWay: Promise<void>;
}

/** The model files on disk, and the downloads that bring them. */
export class ModelStore {
  private readonly downloads = new Map<string, Download>();
  private readonly failures = new LRUCache<string, string>({ max: 100, ttl: RETRY_AFTER_FAILURE_MS });
  private readonly closing = new AbortController();

  constructor(private readonly settings: StoreSettings) {}

  folderOf(model: Model): string {
    return join(this.settings.modelsDir, model.id);
  }

  has(model: Model): boolean {
    return model.files.every((file) => existsSync(join(this.folderOf(model), file)));
  }

  bytesOf(model: Model): number {
    return model.files.reduce((sum, file) => sum + statSync(join(this.folderOf(model), file)).size, 0);
  }

  pull(model: Model, onProgress: (fraction: number) => void): Promise<void> {
    const hubUrl = this.settings.modelHubUrl;
    return downloadModel(model, { hubUrl, folder: this.folderOf(model), signal: this.closing.signal, onProgress });
  }

  /** Returns when all are on disk. Otherwise starts their downloads, and throws how far they are or why they can't be had. */
  async require(models: Model[], purpose: string): Promise<void> {
    const absent = models.filter((model) => !this.has(model));
    if (absent.length === 0) return;
    if (!this.settings.modelDownloads)
      throw new ApiError('model_missing', `The model for ${purpose} isn't installed on the server`);

    const downloads = absent.filter(({ id }) => !this.failures.has(id)).map((model) => this.downloadOf(model));
    await Promise.race([
      Promise.all(downloads.map(({ underWay }) => underWay)),
      sleep(FIRST_ANSWER_MS, undefined, { ref: false }),
    ]);
    const failure = absent.map(({ id }) => this.failures.get(id)).find(Boolean);
    if (failure) throw new ApiError('model_missing', `The model for ${purpose} couldn't be downloaded: ${failure}`);

    const lacking = downloads.reduce((sum, { progress }) => sum + 1 - progress, 0);
    throw new ApiError('model_loading', `Downloading the model for ${purpose}`, {
      beside: { progress: 1 - lacking / models.length },
    });
  }

  close(): void {
    this.closing.abort();
  }

  private downloadOf(model: Model): Download {
    const download = this.downloads.get(model.id) ?? {
      progress: 0,
      underWay: new Promise<void>((resolve) => {
        this.pull(model, (fraction) => {
          download.progress = fraction;
          resolve();
        })
          .catch((error: Error) => this.failures.set(model.id, error.message))
          .finally(() => {
            this.downloads.delete(model.id);
            resolve();
          });
      }),
    };
    this.downloads.set(model.id, download);
    return download;
  }
}
