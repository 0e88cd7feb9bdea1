import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { typeScale, usePalette, type ColorRole, type TypeVariant } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  weight?: TextStyle['fontWeight'];
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', weight, centered, style, ...rest }: Props): ReactElement {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color] },
        weight !== undefined && { fontWeight: weight },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
