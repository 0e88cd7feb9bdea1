import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

interface Props {
  /** For the eye only: the control has its own for screen readers. */
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above, and its error or else its hint below. */
export function Labelled({ label, error, hint, style, children }: Props): ReactElement {
  return (
    <View style={[styles.column, style]}>
      {label !== undefined && (
        <Text variant="label" color="secondText" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <ErrorText>{error}</ErrorText>
      {!error && hint ? (
        <Text variant="hint" color="faintText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorText({ children }: { children?: string }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="preview" color="dangerText" role="alert" aria-live="polite">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ column: { gap: space.xs } });
