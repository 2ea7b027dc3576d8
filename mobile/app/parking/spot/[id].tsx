import { links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpotForm } from '@/components/parking/SpotForm';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { useOwnSpots } from '@/hooks/useParking';

export default function SpotRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnSpots();
  const spot = query.data?.items.find((each) => each.id === id);
  return (
    <StackScreen title={t('offer.title', { label: spot?.label ?? '' })} list={links.myParking}>
      <Loaded query={query}>
        {() =>
          spot ? <SpotForm spot={spot} /> : <EmptyView icon={SearchX} title={t('refusals.not_found')} />
        }
      </Loaded>
    </StackScreen>
  );
}
