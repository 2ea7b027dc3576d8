/** Half-open: 08–14 and 14–20 do not overlap. In milliseconds. */
export interface Interval {
  from: number;
  to: number;
}

export function overlaps(a: Interval, b: Interval): boolean {
  return a.from < b.to && b.from < a.to;
}

export function totalLength(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, { from, to }) => sum + to - from, 0);
}

/** Sorted, with touching and overlapping intervals joined and empty ones dropped. */
function merge(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { from, to } of intervals
    .filter((each) => each.to > each.from)
    .sort((a, b) => a.from - b.from)) {
    const last = merged[merged.length - 1];
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

/** The offered windows less the loans, inside `within`. Sorted, and joined where they touch. */
export function freeTime(
  offered: readonly Interval[],
  lent: readonly Interval[],
  within: Interval,
): Interval[] {
  const loans = merge(lent);
  const free: Interval[] = [];
  let next = 0;
  for (const window of merge(offered)) {
    let from = Math.max(window.from, within.from);
    const to = Math.min(window.to, within.to);
    while (from < to) {
      const loan = loans[next];
      if (loan && loan.to <= from) {
        next++;
        continue;
      }
      const until = Math.min(loan?.from ?? to, to);
      if (until > from) free.push({ from, to: until });
      from = loan?.to ?? to;
    }
  }
  return free;
}

/** Whether one of the intervals holds all of `wanted`. */
export function covers(intervals: readonly Interval[], wanted: Interval): boolean {
  return intervals.some(({ from, to }) => from <= wanted.from && to >= wanted.to);
}
