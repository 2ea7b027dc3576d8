import { DAY, HOUR, MINUTE, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { wall, wallNowBeside } from './wall-clock';

const NEAR_DAYS = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' } as const;

export const wordClock = (time: string): string => wall(time).format(t('time.clockFormat'));

export const wordMonth = (time: string): string => wall(time).format(t('time.monthFormat'));

/** "Today" or "Sat 12 Jun". A time with no offset needs `now`. */
export function wordDay(time: string, now: Dayjs = wallNowBeside(time)): string {
  const day = wall(time).startOf('day');
  const near = NEAR_DAYS[day.diff(now.startOf('day'), 'day') as keyof typeof NEAR_DAYS];
  return near
    ? t(near)
    : day.format(t(day.year() === now.year() ? 'time.dayFormat' : 'time.dayWithYearFormat'));
}

export function wordMoment(time: string, now?: Dayjs): string {
  return `${wordDay(time, now)}, ${wordClock(time)}`;
}

export function wordWindow({ from, to }: TimeWindow, now?: Dayjs): string {
  const sameDay = wall(to).subtract(1, 'second').isSame(wall(from), 'day');
  return sameDay
    ? `${wordMoment(from, now)}–${wordClock(to)}`
    : `${wordMoment(from, now)} – ${wordMoment(to, now)}`;
}

export function wordAge(time: string): string {
  const age = Date.now() - Date.parse(time);
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { count: Math.floor(age / MINUTE) });
  return age < DAY ? t('time.hoursAgo', { count: Math.floor(age / HOUR) }) : wordDay(time);
}

/** Monday is 1. */
export function wordWeekday(day: number, length: 'short' | 'long' = 'short'): string {
  return wall('2024-01-01')
    .add(day - 1, 'day')
    .format(length === 'short' ? 'ddd' : 'dddd');
}
