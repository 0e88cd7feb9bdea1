import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../../theme';
import { IconButton } from '../../../ui';
import { useZoom } from './useZoom';

interface Props {
  url: string;
  cacheKey?: string;
  onClose: () => void;
}

export function PhotoViewer({ url, cacheKey, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { gesture, zoomed } = useZoom(onClose);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.stage}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, zoomed]}>
              <Image
                source={{ uri: url, cacheKey }}
                accessibilityLabel="Photo"
                contentFit="contain"
                style={styles.photo}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          icon={X}
          label="Close photo"
          color="onFill"
          fill="backdrop"
          onPress={onClose}
          style={{ position: 'absolute', top: top + space.sm, right: right + space.sm }}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  fill: { flex: 1 },
  // A browser would otherwise drag the picture off as a file.
  photo: { flex: 1, pointerEvents: 'none' },
}));
