import { links, listingApi } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingEditor } from '@/components/market/ListingEditor';
import { useListingWrite } from '@/hooks/useListings';
import { BLANK_LISTING, matchesDraft, type ListingDraft } from '@/lib/market/listing-form';

export default function NewListingRoute(): ReactNode {
  const { t } = useTranslation();
  const create = useListingWrite(listingApi.create);
  const edit = useListingWrite(listingApi.edit);

  async function publish(draft: ListingDraft): Promise<void> {
    const listing = await create.send(draft);
    // An earlier try that seemed to fail may have been stored, before the draft was changed.
    if (!matchesDraft(listing, draft)) await edit.send({ ...draft, id: listing.id });
    router.replace(links.listing(listing.id));
  }

  return (
    <StackScreen title={t('market.newListing')} list="/market">
      <ListingEditor
        draftKey="listing"
        defaults={BLANK_LISTING}
        action={t('market.publish')}
        onSave={publish}
      />
    </StackScreen>
  );
}
