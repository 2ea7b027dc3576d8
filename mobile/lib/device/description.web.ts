import { limits, type DeviceDescription } from '@estate/contract';
import Bowser from 'bowser';

export function describeDevice(): DeviceDescription {
  const { os, browser } = Bowser.parse(navigator.userAgent);
  return { system: os.name, browser: browser.name?.slice(0, limits.deviceName) || undefined };
}
