import { MINUTE, type Space, type Interval } from '@estate/contract';
import { addDays, minutesOf, weekdayOf, type Zone } from '../../platform/zone';

type Hours = Pick<Space, 'openFrom' | 'openTo' | 'slotMinutes'>;

export function openingOn(zone: Zone, { openFrom, openTo }: Hours, date: string): Interval {
  return { from: zone.at(date, minutesOf(openFrom)), to: zone.at(date, minutesOf(openTo)) };
}

/**
 * Slots follow the wall clock from `openFrom`, so 18:00 is a start on the day of a clock change too. A
 * skipped hour has no slots, and a repeated hour has its slots twice.
 */
export function slotsOn(zone: Zone, hours: Hours, date: string): Interval[] {
  const opening = openingOn(zone, hours, date);
  const [first, last] = [minutesOf(hours.openFrom), minutesOf(hours.openTo)];
  const edges = new Set<number>();
  for (const offset of new Set([zone.offsetAt(opening.from - 1), zone.offsetAt(opening.to)])) {
    for (let minutes = first; minutes <= last; minutes += hours.slotMinutes) {
      const instant = Date.parse(date) + (minutes - offset) * MINUTE;
      // At the moment of a change, the clock shows both times.
      if (zone.offsetAt(instant) === offset || zone.offsetAt(instant - 1) === offset) edges.add(instant);
    }
  }
  const inOrder = Array.from(edges).sort((a, b) => a - b);
  return inOrder.slice(1).map((to, at) => ({ from: inOrder[at] as number, to }));
}

/** Monday to Sunday at the estate. */
export function weekAround(zone: Zone, date: string): Interval {
  const monday = addDays(date, 1 - weekdayOf(date));
  return { from: zone.at(monday), to: zone.at(addDays(monday, 7)) };
}
