import type { Conversation } from '@live-chat-crm/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { explain } from '../../api';
import { useInbox, useIsOffline, type InboxList } from '../../store';
import { space, themedStyles, usePalette } from '../../theme';
import { Button, ErrorView, SkeletonRows } from '../../ui';
import { EmptyInbox } from './EmptyInbox';
import { InboxRow } from './InboxRow';
import type { InboxChoices } from './useInboxChoices';

interface Props extends InboxChoices {
  refreshing: boolean;
  onRefresh: () => void;
}

// Holding the top row in place would hide a conversation that jumps above it.
const NO_ANCHORING = { disabled: true };
// A browser would also blur the search field when typing scrolls the list back to its top.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
const idOf = ({ id }: Conversation): string => id;
const renderRow = ({ item }: { item: Conversation }): ReactElement => <InboxRow conversation={item} />;

function ListEnd({ hasMore, more }: InboxList): ReactElement | null {
  const styles = useStyles();
  if (!hasMore) return null;
  if (more.failed) return <Button title="Load more" variant="soft" onPress={more.load} style={styles.loadMore} />;
  return <SkeletonRows count={1} label="Loading more conversations" />;
}

export function InboxRows({ refreshing, onRefresh, ...choices }: Props): ReactElement {
  const { view } = choices;
  const styles = useStyles();
  const colors = usePalette();
  const inbox = useInbox(view);
  const offline = useIsOffline();
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  // The list reports its end only when the user gets there, not when it is short because rows left it.
  const runsShort = inbox.hasMore && inbox.rows.length < 20 && !inbox.more.loading && !inbox.more.failed;
  useEffect(() => void (runsShort && inbox.more.load()), [runsShort, inbox.more]);

  let placeholder = <EmptyInbox {...choices} />;
  if (inbox.loading || inbox.hasMore) placeholder = <SkeletonRows label="Loading conversations" />;
  else if (inbox.error && !offline) placeholder = <ErrorView message={explain(inbox.error)} onRetry={inbox.reload} />;

  return (
    <View style={styles.sheet}>
      <FlashList
        ref={list}
        testID="inbox-list"
        data={inbox.rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_ANCHORING}
        onEndReached={inbox.hasMore ? inbox.more.load : undefined}
        onEndReachedThreshold={1.5}
        keyboardDismissMode={DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={<ListEnd {...inbox} />}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.faintText} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { flex: 1, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  placeholder: { minHeight: 380 },
  loadMore: { margin: space.md },
}));
