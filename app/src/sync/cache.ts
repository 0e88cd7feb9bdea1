import type { User } from '@live-chat-crm/contract';
import { CACHE_KEY, type AccountStorage } from './accountStorage';
import { ignoreFailure, mapValues, only } from './records';
import { byActivity } from './selectors';
import { cacheSchema, emptyCache, type Cache, type Thread } from './state';

export const CACHE_LIMITS = {
  conversations: 500,
  threads: 40,
  messagesPerThread: 50,
  contacts: 100,
  /** Android cannot read back a value of over 2 MB. */
  bytes: 1_500_000,
} as const;

/** The parts of each limit to try, until the cache fits in its bytes. */
const SHARES = [1, 0.5, 0.25, 0.1, 0];

const CACHED_FIELDS = cacheSchema.keyof().options;

function newestPart(thread: Thread): Thread {
  if (thread.messages.length <= CACHE_LIMITS.messagesPerThread) return thread;
  return { messages: thread.messages.slice(-CACHE_LIMITS.messagesPerThread), hasOlder: true, olderCursor: null };
}

function bounded(state: Cache, share: number): Cache {
  const { seq, me, workspace, users, tags, channels, flows, counts } = state;
  const openedThreads = state.openedThreads.slice(0, CACHE_LIMITS.threads * share);
  const openedContacts = state.openedContacts.slice(0, CACHE_LIMITS.contacts * share);
  const all = Object.values(state.conversations).sort(byActivity);
  const worked = all.filter(({ status, assigneeId }) => status === 'open' && assigneeId === me.id);
  const ofOpenedContacts = all.filter(({ contactId }) => openedContacts.includes(contactId));
  // One's own conversations come first, up to half the room, so that a busy team cannot push them all out.
  const room = CACHE_LIMITS.conversations * share;
  const inbox = [...new Set([...worked.slice(0, room / 2), ...all])].slice(0, room);

  return {
    ...{ seq, me, workspace, users, tags, channels, flows, counts, openedThreads, openedContacts },
    conversations: only(state.conversations, [
      ...[...inbox, ...ofOpenedContacts].map(({ id }) => id),
      ...openedThreads,
    ]),
    threads: mapValues(only(state.threads, openedThreads), newestPart),
    contacts: only(state.contacts, openedContacts),
    subscriptions: only(state.subscriptions, openedContacts),
  };
}

export function cacheDiffers(state: Cache, before: Cache): boolean {
  return CACHED_FIELDS.some((field) => state[field] !== before[field]);
}

/** The cache is one value, so that a kill in mid-write never leaves records and `seq` out of step. */
export async function saveCache(storage: AccountStorage, state: Cache): Promise<void> {
  for (const share of SHARES) {
    const json = JSON.stringify(bounded(state, share));
    if (new TextEncoder().encode(json).length <= CACHE_LIMITS.bytes) {
      return storage.write(CACHE_KEY, json).catch(ignoreFailure);
    }
  }
}

/** A cache that is damaged, or in another release's shape, counts as empty. */
export async function loadCache(storage: AccountStorage, me: User): Promise<Cache> {
  return cacheSchema.safeParse(await storage.read(CACHE_KEY).catch(ignoreFailure)).data ?? emptyCache(me);
}
