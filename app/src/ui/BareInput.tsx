import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { usePalette } from '../theme';

export interface BareInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A phone's field grows with its text by itself. */
const GROWING = Platform.OS === 'web' ? ({ fieldSizing: 'content' } as TextStyle) : undefined;

/** A themed input with no frame of its own. Whatever frames it shows the focus. */
export function BareInput({ label, style, ...rest }: BareInputProps): ReactElement {
  const colors = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.faintText}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.input, { color: colors.text }, rest.multiline && GROWING, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Mobile Safari zooms the page into any field with text smaller than 16.
  input: { minWidth: 0, padding: 0, fontSize: Platform.OS === 'web' ? 16 : 15, outlineStyle: 'solid', outlineWidth: 0 },
});
