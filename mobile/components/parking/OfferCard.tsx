import { links, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName, formatAmount } from '@/lib/i18n/format';
import { isLongerThanADay } from '@/lib/parking/offer-form';
import { formatWindow } from '@/lib/time/format';
import { askForSpot, type Wanted } from './ask-for-spot';
import { OfferLead } from './OfferLead';
import { SpotFacts } from './SpotFacts';
import { WeekStrip } from './WeekStrip';

interface OfferCardProps {
  offer: Offer;
  /** It goes along, so that asking for the spot starts filled in. */
  sought?: Wanted;
}

export function OfferCard({ offer, sought }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const { id, match, status, totalMinor } = offer;
  const wanted = { ...sought, ...(match === 'partial' && offer.freeWindows[0]) };
  const isInstant = status === 'open' && offer.instantForMe && !offer.mine;
  const booksHere = isInstant && match === 'full';
  const open = (): void =>
    router.push(
      wanted.from && wanted.to
        ? links.offerFor(id, wanted as TimeWindow, wanted.anotherCar)
        : links.offer(id),
    );

  return (
    <Card testID="offer" holdsControls={booksHere} onPress={open}>
      <OfferLead offer={offer} />
      <Column gap="xs">
        <Fact icon={User} text={formatName(offer.owner)} />
        <SpotFacts spot={offer.spot} />
        {isInstant && (
          <Fact icon={Zap} color="info" text={t(offer.instant ? 'offer.instantFact' : 'offer.trustedFact')} />
        )}
        {match === 'full' && (
          <Fact
            icon={Check}
            color="success"
            text={
              totalMinor
                ? t('offer.fullMatchFor', { total: formatAmount(totalMinor, estate) })
                : t('offer.fullMatch')
            }
          />
        )}
      </Column>
      {match === 'partial' && (
        <AppText kind="fact" color="warning" numberOfLines={3}>
          {t('offer.partialMatch', {
            windows: offer.freeWindows.map((window) => formatWindow(window)).join('; '),
          })}
        </AppText>
      )}
      {!match && status === 'open' && isLongerThanADay(offer) && <WeekStrip offer={offer} />}
      {booksHere && (
        <Row>
          <ActionButton grow compact look="outlined" label={t('offer.details')} onPress={open} />
          <ActionButton
            grow
            compact
            label={t('offer.bookThis')}
            onPress={() => askForSpot({ ...wanted, offerId: id })}
          />
        </Row>
      )}
    </Card>
  );
}
