import {
  limits,
  loanApi,
  MINUTE,
  offerApi,
  parkingRequestApi,
  spotApi,
  type Loan,
  type Offer,
  type ParkingRequest,
  type Sent,
} from '@estate/contract';
import { useEffect } from 'react';
import { findListed, queryClient } from '@/lib/api/query-client';
import { lacksComingLoans } from '@/lib/parking/coming-loans';
import { pagesQuery, resourceQuery, usePages, useResource, type Paged, type Resource } from './useApi';

/** Offers expire and loans start with no event to say so. */
const WITH_THE_CLOCK = { refetchInterval: MINUTE };

/** Changes arrive as events. Only the passing of time needs a fetch, and every open app would make it. */
export function useParkingSummary(): Resource<typeof offerApi.summary> {
  return useResource(offerApi.summary, {}, { refetchInterval: 5 * MINUTE });
}

export function useOffers(filter: Sent<typeof offerApi.list>): Paged<Offer> {
  return usePages(offerApi.list, filter, { ...WITH_THE_CLOCK, transient: filter.from !== undefined });
}

/** Fetches what Parking opens with, while someone is a tap away from it. */
export function prefetchParking(): void {
  void queryClient.prefetchInfiniteQuery({ ...pagesQuery(offerApi.list, {}), pages: 1 });
  void queryClient.prefetchQuery(resourceQuery(spotApi.mine, {}));
}

export function useOffer(id: string | undefined): Resource<typeof offerApi.get> {
  return useResource(offerApi.get, { id: id ?? '' }, { ...WITH_THE_CLOCK, enabled: id !== undefined });
}

export function useOwnSpots(): Resource<typeof spotApi.mine> {
  return useResource(spotApi.mine, {});
}

export function useOwnSpot(id: string): Resource<typeof spotApi.get> {
  return useResource(spotApi.get, { id });
}

export function useLender(): Resource<typeof spotApi.lender> {
  return useResource(spotApi.lender, {});
}

export function useParkingRequests(filter: Sent<typeof parkingRequestApi.list>): Paged<ParkingRequest> {
  return usePages(parkingRequestApi.list, { limit: limits.largestPage, ...filter }, WITH_THE_CLOCK);
}

export function useParkingRequest(id: string): Resource<typeof parkingRequestApi.get> {
  return useResource(
    parkingRequestApi.get,
    { id },
    { ...WITH_THE_CLOCK, seed: () => findListed(parkingRequestApi.list, id) },
  );
}

/** All of one's own loans, or those of one offer or one standing loan. */
export function useLoans(of?: { offerId: string } | { requestId: string }): Paged<Loan> {
  const loans = usePages(loanApi.list, of ? { ...of, limit: limits.largestPage } : {}, WITH_THE_CLOCK);
  const { data, isFetching, isError, fetchNextPage } = loans.query;
  useEffect(() => {
    // Several screens may ask at once, and they share one request.
    if (data && !isFetching && !isError && lacksComingLoans(data.pages))
      void fetchNextPage({ cancelRefetch: false });
  }, [data, isFetching, isError, fetchNextPage]);
  return loans;
}

export function useLoan(id: string): Resource<typeof loanApi.get> {
  return useResource(loanApi.get, { id }, { ...WITH_THE_CLOCK, seed: () => findListed(loanApi.list, id) });
}
