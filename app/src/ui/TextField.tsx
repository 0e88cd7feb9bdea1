import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, TAP_SIZE, themedStyles } from '../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** `raised` is for a field that sits straight on the page; `inset` for one in a card or sheet. */
  variant?: 'inset' | 'raised';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { error, hint, icon, hideLabel, variant = 'inset', trailing, style, secureTextEntry, ...input } = props;
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="secondText" aria-hidden>
          {input.label}
        </Text>
      )}
      <View style={[styles.frame, styles[variant], focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} color={focused ? 'accentText' : 'faintText'} />}
        <BareInput
          {...input}
          aria-invalid={!!error}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={`${revealed ? 'Hide' : 'Show'} ${input.label.toLowerCase()}`}
            color="faintText"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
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

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
  },
  inset: { backgroundColor: colors.page },
  raised: { backgroundColor: colors.card, minHeight: 50 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  input: { flex: 1, minHeight: TAP_SIZE, paddingVertical: 11, paddingEnd: space.md },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
}));
