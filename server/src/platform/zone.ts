import { DAY, MINUTE, type Interval, type TimeWindow } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** Conversions between instants and one estate's wall clock. */
export class Zone {
  private static readonly known = new Map<string, Zone>();

  static named(name: string): Zone {
    const zone = Zone.known.get(name) ?? new Zone(IANAZone.create(name));
    Zone.known.set(name, zone);
    return zone;
  }

  // Asking Intl takes microseconds, and a page of parking offers holds thousands of times.
  private readonly midnightOffsets = new LRUCache<number, number>({
    max: 4096,
    memoMethod: (day) => this.rules.offset(day * DAY),
  });
  private readonly dates = new LRUCache<number, string>({
    max: 4096,
    memoMethod: (day) => new Date(day * DAY).toISOString().slice(0, 10),
  });

  private constructor(private readonly rules: IANAZone) {}

  /** Minutes ahead of UTC. */
  offsetAt(instant: number): number {
    const day = Math.floor(instant / DAY);
    const offset = this.midnightOffsets.memo(day);
    return offset === this.midnightOffsets.memo(day + 1) ? offset : this.rules.offset(instant);
  }

  /** `2027-03-28T08:00:00+02:00` */
  format(instant: number): string {
    const offset = this.offsetAt(instant);
    const wall = instant + offset * MINUTE;
    const day = Math.floor(wall / DAY);
    const seconds = Math.floor((wall - day * DAY) / 1000);
    const clock = (minutes: number): string =>
      `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
    const time = `${clock(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
    return `${this.dates.memo(day)}T${time}${offset < 0 ? '-' : '+'}${clock(Math.abs(offset))}`;
  }

  formatWindow({ from, to }: Interval): TimeWindow {
    return { from: this.format(from), to: this.format(to) };
  }

  /** `2027-03-28` */
  dateAt(instant: number): string {
    return this.format(instant).slice(0, 10);
  }

  /** The instant at which the wall clock shows this many minutes into a date. They may run past midnight. */
  at(date: string, minutes = 0): number {
    return this.fromWallClock(Date.parse(date) + minutes * MINUTE);
  }

  /** Reads a validated time, to the second. With no offset it is the wall clock. */
  parse(time: string): number {
    const [, wall, offset] = /^(.{16}(?::\d\d)?)(?:\.\d+)?(.*)$/.exec(time.replace(' ', 'T')) as string[];
    if (!offset) return this.fromWallClock(Date.parse(`${wall}Z`));
    return Date.parse(
      wall + offset.replace(/^(.\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`),
    );
  }

  /** A skipped hour moves forward, and a repeated hour means the first. Both are the offset from before the change. */
  private fromWallClock(wall: number): number {
    const [before, after] = [this.offsetAt(wall - DAY), this.offsetAt(wall + DAY)];
    const fits = (offset: number): boolean => this.offsetAt(wall - offset * MINUTE) === offset;
    return wall - (fits(before) || !fits(after) ? before : after) * MINUTE;
  }
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** Monday is 1. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** `08:30` is 510. */
export function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}
