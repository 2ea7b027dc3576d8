import { links, listingApi, type Listing } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingEditor } from '@/components/market/ListingEditor';
import { useEditForm } from '@/hooks/useEditForm';
import { useListing, useListingWrite } from '@/hooks/useListings';
import { useResident } from '@/hooks/useMe';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { describeListing, listingFormSchema, listingValues } from '@/lib/market/listing-form';

function EditListing({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const edit = useListingWrite(listingApi.edit);
  const { id } = listing;
  const form = useEditForm({
    schema: listingFormSchema(estate),
    item: listing,
    toValues: (stored) => listingValues(stored, estate),
    describe: (values) => describeListing(values, estate),
    reload: () => request(listingApi.get, { id }),
    save: (changes, { photoUrls, signal }) => edit.send({ ...changes, photoUrls, id }, { signal }),
  });
  return <ListingEditor form={form} action={t('common.save')} onSaved={() => goBack(links.listing(id))} />;
}

export default function EditListingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('market.editListing')} list={links.listing(id)}>
      <LoadedForEditing query={useListing(id)}>
        {(listing) => <EditListing listing={listing} />}
      </LoadedForEditing>
    </StackScreen>
  );
}
