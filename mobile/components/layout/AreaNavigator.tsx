import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The layout of every folder of screens. It makes the folder one route, which the root can guard. */
export function AreaNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
