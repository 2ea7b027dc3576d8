import { offerApi, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButton } from '@/components/shared/ContactButton';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useLoans, useParkingRequests } from '@/hooks/useParking';
import { formatOfferDates, formatOfferTime } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { LoanRow } from './LoanRow';
import { OfferLead } from './OfferCard';
import { OwnerPanel } from './OwnerPanel';
import { RequestCard } from './RequestCard';
import { SpotFacts } from './SpotFacts';
import { TimeBar } from './TimeBar';

const WINDOWS_AT_FIRST = 5;

function askFor(offer: Offer, window?: TimeWindow): void {
  router.push({ pathname: '/parking/new-request', params: { offerId: offer.id, ...window } });
}

function BorrowerPanel({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const requests = useParkingRequests({ box: 'sent', offerId: offer.id }).items;
  const loans = useLoans(offer.id).items.filter(({ status }) => status === 'confirmed');
  const withdraw = useWrite(offerApi.withdraw);
  const [shown, setShown] = useState(WINDOWS_AT_FIRST);

  async function removeAsAdmin(): Promise<void> {
    const question = {
      title: t('offer.withdrawTitle'),
      body: t('offer.adminWithdrawBody'),
      action: t('offer.withdraw'),
      destructive: true,
    };
    if (await confirm(question)) await withdraw.run({ id: offer.id });
  }

  return (
    <>
      {!offer.free && <Callout text={t('offer.paidHint')} />}
      <ListGroup>
        {loans.map((loan) => (
          <LoanRow key={loan.id} loan={loan} />
        ))}
      </ListGroup>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {offer.freeWindows.length > 0 && (
        <Section title={t('offer.freeTimes')}>
          <ListGroup>
            {offer.freeWindows.slice(0, shown).map((window) => (
              <ListRow key={window.from} label={formatWindow(window)} onPress={() => askFor(offer, window)} />
            ))}
          </ListGroup>
          {offer.freeWindows.length > shown && (
            <ActionButton
              compact
              look="quiet"
              label={t('common.showMore')}
              onPress={() => setShown(Infinity)}
            />
          )}
        </Section>
      )}
      {isAdmin && offer.status === 'open' && (
        <ActionButton compact look="danger" label={t('offer.adminWithdraw')} onPress={removeAsAdmin} />
      )}
    </>
  );
}

/** `wanted` is the time that was searched for. */
export function OfferDetail({ offer, wanted }: { offer: Offer; wanted?: TimeWindow }): ReactNode {
  const { t } = useTranslation();
  const isMine = useResident().user.id === offer.owner.id;
  return (
    <>
      <ScrollBody>
        <Card>
          <OfferLead offer={offer} kind="title" />
          <Column gap="xs">
            <Fact icon={offer.weekly ? Repeat : CalendarClock} color="main" text={formatOfferTime(offer)} />
            {offer.weekly && <Fact icon={CalendarClock} text={formatOfferDates(offer)} />}
            <SpotFacts spot={offer.spot} />
          </Column>
          <TimeBar offer={offer} />
          {!isMine && (
            <Row>
              <PersonLine person={offer.owner} />
            </Row>
          )}
        </Card>
        {isMine ? <OwnerPanel offer={offer} /> : <BorrowerPanel offer={offer} />}
      </ScrollBody>
      {!isMine && (
        <StickyBar>
          <Row>
            <ContactButton
              grow
              label={t('parking.contact')}
              about={{ memberIds: [offer.owner.id], parkingOfferId: offer.id }}
            />
            <ActionButton
              grow
              label={t('offer.ask')}
              disabled={offer.freeWindows.length === 0}
              onPress={() => askFor(offer, wanted)}
            />
          </Row>
        </StickyBar>
      )}
    </>
  );
}
