import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, usePalette, type ColorRole } from '../theme';
import { Icon } from './Icon';
import { PILL_FACE } from './pillFace';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onFill' },
  secondary: { fill: 'card', border: 'fieldBorder', ink: 'text' },
  soft: { fill: 'accentSoft', ink: 'accentText' },
  plain: { ink: 'accentText' },
  danger: { fill: 'danger', ink: 'onFill' },
  dangerOutline: { fill: 'card', border: 'dangerText', ink: 'dangerText' },
} as const satisfies Record<string, Look>;

interface Look {
  fill?: ColorRole;
  border?: ColorRole;
  ink: ColorRole;
}

interface Props {
  title: string;
  onPress: () => void;
  /** What a screen reader says, when the title alone is not enough. */
  label?: string;
  variant?: keyof typeof LOOKS;
  /** `small` is an inline pill; the others fill their row. */
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  pill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  deliberate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { title, label = title, variant = 'primary', size = 'regular', icon, pill, busy, disabled } = props;
  const colors = usePalette();
  const { fill, border, ink }: Look = LOOKS[variant];
  const small = size === 'small';
  return (
    <Tappable
      label={label}
      onPress={props.onPress}
      disabled={disabled || busy}
      deliberate={props.deliberate}
      aria-busy={busy}
      style={[styles.target, props.style]}
    >
      <View
        style={[
          styles.face,
          !small && styles[size],
          pill && styles.pill,
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden size={16} color={colors[ink]} />}
        {!busy && icon && <Icon icon={icon} size={small ? 16 : 18} color={ink} />}
        <Text variant={small ? 'preview' : 'rowTitle'} weight="700" color={ink} centered style={styles.title}>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  face: { ...PILL_FACE, paddingVertical: space.xs },
  regular: { minHeight: 46, paddingHorizontal: space.lg, borderRadius: radii.field },
  large: { minHeight: 50, paddingHorizontal: space.lg, borderRadius: radii.field },
  pill: { borderRadius: radii.pill },
  title: { flexShrink: 1 },
});
