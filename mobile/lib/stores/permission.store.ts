import { create } from 'zustand';
import { notifier } from '@/lib/device/notifier';
import type { NotificationPermission } from '@/lib/device/notifier-shape';

/** Whether this device may show notifications. Undefined until it has been read. */
export const useNotificationPermission = create<{ permission?: NotificationPermission }>(() => ({}));

export async function refreshPermission(): Promise<void> {
  useNotificationPermission.setState({ permission: await notifier.readPermission() });
}

export async function askPermission(): Promise<void> {
  await notifier.askPermission();
  await refreshPermission();
}
