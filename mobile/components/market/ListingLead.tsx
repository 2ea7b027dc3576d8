import type { Listing } from '@estate/contract';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatListingPrice } from '@/lib/market/format';

// Any larger, and a price would break between its digits.
const TILE_PRICE = { kind: 'section', maxFontSizeMultiplier: 1.2 } as const;

/** The price, with the tags that qualify it. */
export function ListingLead({ listing, inTile }: { listing: Listing; inTile?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const { priceMinor, negotiable, status } = listing;
  return (
    <Row wrap>
      <AppText
        kind="title"
        {...(inTile && TILE_PRICE)}
        role="none"
        color={priceMinor === 0 ? 'success' : 'main'}
      >
        {formatListingPrice(priceMinor, estate)}
      </AppText>
      {negotiable && priceMinor > 0 && <Tag accent="brand" label={t('market.negotiable')} />}
      {status !== 'active' && (
        <Tag accent={status === 'reserved' ? 'warning' : undefined} label={t(`market.statuses.${status}`)} />
      )}
    </Row>
  );
}
