import { notificationApi } from '@estate/contract';
import { useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import { request } from '@/lib/api/http';

/** Screens that show all of their news. A post reads its own, as far as its comments have loaded. */
const SHOWS_ITS_NEWS = /^\/(parking\/(offer|spot|request|loan)\/|votes\/.|reservations\/mine\?)/;

/** Opening an item reads its notifications, also from a mail. What comes while it is left open stays unread. */
export function NewsReader(): null {
  const link = useUnstableGlobalHref().replaceAll('%3A', ':');
  useEffect(() => {
    // Offline, they stay unread.
    if (SHOWS_ITS_NEWS.test(link)) request(notificationApi.markAllRead, { link }).catch(() => {});
  }, [link]);
  return null;
}
