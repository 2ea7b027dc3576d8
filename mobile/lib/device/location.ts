import type { Position } from '@estate/contract';
import * as Location from 'expo-location';

/** Null where permission is denied or there is no fix. */
export async function currentPosition(): Promise<Position | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
