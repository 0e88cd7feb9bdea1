import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TAP_SIZE } from '../theme';
import { isSecondTap } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** For a control that acts at once and may appear under a finger: the second half of a double tap misses it. */
  deliberate?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a thumb-sized target and pressed feedback. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, role = 'button', disabled, deliberate, style, onPress, ...rest } = props;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (!isSecondTap(event) || !deliberate) onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TAP_SIZE, minHeight: TAP_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
