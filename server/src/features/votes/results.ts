import type { VoteResults } from '@estate/contract';
import type { OptionRow } from './tables';

/** Everyone who voted counts as eligible, also after leaving, so the turnout cannot pass 100%. */
export function tally(options: OptionRow[], ballots: number, abstained: number): VoteResults {
  const eligible = ballots + abstained;
  const ranked = [...options].sort((a, b) => b.count - a.count);
  const counts = ranked.map(({ count }) => count);
  return {
    ballots,
    eligible,
    turnoutPercent: ballots && Math.round((1000 * ballots) / eligible) / 10,
    standings: ranked.map(({ id, label, count }) => ({
      id,
      label,
      count,
      rank: counts.indexOf(count) + 1,
      tied: count > 0 && counts.indexOf(count) !== counts.lastIndexOf(count),
    })),
  };
}
