import { notificationApi } from '@estate/contract';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { NewsReader } from '@/components/notifications/NewsReader';
import { useAlertsWhileAway } from '@/hooks/useAlertsWhileAway';
import { useResource } from '@/hooks/useApi';
import { useUnreadMessages } from '@/hooks/useChat';
import { useDeviceRegistration, useUnreadNotifications, useVisitReports } from '@/hooks/useNotifications';
import { useLoans } from '@/hooks/useParking';
import { request } from '@/lib/api/http';
import { pushGateway } from '@/lib/device/push-gateway';
import { showUnreadCount } from '@/lib/notifications/phone-alerts';
import { refreshPermission, useNotificationPermission } from '@/lib/stores/permission.store';
import { useSession } from '@/lib/stores/session.store';
import { listOf } from '@/lib/utils/destinations';

/** Opens the item above its list, wherever in the app the notification found its reader. */
function openAboveList(link: string): void {
  const list = listOf(link);
  if (router.canDismiss()) router.dismissAll();
  router.navigate(list);
  if (link !== list) router.push(link);
  // Offline, the item still opens, and its notification stays unread.
  request(notificationApi.markAllRead, { link }).catch(() => {});
}

/** The person may change it in the device's settings, so it is read again on each return. */
function useIsPermitted(): boolean {
  useEffect(() => {
    void refreshPermission();
    const returns = AppState.addEventListener('change', () => void refreshPermission());
    return () => returns.remove();
  }, []);
  return useNotificationPermission(({ permission }) => permission === 'granted');
}

/** What runs for a member whichever screen is open. */
export function MemberServices(): ReactNode {
  const session = useSession((state) => state.session);
  const isPermitted = useIsPermitted();
  const preferences = useResource(notificationApi.preferences, {}).data?.app;
  // Loans are needed in a garage, with no signal, by someone who may never have opened their list.
  const loans = useLoans();
  const unread = useUnreadNotifications() + useUnreadMessages();

  useDeviceRegistration();
  useVisitReports();
  useAlertsWhileAway(isPermitted ? session : null, preferences, loans);
  // An iPhone shows no count until it has permission.
  useEffect(() => void (session && showUnreadCount(session, unread)), [session, unread, isPermitted]);
  useEffect(() => pushGateway.onOpen(openAboveList), []);
  return <NewsReader />;
}
