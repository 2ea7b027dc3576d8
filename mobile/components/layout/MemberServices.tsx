import { notificationApi } from '@estate/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/hooks/useNotifications';
import { useLoans } from '@/hooks/useParking';
import { request } from '@/lib/api/http';
import { pushGateway } from '@/lib/device/push-gateway';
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

/** What runs for a member whichever screen is open. */
export function MemberServices(): null {
  useDevice();
  // Loans are needed in a garage, with no signal, by someone who may never have opened their list.
  useLoans();
  useEffect(() => pushGateway.onOpen(openAboveList), []);
  return null;
}
