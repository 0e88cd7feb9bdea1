import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, type Tone } from '../theme';
import { Icon, IconDisc } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ListRowProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  hint?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  label?: string;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron; `null` leaves the end empty. Put no control here when the row itself can be tapped. */
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, hint, value, label, icon, tone, leading, trailing, onPress, style, ...control } = props;
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="hint" color="faintText">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="preview" color="secondText" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} color="faintText" /> : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable
      {...control}
      label={label ?? (value ? `${title}, ${value}` : title)}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Tappable>
  );
}

/** One of several rows of which one is chosen. */
export function ChoiceRow({ chosen, ...row }: ListRowProps & { chosen: boolean }): ReactElement {
  const mark = <Icon icon={chosen ? CircleCheck : Circle} size={22} color={chosen ? 'accentText' : 'switchOff'} />;
  return <ListRow {...row} role="radio" aria-checked={chosen} trailing={mark} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
