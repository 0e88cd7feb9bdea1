import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, TAP_SIZE, themedStyles } from '../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Labelled } from './Labelled';

export interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** `raised` is for a field that sits straight on the page; `inset` for one in a card or sheet. */
  variant?: 'inset' | 'raised';
  /** A `multiline` field that starts one line high. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { error, hint, icon, hideLabel, variant = 'inset', compact, style, secureTextEntry, ...input } = props;
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={hideLabel ? undefined : input.label} error={error} hint={hint} style={style}>
      <View style={[styles.frame, styles[variant], focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} color={focused ? 'accentText' : 'faintText'} />}
        <BareInput
          {...input}
          aria-invalid={!!error}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline, input.multiline && !compact && styles.tall]}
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
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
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
  multiline: { maxHeight: 286, lineHeight: 22, textAlignVertical: 'top' },
  tall: { minHeight: 84 },
}));
