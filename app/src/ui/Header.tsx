import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  /** A tab's own header: a large title and no way back. */
  large?: boolean;
  actions?: ReactNode;
  /** Takes the title's place. */
  children?: ReactNode;
}

export function Header({ title, subtitle, large, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, large ? styles.large : styles.pushed, { paddingTop: top + space.xs }]}>
      {!large && <IconButton icon={ArrowLeft} label="Back" color="text" onPress={() => navigation.goBack()} />}
      <View style={styles.middle}>
        {children ?? (
          <Text variant={large ? 'tabTitle' : 'header'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="hint" color="faintText" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingEnd: space.sm, paddingBottom: space.xs },
  large: { paddingStart: space.lg },
  pushed: { paddingStart: space.xxs, borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  middle: { flex: 1, minHeight: 48, justifyContent: 'center' },
}));
