import { limits, type DeviceDescription } from '@estate/contract';
import { Platform } from 'react-native';

/** What this device is called in its owner's list of those that are signed in. */
export function describeDevice(): DeviceDescription {
  const words = Platform.OS === 'android' ? ['Android', Platform.constants.Model] : ['iOS'];
  return { system: words.join(' ').slice(0, limits.deviceName) };
}
