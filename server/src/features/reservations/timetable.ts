import {
  closingMinutes,
  MINUTE,
  minutesPastMidnight,
  type OpeningHours,
  type Space,
  type Interval,
} from '@estate/contract';
import { addDays, minutesOf, weekdayOf, type Zone } from '../../platform/zone';

type Hours = Pick<Space, 'openFrom' | 'openTo' | 'slotMinutes'>;

export function openingOn(zone: Zone, hours: OpeningHours, date: string): Interval {
  return { from: zone.at(date, minutesOf(hours.openFrom)), to: zone.at(date, closingMinutes(hours)) };
}

/** The date that an instant counts to: the day before, while that day's opening runs past midnight. */
export function openingDateAt(zone: Zone, hours: OpeningHours, instant: number): string {
  const date = zone.dateAt(instant);
  const dayBefore = addDays(date, -1);
  return instant < openingOn(zone, hours, dayBefore).to ? dayBefore : date;
}

export function isOpenThrough(zone: Zone, hours: OpeningHours, { from, to }: Interval): boolean {
  const opening = openingOn(zone, hours, openingDateAt(zone, hours, from));
  return from >= opening.from && from < opening.to && to <= opening.to;
}

/**
 * Slots follow the wall clock from `openFrom`, so 18:00 is a start on the day of a clock change too. A
 * skipped hour has no slots, and a repeated hour has its slots twice.
 */
export function slotsOn(zone: Zone, hours: Hours, date: string): Interval[] {
  const opening = openingOn(zone, hours, date);
  const [first, last] = [minutesOf(hours.openFrom), closingMinutes(hours)];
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

/** Monday to Sunday at the estate, until Sunday's opening ends. */
export function weekAround(zone: Zone, hours: OpeningHours, date: string): Interval {
  const overrun = minutesPastMidnight(hours);
  const monday = addDays(date, 1 - weekdayOf(date));
  return { from: zone.at(monday, overrun), to: zone.at(addDays(monday, 7), overrun) };
}
