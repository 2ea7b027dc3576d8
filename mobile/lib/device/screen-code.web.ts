import { ctx as routes } from 'expo-router/_ctx';

/** A browser gets a screen's code when it is first opened, which fails offline. This fetches the rest ahead. */
export async function loadEveryScreen(): Promise<void> {
  await Promise.allSettled(routes.keys().map((route) => routes(route)));
}
