import { indexNames, peopleApi, searchNames, type Member } from '@estate/contract';
import { useMemo } from 'react';
import { rankMembers } from '@/lib/feed/member-ranking';
import { describeNamesakes } from '@/lib/feed/namesakes';
import { useResource, useWrite, type Resource, type Write } from './useApi';
import { useResident } from './useMe';

export interface MemberSearch {
  query: Resource<typeof peopleApi.everyone>;
  /** Everyone but oneself whose name fits, best first. */
  find(typed: string, most?: number): Member[];
  /** By id, a note for each of those whom name and building do not tell apart. */
  namesakes: Map<string, string>;
}

/** Searches on the device, so that a keystroke waits for no request, and the last known list serves offline. */
export function useMemberSearch(threadIds: readonly string[] = []): MemberSearch {
  const { user, membership } = useResident();
  const query = useResource(peopleApi.everyone, {});
  const index = useMemo(() => indexNames(query.data?.items ?? []), [query.data]);
  const namesakes = useMemo(() => describeNamesakes(index), [index]);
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
