import { endpoints, LIMITS } from '@live-chat-crm/contract';
import { hasStatus } from '../api';
import { CACHE_LIMITS } from './cache';
import { loseSight, mergeConversations, mergeThreadPage } from './merge';
import { only } from './records';
import type { Replica } from './replica';

function nullIfMissing(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}

/** Fetches a conversation and its newest messages, and makes room for them. */
export async function openThread(replica: Replica, id: string): Promise<void> {
  const params = { id };
  replica.update((state) => {
    const openedThreads = [...new Set([id, ...state.openedThreads])].slice(0, CACHE_LIMITS.threads);
    return { openedThreads, threads: only(state.threads, openedThreads) };
  });
  await replica.pull(
    (request) =>
      Promise.all([
        request(endpoints.getConversation, { params }),
        request(endpoints.listMessages, { params, query: { limit: CACHE_LIMITS.messagesPerThread } }),
      ]).catch(nullIfMissing),
    (state, found) =>
      found ? mergeThreadPage(mergeConversations(state, [found[0]]), id, found[1], true) : loseSight(state, id),
  );
}

/** Adds a page of older messages. A thread that the cache cut short has no cursor, and is paged from its end again. */
export async function loadOlder(replica: Replica, id: string): Promise<void> {
  const thread = replica.state.threads[id];
  if (!thread?.hasOlder) return;
  const oldest = thread.messages[0]?.position ?? Infinity;
  let cursor = thread.olderCursor ?? undefined;
  do {
    const query = { cursor, limit: LIMITS.pageMax };
    const { items, nextCursor } = await replica.pull(
      (request) => request(endpoints.listMessages, { params: { id }, query }),
      // A thread that was dropped and fetched again meanwhile no longer reaches this page.
      (state, page) =>
        (state.threads[id]?.messages[0]?.position ?? Infinity) > oldest
          ? state
          : mergeThreadPage(state, id, page, false),
    );
    cursor = items.some(({ position }) => position < oldest) ? undefined : (nextCursor ?? undefined);
  } while (cursor);
}
