import type { DeviceDescription } from '@estate/contract';
import { Platform } from 'react-native';

/** What this device is called in its owner's list of those that are signed in. */
export function describeDevice(): DeviceDescription {
  if (Platform.OS !== 'android') return { system: 'iOS' };
  return { system: `Android (${Platform.constants.Model.slice(0, 40)})` };
}
