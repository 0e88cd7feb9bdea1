import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;
const DISMISS_DISTANCE = 120;

function within(limit: number, value: number): number {
  'worklet';
  return Math.min(limit, Math.max(-limit, value));
}

/** Pinch or double-tap to zoom, and drag to look around. Unzoomed, a drag up or down dismisses. */
export function useZoom(onDismiss: () => void): { gesture: ComposedGesture; zoomed: AnimatedStyle<ViewStyle> } {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const settle = (zoom: number, toX: number, toY: number): void => {
    'worklet';
    scale.set(withTiming(zoom));
    x.set(withTiming(within((width * (zoom - 1)) / 2, toX)));
    y.set(withTiming(within((height * (zoom - 1)) / 2, toY)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(Math.min(MAX_ZOOM, Math.max(1, scale.get() * scaleChange))))
    .onEnd(() => settle(scale.get(), x.get(), y.get()));

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(y.get()) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else settle(scale.get(), x.get(), y.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((tap) => {
      const zoom = scale.get() > 1 ? 1 : TAP_ZOOM;
      settle(zoom, (width / 2 - tap.x) * (zoom - 1), (height / 2 - tap.y) * (zoom - 1));
    });

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), zoomed };
}
