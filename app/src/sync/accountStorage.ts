import type { KeyValueStorage } from './ports';
import { parseJson } from './records';
import { oneAtATime } from './turns';

export const CACHE_KEY = 'cache';

/** One user's keys on one server. Writes happen in the order asked, so a removal is never overtaken. */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private readonly inTurn = oneAtATime();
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
    return all.flatMap((key) => this.ownKey(key) ?? []).filter((key) => key.startsWith(startingWith));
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

  /** What this account calls one of the device's keys, if it is one of its own. */
  ownKey(deviceKey: string): string | undefined {
    return deviceKey.startsWith(this.prefix) ? deviceKey.slice(this.prefix.length) : undefined;
  }
}
