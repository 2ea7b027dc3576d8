import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeTime } from '../src';

const MINUTES = 120;
const stretch = fc.tuple(fc.nat(MINUTES), fc.nat(40)).map(([from, length]) => ({ from, to: from + length }));
const holds = (intervals, minute) => intervals.some(({ from, to }) => from <= minute && minute < to);

test('free time agrees with a minute-by-minute model', () => {
  fc.assert(
    fc.property(fc.array(stretch), fc.array(stretch), stretch, (offered, lent, within) => {
      const expected = [];
      for (let minute = within.from; minute < within.to; minute++) {
        if (!holds(offered, minute) || holds(lent, minute)) continue;
        if (expected.at(-1)?.to === minute) expected.at(-1).to++;
        else expected.push({ from: minute, to: minute + 1 });
      }
      expect(freeTime(offered, lent, within)).toEqual(expected);
    }),
    { numRuns: 2000 },
  );
});
