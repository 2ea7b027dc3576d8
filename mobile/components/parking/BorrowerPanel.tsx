import { offerApi, type Offer, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useLoans, useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { windowToAskOn } from '@/lib/parking/days';
import { isLongerThanADay } from '@/lib/parking/offer-form';
import { formatWindow } from '@/lib/time/format';
import { askForSpot } from './ask-for-spot';
import { LoanRows } from './LoanRows';
import { MonthCalendar } from './MonthCalendar';
import { RequestCard } from './RequestCard';

/** The part of an offer's screen that everyone but its owners sees. */
export function BorrowerPanel({ offer, anotherCar }: { offer: Offer; anotherCar?: boolean }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { isAdmin } = useResident();
  const { id: offerId, freeWindows } = offer;
  const requests = useParkingRequests({ box: 'sent', offerId }).items;
  const loans = useLoans({ offerId }).items.filter(({ status }) => status === 'confirmed');
  const withdraw = useWrite(offerApi.withdraw);
  const askFor = (window: TimeWindow): void => askForSpot({ ...window, offerId, anotherCar });
  const withdrawing = {
    title: t('offer.withdrawTitle'),
    ifNone: t('offer.cancelsNothing'),
    action: t('offer.withdraw'),
    destructive: true,
  };

  function askOn(day: Dayjs): { onPress(): void } | undefined {
    const window = windowToAskOn(day, offer);
    return window && { onPress: () => askFor(window) };
  }

  return (
    <>
      {!offer.free && <Callout text={t('offer.paidHint')} />}
      <LoanRows loans={loans} />
      {requests.map((each) => (
        <RequestCard key={each.id} request={each} />
      ))}
      {freeWindows.length > 0 && (
        <Section title={t('offer.availableTimes')}>
          {isLongerThanADay(offer) ? (
            <MonthCalendar offer={offer} actionOn={askOn} />
          ) : (
            <ListGroup>
              {freeWindows.map((window) => (
                <ListRow key={window.from} label={formatWindow(window)} onPress={() => askFor(window)} />
              ))}
            </ListGroup>
          )}
        </Section>
      )}
      {isAdmin && offer.status === 'open' && (
        <ActionButton
          compact
          look="quiet"
          label={t('offer.adminWithdraw')}
          onPress={() => withdraw.ask(withdrawing, { id: offerId })}
        />
      )}
    </>
  );
}
