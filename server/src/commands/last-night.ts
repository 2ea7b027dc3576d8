import { DateTime } from 'luxon';

const HOUR_OF_THE_NIGHT = 3;

/** The latest time at which nightly work was due, in the server's own zone. */
export function lastNight(now: number): number {
  const today = DateTime.fromMillis(now).startOf('day').set({ hour: HOUR_OF_THE_NIGHT });
  return (today.toMillis() <= now ? today : today.minus({ days: 1 })).toMillis();
}
