import { onSameDay } from '../../../lib/time';
import type { ThreadMessage } from '../../../store';

type Divider = { divider: 'day'; id: string; time: string } | { divider: 'unread'; id: string; above: number };

/** Messages are listed as they are, so that one which has not changed is not drawn again. */
export type ThreadItem = ThreadMessage | Divider;

export const UNREAD_DIVIDER_ID = 'unread divider';

/** Where reading starts. `above` counts the unread messages that lie further back than the thread opened. */
export interface FirstUnread {
  id: string;
  above: number;
}

export function withDividers(messages: ThreadMessage[], hasOlder: boolean, firstUnread?: FirstUnread): ThreadItem[] {
  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    // Above the oldest held message the day may go on, and a title there would move when the next page came.
    const startsDay = previous ? !onSameDay(previous.createdAt, message.createdAt) : !hasOlder;
    const dividers: Divider[] = [];
    if (startsDay) dividers.push({ divider: 'day', id: `day of ${message.id}`, time: message.createdAt });
    if (message.id === firstUnread?.id)
      dividers.push({ divider: 'unread', id: UNREAD_DIVIDER_ID, above: firstUnread.above });
    return [...dividers, message];
  });
}
