import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let last = { at: -Infinity, x: 0, y: 0 };

/** Notes a press on any control, and tells whether it closely followed another on the same spot. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  // A press from a keyboard or a screen reader has no place, or the screen's corner.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return false;
  const before = last;
  last = { at: Date.now(), x, y };
  return last.at - before.at < WITHIN_MS && Math.hypot(x - before.x, y - before.y) < WITHIN_POINTS;
}
