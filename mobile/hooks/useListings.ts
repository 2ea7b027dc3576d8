import { listingApi, type Listing, type ListingStatus } from '@estate/contract';
import { findListed, keyOf, queryClient } from '@/lib/api/query-client';
import { usePages, useResource, useWrite, type Paged, type Resource, type Write } from './useApi';

export function useListings(status: ListingStatus): Paged<Listing> {
  return usePages(listingApi.list, { status });
}

export function useListing(id: string): Resource<typeof listingApi.get> {
  return useResource(listingApi.get, { id }, { seed: () => findListed(listingApi.list, id) });
}

type Saving = (typeof listingApi)['create' | 'edit' | 'mark'];

/** The reply goes straight to the listing's screen, which then never shows the state before. */
export function useListingWrite<E extends Saving>(endpoint: E): Write<E> {
  return useWrite(endpoint, {
    onDone: (listing) => queryClient.setQueryData(keyOf(listingApi.get, { id: listing.id }), listing),
  });
}
