import { limits, links } from '@estate/contract';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { AlertsOffer } from '@/components/notifications/AlertsOffer';
import { LoanRow } from '@/components/parking/LoanRow';
import { RequestCard } from '@/components/parking/RequestCard';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useLoans, useOffers, useOwnSpots, useParkingRequests } from '@/hooks/useParking';
import { formatRequestTarget, formatOfferTime } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';

export default function MyParkingRoute(): ReactNode {
  const { t } = useTranslation();
  const { items: loans, query } = useLoans();
  const received = useParkingRequests({ box: 'received' }).items;
  const sent = useParkingRequests({ box: 'sent' }).items;
  const offers = useOffers({ mine: true, limit: limits.openOffersPerMember }).items;
  const spots = useOwnSpots().data?.items ?? [];
  const loanRows = (coming: boolean): ReactNode =>
    loans
      .filter(({ status }) => (status === 'confirmed') === coming)
      .map((loan) => <LoanRow key={loan.id} loan={loan} />);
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
            <ListGroup label={t('parking.coming')}>{loanRows(true)}</ListGroup>
            {received.map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
            <ListGroup label={t('parking.myRequests')}>
              {sent.map((request) => (
                <ListRow
                  key={request.id}
                  label={formatWindow(request)}
                  detail={formatRequestTarget(request)}
                  onPress={() => router.push(links.parkingRequest(request.id))}
                />
              ))}
            </ListGroup>
            <ListGroup label={t('parking.myOffers')}>
              {offers.map((offer) => (
                <ListRow
                  key={offer.id}
                  label={formatOfferTime(offer)}
                  detail={offer.spotLabel}
                  onPress={() => router.push(links.offer(offer.id))}
                />
              ))}
            </ListGroup>
            <ListGroup label={t('parking.mySpots')}>
              {spots.map(({ id, label, location }) => (
                <ListRow
                  key={id}
                  icon={SquareParking}
                  label={label}
                  detail={location}
                  onPress={() => router.push(`/parking/spot/${id}`)}
                />
              ))}
            </ListGroup>
            <ListGroup label={t('parking.past')}>{loanRows(false)}</ListGroup>
            {query.hasNextPage && (
              <ActionButton compact look="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />
            )}
          </ScrollBody>
        )}
      </Loaded>
    </StackScreen>
  );
}
