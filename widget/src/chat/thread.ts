import type { Page, VisitorMessage } from '@live-chat-crm/contract';

/** An unbroken run of the latest messages, oldest first. */
export interface Thread {
  messages: VisitorMessage[];
  olderCursor: string | null;
}

export const EMPTY_THREAD: Thread = { messages: [], olderCursor: null };

/** Earlier messages stay only if the page reaches back to them, so the thread never has a hole. */
export function withLatest(thread: Thread, { items, nextCursor }: Page<VisitorMessage>): Thread {
  const latest = [...items].reverse();
  const seam = thread.messages.findIndex(({ id }) => id === latest[0]?.id);
  return seam === -1
    ? { messages: latest, olderCursor: nextCursor }
    : { ...thread, messages: [...thread.messages.slice(0, seam), ...latest] };
}

export function withOlder(thread: Thread, { items, nextCursor }: Page<VisitorMessage>): Thread {
  return { messages: [...items].reverse().concat(thread.messages), olderCursor: nextCursor };
}

export function repliesAfter({ messages }: Thread, replyId: string | undefined): VisitorMessage[] {
  const replies = messages.filter(({ author }) => author !== 'visitor');
  return replies.slice(replies.findIndex(({ id }) => id === replyId) + 1);
}
