import { links, listingApi } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingEditor } from '@/components/market/ListingEditor';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useListingWrite } from '@/hooks/useListings';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { BLANK_LISTING, listingFormSchema } from '@/lib/market/listing-form';

export default function NewListingRoute(): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const create = useListingWrite(listingApi.create);
  const form = useCreateForm({
    kind: 'listing',
    schema: listingFormSchema(estate),
    draftKey: 'listing',
    blank: BLANK_LISTING,
    send: (listing, { photoUrls, signal }) => create.send({ ...listing, photoUrls }, { signal }),
  });
  return (
    <StackScreen title={t('market.newListing')} list="/market">
      <ListingEditor
        form={form}
        action={t('market.publish')}
        onSaved={(id) => router.replace(links.listing(id))}
      />
    </StackScreen>
  );
}
