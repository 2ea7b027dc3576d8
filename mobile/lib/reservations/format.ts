import type { ManagedSpace, Space } from '@estate/contract';
import { t } from 'i18next';
import { wall } from '@/lib/time/wall-clock';
import { formatClock, formatHours, formatWindow } from '@/lib/time/format';
import type { Run } from './picking';

export function formatLength(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) return t('reservations.hours', { hours });
  return hours === 0
    ? t('reservations.minutes', { minutes })
    : t('reservations.hoursAndMinutes', { hours, minutes });
}

export function formatClocks({ start, end }: Run): string {
  return formatHours({ from: start, to: end });
}

export const formatRun = ({ start, end }: Run): string => formatWindow({ from: start, to: end });

export function formatTerms({ bookable, openFrom, openTo, slotMinutes }: Space): string {
  if (!bookable) return t('reservations.paused');
  return t('reservations.terms', {
    from: formatClock(openFrom),
    to: formatClock(openTo),
    length: formatLength(slotMinutes),
  });
}

export function formatComingBookings({ comingBookings, bookedUntil }: ManagedSpace): string | null {
  if (!bookedUntil) return null;
  const until = wall(bookedUntil).format(t('time.dayFormat'));
  return t('reservations.admin.coming', { count: comingBookings, until });
}
