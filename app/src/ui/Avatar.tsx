import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarShades, radii, useScheme } from '../theme';
import { Text } from './Text';

interface Props {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** The first letters of the first and last words. A name with no letters, such as a phone number, has none. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

function shadesOf(name: string): (typeof avatarShades)[number] {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarShades[sum % avatarShades.length] ?? avatarShades[0];
}

/** The initials stay under the picture, so they show while it loads and if it fails. */
export function Avatar({ name, imageUrl, size = 48 }: Props): ReactElement {
  const { deep, pale } = shadesOf(name);
  const [fill, ink] = useScheme() === 'dark' ? [deep, pale] : [pale, deep];
  const initials = initialsOf(name);
  const fontSize = Math.max(9, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      {initials ? (
        <Text allowFontScaling={false} weight="700" style={{ color: ink, fontSize, lineHeight: size }}>
          {initials}
        </Text>
      ) : (
        <UserRound size={size / 2} color={ink} />
      )}
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={name} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
});
