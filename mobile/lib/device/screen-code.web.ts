import { ctx as routes } from 'expo-router/_ctx';

/**
 * A browser gets a screen's code when it is first opened, which fails offline. This fetches the rest ahead,
 * one at a time, so that the open screen's own requests are not held up.
 */
export async function loadEveryScreen(): Promise<void> {
  for (const route of routes.keys()) await Promise.allSettled([routes(route)]);
}
