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
import { findListed } from '@/lib/api/query-client';
import type { RestOfSpot } from '@/lib/parking/consequences';
import { usePages, useResource, type Paged, type Resource } from './useApi';

/** Offers expire and loans start with no event to say so. */
const WITH_THE_CLOCK = { refetchInterval: MINUTE };

export function useParkingSummary(): Resource<typeof offerApi.summary> {
  return useResource(offerApi.summary, {}, WITH_THE_CLOCK);
}

export function useOffers(filter: Sent<typeof offerApi.list>): Paged<Offer> {
  return usePages(offerApi.list, filter, { ...WITH_THE_CLOCK, transient: filter.from !== undefined });
}

export function useOffer(id: string | undefined): Resource<typeof offerApi.get> {
  return useResource(offerApi.get, { id: id ?? '' }, { ...WITH_THE_CLOCK, enabled: id !== undefined });
}

export function useOwnSpots(): Resource<typeof spotApi.mine> {
  return useResource(spotApi.mine, {});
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

/** All of one's own loans, or those of one offer. */
export function useLoans(offerId?: string): Paged<Loan> {
  return usePages(loanApi.list, offerId ? { offerId, limit: limits.largestPage } : {}, WITH_THE_CLOCK);
}

/** What else the caller has going on an offer's spot. Undefined until both are known. */
export function useRestOfSpot({ id, spot }: Offer): RestOfSpot | undefined {
  const offers = useOffers({ mine: true, limit: limits.openOffersPerMember });
  const loans = usePages(loanApi.list, { spotId: spot.id, limit: limits.largestPage }, WITH_THE_CLOCK);
  if (!offers.query.data || !loans.query.data) return undefined;
  return {
    offers: offers.items.filter((other) => other.spot.id === spot.id && other.id !== id),
    loans: loans.items.filter(({ offerId }) => offerId !== id),
  };
}

export function useLoan(id: string): Resource<typeof loanApi.get> {
  return useResource(loanApi.get, { id }, { ...WITH_THE_CLOCK, seed: () => findListed(loanApi.list, id) });
}
