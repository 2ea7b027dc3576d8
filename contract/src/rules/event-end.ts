import { HOUR } from '../limits';

/** An event with no end lasts an hour. */
export function endOfEvent(startsAt: number, endsAt: number | null): number {
  return endsAt ?? startsAt + HOUR;
}
