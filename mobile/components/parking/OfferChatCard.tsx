import { links } from '@estate/contract';
import { router } from 'expo-router';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import { Strip } from '@/components/ui/Strip';
import { AppText } from '@/components/ui/AppText';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useLoans, useOffer, useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { formatFacts } from '@/lib/i18n/format';
import { formatDayPrice, formatOfferTime, formatRequestTime } from '@/lib/parking/format';
import { usePalette } from '@/lib/theme';
import { formatWindow } from '@/lib/time/format';
import { RequestAnswer } from './RequestAnswer';

/** Tops a chat about an offer. The owner can answer the other person's request from here. */
export function OfferChatCard({ offerId, partnerId }: { offerId: string; partnerId?: string }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { user, estate } = useResident();
  const { card, divider } = usePalette();
  const offer = useOffer(offerId).data;
  const request = useParkingRequests({ box: 'received', offerId }).items.find(
    ({ requester }) => requester.id === partnerId,
  );
  const loan = useLoans({ offerId }).items.find(
    // A borrower may be talking to any of the spot's owners.
    ({ status, borrower }) => status === 'confirmed' && [user.id, partnerId].includes(borrower.id),
  );
  if (!offer) return null;

  const state =
    offer.status === 'open'
      ? formatDayPrice(offer.pricePerDayMinor, estate)
      : t(`offer.statuses.${offer.status}`);
  return (
    <Column
      gap="sm"
      padding="md"
      style={{ backgroundColor: card, borderBottomWidth: 1, borderBottomColor: divider }}
    >
      {loan ? (
        <Strip
          icon={SquareParking}
          accent="success"
          lead={loan.spotLabel}
          text={formatFacts([t('loan.statuses.confirmed'), formatWindow(loan)])}
          onPress={() => router.push(links.loan(loan.id))}
        />
      ) : (
        <Strip
          icon={SquareParking}
          accent="brand"
          lead={offer.spotLabel}
          text={formatFacts([state, formatOfferTime(offer)])}
          onPress={() => router.push(links.offer(offerId))}
        />
      )}
      {request && (
        <>
          <AppText kind="label">{t('parkingRequest.asksFor', { when: formatRequestTime(request) })}</AppText>
          <RequestAnswer request={request} compact />
        </>
      )}
    </Column>
  );
}
