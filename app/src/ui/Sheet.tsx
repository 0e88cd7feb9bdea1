import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radii, space, themedStyles } from '../theme';
import { useIsConfirming } from './confirm';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays under the content while that scrolls. */
  footer?: ReactNode;
  /** Mounted only while the sheet is on screen, so a form in it starts afresh each time. */
  children: ReactNode;
}

/** A bottom sheet. On iOS a system picker opened from it closes with it, so close it once the picker has answered. */
export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { onScreen, drag, slide, fade } = useSheetMotion(visible, onClose);

  // A closed sheet waits, unseen, for the answer to a question that it hosts.
  const confirming = useIsConfirming();
  const [mounted, setMounted] = useState(onScreen);
  const needed = onScreen || (mounted && confirming);
  if (needed !== mounted) setMounted(needed);
  if (!needed) return null;

  // That is how people put the keyboard away, and it must not cost them what they typed.
  const tapOutside = (): void => (KeyboardController.isVisible() ? void KeyboardController.dismiss() : onClose());

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[styles.backdrop, fade]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="sheet-backdrop"
            onPress={tapOutside}
            style={[styles.fill, { minHeight: top + space.xxl }]}
          />
          <Animated.View style={[styles.sheet, { paddingBottom: bottom + space.lg }, slide]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.heading}>
                  <Text variant="header" role="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon={X} label="Dismiss" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        <Overlays />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg, paddingEnd: space.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xxs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
