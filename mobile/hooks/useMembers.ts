import { indexNames, peopleApi, searchNames, type Member } from '@estate/contract';
import { useMemo } from 'react';
import { findNamesakes, rankMembers } from '@/lib/feed/member-ranking';
import { useResource, useWrite, type Resource, type Write } from './useApi';
import { useResident } from './useMe';

export interface MemberSearch {
  query: Resource<typeof peopleApi.everyone>;
  /** Everyone but oneself whose name fits, best first. */
  find(typed: string, most?: number): Member[];
  /** Those whom name and building do not tell apart. */
  namesakes: Set<string>;
}

/** Searches on the device, so that a keystroke waits for no request. */
export function useMemberSearch(threadIds: readonly string[] = []): MemberSearch {
  const { user, membership } = useResident();
  const query = useResource(peopleApi.everyone, {}, { transient: true });
  const index = useMemo(() => indexNames(query.data?.items ?? []), [query.data]);
  const namesakes = useMemo(() => findNamesakes(index), [index]);
  const thread = threadIds.join();
  const ranked = useMemo(
    () => rankMembers(index, { id: user.id, buildingId: membership.buildingId }, thread.split(',')),
    [index, user.id, membership.buildingId, thread],
  );
  return { query, namesakes, find: (typed, most) => searchNames(ranked, typed, most) };
}

export function useNeighbour(id: string): Resource<typeof peopleApi.card> {
  return useResource(peopleApi.card, { id });
}

export function useBlockWrite<E extends (typeof peopleApi)['block' | 'unblock']>(endpoint: E): Write<E> {
  return useWrite(endpoint, { refreshes: ['blocks', 'posts', 'members', 'conversations'] });
}
