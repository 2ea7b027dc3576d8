import { DAY, type Interval, type WeeklyHours } from '@estate/contract';
import { addDays, minutesOf, weekdayOf, type Zone } from '../../platform/zone';
import type { WeeklyColumns } from './tables';

const MINUTES_A_DAY = DAY / 60_000;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function toWeeklyColumns(weekly: WeeklyHours | null | undefined): WeeklyColumns {
  if (!weekly) return { weeklyDays: null, weeklyStart: null, weeklyEnd: null };
  return {
    weeklyDays: weekly.days.reduce((bits, day) => bits | (1 << day), 0),
    weeklyStart: weekly.start,
    weeklyEnd: weekly.end,
  };
}

export function fromWeeklyColumns({
  weeklyDays,
  weeklyStart: start,
  weeklyEnd: end,
}: WeeklyColumns): WeeklyHours | null {
  if (weeklyDays === null || start === null || end === null) return null;
  return { days: WEEKDAYS.filter((day) => weeklyDays & (1 << day)), start, end };
}

/** Each chosen day's hours on the wall clock, cut to the offer's dates. A night belongs to the day on which it starts. */
export function expandWeekly(
  weekly: WeeklyHours,
  span: Interval,
  zone: Zone,
): (Interval & { date: string })[] {
  const start = minutesOf(weekly.start);
  const end = minutesOf(weekly.end) + (weekly.end <= weekly.start ? MINUTES_A_DAY : 0);
  const lastDate = zone.dateAt(span.to);
  const windows: (Interval & { date: string })[] = [];
  for (let date = addDays(zone.dateAt(span.from), -1); date <= lastDate; date = addDays(date, 1)) {
    const window = {
      date,
      // A skipped hour can push one night's end past the next day's start.
      from: Math.max(windows.at(-1)?.to ?? span.from, zone.at(date, start)),
      to: Math.min(span.to, zone.at(date, end)),
    };
    if (weekly.days.includes(weekdayOf(date)) && window.to > window.from) windows.push(window);
  }
  return windows;
}
