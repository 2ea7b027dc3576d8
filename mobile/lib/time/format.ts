import {
  DAY,
  formatTimeOfDay,
  formatTimeSpan,
  HOUR,
  MINUTE,
  type ClockReader,
  type TimeWindow,
} from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { deviceClock, firstWeekday } from '@/lib/device/language';
import { currentLanguage } from '@/lib/i18n/locale';
import { wall, wallNowBeside } from './wall-clock';

const NEAR_DAYS = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' } as const;

const timeOfDay = (time: string): string => (time.includes('T') ? time.slice(11, 16) : time);
const clockReader = (): ClockReader => ({ clock: deviceClock(), language: currentLanguage(), t });

/** Takes a whole time, or a time of day such as `18:00`. */
export const formatClock = (time: string): string => formatTimeOfDay(timeOfDay(time), clockReader());

export const formatHours = ({ from, to }: TimeWindow): string =>
  formatTimeSpan(timeOfDay(from), timeOfDay(to), clockReader());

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
  return t('time.moment', { day: formatDay(time, now), clock: formatClock(time) });
}

export function formatWindow({ from, to }: TimeWindow, now?: Dayjs): string {
  const sameDay = wall(to).subtract(1, 'second').isSame(wall(from), 'day');
  return sameDay
    ? t('time.moment', { day: formatDay(from, now), clock: formatHours({ from, to }) })
    : t('time.between', { start: formatMoment(from, now), end: formatMoment(to, now) });
}

export function formatAge(time: string): string {
  const age = Date.now() - Date.parse(time);
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { count: Math.floor(age / MINUTE) });
  return age < DAY ? t('time.hoursAgo', { count: Math.floor(age / HOUR) }) : formatDay(time);
}

/** The days of the week in the order of the device's calendar. Monday is 1. */
export function weekdaysInOrder(): number[] {
  const first = firstWeekday();
  return Array.from({ length: 7 }, (_, at) => ((first - 1 + at) % 7) + 1);
}

/** Monday is 1. */
export function formatWeekday(day: number, length: 'narrow' | 'short' | 'long' = 'short'): string {
  return wall('2024-01-01')
    .add(day - 1, 'day')
    .format({ narrow: t('time.narrowWeekdayFormat'), short: 'ddd', long: 'dddd' }[length]);
}
