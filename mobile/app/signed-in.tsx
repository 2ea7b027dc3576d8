import { router } from 'expo-router';
import { useEffect } from 'react';
import { useHome } from '@/hooks/useMe';
import { finishProviderWindow } from '@/lib/device/provider-sign-in';

/** Where the provider sends people back. Android opens it as a link too, above the screen that is signing in. */
export default function SignedInRoute(): null {
  const home = useHome();
  useEffect(() => {
    if (!finishProviderWindow()) router.dismissTo(home);
  }, [home]);
  return null;
}
