import type { CalendarEvent } from '@/lib/calendar/ics';
import { downloadScript } from '@/lib/scripts/download';

/** Downloads the event as a file, which the device opens in its calendar. */
export async function addToCalendar(event: CalendarEvent): Promise<void> {
  const { formatIcs } = await downloadScript(() => import('@/lib/calendar/ics'));
  const href = URL.createObjectURL(new Blob([formatIcs(event)], { type: 'text/calendar;charset=utf-8' }));
  // The address is not revoked, since Safari reads it only once the person has agreed to the download.
  Object.assign(document.createElement('a'), { href, download: 'event.ics' }).click();
}
