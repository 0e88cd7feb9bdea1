import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from '../ui';

/** A row's title with a badge at its end. Short of room, the badge drops a line rather than break a word. */
export function BadgedTitle({ title, badge }: { title: string; badge: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
