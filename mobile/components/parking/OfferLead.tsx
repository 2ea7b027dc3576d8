import type { Offer } from '@estate/contract';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatDayPrice, formatOfferTime, formatSpotLabel } from '@/lib/parking/format';

/** The spot and when it is available, with the price as a tag. The tag is green only while it can be had. */
export function OfferLead({ offer, kind = 'lead' }: { offer: Offer; kind?: 'lead' | 'title' }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const { status, free } = offer;
  const isOpen = status === 'open';
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        <AppText kind={kind} color={isOpen ? 'main' : 'faint'} style={{ marginEnd: 'auto' }}>
          {formatSpotLabel(offer.spot)}
        </AppText>
        <Row gap="xs" wrap>
          {offer.mine && <Tag label={t('offer.yours')} accent="brand" />}
          {!isOpen && <Tag label={t(`offer.statuses.${status}`)} accent="warning" />}
          <Tag
            label={formatDayPrice(offer.pricePerDayMinor, estate)}
            accent={isOpen ? (free ? 'success' : 'info') : undefined}
          />
        </Row>
      </Row>
      <AppText kind="strong" color={isOpen ? 'main' : 'faint'}>
        {formatOfferTime(offer)}
      </AppText>
    </Column>
  );
}
