import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, TONES, usePalette, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A small status pill that cannot be tapped. */
export function Badge({ title, tone = 'neutral', icon }: Props): ReactElement {
  const colors = usePalette();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={12} color={ink} />}
      <Text variant="time" weight="700" color={ink} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
