import { isolateValue, keepOrder, type Language } from '../languages';

export const clocks = ['24h', '12h'] as const;
export type Clock = (typeof clocks)[number];

export interface ClockReader {
  clock: Clock;
  language: Language;
  t(key: 'time.beforeNoon' | 'time.afterNoon', values: { clock: string }): string;
}

/** Mail waits between these times of the estate's day. */
export const QUIET_HOURS = { from: '22:00', until: '07:00' };

const hourOf = (time: string): number => Number(time.slice(0, 2));
const isBeforeNoon = (time: string): boolean => hourOf(time) % 24 < 12;
const onDial = (time: string): string => `${hourOf(time) % 12 || 12}${time.slice(2)}`;

/** `18:00` as it is, or `6:00 PM`. */
export function formatTimeOfDay(time: string, { clock, t }: ClockReader): string {
  if (clock === '24h') return time;
  return t(isBeforeNoon(time) ? 'time.beforeNoon' : 'time.afterNoon', { clock: onDial(time) });
}

/** `18:00–19:00`, or `6:00–7:00 PM`. Only the second has words, so only it runs the language's way. */
export function formatTimeSpan(from: string, to: string, reader: ClockReader): string {
  if (reader.clock === '24h') return keepOrder(`${from}–${to}`, reader.language);
  const inOneHalf = from < to && to < '24:00' && isBeforeNoon(from) === isBeforeNoon(to);
  const start = inOneHalf ? isolateValue(onDial(from), reader.language) : formatTimeOfDay(from, reader);
  return `${start}–${formatTimeOfDay(to, reader)}`;
}
