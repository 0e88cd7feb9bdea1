import type { KeyValueStorage } from './ports';
import { ignoreFailure, parseJson } from './records';

export const CACHE_KEY = 'cache';

/** One user's keys on one server. Writes happen in the order asked, so a removal is never overtaken. */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private lastWrite: Promise<void> = Promise.resolve();
  private closed = false;

  constructor(storage: KeyValueStorage, serverUrl: string, userId: string) {
    this.storage = storage;
    this.prefix = `account|${serverUrl}|${userId}|`;
  }

  async read(key: string): Promise<unknown> {
    return parseJson(await this.storage.getItem(this.prefix + key));
  }

  async keys(startingWith: string): Promise<string[]> {
    const all = await this.storage.getAllKeys();
    return all.filter((key) => key.startsWith(this.prefix + startingWith)).map((key) => key.slice(this.prefix.length));
  }

  /** When the device is full, the cache gives way: it can be fetched again, and what the user wrote cannot. */
  write(key: string, json: string): Promise<void> {
    const store = (): Promise<void> => this.storage.setItem(this.prefix + key, json);
    return this.inTurn(async () => {
      if (this.closed) throw new Error('This account has signed out');
      await store().catch(() => this.storage.removeItem(this.prefix + CACHE_KEY).then(store));
    });
  }

  remove(key: string): Promise<void> {
    return this.inTurn(() => this.storage.removeItem(this.prefix + key));
  }

  /** Finishes the writes asked for so far, and refuses later ones. */
  close(): Promise<void> {
    return this.inTurn(async () => void (this.closed = true));
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    const written = this.lastWrite.then(write);
    this.lastWrite = written.catch(ignoreFailure);
    return written;
  }
}
