import { HOUR, MINUTE } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotsOn } from '../src/features/reservations/timetable';
import { Zone } from '../src/platform/zone';

const ALL_DAY = { openFrom: '00:00', openTo: '24:00', slotMinutes: 60 };
const clock = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((n) => `${n}`.padStart(2, '0')).join(':');

// Santiago and Havana change their clocks at midnight.
const DAYS = [
  ['Europe/Warsaw', '2027-06-08', 24],
  ['Europe/Warsaw', '2027-03-28', 23],
  ['Europe/Warsaw', '2027-10-31', 25],
  ['America/Santiago', '2027-04-03', 25],
  ['America/Santiago', '2027-09-04', 24],
  ['America/Santiago', '2027-09-05', 23],
  ['America/Havana', '2027-11-06', 24],
  ['America/Havana', '2027-11-07', 25],
];

test.each(DAYS)('a space open all day in %s on %s has %i slots of an hour', (name, date, count) => {
  const lengths = slotsOn(Zone.named(name), ALL_DAY, date).map(({ from, to }) => to - from);
  expect(lengths).toEqual(Array(count).fill(HOUR));
});

test('slots begin and end where the wall clock is on the grid, inside the opening hours', () => {
  const minute = fc.integer({ min: 0, max: 96 }).map((quarters) => quarters * 15);
  const length = fc.integer({ min: 15, max: 240 });
  fc.assert(
    fc.property(fc.constantFrom(...DAYS), minute, minute, length, ([name, date], a, b, slotMinutes) => {
      const [zone, opens, closes] = [Zone.named(name), Math.min(a, b), Math.max(a, b)];
      const slots = slotsOn(zone, { openFrom: clock(opens), openTo: clock(closes), slotMinutes }, date);
      const isOnGrid = (edge) =>
        [edge - 1, edge]
          .map((side) => (edge - Date.parse(date)) / MINUTE + zone.offsetAt(side))
          .some((shown) => shown >= opens && shown <= closes && (shown - opens) % slotMinutes === 0);
      for (const { from, to } of slots)
        expect([isOnGrid(from), isOnGrid(to), to > from, zone.dateAt(from)]).toEqual([
          true,
          true,
          true,
          date,
        ]);
      if (date === '2027-06-08') expect(slots).toHaveLength(Math.floor((closes - opens) / slotMinutes));
    }),
    { seed: 20270106, numRuns: 300 },
  );
});
