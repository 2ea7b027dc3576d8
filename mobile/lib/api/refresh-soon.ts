import type { ChangeEvent } from '@estate/contract';
import { queryClient } from './query-client';

const waiting = new Set<string>();

function refreshWithin(queryKey: string[], spread: number): void {
  // Whoever opens such a screen meanwhile must not be shown the old answer as current.
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  const name = queryKey.join(' ');
  if (waiting.has(name)) return;
  waiting.add(name);
  setTimeout(() => {
    waiting.delete(name);
    void queryClient.invalidateQueries({ queryKey });
  }, Math.random() * spread);
}

/** Fetches what an event names, where it is on screen. Events that come during the wait share one fetch. */
export function followChange({ topic, paths, spread = 0 }: ChangeEvent): void {
  for (const queryKey of paths?.map((path) => [topic, path]) ?? [[topic]]) refreshWithin(queryKey, spread);
}
