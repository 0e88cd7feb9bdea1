import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, TONES, usePalette, type Tone } from '../theme';
import type { Action } from './action';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const TONE_GLYPHS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
  /** Runs edge to edge, as under a header. */
  strip?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'warning', icon, action, onDismiss, strip, style }: Props): ReactElement {
  const colors = usePalette();
  const { fill, ink } = TONES[tone];
  const role = tone === 'danger' || tone === 'warning' ? 'alert' : 'status';
  return (
    <View style={[styles.notice, !strip && styles.rounded, { backgroundColor: colors[fill] }, style]}>
      <Icon icon={icon ?? TONE_GLYPHS[tone]} size={16} color={ink} />
      <Text variant="preview" weight="600" color={ink} role={role} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable label={action.title} onPress={action.onPress} style={styles.action}>
          <Text variant="preview" weight="800" color={ink} centered style={styles.link}>
            {action.title}
          </Text>
        </Tappable>
      )}
      {onDismiss && (
        <IconButton icon={X} label="Dismiss notice" color={ink} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  rounded: { borderRadius: radii.field },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
  dismiss: { marginEnd: -space.sm },
  link: { textDecorationLine: 'underline' },
});
