import { notifier } from '@/lib/device/notifier';
import type { Session } from '@/lib/stores/session.store';

// A browser cannot schedule anything or check in the background, so only these two apply to it.

export const showUnreadCount = (_session: Session, count: number): Promise<void> =>
  notifier.setUnreadCount(count);

export const clearAlerts = (): Promise<void> => notifier.clear().catch(() => {});
