import type { AccountStorage } from './accountStorage';
import { ignoreFailure, withValue } from './records';
import type { Replica } from './replica';

const PREFIX = 'draft|';

/** The text typed in each conversation and not yet sent. */
export class Drafts {
  private readonly replica: Replica;
  private readonly storage: AccountStorage;

  constructor(replica: Replica, storage: AccountStorage) {
    this.replica = replica;
    this.storage = storage;
  }

  async restore(): Promise<void> {
    await Promise.all((await this.storage.keys(PREFIX)).map((key) => this.follow(key)));
  }

  /** Shows what is stored under a key, which another tab may have changed. */
  async follow(key: string): Promise<void> {
    if (!key.startsWith(PREFIX)) return;
    const text = await this.storage.read(key);
    this.show(key.slice(PREFIX.length), typeof text === 'string' ? text : '');
  }

  set(conversationId: string, text: string): void {
    const key = PREFIX + conversationId;
    this.show(conversationId, text);
    (text ? this.storage.write(key, JSON.stringify(text)) : this.storage.remove(key)).catch(ignoreFailure);
  }

  private show(conversationId: string, text: string): void {
    this.replica.update(({ drafts }) => ({ drafts: withValue(drafts, conversationId, text) }));
  }
}
