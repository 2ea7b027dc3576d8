import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks itself. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  return ((event?.nativeEvent as unknown as UIEvent | undefined)?.detail ?? 0) > 1;
}
