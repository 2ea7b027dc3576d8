import { links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpotDetail } from '@/components/parking/SpotDetail';
import { Loaded } from '@/components/shared/Loaded';
import { useOwnSpot } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

export default function SpotRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnSpot(id);
  return (
    <StackScreen
      title={query.data ? t('offer.title', { label: query.data.label }) : t('parking.title')}
      list={links.myParking}
    >
      <Loaded query={query}>{(spot) => <SpotDetail spot={spot} />}</Loaded>
    </StackScreen>
  );
}
