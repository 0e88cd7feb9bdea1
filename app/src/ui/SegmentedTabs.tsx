import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, themedStyles } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Segment<Value extends string> {
  value: Value;
  title: string;
  count?: number;
}

interface Props<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown below; `radio` sets a value. */
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedTabs<Value extends string>(props: Props<Value>): ReactElement {
  const { label, segments, onChange, role = 'tab', style } = props;
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {segments.map(({ value, title, count }) => {
        const chosen = value === props.value;
        return (
          <Tappable
            key={value}
            role={role}
            label={count ? `${title}, ${count}` : title}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text variant="preview" weight="700" color={chosen ? 'onFill' : 'secondText'}>
                {title}
              </Text>
              {count ? (
                <Text variant="hint" weight="600" color={chosen ? 'onFill' : 'faintText'}>
                  {count > 999 ? '999+' : count}
                </Text>
              ) : null}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet, backgroundColor: colors.inset },
  target: { flexGrow: 1, padding: space.xxs },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.accent },
}));
