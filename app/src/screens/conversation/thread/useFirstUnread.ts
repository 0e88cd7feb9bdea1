import { useEffect, useMemo, useState } from 'react';
import { currentClient, syncedState, useIsOffline, type OpenThread } from '../../../store';
import type { SyncState } from '../../../sync';
import type { FirstUnread } from './threadItems';

/** How many messages are fetched to find it: the first page and four more. */
const FURTHEST_BACK = 450;

interface Unread {
  count: number;
  /** The position of the newest. */
  upTo?: number;
  /** How many were out of reach. Unset until the search has ended. */
  above?: number;
}

interface UnreadSearch {
  firstUnread: FirstUnread | undefined;
  /** Older pages are on their way, and the thread cannot open at its place yet. */
  isSeeking: boolean;
}

function unreadIn({ conversations }: SyncState, id: string): number {
  return conversations[id]?.unreadCount ?? 0;
}

/** The oldest of the messages that were unread on opening. It stays put as they are marked read and more arrive. */
export function useFirstUnread(id: string, thread: OpenThread): UnreadSearch {
  const { messages, isHeld, hasOlder, older, loading, error } = thread;
  const offline = useIsOffline();
  const [unread, setUnread] = useState<Unread>({ count: unreadIn(syncedState(), id) });
  const { count, upTo = Infinity, above } = unread;
  const inbound = messages.filter(({ direction, position }) => direction === 'in' && position <= upTo);
  const missing = hasOlder ? Math.max(0, count - inbound.length) : 0;
  const canFetch = !offline && !error && !older.failed && messages.length < FURTHEST_BACK;
  const isSeeking = above === undefined && missing > 0 && canFetch;
  if (isHeld && unread.upTo === undefined) setUnread({ count, upTo: inbound.at(-1)?.position ?? 0 });
  else if (isHeld && above === undefined && !isSeeking) setUnread({ ...unread, above: missing });

  // Opened from an alert, the cache may be behind, and the true count may come and go between two renders.
  useEffect(() => {
    if (!loading) return;
    return currentClient().replica.store.subscribe((state) => {
      const latest = unreadIn(state, id);
      setUnread((held) => (latest > held.count ? { count: latest } : held));
    });
  }, [id, loading]);

  useEffect(() => {
    if (isSeeking && !older.loading) older.load();
  }, [isSeeking, older]);

  const firstId = inbound[inbound.length - count + (above ?? 0)]?.id;
  const firstUnread = useMemo(() => (firstId ? { id: firstId, above: above ?? 0 } : undefined), [firstId, above]);
  return { firstUnread, isSeeking };
}
