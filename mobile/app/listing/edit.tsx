import { links, listingApi } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingEditor } from '@/components/market/ListingEditor';
import { Loaded } from '@/components/shared/Loaded';
import { useListing, useListingWrite } from '@/hooks/useListings';
import { useResident } from '@/hooks/useMe';
import { listingValues } from '@/lib/market/listing-form';

export default function EditListingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { estate } = useResident();
  const edit = useListingWrite(listingApi.edit);
  return (
    <StackScreen title={t('market.editListing')} list={links.listing(id)}>
      <Loaded query={useListing(id)}>
        {(listing) => (
          <ListingEditor
            draftKey={`listing:${id}`}
            defaults={listingValues(listing, estate)}
            action={t('common.save')}
            onSave={(draft) => edit.send({ ...draft, id }).then(() => goBack(links.listing(id)))}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
