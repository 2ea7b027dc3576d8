import { useEffect } from 'react';
import { onServerEvent } from '@/lib/api/socket';
import { notifier } from '@/lib/device/notifier';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import type { Session } from '@/lib/stores/session.store';

/** A tab in the background raises each push, to which the server has already applied the preferences. */
export function useAlertsWhileAway(session: Session | null | undefined): void {
  useEffect(() => {
    if (!session) return;
    return onServerEvent('push', (push) => {
      if (!document.hidden) return;
      const [title, body, link] = [formatHeadline(push), formatPreview(push), push.link];
      // Every tab gets the push. They give it the same id, so it shows once.
      void notifier.show({ id: JSON.stringify([link, title, body]), title, body, link });
    });
  }, [session]);
}
