import type { GestureResponderEvent } from 'react-native';

const LONGEST_GAP = 350;
const FURTHEST_DRIFT = 24;

let last = { pageX: NaN, pageY: NaN, timestamp: NaN };

/** Whether this tap closely follows the one before, in time and in place. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const before = last;
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  last = { pageX, pageY, timestamp };
  return (
    timestamp - before.timestamp < LONGEST_GAP &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < FURTHEST_DRIFT
  );
}
