import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { counted } from '../../../lib/counted';
import { dayTitle, nextMidnight } from '../../../lib/time';
import { radii, space, themedStyles } from '../../../theme';
import { Text } from '../../../ui';

export const DayDivider = memo(function DayDivider({ time }: { time: string }): ReactElement {
  const styles = useStyles();
  const now = useNow(null);
  // At midnight "Today" becomes "Yesterday".
  useNow(nextMidnight(now));
  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <Text variant="label" color="secondText" role="heading" aria-level={2}>
          {dayTitle(time, now)}
        </Text>
      </View>
    </View>
  );
});

export function UnreadDivider({ above }: { above: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <Text variant="label" color="accentText" role="heading" aria-level={2} centered style={styles.unread}>
        {above > 0 ? `${counted(above, 'more new message')} above` : 'New messages'}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  day: {
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  unread: { flexShrink: 1 },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accentText },
}));
