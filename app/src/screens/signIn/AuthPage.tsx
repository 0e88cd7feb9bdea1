import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { radii, space, themedStyles, usePalette } from '../../theme';
import brand from '../../theme/brand.json';
import { FormScroll, Text } from '../../ui';

interface Props {
  title: string;
  hint: string;
  children: ReactNode;
}

export function AuthPage({ title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  const { page, wash, onFill } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[page, wash, page]} start={[0, 0]} end={[1, 1]} style={[styles.page, { paddingTop: top }]}>
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      <FormScroll contentStyle={styles.column}>
        <View style={styles.brand}>
          <View aria-hidden style={styles.tile}>
            <Svg width={34} height={34} viewBox="0 0 100 100">
              <Path d={brand.mark} fill={onFill} fillRule="evenodd" />
            </Svg>
          </View>
          <Text variant="header" style={styles.name}>
            Live Chat CRM
          </Text>
        </View>
        <View style={styles.heading}>
          <Text variant="hero" role="heading">
            {title}
          </Text>
          <Text variant="message" color="secondText">
            {hint}
          </Text>
        </View>
        {children}
      </FormScroll>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.accent, opacity: 0.1 },
  upperDisc: { width: 280, height: 280, top: -120, right: -100 },
  lowerDisc: { width: 320, height: 320, bottom: -170, left: -130 },
  column: { alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 440, paddingHorizontal: space.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { padding: 5, borderRadius: radii.field, backgroundColor: colors.accent },
  name: { flex: 1 },
  heading: { gap: space.xs, marginVertical: space.lg },
}));
