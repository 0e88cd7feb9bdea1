import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Icon } from './Icon';
import { PILL_FACE } from './pillFace';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  onPress: () => void;
  label?: string;
  /** Leave it out for a chip that acts; give it for one that toggles. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  deliberate?: boolean;
}

export function Chip(props: Props): ReactElement {
  const { title, label = title, selected, role = 'checkbox', icon, leading, trailingIcon } = props;
  const styles = useStyles();
  const ink = selected ? 'accentText' : 'secondText';
  return (
    <Tappable
      label={label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={props.onPress}
      disabled={props.disabled}
      deliberate={props.deliberate}
      style={styles.target}
    >
      <View style={[styles.face, selected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} size={15} color={ink} />}
        <Text variant="preview" weight="600" color={ink} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={ink} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%' },
  face: {
    ...PILL_FACE,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
  title: { flexShrink: 1 },
}));
