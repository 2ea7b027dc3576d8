import { listingApi, type Listing } from '@estate/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Flex';
import { useListingWrite } from '@/hooks/useListings';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

/** The statuses that a listing can move to from its own. */
export function SellerActions({ listing: { id, status } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const mark = useListingWrite(listingApi.mark);

  async function markSold(): Promise<void> {
    if (
      await confirm({
        title: t('market.soldTitle'),
        body: t('market.soldBody'),
        action: t('market.markSold'),
      })
    )
      await mark.run({ id, status: 'sold' });
  }

  if (status === 'sold') return <Callout icon={Lock} text={t('market.soldBody')} />;
  if (status === 'active')
    return (
      <ActionButton
        label={t('market.markReserved')}
        busy={mark.pending}
        onPress={() => mark.run({ id, status: 'reserved' })}
      />
    );
  return (
    <Row>
      <ActionButton
        grow
        look="outlined"
        label={t('market.markActive')}
        disabled={mark.pending}
        onPress={() => mark.run({ id, status: 'active' })}
      />
      <ActionButton grow label={t('market.markSold')} disabled={mark.pending} onPress={markSold} />
    </Row>
  );
}
