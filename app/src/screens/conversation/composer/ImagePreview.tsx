import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../../theme';
import { IconButton } from '../../../ui';

export function ImagePreview({ uri, onRemove }: { uri: string; onRemove: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image source={uri} accessibilityLabel="Attached image" style={styles.image} />
      <IconButton
        icon={X}
        label="Remove image"
        size={28}
        fill="text"
        color="card"
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignSelf: 'flex-start', paddingStart: 14, paddingTop: 14, paddingEnd: space.md },
  image: { width: 64, height: 64, borderRadius: 14, backgroundColor: colors.inset },
  remove: { position: 'absolute', top: 0, end: -space.sm },
}));
