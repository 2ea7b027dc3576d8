import { indexNames, peopleApi, searchNames, type Member, type NameEntry } from '@estate/contract';
import { useMemo } from 'react';
import { rankMembers } from '@/lib/feed/member-ranking';
import { describeNamesakes } from '@/lib/feed/namesakes';
import { useResource, type Resource } from './useApi';
import { useResident } from './useMe';

export interface MemberSearch {
  query: Resource<typeof peopleApi.everyone>;
  /** Everyone but oneself whose name fits, best first. */
  find(typed: string, most?: number): Member[];
  /** By id, a note for each of those whom name and building do not tell apart. */
  namesakes: Map<string, string>;
}

interface MemberIndex extends Pick<MemberSearch, 'namesakes'> {
  index: NameEntry<Member>[];
}

/** Every post that is opened has a picker, and a large estate takes a while to index. */
const indexes = new WeakMap<Member[], MemberIndex>();

function indexMembers(members: Member[]): MemberIndex {
  if (!indexes.has(members)) {
    const index = indexNames(members);
    indexes.set(members, { index, namesakes: describeNamesakes(index) });
  }
  return indexes.get(members) as MemberIndex;
}

/** Searches on the device, so that a keystroke waits for no request, and the last known list serves offline. */
export function useMemberSearch(threadIds: readonly string[] = []): MemberSearch {
  const { user, membership } = useResident();
  const query = useResource(peopleApi.everyone, {});
  const { index, namesakes } = useMemo(() => indexMembers(query.data?.items ?? []), [query.data]);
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
