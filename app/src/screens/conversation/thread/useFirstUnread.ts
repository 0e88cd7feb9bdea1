import { useEffect, useState } from 'react';
import { currentClient, syncedState, type OpenThread } from '../../../store';
import type { SyncState } from '../../../sync';

function unreadIn({ conversations }: SyncState, id: string): number {
  return conversations[id]?.unreadCount ?? 0;
}

/** The oldest of the messages that were unread on opening. It stays put as they are marked read and more arrive. */
export function useFirstUnread(id: string, { messages, isHeld, loading }: OpenThread): string | undefined {
  const [unread, setUnread] = useState<{ count: number; upTo?: number }>({ count: unreadIn(syncedState(), id) });
  const inbound = messages.filter(({ direction }) => direction === 'in');
  if (isHeld && unread.upTo === undefined) setUnread({ ...unread, upTo: inbound.at(-1)?.position ?? 0 });

  // Opened from an alert, the cache may be behind, and the true count may come and go between two renders.
  useEffect(() => {
    if (!loading) return;
    return currentClient().replica.store.subscribe((state) => {
      const count = unreadIn(state, id);
      setUnread((held) => (count > held.count ? { count } : held));
    });
  }, [id, loading]);

  if (unread.count === 0) return undefined;
  return inbound.filter(({ position }) => position <= (unread.upTo ?? Infinity)).at(-unread.count)?.id;
}
