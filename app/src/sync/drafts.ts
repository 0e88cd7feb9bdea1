import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { ignoreFailure, without } from './records';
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
    const drafts: Record<string, string> = {};
    for (const key of await this.storage.keys(PREFIX)) {
      const text = z.string().safeParse(await this.storage.read(key)).data;
      if (text) drafts[key.slice(PREFIX.length)] = text;
    }
    this.replica.update(() => ({ drafts }));
  }

  set(conversationId: string, text: string): void {
    const key = PREFIX + conversationId;
    this.replica.update(({ drafts }) => ({
      drafts: text ? { ...drafts, [conversationId]: text } : without(drafts, conversationId),
    }));
    (text ? this.storage.write(key, JSON.stringify(text)) : this.storage.remove(key)).catch(ignoreFailure);
  }
}
