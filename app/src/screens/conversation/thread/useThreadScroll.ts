import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadMessage } from '../../../store';
import { UNREAD_DIVIDER_ID, type ThreadItem } from './threadItems';

/** Distances from the end, in points: scrolling up past the first lets go of it, and down to the second takes hold. */
const LET_GO = 8;
const TAKE_HOLD = 60;

interface ThreadScroll {
  list: RefObject<FlashListRef<ThreadItem> | null>;
  /** The "New messages" line, where reading starts. */
  opensAt: number | undefined;
  isAway: boolean;
  /** The customer's messages that came while the reader was away from the end. */
  missed: number;
  jump: () => void;
  onLoad: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onResize: () => void;
}

function dividerIndex(items: ThreadItem[]): number | undefined {
  const index = items.findIndex(({ id }) => id === UNREAD_DIVIDER_ID);
  return index === -1 ? undefined : index;
}

function scrollToEnd(list: FlashListRef<ThreadItem> | null): void {
  list?.getNativeScrollRef()?.scrollToEnd({ animated: false });
}

/** Holds the list at its end as rows come and grow and the keyboard opens, until the reader scrolls up. */
export function useThreadScroll(messages: ThreadMessage[], items: ThreadItem[]): ThreadScroll {
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const [opensAt] = useState(() => dividerIndex(items));
  const holdsEnd = useRef(opensAt === undefined);
  const lastOffset = useRef(0);
  const [leftAt, setLeftAt] = useState<number>();
  const newestStored = messages.findLast(({ queued }) => !queued)?.position ?? 0;
  const newestSending = messages.findLast(({ queued, status }) => queued && status === 'sending')?.id;

  function onResize(): void {
    if (holdsEnd.current) scrollToEnd(list.current);
  }

  function jump(): void {
    holdsEnd.current = true;
    scrollToEnd(list.current);
  }

  /** Unread messages that fit on the screen leave the list at its end, with no scroll event to say so. */
  function onLoad(): void {
    if (!list.current || opensAt === undefined) return;
    const unreadHeight = list.current.getChildContainerDimensions().height - (list.current.getLayout(opensAt)?.y ?? 0);
    if (unreadHeight <= list.current.getWindowSize().height) jump();
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A tall new row also moves the end away, but only the reader moves the offset back.
    if (contentOffset.y < lastOffset.current) holdsEnd.current = distance < LET_GO;
    else if (distance < TAKE_HOLD) holdsEnd.current = true;
    lastOffset.current = contentOffset.y;
    setLeftAt(holdsEnd.current ? undefined : (leftAt ?? newestStored));
  }

  // The agent's own message is always brought into view.
  useEffect(() => {
    if (newestSending) jump();
  }, [newestSending]);

  const isAway = leftAt !== undefined;
  const missed = isAway ? messages.filter(({ direction, position }) => direction === 'in' && position > leftAt) : [];
  return { list, opensAt, isAway, missed: missed.length, jump, onLoad, onScroll, onResize };
}
