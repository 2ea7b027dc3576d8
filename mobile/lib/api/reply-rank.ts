import { accountApi, loanApi, postApi } from '@estate/contract';
import type { Query } from '@tanstack/react-query';

/** A screen is using it, though perhaps from below another screen. */
export const isInUse = (query: Query): boolean => query.getObserversCount() > 0;

/** Who I am, the feed and my loans must open offline, however much else was read since. */
function isEssential({ queryKey: [, path, , input] }: Query): boolean {
  const isUnfiltered = Object.values(input ?? {}).every((value) => value === undefined);
  return (
    isUnfiltered && [accountApi.me, postApi.list, loanApi.list].some((endpoint) => endpoint.path === path)
  );
}

/** Sorts first what should be kept where there is no room for all. */
export function byWorth(a: Query, b: Query): number {
  return (
    Number(isEssential(b)) - Number(isEssential(a)) ||
    Number(isInUse(b)) - Number(isInUse(a)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}
