import { links } from '@estate/contract';
import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Strip } from '@/components/ui/Strip';
import { useListing } from '@/hooks/useListings';
import { useTranslation } from '@/lib/i18n';

/** Tops a chat about a listing, and says when it is no longer to be had. */
export function ListingChatCard({ listingId, title }: { listingId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const status = useListing(listingId).data?.status;
  return (
    <Strip
      icon={ShoppingBag}
      accent="brand"
      lead={status === 'reserved' || status === 'sold' ? t(`market.statuses.${status}`) : undefined}
      text={title}
      onPress={() => router.push(links.listing(listingId))}
    />
  );
}
