import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, usePalette, type ColorRole } from '../theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorRole;
  /** Draws a disc of this colour behind the icon. */
  fill?: ColorRole;
  /** The disc's diameter. The target is never smaller than a thumb. */
  size?: number;
}

export function IconButton({ icon, fill, color, size = 36, style, ...rest }: Props): ReactElement {
  const colors = usePalette();
  return (
    <Tappable {...rest} style={[styles.centered, style]}>
      <View style={[styles.centered, { width: size, height: size }, fill && { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={color ?? (fill === 'accent' ? 'onFill' : 'secondText')} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
