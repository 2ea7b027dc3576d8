import { overlaps, type Offer, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { isLongerThanADay } from './offer-form';
import { asWallWindow, MORNING, NIGHT, wallInterval } from './presets';

export type DayState = 'available' | 'partlyLent' | 'lent' | 'notOffered';

/** The windows of one day. A weekly night belongs to the day on which it starts. */
function windowsOn(day: Dayjs, windows: TimeWindow[], isWeekly: boolean): TimeWindow[] {
  const whole = { from: day.valueOf(), to: day.add(1, 'day').valueOf() };
  return windows.filter((window) =>
    isWeekly && !isLongerThanADay(window)
      ? wall(window.from).isSame(day, 'day')
      : overlaps(wallInterval(window), whole),
  );
}

export function stateOfDay(day: Dayjs, { freeWindows, lentWindows, weekly }: Offer): DayState {
  const [isFree, isLent] = [freeWindows, lentWindows].map(
    (windows) => windowsOn(day, windows, weekly !== null).length > 0,
  );
  if (isFree) return isLent ? 'partlyLent' : 'available';
  return isLent ? 'lent' : 'notOffered';
}

/** The time to ask for after a tap on a day: its first free window, or that day's part of a longer one. */
export function windowToAskOn(day: Dayjs, offer: Offer): TimeWindow | undefined {
  const [free] = windowsOn(day, offer.freeWindows, offer.weekly !== null).map(asWallWindow);
  if (!free || !isLongerThanADay(free)) return free;
  const within = (from: Dayjs, to: Dayjs): TimeWindow => ({
    from: [free.from, toWallTime(from)].sort()[1] as string,
    to: [free.to, toWallTime(to)].sort()[0] as string,
  });
  const daytime = within(day.hour(MORNING), day.hour(NIGHT));
  return daytime.from < daytime.to ? daytime : within(day, day.add(1, 'day'));
}

/** The first day of an offer that has not passed. */
export function firstDayOf({ from }: TimeWindow, now: Dayjs): Dayjs {
  return (wall(from).isAfter(now) ? wall(from) : now).startOf('day');
}

/** A month as weeks from `firstWeekday`, with null where a day belongs to another month. */
export function weeksOfMonth(month: Dayjs, firstWeekday: number): (Dayjs | null)[][] {
  const first = month.startOf('month');
  const before = (first.day() + 7 - firstWeekday) % 7;
  return Array.from({ length: Math.ceil((before + first.daysInMonth()) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_day, at) => {
      const day = first.add(week * 7 + at - before, 'day');
      return day.isSame(first, 'month') ? day : null;
    }),
  );
}
