import { limits, links } from '@estate/contract';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { AlertsOffer } from '@/components/notifications/AlertsOffer';
import { LenderCard } from '@/components/parking/LenderCard';
import { LoanRows } from '@/components/parking/LoanRows';
import { RequestCard } from '@/components/parking/RequestCard';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useClock } from '@/hooks/useClock';
import { useLoans, useOffers, useOwnSpots, useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import {
  formatOfferTime,
  formatRequestTarget,
  formatRequestTime,
  formatSpotLabel,
} from '@/lib/parking/format';

export default function MyParkingRoute(): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { items: loans, query } = useLoans();
  const received = useParkingRequests({ box: 'received' }).items;
  const sent = useParkingRequests({ box: 'sent' }).items;
  const offers = useOffers({ mine: true, limit: limits.largestPage }).items.filter(
    ({ forOneLoan }) => !forOneLoan,
  );
  const spots = useOwnSpots().data?.items ?? [];
  const isEmpty = loans.length + sent.length + spots.length === 0;

  return (
    <StackScreen title={t('parking.mine')} list="/parking">
      <Loaded query={query}>
        {() => (
          <ScrollBody>
            {isEmpty && (
              <EmptyView
                icon={Car}
                title={t('parking.nothingMine')}
                action={{ label: t('parking.findSpot'), onPress: () => router.dismissTo('/parking') }}
              />
            )}
            {!isEmpty && <AlertsOffer />}
            {received.map((each) => (
              <RequestCard key={each.id} request={each} />
            ))}
            <LoanRows
              label={t('parking.coming')}
              loans={loans.filter(({ status }) => status === 'confirmed')}
            />
            <ListGroup label={t('parking.myRequests')}>
              {sent.map((each) => (
                <ListRow
                  key={each.id}
                  label={formatRequestTime(each)}
                  detail={formatRequestTarget(each)}
                  onPress={() => router.push(links.parkingRequest(each.id))}
                />
              ))}
            </ListGroup>
            <ListGroup label={t('parking.myOffers')}>
              {offers.map((offer) => (
                <ListRow
                  key={offer.id}
                  label={formatOfferTime(offer)}
                  detail={formatSpotLabel(offer.spot)}
                  onPress={() => router.push(links.offer(offer.id))}
                />
              ))}
            </ListGroup>
            <ListGroup label={t('parking.mySpots')}>
              {spots.map((spot) => (
                <ListRow
                  key={spot.id}
                  icon={SquareParking}
                  label={formatSpotLabel(spot)}
                  detail={spot.location}
                  onPress={() => router.push(links.spot(spot.id))}
                />
              ))}
              <ListRow
                icon={Plus}
                label={t('spot.register')}
                onPress={() => router.push('/parking/new-spot')}
              />
            </ListGroup>
            <LenderCard hasSpot={spots.length > 0} />
            <LoanRows
              label={t('parking.past')}
              loans={loans.filter(({ status }) => status !== 'confirmed')}
            />
            {query.hasNextPage && (
              <ActionButton compact look="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />
            )}
          </ScrollBody>
        )}
      </Loaded>
    </StackScreen>
  );
}
