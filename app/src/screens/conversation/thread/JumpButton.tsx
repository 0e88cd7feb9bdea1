import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { radii, space, themedStyles } from '../../../theme';
import { Icon, Tappable, Text } from '../../../ui';

export function JumpButton({ missed, onPress }: { missed: number; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const news = missed > 0 ? `${missed} new` : undefined;
  return (
    <Tappable
      label={news ? `Jump to newest, ${news}` : 'Jump to newest'}
      onPress={onPress}
      style={[styles.button, news && styles.withNews]}
    >
      {news && (
        <Text variant="label" color="onFill">
          {news}
        </Text>
      )}
      <Icon icon={ChevronDown} color={news ? 'onFill' : 'secondText'} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  withNews: { paddingStart: space.lg, paddingEnd: space.md, backgroundColor: colors.accent },
}));
