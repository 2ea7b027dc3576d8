import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import type { LocalNotification, Notifier } from './notifier-shape';

const channelId = 'news';

// This is asked only while the app is in front. There the server's own reminder comes as a banner, if it can.
Notifications.setNotificationHandler({
  async handleNotification() {
    const shows = isOffline(useConnection.getState());
    return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false };
  },
});

/** Android shows neither its prompt nor a notification without a channel. Making it again changes nothing. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('deviceAlerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post(
  { id, title, body, link }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await prepareChannel();
  const content = { title, body, data: { link }, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const notifier: Notifier = {
  async readPermission() {
    // Android reports "denied" before it has ever asked, so the status says too little.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async askPermission() {
    await prepareChannel();
    await Notifications.requestPermissionsAsync();
  },

  show: (notification) => post(notification, { channelId }),

  async setUnreadCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(link);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    // The tap that started the app came before anything listened.
    open(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
  },
};

/** Shows it at that instant, even with the app closed and no network. */
export function scheduleNotification(notification: LocalNotification, date: number): Promise<void> {
  return post(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId });
}

export async function cancelScheduledExcept(ids: string[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (!ids.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
}
