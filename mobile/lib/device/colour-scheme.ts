import { Appearance } from 'react-native';

/** Sets the look of what the system draws: the keyboard, pickers and dialogs. Null follows the device. */
export function forceColourScheme(scheme: 'light' | 'dark' | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
