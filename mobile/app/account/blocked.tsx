import { peopleApi } from '@estate/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { BlockedNeighbour } from '@/components/profile/BlockedNeighbour';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

export default function BlockedRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.blocked')} list="/profile">
      <PagedList
        paged={usePages(peopleApi.blocked, {})}
        empty={<EmptyView icon={Ban} title={t('profile.noBlocks')} body={t('profile.noBlocksBody')} />}
        renderItem={(person) => <BlockedNeighbour person={person} />}
      />
    </StackScreen>
  );
}
