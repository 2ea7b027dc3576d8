import { useLinkingURL } from 'expo-linking';
import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/hooks/useMe';
import { onSessionExpired } from '@/lib/api/http';
import {
  forgetInvitation,
  interruptedScreen,
  pathOfLink,
  PROVIDER_RETURN,
  useProviderAnswer,
  wantedScreen,
} from '@/lib/session/opened-links';
import { useSession } from '@/lib/stores/session.store';

const firstSegment = (path: string): string => path.split(/[/?#]/)[1] ?? '';

const mayOpen = (path: string, status?: string, role?: string): boolean =>
  status === 'active' && (firstSegment(path) !== 'admin' || role === 'admin');

/**
 * Carries a link through signing in. The root's guards drop a screen that someone may not see, so it is
 * stored when they arrive signed out or their session turns out to have ended, and opened once they are in.
 * The same goes for someone who was approved or made an admin since this device last heard.
 * `waysIn` names the screens that are not worth coming back to.
 */
export function LinkKeeper({ waysIn }: { waysIn: string[] }): null {
  const link = useLinkingURL();
  const onScreen = useUnstableGlobalHref();
  const session = useSession((state) => state.session);
  const me = useMe().data;
  const status = session ? me?.membership?.status : undefined;
  const userId = session?.userId;
  const role = me?.membership?.role;

  const isWorthKeeping = (path: string): boolean => !['', ...waysIn].includes(firstSegment(path));

  const receive = useEffectEvent((opened: string) => {
    const path = pathOfLink(opened);
    if (!session && firstSegment(path) === PROVIDER_RETURN) useProviderAnswer.setState(opened);
    else if (isWorthKeeping(path) && (!session || (me && !mayOpen(path, status, role))))
      void wantedScreen.write(path);
  });
  useEffect(() => void (link && receive(link)), [link]);

  const keepScreen = useEffectEvent(() => {
    if (session && isWorthKeeping(onScreen))
      void interruptedScreen.write({ userId: session.userId, path: onScreen });
  });
  useEffect(() => onSessionExpired(() => keepScreen()), []);

  useEffect(() => {
    if (status === 'pending' || status === 'active') void forgetInvitation();
    if (status !== 'active' || useSession.getState().isFromOtherTab) return;
    void Promise.all([wantedScreen.read(), interruptedScreen.read()]).then(async ([wanted, interrupted]) => {
      const path = wanted ?? (interrupted?.userId === userId ? interrupted?.path : undefined);
      if (interrupted) await interruptedScreen.erase();
      if (!path || !mayOpen(path, status, role)) return;
      router.replace(path);
      await wantedScreen.erase();
    });
  }, [status, role, userId]);

  return null;
}
