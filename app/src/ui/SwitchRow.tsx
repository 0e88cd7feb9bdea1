import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radii, themedStyles } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'value' | 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit and is read as one control. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View
            style={[styles.knob, { marginStart: value ? 16 : 0, transitionProperty: 'all', transitionDuration: 140 }]}
          />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 40, height: 24, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchOff },
  on: { backgroundColor: colors.accent },
  knob: { width: 18, height: 18, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
