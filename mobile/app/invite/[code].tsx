import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useHome } from '@/hooks/useMe';
import { keepInvitation } from '@/lib/session/opened-links';

/** Where a join link lands. Its code waits for the Join screen, through signing in if need be. */
export default function InviteRoute(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const home = useHome();
  useEffect(() => {
    if (home === '/sign-in' || home === '/join') void keepInvitation(code);
    router.dismissTo(home);
  }, [code, home]);
  return null;
}
