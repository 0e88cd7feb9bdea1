import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, usePalette, type ColorRole, type Tone } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'secondText' }: IconProps): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface DiscProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ icon, size = 40, tone = 'accent' }: DiscProps): ReactElement {
  const colors = usePalette();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={Math.max(16, size / 2)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
