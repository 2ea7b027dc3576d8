import type { ManagedSpace, Space } from '@estate/contract';
import { t } from 'i18next';
import { wall } from '@/lib/time/wall-clock';
import { wordClock, wordWindow } from '@/lib/time/wording';
import type { Run } from './picking';

export function wordLength(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) return t('reservations.hours', { hours });
  return hours === 0
    ? t('reservations.minutes', { minutes })
    : t('reservations.hoursAndMinutes', { hours, minutes });
}

export function wordClocks({ start, end }: Run): string {
  return t('reservations.clocks', { from: wordClock(start), to: wordClock(end) });
}

export const wordRun = ({ start, end }: Run): string => wordWindow({ from: start, to: end });

export function wordTerms({ bookable, openFrom, openTo, slotMinutes }: Space): string {
  if (!bookable) return t('reservations.paused');
  return t('reservations.terms', { from: openFrom, to: openTo, length: wordLength(slotMinutes) });
}

export function wordComing({ comingBookings, bookedUntil }: ManagedSpace): string | null {
  if (!bookedUntil) return null;
  const until = wall(bookedUntil).format(t('time.dayFormat'));
  return t('reservations.admin.coming', { count: comingBookings, until });
}
