import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/useNotifications';
import { useTranslation } from '@/lib/i18n';

export function BellButton(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNotifications();
  const name = t('inbox.title');
  return (
    <IconButton
      icon={Bell}
      look="sunken"
      count={count}
      label={count > 0 ? t('tabs.withUnread', { name, count }) : name}
      onPress={() => router.push('/notifications')}
    />
  );
}
