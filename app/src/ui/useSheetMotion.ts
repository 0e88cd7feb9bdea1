import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPENING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSING = { duration: 220 };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  /** True until the closing animation ends. */
  onScreen: boolean;
  drag: PanGesture;
  slide: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
  fade: ReturnType<typeof useAnimatedStyle<{ opacity: number }>>;
}

export function useSheetMotion(visible: boolean, onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const [onScreen, setOnScreen] = useState(visible);
  const openness = useSharedValue(0);
  const dragged = useSharedValue(0);
  if (visible && !onScreen) setOnScreen(true);

  useEffect(() => {
    if (visible) openness.set(withTiming(1, OPENING));
    else openness.set(withTiming(0, CLOSING, (finished) => finished && scheduleOnRN(setOnScreen, false)));
  }, [visible, openness]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragged.set(withTiming(0, CLOSING));
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openness.get()) * height + dragged.get() }],
  }));
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() }));
  return { onScreen, drag, slide, fade };
}
