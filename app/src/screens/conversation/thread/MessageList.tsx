import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import type { OpenThread } from '../../../store';
import { space, TAP_SIZE, usePalette } from '../../../theme';
import { Button } from '../../../ui';
import { MessageRow } from '../message/MessageRow';
import { DayDivider, UnreadDivider } from './Dividers';
import { JumpButton } from './JumpButton';
import { withDividers, type FirstUnread, type ThreadItem } from './threadItems';
import { useThreadScroll } from './useThreadScroll';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
/** In a browser, "on-drag" blurs the field at every scroll, also the one that follows a send. */
const DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag', default: 'none' } as const);

function keyOf({ id }: ThreadItem): string {
  return id;
}

function typeOf(item: ThreadItem): string {
  return 'divider' in item ? item.divider : item.direction;
}

function renderItem({ item }: ListRenderItemInfo<ThreadItem>): ReactElement {
  if (!('divider' in item)) return <MessageRow message={item} />;
  return item.divider === 'day' ? <DayDivider time={item.time} /> : <UnreadDivider above={item.above} />;
}

export function MessageList({ thread, firstUnread }: { thread: OpenThread; firstUnread?: FirstUnread }): ReactElement {
  const { messages, hasOlder, older } = thread;
  const items = useMemo(() => withDividers(messages, hasOlder, firstUnread), [messages, hasOlder, firstUnread]);
  const { list, opensAt, isAway, missed, jump, onLoad, onScroll, onResize } = useThreadScroll(messages, items);

  return (
    <View testID="thread" style={styles.frame} onLayout={onResize}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        initialScrollIndex={opensAt}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={hasOlder ? older.load : undefined}
        onStartReachedThreshold={1}
        onLoad={onLoad}
        onScroll={onScroll}
        onContentSizeChange={onResize}
        keyboardDismissMode={DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<OlderMessages thread={thread} />}
      />
      {isAway && <JumpButton missed={missed} onPress={jump} />}
    </View>
  );
}

/** It keeps its height in every state, so that the rows under it stay still. */
function OlderMessages({ thread: { older } }: { thread: OpenThread }): ReactElement {
  const colors = usePalette();
  return (
    <View style={styles.older}>
      {older.loading && <ActivityIndicator aria-label="Loading older messages" color={colors.accentText} />}
      {older.failed && <Button title="Load older messages" variant="soft" size="small" onPress={older.load} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: space.xs },
  older: { minHeight: TAP_SIZE, alignItems: 'center', justifyContent: 'center' },
});
