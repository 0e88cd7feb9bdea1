import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, usePalette, type ColorRole } from '../theme';

interface Props {
  background?: ColorRole;
  children: ReactNode;
}

/** A page. `Header` keeps clear of the status bar, and `FormScroll` and `BottomBar` of the home bar. */
export function Screen({ background = 'page', children }: Props): ReactElement {
  const colors = usePalette();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: colors[background], paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
