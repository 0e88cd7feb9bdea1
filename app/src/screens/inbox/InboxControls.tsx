import { LIMITS, type InboxTab } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTabCounts } from '../../store';
import { space } from '../../theme';
import { Chip, SearchField, SegmentedTabs } from '../../ui';
import { ChannelChoice } from './ChannelChoice';
import { isSearching, type InboxChoices } from './useInboxChoices';

const TAB_TITLES: Record<InboxTab, string> = { mine: 'Mine', unassigned: 'Unassigned', all: 'All' };

export function InboxControls({ view, tabs, choose }: InboxChoices): ReactElement {
  const counts = useTabCounts();
  return (
    <View style={styles.controls}>
      <SearchField
        label="Search conversations"
        placeholder="Search name, tag or phone"
        maxLength={LIMITS.searchText}
        value={view.search}
        onChangeText={(search) => choose({ search })}
      />
      {!isSearching(view) && (
        <SegmentedTabs
          label="Whose conversations"
          segments={tabs.map((tab) => ({ value: tab, title: TAB_TITLES[tab], count: counts?.[tab] }))}
          value={view.tab}
          onChange={(tab) => choose({ tab })}
          style={styles.tabs}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bleed}
        contentContainerStyle={styles.filters}
      >
        <ChannelChoice chosen={view.channels} onChange={(channels) => choose({ channels })} />
        <Chip title="Unread" selected={view.unread} onPress={() => choose({ unread: !view.unread })} />
        <Chip title="Closed" selected={view.closed} onPress={() => choose({ closed: !view.closed })} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md },
  tabs: { marginTop: space.sm },
  bleed: { marginHorizontal: -space.md },
  filters: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xxs },
});
