import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { OfferDetail } from '@/components/parking/OfferDetail';
import { Loaded } from '@/components/shared/Loaded';
import { useOffer } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { windowInLink } from '@/lib/parking/presets';

export default function OfferRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, anotherCar, ...params } = useLocalSearchParams<{
    id: string;
    from?: string;
    to?: string;
    anotherCar?: string;
  }>();
  const wanted = { ...windowInLink(params), anotherCar: anotherCar === 'true' };
  const query = useOffer(id);
  return (
    <StackScreen
      title={query.data ? t('offer.title', { label: query.data.spotLabel }) : t('parking.title')}
      list="/parking"
    >
      <Loaded query={query}>{(offer) => <OfferDetail offer={offer} wanted={wanted} />}</Loaded>
    </StackScreen>
  );
}
