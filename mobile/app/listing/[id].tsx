import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingDetail } from '@/components/market/ListingDetail';
import { ListingMenu } from '@/components/market/ListingMenu';
import { Loaded } from '@/components/shared/Loaded';
import { useListing } from '@/hooks/useListings';
import { hasCode } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';

export default function ListingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const menu = query.data && !hasCode(query.error, 'not_found') && <ListingMenu listing={query.data} />;
  return (
    <StackScreen title={t('market.listing')} list="/market" action={menu}>
      <Loaded query={query}>{(listing) => <ListingDetail listing={listing} />}</Loaded>
    </StackScreen>
  );
}
