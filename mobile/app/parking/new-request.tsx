import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import type { Wanted } from '@/components/parking/ask-for-spot';
import { RequestForm } from '@/components/parking/RequestForm';
import { Loaded } from '@/components/shared/Loaded';
import { useOffer } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { windowInLink } from '@/lib/parking/presets';

export default function NewRequestRoute(): ReactNode {
  const { t } = useTranslation();
  const { offerId, anotherCar, ...params } = useLocalSearchParams<Partial<Record<keyof Wanted, string>>>();
  const asked = { wanted: windowInLink(params), anotherCar: anotherCar === 'true' };
  const query = useOffer(offerId);
  return (
    <StackScreen
      title={query.data ? t('offer.title', { label: query.data.spotLabel }) : t('parking.askAround')}
      list="/parking"
    >
      {offerId ? (
        <Loaded query={query}>{(offer) => <RequestForm offer={offer} {...asked} />}</Loaded>
      ) : (
        <RequestForm {...asked} />
      )}
    </StackScreen>
  );
}
