import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tally } from '../src/features/votes/results';

const counts = fc.array(fc.nat(6), { minLength: 2, maxLength: 8 });

test('ranks and ties follow from the counts, and turnout is a share of everyone', () => {
  const holds = fc.property(counts, fc.nat(600), (all, abstained) => {
    const options = all.map((count, position) => ({
      id: `o${position}`,
      voteId: 'v',
      label: '',
      position,
      count,
    }));
    const ballots = all.reduce((sum, count) => sum + count);
    const { standings, turnoutPercent } = tally(options, ballots, abstained);

    expect(standings.map(({ count }) => count)).toEqual([...all].sort((a, b) => b - a));
    for (const { count, rank, tied } of standings) {
      expect(rank).toBe(1 + all.filter((other) => other > count).length);
      expect(tied).toBe(count > 0 && all.filter((other) => other === count).length > 1);
    }
    expect(turnoutPercent).toBeCloseTo((100 * ballots) / (ballots + abstained || 1), 0);
  });
  fc.assert(holds, { seed: 1 });
});
