import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { useHome } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <EmptyView
      icon={SearchX}
      title={t('refusals.not_found')}
      action={{ label: t('common.goHome'), onPress: () => router.replace(home) }}
    />
  );
}
