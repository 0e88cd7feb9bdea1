import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { explain } from '../../../api';
import { useIsOffline, type OpenThread } from '../../../store';
import { radii, space } from '../../../theme';
import { EmptyView, ErrorView, Skeleton } from '../../../ui';

const BUBBLE_WIDTHS = ['55%', '40%', '70%', '50%'] as const;

/** Stands where the messages would be: they are on their way, cannot be had, or do not exist yet. */
export function ThreadPlaceholder({ thread }: { thread: OpenThread }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <Reason thread={thread} />
    </ScrollView>
  );
}

function Reason({ thread: { isHeld, messages, error, reload } }: { thread: OpenThread }): ReactElement {
  const offline = useIsOffline();
  if (isHeld && messages.length === 0)
    return <EmptyView icon={MessagesSquare} message="No messages yet. Write the first one below." />;
  if (offline) {
    return <EmptyView icon={CloudOff} message="These messages aren't on this device. They load once you're online." />;
  }
  if (error) return <ErrorView message={explain(error)} onRetry={reload} />;
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={[styles.fill, styles.bubbles]}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.outbound}>
          <Skeleton width={width} height={56} radius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  bubbles: { justifyContent: 'flex-end', gap: space.md, padding: 14 },
  outbound: { alignItems: 'flex-end' },
});
