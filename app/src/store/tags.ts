import { endpoints, tagKey, type CountedTag, type Tag } from '@live-chat-crm/contract';
import { hasStatus, readAllPages } from '../api';
import { call, currentClient } from './session';
import { syncedState } from './useSynced';

export function tagNamed<Named extends Tag>(tags: Named[], name: string): Named | undefined {
  return tags.find((tag) => tagKey(tag.name) === tagKey(name));
}

/** Every tag with how many contacts have it. The cache takes the tags too. */
export function readCountedTags(): Promise<CountedTag[]> {
  return currentClient().replica.pull(
    (request) => readAllPages((query) => request(endpoints.listTags, { query })),
    (state, tags) => ({ ...state, tags }),
  );
}

/** The tag of this name, created if there is none. If a teammate creates it first, theirs is the one. */
export async function findOrCreateTag(name: string, color: string): Promise<Tag> {
  try {
    return tagNamed(syncedState().tags, name) ?? (await call(endpoints.createTag, { body: { name, color } }));
  } catch (error) {
    const theirs = hasStatus(error, 409) && tagNamed(await readCountedTags(), name);
    if (!theirs) throw error;
    return theirs;
  }
}
