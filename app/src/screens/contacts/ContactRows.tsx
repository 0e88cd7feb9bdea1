import type { Contact } from '@live-chat-crm/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { explain } from '../../api';
import { useContactList, useIsOffline } from '../../store';
import { space, usePalette } from '../../theme';
import { Button, ErrorView, Notice, SkeletonRows } from '../../ui';
import { ContactRow } from './ContactRow';

interface Props {
  search: string;
  tagId?: string;
  exceptId?: string;
  empty: ReactElement;
  onPress: (contact: Contact) => void;
}

// Holding the top row in place would hide a new contact that sorts above it.
const NO_ANCHORING = { disabled: true };

export function ContactRows({ search, tagId, exceptId, empty, onPress }: Props): ReactElement {
  const colors = usePalette();
  const offline = useIsOffline();
  const { rows, loading, error, reload, hasMore, more } = useContactList(search, tagId);
  const failure = error !== null && !offline ? explain(error) : null;
  const [pulled, setPulled] = useState(false);
  if (pulled && !loading) setPulled(false);
  const list = useRef<FlashListRef<Contact>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search, tagId]);

  function refresh(): void {
    reload();
    setPulled(true);
  }

  let placeholder = empty;
  if (loading && !offline) placeholder = <SkeletonRows label="Loading contacts" />;
  else if (failure) placeholder = <ErrorView message={failure} onRetry={reload} />;

  let end = hasMore ? <SkeletonRows count={1} label="Loading more contacts" /> : null;
  if (hasMore && more.failed) end = <Button title="Load more" variant="soft" onPress={more.load} style={styles.more} />;

  return (
    <>
      {failure && rows.length > 0 ? (
        <Notice strip tone="danger" message={failure} action={{ title: 'Try again', onPress: reload }} />
      ) : null}
      <FlashList
        ref={list}
        testID="contact-list"
        data={exceptId ? rows.filter(({ id }) => id !== exceptId) : rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow contact={item} onPress={onPress} />}
        maintainVisibleContentPosition={NO_ANCHORING}
        onEndReached={hasMore ? more.load : undefined}
        onEndReachedThreshold={1.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={end}
        refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colors.faintText} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.xxl },
  placeholder: { minHeight: 380 },
  more: { marginHorizontal: space.lg },
});
