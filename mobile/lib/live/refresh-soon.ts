import { isFetching } from '../api/cache';
import type { AppParts, LiveApp } from './live-app';

/** Events that come during the wait share one fetch. */
export function mergeRefreshes({ cache: { client, find }, after }: AppParts): LiveApp['refreshSoon'] {
  const waiting = new Map<string, { spread: number; cancel(): void }>();

  function refreshNow(queryKey: unknown[]): void {
    // The library lets a first load run on, though its answer may be older than the event.
    for (const query of find(queryKey).filter((each) => isFetching(each) && each.state.data === undefined))
      void Promise.allSettled([query.promise]).then(() => refreshSoon([...query.queryKey]));
    void client.invalidateQueries({ queryKey });
  }

  function refreshSoon(queryKey: unknown[], spread = 0): void {
    // Whoever opens such a screen meanwhile must not be shown the old answer as current.
    void client.invalidateQueries({ queryKey, refetchType: 'none' });
    const name = JSON.stringify(queryKey);
    const earlier = waiting.get(name);
    if (earlier && earlier.spread <= spread) return;
    // News for this person alone does not wait behind news for the whole estate.
    earlier?.cancel();
    const cancel = after(Math.random() * spread, () => {
      waiting.delete(name);
      refreshNow(queryKey);
    });
    waiting.set(name, { spread, cancel });
  }

  return refreshSoon;
}
