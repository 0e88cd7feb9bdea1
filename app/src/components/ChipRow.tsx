import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

/** Wraps chips. Their targets are taller than their faces, which spaces the lines. */
export function ChipRow({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginVertical: -5 },
});
