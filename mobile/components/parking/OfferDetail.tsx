import type { Offer } from '@estate/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { ContactButton } from '@/components/shared/ContactButton';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { useTranslation } from '@/lib/i18n';
import { formatDates } from '@/lib/parking/format';
import { askForSpot, type Wanted } from './ask-for-spot';
import { BorrowerPanel } from './BorrowerPanel';
import { OfferLead } from './OfferLead';
import { OwnerBar, OwnerPanel } from './OwnerPanel';
import { SpotFacts } from './SpotFacts';

function Terms({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { weekly, renews, shared, instant, instantForMe, mine, status } = offer;
  return (
    <Column gap="xs">
      {weekly && <Fact icon={CalendarClock} text={formatDates(offer)} />}
      {renews && <Fact icon={Repeat} text={t('offer.renewsFact')} />}
      <SpotFacts spot={offer.spot} />
      {status === 'open' && <Fact icon={Users} text={t(shared ? 'offer.sharedFact' : 'offer.oneLoanFact')} />}
      {status === 'open' && (mine ? instant : instantForMe) && (
        <Fact icon={Zap} color="info" text={t(instant ? 'offer.instantFact' : 'offer.trustedFact')} />
      )}
    </Column>
  );
}

/** `wanted` is the time that was searched for. */
export function OfferDetail({ offer, wanted }: { offer: Offer; wanted: Wanted }): ReactNode {
  const { t } = useTranslation();
  const { id: offerId, mine, owner } = offer;
  return (
    <>
      <ScrollBody>
        <Card>
          <OfferLead offer={offer} kind="title" />
          <Terms offer={offer} />
          {!mine && (
            <Row>
              <PersonLine person={owner} />
            </Row>
          )}
        </Card>
        {mine ? <OwnerPanel offer={offer} /> : <BorrowerPanel offer={offer} anotherCar={wanted.anotherCar} />}
      </ScrollBody>
      {mine ? (
        <OwnerBar offer={offer} />
      ) : (
        <StickyBar>
          <Row>
            <ContactButton
              grow
              label={t('parking.contact')}
              about={{ memberIds: [owner.id], parkingOfferId: offerId }}
            />
            <ActionButton
              grow
              label={t('offer.ask')}
              disabled={offer.freeWindows.length === 0}
              onPress={() => askForSpot({ ...wanted, offerId })}
            />
          </Row>
        </StickyBar>
      )}
    </>
  );
}
