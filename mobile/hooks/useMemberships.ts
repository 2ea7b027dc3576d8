import { limits, membershipApi, type AdminMembership, type MembershipStatus } from '@estate/contract';
import { useState } from 'react';
import { showFailure } from '@/lib/utils/toast';
import { usePages, useWrite, type Paged } from './useApi';
import { useDebounced } from './useDebounced';

export interface MembershipSearch extends Paged<AdminMembership> {
  search: string;
  setSearch(search: string): void;
}

export function useMembershipSearch(status: Exclude<MembershipStatus, 'left'>): MembershipSearch {
  const [search, setSearch] = useState('');
  const input = { status, search: useDebounced(search), limit: limits.largestPage };
  const paged = usePages(membershipApi.list, input, { keepPrevious: true, transient: input.search !== '' });
  return { ...paged, search, setSearch };
}

interface Deciding {
  /** Resolves to how many were decided. The rest had been cancelled, changed or answered meanwhile. */
  send(requests: AdminMembership[]): Promise<number>;
  pending: boolean;
}

export function useDecision(verdict: 'approve' | 'reject'): Deciding {
  const decide = useWrite(membershipApi.decide);
  return {
    pending: decide.pending,
    async send(requests) {
      const left = requests.map(({ id, version }) => ({ id, version }));
      let count = 0;
      while (left.length > 0)
        count += (await decide.send({ verdict, requests: left.splice(0, limits.bulkIds) })).decidedIds.length;
      return count;
    },
  };
}

interface Selection {
  /** The ticked requests that are still in the list, so none that a search hides is approved unseen. */
  requests: AdminMembership[];
  has(request: AdminMembership): boolean;
  toggle(request: AdminMembership): void;
  /** Loads the rest of the list first. A request that arrives later stays unticked. */
  selectAll(): Promise<void>;
  clear(): void;
}

/** A tick belongs to one version of a request, so someone who asks again loses it. */
const tickOf = ({ id, version }: AdminMembership): string => `${id} ${version}`;

export function useRequestSelection({ items, query }: Paged<AdminMembership>): Selection {
  const [ticks, setTicks] = useState(new Set<string>());
  const has = (request: AdminMembership): boolean => ticks.has(tickOf(request));

  async function selectAll(): Promise<void> {
    let loaded = query;
    while (loaded.hasNextPage) loaded = await loaded.fetchNextPage({ throwOnError: true });
    setTicks(new Set(loaded.data?.pages.flatMap((page) => page.items.map(tickOf))));
  }

  return {
    requests: items.filter(has),
    has,
    selectAll: () => selectAll().catch(showFailure),
    clear: () => setTicks(new Set()),
    toggle(request) {
      const next = new Set(ticks);
      if (!next.delete(tickOf(request))) next.add(tickOf(request));
      setTicks(next);
    },
  };
}
