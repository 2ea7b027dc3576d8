import fc from 'fast-check';
import { weeksOfMonth } from '@/lib/parking/days';
import { offerFormSchema, offerValues, termsValues } from '@/lib/parking/offer-form';
import {
  lengthNames,
  moveStart,
  presetNames,
  presetWindow,
  problemWith,
  withLength,
} from '@/lib/parking/presets';
import { wall } from '@/lib/time/wall-clock';

const EUROS = { currency: 'EUR', currencyDigits: 2 };

test.each([
  ['tonight', '2027-06-09T09:00', '2027-06-09T18:00', '2027-06-10T08:00'],
  ['tonight', '2027-06-09T21:20', '2027-06-09T21:15', '2027-06-10T08:00'],
  ['tonight', '2027-06-10T01:00', '2027-06-10T01:00', '2027-06-10T08:00'],
  ['weekend', '2027-06-09T09:00', '2027-06-12T08:00', '2027-06-13T20:00'],
  ['weekend', '2027-06-13T11:00', '2027-06-13T11:00', '2027-06-13T20:00'],
  ['weekend', '2027-06-13T21:00', '2027-06-19T08:00', '2027-06-20T20:00'],
])('%s at %s', (name, now, from, to) => expect(presetWindow(name, wall(now))).toEqual({ from, to }));

test('every preset, at every length, is a valid window at any moment', () => {
  fc.assert(
    fc.property(fc.nat(14 * 24 * 60), fc.constantFrom(...presetNames), (minutes, name) => {
      const now = wall('2027-06-07').add(minutes, 'minute');
      const preset = presetWindow(name, now);
      for (const window of [preset, ...lengthNames.map((length) => withLength(preset, length))])
        expect(problemWith(window, now)).toBeNull();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a start moved past the end takes the end along', () => {
  expect(moveStart({ from: '2027-06-09T14:00', to: '2027-06-09T20:00' }, '2027-06-12T14:00').to).toBe(
    '2027-06-12T20:00',
  );
});

test('a weekly night offer holds its last night whole, and its edit form opens on the same days', () => {
  const now = wall('2027-06-07T09:00');
  const weekly = { days: [1, 2, 3, 4, 5, 6, 7], start: '22:00', end: '06:00' };
  const offer = offerFormSchema(EUROS).parse({
    ...offerValues([], now, EUROS),
    spotLabel: 'B-12',
    repeats: true,
    weekly,
  });
  expect([offer.from, offer.to, problemWith(offer, now)]).toEqual([
    '2027-06-07T22:00',
    '2027-09-05T06:00',
    null,
  ]);
  expect(termsValues(offer, EUROS)).toMatchObject({ firstDay: '2027-06-07', lastDay: '2027-09-04' });
});

test.each([
  ['2.1', 210],
  ['2,10 m', 210],
  ['210', 210],
  ['195 cm', 195],
  [' ', null],
  ['tall', undefined],
])('a height of %j is %j cm', (height, cm) => {
  const values = offerValues([], wall('2027-06-07T09:00'), EUROS);
  const typed = { ...values, spotLabel: 'B-12', spot: { ...values.spot, covered: true, height } };
  expect(offerFormSchema(EUROS).safeParse(typed).data?.spot.heightLimitCm).toBe(cm);
});

test('a month lists each of its days once, under its own weekday', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.integer({ min: 1, max: 7 }), (months, firstWeekday) => {
      const month = wall('2027-01-15').add(months, 'month');
      const placed = weeksOfMonth(month, firstWeekday).flatMap((week) =>
        week.flatMap((day, at) => (day ? [[day.date(), day.day() === (at + firstWeekday) % 7]] : [])),
      );
      expect(placed).toEqual(Array.from({ length: month.daysInMonth() }, (_, at) => [at + 1, true]));
    }),
    { seed: 1 },
  );
});
