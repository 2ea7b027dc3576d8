import { links, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import { useResident } from '@/hooks/useMe';
import { formatOfferTime, formatEstatePrice } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';
import { SpotFacts } from './SpotFacts';
import { TimeBar } from './TimeBar';

/** The price as the lead figure, with the offer's tags beside it. */
export function OfferLead({ offer, kind = 'lead' }: { offer: Offer; kind?: 'lead' | 'title' }): ReactNode {
  const { t } = useTranslation();
  const { user, estate } = useResident();
  const { status } = offer;
  return (
    <Row gap="xs" wrap>
      <AppText kind={kind} color={offer.free ? 'success' : 'main'} style={{ marginRight: 'auto' }}>
        {formatEstatePrice(offer.pricePerDayMinor, estate)}
      </AppText>
      {offer.owner.id === user.id && <Tag label={t('offer.yours')} accent="brand" />}
      {status === 'open' && offer.instant && <Tag label={t('offer.instant')} accent="info" icon={Zap} />}
      {status === 'open' && offer.shared && <Tag label={t('offer.shared')} />}
      {status !== 'open' && <Tag label={t(`offer.statuses.${status}`)} accent="warning" />}
    </Row>
  );
}

export function OfferCard({ offer, sought }: { offer: Offer; sought?: TimeWindow }): ReactNode {
  const { t } = useTranslation();
  // The search goes along, so that asking for the spot starts filled in.
  const wanted = offer.match === 'partial' ? offer.freeWindows[0] : sought;
  return (
    <Card
      testID="offer"
      onPress={() => router.push({ pathname: links.offer(offer.id), params: { ...wanted } })}
    >
      <OfferLead offer={offer} />
      <Column gap="xs">
        <Fact icon={SquareParking} color="main" text={`${offer.spotLabel} · ${offer.owner.displayName}`} />
        <Fact icon={offer.weekly ? Repeat : CalendarClock} text={formatOfferTime(offer)} />
        <SpotFacts spot={offer.spot} />
      </Column>
      {offer.match === 'full' && <Fact icon={Check} color="success" text={t('offer.fullMatch')} />}
      {offer.match === 'partial' && (
        <AppText kind="fact" color="warning" numberOfLines={3}>
          {t('offer.partialMatch', {
            windows: offer.freeWindows.map((window) => formatWindow(window)).join('; '),
          })}
        </AppText>
      )}
      <TimeBar offer={offer} sought={sought} />
    </Card>
  );
}
