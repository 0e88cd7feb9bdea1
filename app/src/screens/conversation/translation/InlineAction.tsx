import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { Tappable } from '../../../ui';
import type { TappableProps } from '../../../ui/Tappable';

/** A thumb-sized target that takes up one small line of a bubble. */
export function InlineAction(props: TappableProps): ReactElement {
  return <Tappable {...props} style={styles.inline} />;
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    marginVertical: -space.md,
  },
});
