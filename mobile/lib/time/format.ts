import { DAY, HOUR, MINUTE, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { wall, wallNowBeside } from './wall-clock';

const NEAR_DAYS = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' } as const;

export const formatClock = (time: string): string => wall(time).format(t('time.clockFormat'));

export const formatMonth = (time: string): string => wall(time).format(t('time.monthFormat'));

/** "Today" or "Sat 12 Jun". A time with no offset needs `now`. */
export function formatDay(time: string, now: Dayjs = wallNowBeside(time)): string {
  const day = wall(time).startOf('day');
  const near = NEAR_DAYS[day.diff(now.startOf('day'), 'day') as keyof typeof NEAR_DAYS];
  return near
    ? t(near)
    : day.format(t(day.year() === now.year() ? 'time.dayFormat' : 'time.dayWithYearFormat'));
}

export function formatMoment(time: string, now?: Dayjs): string {
  return `${formatDay(time, now)}, ${formatClock(time)}`;
}

export function formatWindow({ from, to }: TimeWindow, now?: Dayjs): string {
  const sameDay = wall(to).subtract(1, 'second').isSame(wall(from), 'day');
  return sameDay
    ? `${formatMoment(from, now)}–${formatClock(to)}`
    : `${formatMoment(from, now)} – ${formatMoment(to, now)}`;
}

export function formatAge(time: string): string {
  const age = Date.now() - Date.parse(time);
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { count: Math.floor(age / MINUTE) });
  return age < DAY ? t('time.hoursAgo', { count: Math.floor(age / HOUR) }) : formatDay(time);
}

/** Monday is 1. */
export function formatWeekday(day: number, length: 'short' | 'long' = 'short'): string {
  return wall('2024-01-01')
    .add(day - 1, 'day')
    .format(length === 'short' ? 'ddd' : 'dddd');
}
