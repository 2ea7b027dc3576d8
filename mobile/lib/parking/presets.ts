import { windowProblem, type Interval, type Offer, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { toWallTime, wall } from '@/lib/time/wall-clock';

export const presetNames = ['now', 'inTwoHours', 'tonight', 'tomorrow', 'weekend'] as const;
export type PresetName = (typeof presetNames)[number];

export const MORNING = 8;
const EVENING = 18;
export const NIGHT = 20;
const SATURDAY = 6;

/** A preset that has begun starts at the present quarter of an hour. */
export function presetWindow(name: PresetName, now: Dayjs): TimeWindow {
  const start = now.startOf('hour').add(Math.floor(now.minute() / 15) * 15, 'minute');
  const today = now.startOf('day');
  // In the small hours, tonight is the night that is under way.
  const evening = (now.hour() < 5 ? today.subtract(1, 'day') : today).hour(EVENING);
  // On Sunday evening, the weekend is the next one.
  const saturday = today.add(now.day() === 0 && now.hour() < NIGHT ? -1 : SATURDAY - now.day(), 'day');

  const [from, to] = {
    now: () => [start, start.add(3, 'hour')],
    inTwoHours: () => [start.add(2, 'hour'), start.add(5, 'hour')],
    tonight: () => [evening, evening.add(1, 'day').hour(MORNING)],
    tomorrow: () => [today.add(1, 'day').hour(MORNING), today.add(1, 'day').hour(NIGHT)],
    weekend: () => [saturday.hour(MORNING), saturday.add(1, 'day').hour(NIGHT)],
  }[name]() as [Dayjs, Dayjs];
  return { from: toWallTime(from.isBefore(start) ? start : from), to: toWallTime(to) };
}

export const lengthNames = ['twoHours', 'fourHours', 'allDay', 'overnight'] as const;

/** The same start with another end. A day ends at 20:00 or, if begun later, at midnight, and a night at 08:00. */
export function withLength({ from }: TimeWindow, name: (typeof lengthNames)[number]): TimeWindow {
  const start = wall(from);
  const day = start.startOf('day');
  const to = {
    twoHours: start.add(2, 'hour'),
    fourHours: start.add(4, 'hour'),
    allDay: day.hour(start.hour() < EVENING ? NIGHT : 24),
    overnight: day.add(start.hour() < 5 ? 0 : 1, 'day').hour(MORNING),
  }[name];
  return { from, to: toWallTime(to) };
}

/** Moving the start past the end takes the end along. */
export function moveStart({ from: before, to }: TimeWindow, from: string): TimeWindow {
  if (from < to) return { from, to };
  return {
    from,
    to: toWallTime(wall(from).add(Math.max(wall(to).diff(wall(before), 'minute'), 60), 'minute')),
  };
}

export const wallInterval = ({ from, to }: TimeWindow): Interval => ({
  from: wall(from).valueOf(),
  to: wall(to).valueOf(),
});

export function problemWith(window: TimeWindow, now: Dayjs): ReturnType<typeof windowProblem> {
  return windowProblem(wallInterval(window), now.valueOf());
}

export function asWallWindow({ from, to }: TimeWindow): TimeWindow {
  return { from: toWallTime(wall(from)), to: toWallTime(wall(to)) };
}

const MOST_SUGGESTED = 4;

/** Times to ask an offer for. A free run of days is not suggested whole, since few need all of it. */
export function suggestedWindows({ freeWindows, shared }: Offer, now: Dayjs): TimeWindow[] {
  const presets = presetNames.map((name) => presetWindow(name, now));
  const suggestions = freeWindows.map(asWallWindow).flatMap((free) => {
    if (!shared || wall(free.to).diff(wall(free.from), 'hour') <= 24) return [free];
    const fitting = presets
      .filter(({ to }) => to > free.from && to <= free.to)
      .map(({ from, to }) => ({ from: from < free.from ? free.from : from, to }));
    return fitting.length > 0
      ? fitting
      : [{ from: free.from, to: toWallTime(wall(free.from).add(1, 'day')) }];
  });
  return suggestions.slice(0, MOST_SUGGESTED);
}

/** The window in a link's parameters, if both ends are times. */
export function windowInLink({ from = '', to = '' }: Partial<TimeWindow>): TimeWindow | undefined {
  return wall(from).isValid() && wall(to).isValid() ? asWallWindow({ from, to }) : undefined;
}
