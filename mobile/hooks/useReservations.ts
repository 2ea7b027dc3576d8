import { bookingApi, MINUTE, spaceApi, type Booking, type ManagedSpace, type Space } from '@estate/contract';
import { findListed } from '@/lib/api/query-client';
import { usePages, useResource, type Paged, type Resource } from './useApi';

export function useSpaces(): Paged<Space> {
  return usePages(spaceApi.list, {});
}

export function useSpace(id: string): Resource<typeof spaceApi.get> {
  return useResource(spaceApi.get, { id }, { seed: () => findListed(spaceApi.list, id) });
}

/** Slots and bookings pass with no event to say so. */
export function useSlots(id: string, date: string): Resource<typeof spaceApi.slots> {
  return useResource(spaceApi.slots, { id, date }, { refetchInterval: MINUTE });
}

export function useBookings(when: 'coming' | 'past'): Paged<Booking> {
  return usePages(bookingApi.list, { when }, { refetchInterval: MINUTE });
}

export function useManagedSpaces(): Paged<ManagedSpace> {
  return usePages(spaceApi.manage, {});
}
