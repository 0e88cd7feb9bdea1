import { onSameDay } from '../../../lib/time';
import type { ThreadMessage } from '../../../store';

type Divider = { divider: 'day'; id: string; time: string } | { divider: 'unread'; id: string };

/** Messages are listed as they are, so that one which has not changed is not drawn again. */
export type ThreadItem = ThreadMessage | Divider;

export const UNREAD_DIVIDER: Divider = { divider: 'unread', id: 'unread divider' };

export function withDividers(messages: ThreadMessage[], hasOlder: boolean, firstUnreadId?: string): ThreadItem[] {
  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    // Above the oldest held message the day may go on, and a title there would move when the next page came.
    const startsDay = previous ? !onSameDay(previous.createdAt, message.createdAt) : !hasOlder;
    const dividers: Divider[] = [];
    if (startsDay) dividers.push({ divider: 'day', id: `day of ${message.id}`, time: message.createdAt });
    if (message.id === firstUnreadId) dividers.push(UNREAD_DIVIDER);
    return [...dividers, message];
  });
}
