import type { TimeWindow } from '@estate/contract';
import ICAL from 'ical.js';

export interface CalendarEvent {
  /** The item's own id, by which a calendar knows an event that it is given twice. */
  id: string;
  title: string;
  window: TimeWindow;
  place: string;
  /** The item's full address. */
  url: string;
}

const ALARM = '-PT30M';

// The standard allows 75 bytes a line, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

const inUtc = (time: string | number): string => new Date(time).toISOString().replace(/\.\d+/, '');

/** The library escapes a line feed, but would let a carriage return end the line. */
const text = (name: string, value: string): unknown[] => [name, {}, 'text', value.replace(/\r\n?/g, '\n')];

/** The event as an iCalendar file (RFC 5545), with an alarm half an hour before its start. */
export function formatIcs({ id, title, window, place, url }: CalendarEvent): string {
  const alarm = [text('action', 'DISPLAY'), text('description', title), ['trigger', {}, 'duration', ALARM]];
  const event = [
    text('uid', id),
    ['dtstamp', {}, 'date-time', inUtc(Date.now())],
    ['dtstart', {}, 'date-time', inUtc(window.from)],
    ['dtend', {}, 'date-time', inUtc(window.to)],
    text('summary', title),
    text('location', place),
    // Not every calendar shows the URL property.
    text('description', url),
    ['url', {}, 'uri', url],
  ];
  const calendar = [text('version', '2.0'), text('prodid', '-//Housing Estate Community//Estate//EN')];
  return ICAL.stringify(['vcalendar', calendar, [['vevent', event, [['valarm', alarm, []]]]]]);
}
