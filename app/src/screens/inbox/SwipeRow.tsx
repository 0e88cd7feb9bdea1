import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space, TONES, usePalette, type Tone } from '../../theme';
import { Icon, Text } from '../../ui';

const START_DISTANCE = 16;
const COMMIT_DISTANCE = 96;
const RETURN_MS = 180;

export interface SwipeAction {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  run: () => void;
}

interface Props {
  testID: string;
  rightward?: SwipeAction;
  leftward: SwipeAction;
  /** `swiping` lasts until the row is back, since a mouse's drag ends in a click. */
  children: (swiping: boolean) => ReactNode;
}

function Underlay({
  action,
  alignItems,
}: {
  action: SwipeAction;
  alignItems: 'flex-start' | 'flex-end';
}): ReactElement {
  const { fill, ink } = TONES[action.tone];
  return (
    <View aria-hidden style={[styles.underlay, { alignItems, backgroundColor: usePalette()[fill] }]}>
      <View style={styles.legend}>
        <Icon icon={action.icon} color={ink} />
        <Text variant="label" color={ink}>
          {action.title}
        </Text>
      </View>
    </View>
  );
}

/** Acts when it is let go past a point, and always slides back, so a recycled row never inherits an open state. */
export function SwipeRow({ testID, rightward, leftward, children }: Props): ReactElement {
  const [side, setSide] = useState(0);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const goesRight = rightward !== undefined;
  const act = (distance: number): void => (distance > 0 ? rightward : leftward)?.run();

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onStart(({ translationX }) => scheduleOnRN(setSide, translationX > 0 ? 1 : -1))
    .onUpdate(({ translationX }) => {
      if (translationX * offset.get() <= 0) scheduleOnRN(setSide, translationX > 0 ? 1 : -1);
      offset.set(goesRight ? translationX : Math.min(0, translationX));
    })
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(act, translationX);
      offset.set(withTiming(0, { duration: RETURN_MS }, () => scheduleOnRN(setSide, 0)));
    });

  return (
    <View style={styles.frame}>
      {side > 0 && rightward && <Underlay action={rightward} alignItems="flex-start" />}
      {side < 0 && <Underlay action={leftward} alignItems="flex-end" />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children(side !== 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  underlay: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  legend: { minWidth: COMMIT_DISTANCE, alignItems: 'center', gap: space.xxs, paddingHorizontal: space.sm },
});
