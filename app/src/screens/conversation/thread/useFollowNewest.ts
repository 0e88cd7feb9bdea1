import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadMessage } from '../../../store';
import type { ThreadItem } from './threadItems';

/** Within this many points of the end, the reader counts as being at the newest message. */
const END_ZONE = 60;

interface Following {
  list: RefObject<FlashListRef<ThreadItem> | null>;
  isAway: boolean;
  /** The customer's messages that came while the reader was away from the end. */
  missed: number;
  jump: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onResize: () => void;
}

/** Holds the list at its end as rows come and grow and the keyboard opens, until the reader scrolls up. */
export function useFollowNewest(messages: ThreadMessage[], startsAtEnd: boolean): Following {
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const following = useRef(startsAtEnd);
  const lastOffset = useRef(0);
  const [leftAt, setLeftAt] = useState<number>();
  const newestStored = messages.findLast(({ queued }) => !queued)?.position ?? 0;
  const newestQueued = messages.findLast(({ queued }) => queued)?.createdAt;

  function onResize(): void {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function jump(): void {
    following.current = true;
    onResize();
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const atEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < END_ZONE;
    // A tall new row also moves the end away, but only the reader moves the offset back.
    if (atEnd || contentOffset.y < lastOffset.current) following.current = atEnd;
    lastOffset.current = contentOffset.y;
    setLeftAt(following.current ? undefined : (leftAt ?? newestStored));
  }

  // The agent's own message is always brought into view.
  useEffect(() => {
    if (!newestQueued) return;
    following.current = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [newestQueued]);

  const isMissed = ({ direction, position }: ThreadMessage): boolean => direction === 'in' && position > (leftAt ?? 0);
  const isAway = leftAt !== undefined;
  return { list, isAway, missed: isAway ? messages.filter(isMissed).length : 0, jump, onScroll, onResize };
}
