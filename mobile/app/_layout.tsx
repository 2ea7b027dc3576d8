import '@/lib/validation';
import '@/lib/device/browser-exit';
import { SplashScreen, Stack, useSitemap, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { LinkKeeper } from '@/components/auth/LinkKeeper';
import { AppShell } from '@/components/layout/AppShell';
import { MemberServices } from '@/components/layout/MemberServices';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { hideSplash } from '@/components/layout/splash';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { useAccountLanguage } from '@/hooks/useAccountLanguage';
import { cacheFirstReplies } from '@/hooks/useHighlights';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { ResidentContext, useLastResident, useMe } from '@/hooks/useMe';
import { useRevocation } from '@/hooks/useRevocation';
import { useTranslation } from '@/lib/i18n';
import { restoreSession } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/stores/session.store';

void SplashScreen.preventAutoHideAsync();

/** Every route that is not named here is for members only. */
const OTHER_ROUTES = ['admin', 'waiting', 'join', '(auth)', 'invite', 'signed-in', '+not-found'];

/** Links to these are not carried through signing in. */
const WAYS_IN = ['sign-in', ...OTHER_ROUTES.filter((name) => name !== 'admin')];

function useMemberRoutes(): string[] {
  const routes = useSitemap()?.children.filter(({ isInternal }) => !isInternal) ?? [];
  const names = routes.map(({ contextKey }) => contextKey.replace(/^\.\/|(\/_layout)?\.tsx$/g, ''));
  // The tabs come first, since they are where a member starts.
  return [...new Set(['(tabs)', ...names])].filter(
    (name) => !OTHER_ROUTES.includes(name.split('/')[0] ?? ''),
  );
}

/** The one place that decides which screens someone may see. When that changes, the first that is allowed opens. */
function GuardedStack({ signedIn }: { signedIn: boolean }): ReactNode {
  const query = useMe();
  const me = signedIn ? query.data : undefined;
  const resident = useLastResident(me);
  const isMember = Boolean(me?.estate);
  const isWaiting = me?.membership?.status === 'pending';
  const memberRoutes = useMemberRoutes();
  useLiveUpdates();
  useRevocation();
  useAccountLanguage(me?.user);

  if (signedIn && !me) {
    return (
      <ScreenFrame header={null}>
        <Loaded query={query}>{() => null}</Loaded>
      </ScreenFrame>
    );
  }

  return (
    <ResidentContext value={resident}>
      {isMember && <MemberServices />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          {memberRoutes.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isMember && Boolean(resident?.isAdmin)}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
        <Stack.Protected guard={isWaiting}>
          <Stack.Screen name="waiting" />
        </Stack.Protected>
        <Stack.Protected guard={signedIn && !isMember && !isWaiting}>
          <Stack.Screen name="join" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ResidentContext>
  );
}

export default function RootNavigator(): ReactNode {
  const session = useSession((state) => state.session);
  // After a store's update, unlike this one, React would run the effects that fetch and connect before it paints.
  const [isRestored, setRestored] = useState(false);
  useLayoutEffect(() => {
    void restoreSession()
      .then(cacheFirstReplies)
      .finally(() => setRestored(true));
  }, []);
  useLayoutEffect(() => void (isRestored && hideSplash()), [isRestored]);
  return (
    <AppShell>
      {isRestored && session !== undefined && (
        <>
          <GuardedStack signedIn={session !== null} />
          <LinkKeeper waysIn={WAYS_IN} />
        </>
      )}
    </AppShell>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(hideSplash, []);
  return (
    <AppShell>
      <EmptyView
        icon={CircleAlert}
        title={t('common.unexpected')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </AppShell>
  );
}
