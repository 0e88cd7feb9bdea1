import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, radii, space, themedStyles } from '../theme';
import { Icon, Tappable, Text } from '../ui';
import type { TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, LucideIcon> = { Inbox, Contacts: UsersRound, Settings };

/** Grows with the text size, where the stock bar has a fixed height. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const ink = current ? 'accentText' : 'faintText';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Tappable key={key} role="tab" label={name} aria-selected={current} onPress={open} style={styles.tab}>
            <View style={[styles.glyph, current && styles.current]}>
              <Icon icon={GLYPHS[name as keyof TabRoutes]} size={21} color={ink} />
            </View>
            <Text variant="time" weight="600" color={ink} numberOfLines={1}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, maxWidth: COLUMN_WIDTH / 3, alignItems: 'center', gap: 1, paddingVertical: space.xs },
  glyph: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radii.pill },
  current: { backgroundColor: colors.accentSoft },
}));
