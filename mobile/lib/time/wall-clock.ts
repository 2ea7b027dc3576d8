import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `2027-03-28T08:00`: the estate's wall clock, as the server takes it. */
export type WallTime = string;

/**
 * The app does no zone arithmetic. It reads the wall clock off a time and holds it as if it were UTC, so
 * the phone's own zone and clock changes never touch it.
 */
export function wall(time: string): Dayjs {
  return dayjs.utc(`${time.slice(0, 19)}${time.length === 10 ? 'T00:00' : ''}Z`);
}

export function toWallTime(moment: Dayjs): WallTime {
  return moment.format('YYYY-MM-DDTHH:mm');
}

export function wallNow(utcOffsetMinutes: number): Dayjs {
  return dayjs.utc().add(utcOffsetMinutes, 'minute');
}

/** The wall clock now, at the offset that a time from the server carries. */
export function wallNowBeside(time: string): Dayjs {
  return wallNow(wall(time).diff(Date.parse(time), 'minute'));
}

/** Whether a time from the server is still to come. */
export function isAhead(time: string): boolean {
  return Date.parse(time) > Date.now();
}
