import { notificationApi } from '@estate/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { AlertsOffer } from '@/components/notifications/AlertsOffer';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { IconButton } from '@/components/ui/IconButton';
import { usePages, useWrite } from '@/hooks/useApi';
import { useUnreadNotifications } from '@/hooks/useNotifications';
import { useTranslation } from '@/lib/i18n';

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();
  const markAllRead = useWrite(notificationApi.markAllRead);
  const action = useUnreadNotifications() > 0 && (
    <IconButton
      icon={CheckCheck}
      look="brand"
      label={t('inbox.markAllRead')}
      onPress={() => markAllRead.run({})}
    />
  );
  return (
    <StackScreen title={t('inbox.title')} list="/" action={action}>
      <PagedList
        flush
        header={<AlertsOffer inset />}
        paged={usePages(notificationApi.list, {})}
        empty={<EmptyView icon={Bell} title={t('inbox.empty')} body={t('inbox.emptyBody')} />}
        renderItem={(item) => <NotificationRow item={item} />}
      />
    </StackScreen>
  );
}
