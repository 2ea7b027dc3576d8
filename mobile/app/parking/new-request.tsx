import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { RequestForm } from '@/components/parking/RequestForm';
import { Loaded } from '@/components/shared/Loaded';
import { useOffer } from '@/hooks/useParking';
import { windowInLink } from '@/lib/parking/presets';

export default function NewRequestRoute(): ReactNode {
  const { t } = useTranslation();
  const { offerId, ...params } = useLocalSearchParams<{ offerId?: string; from?: string; to?: string }>();
  const wanted = windowInLink(params);
  const query = useOffer(offerId);
  return (
    <StackScreen
      title={query.data ? t('offer.title', { label: query.data.spotLabel }) : t('parking.askAround')}
      list="/parking"
    >
      {offerId ? (
        <Loaded query={query}>{(offer) => <RequestForm offer={offer} wanted={wanted} />}</Loaded>
      ) : (
        <RequestForm wanted={wanted} />
      )}
    </StackScreen>
  );
}
