import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, space, usePalette } from '../theme';

const PULSE = {
  animationName: { from: { opacity: 0.45 }, to: { opacity: 1 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 12, radius = radii.pill }: Props): ReactElement {
  const { fieldBorder } = usePalette();
  const still = useReducedMotion();
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: fieldBorder }, !still && PULSE]} />
  );
}

/** Stands in for a list of avatar rows while it loads. */
export function SkeletonRows({ count = 6, label = 'Loading' }: { count?: number; label?: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="80%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14 },
  lines: { flex: 1, gap: space.sm },
});
