import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, TAP_SIZE, themedStyles } from '../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<BareInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, focused && styles.focused, style]}>
      <Icon icon={Search} size={18} color="faintText" />
      <BareInput
        role="searchbox"
        placeholder={input.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {input.value !== '' && <IconButton icon={X} label="Clear search" onPress={() => input.onChangeText('')} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText },
  input: { flex: 1, minHeight: TAP_SIZE, paddingEnd: space.md },
}));
