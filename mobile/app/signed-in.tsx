import { router } from 'expo-router';
import { useEffect } from 'react';
import { useHome } from '@/hooks/useMe';

/** Where the provider sends people back. `LinkKeeper` keeps its answer, and Sign in redeems it. */
export default function SignedInRoute(): null {
  const home = useHome();
  useEffect(() => router.dismissTo(home), [home]);
  return null;
}
