import type { TimeWindow } from '@estate/contract';
import { router } from 'expo-router';

export interface Wanted extends Partial<TimeWindow> {
  /** Without one, the request is open to all owners. */
  offerId?: string;
  anotherCar?: boolean;
}

/** Opens the request form with these filled in. */
export function askForSpot({ anotherCar, from, to, offerId }: Wanted): void {
  router.push({
    pathname: '/parking/new-request',
    params: { from, to, offerId, anotherCar: anotherCar ? 'true' : undefined },
  });
}
