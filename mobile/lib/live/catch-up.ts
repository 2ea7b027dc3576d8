import type { LiveApp } from './live-app';

/** Fetches again what is on screen, and marks the rest stale. */
export function catchUp({ cache }: LiveApp): Promise<void> {
  return cache.client.invalidateQueries();
}
