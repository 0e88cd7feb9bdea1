import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

/** Room under the focused field for its error and for a `BottomBar`. */
const KEYBOARD_CLEARANCE = 110;

interface Props {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded column of cards or fields that keeps the focused field above the keyboard. */
export function FormScroll({ contentStyle, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
