import { t } from 'i18next';
import type { Notifier } from './notifier-shape';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

// Chrome on Android shows a notification only through a service worker, and there is none without HTTPS.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const isAvailable = workers && 'Notification' in window;

const findWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  isAvailable ? workers.getRegistration() : undefined;

export const notifier: Notifier = {
  readPermission: async () => (isAvailable ? PERMISSIONS[Notification.permission] : 'unavailable'),

  async askPermission() {
    await Notification.requestPermission();
  },

  async show({ id, title, body, link }) {
    const options = { tag: id, body, data: { link }, icon: '/icons/192.png', badge: '/icons/badge.png' };
    await (await findWorker())?.showNotification(title, options);
  },

  async setUnreadCount(count) {
    document.title = count > 0 ? t('deviceAlerts.titleWithUnread', { count }) : t('common.appName');
    // Only an installed app has an icon to count on, and only in some browsers.
    await navigator.setAppBadge?.(count).catch(() => {});
  },

  onOpen(handler) {
    // The message comes from public/notification-taps.js.
    const open = ({ data }: MessageEvent<{ link: string }>): void => handler(data.link);
    workers?.addEventListener('message', open);
    return () => workers?.removeEventListener('message', open);
  },

  async clear() {
    await notifier.setUnreadCount(0);
    for (const shown of (await (await findWorker())?.getNotifications()) ?? []) shown.close();
  },
};
