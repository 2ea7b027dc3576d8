import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { OfferForm } from '@/components/parking/OfferForm';
import { Loaded } from '@/components/shared/Loaded';
import { useOffer, useOwnSpots } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

/** `after` names an offer to make again, and `spotId` the spot to start with. */
export default function NewOfferRoute(): ReactNode {
  const { t } = useTranslation();
  const { after, spotId } = useLocalSearchParams<{ after?: string; spotId?: string }>();
  const continued = useOffer(after);
  return (
    <StackScreen title={t('parking.offerSpot')} list="/parking">
      <Loaded query={useOwnSpots()}>
        {({ items }) =>
          after ? (
            <Loaded query={continued}>{(before) => <OfferForm spots={items} before={before} />}</Loaded>
          ) : (
            <OfferForm spots={items} spotId={spotId} />
          )
        }
      </Loaded>
    </StackScreen>
  );
}
