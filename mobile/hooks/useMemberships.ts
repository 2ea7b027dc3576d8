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

interface BulkApproval {
  /** The ticked requests that are still in the list, so none that a search hides is approved unseen. */
  ids: Set<string>;
  toggle(id: string): void;
  /** Loads the rest of the list first. A request that arrives later stays unticked. */
  selectAll(): Promise<void>;
  clear(): void;
  approve(): Promise<void>;
  pending: boolean;
}

export function useBulkApproval({ items, query }: Paged<AdminMembership>): BulkApproval {
  const [ticked, setTicked] = useState(new Set<string>());
  const approval = useWrite(membershipApi.approve);
  const ids = new Set(items.map(({ id }) => id).filter((id) => ticked.has(id)));

  async function selectAll(): Promise<void> {
    let loaded = query;
    while (loaded.hasNextPage) loaded = await loaded.fetchNextPage({ throwOnError: true });
    setTicked(new Set(loaded.data?.pages.flatMap((page) => page.items.map(({ id }) => id))));
  }

  return {
    ids,
    pending: approval.pending,
    selectAll: () => selectAll().catch(showFailure),
    clear: () => setTicked(new Set()),
    toggle(id) {
      const next = new Set(ticked);
      if (!next.delete(id)) next.add(id);
      setTicked(next);
    },
    async approve() {
      const left = [...ids];
      while (left.length > 0) await approval.send({ ids: left.splice(0, limits.bulkIds) });
      setTicked(new Set());
    },
  };
}
