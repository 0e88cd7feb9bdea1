import { useState } from 'react';
import { useSynced, type OpenThread } from '../../../store';

/** The oldest of the messages that were unread on opening. It stays put as they are marked read and more arrive. */
export function useFirstUnread(conversationId: string, { messages, isHeld, loading }: OpenThread): string | undefined {
  const unreadNow = useSynced((state) => state.conversations[conversationId]?.unreadCount ?? 0);
  const [unread, setUnread] = useState<{ count: number; upTo?: number }>({ count: unreadNow });
  const inbound = messages.filter(({ direction }) => direction === 'in');

  // Opened from an alert, the cache may be behind until the thread has loaded.
  if (loading && unreadNow > unread.count) setUnread({ count: unreadNow });
  else if (isHeld && unread.upTo === undefined) setUnread({ ...unread, upTo: inbound.at(-1)?.position ?? 0 });

  if (unread.count === 0) return undefined;
  return inbound.filter(({ position }) => position <= (unread.upTo ?? Infinity)).at(-unread.count)?.id;
}
