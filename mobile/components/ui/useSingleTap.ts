import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap } from '@/lib/device/double-tap';

let lastTappedId: string | undefined;

/**
 * Drops the second half of a double tap, which would land on whatever took the control's place, such as the
 * next applicant's Approve. A control that `repeats` still takes its own second tap.
 */
export function useSingleTap(
  onPress: () => unknown,
  repeats = false,
): (event?: GestureResponderEvent) => void {
  const id = useId();
  return (event) => {
    if (isSecondTap(event) && !(repeats && lastTappedId === id)) return;
    lastTappedId = id;
    onPress();
  };
}
