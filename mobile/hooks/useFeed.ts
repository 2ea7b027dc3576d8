import { postApi, type Post } from '@estate/contract';
import { useMemo, useState } from 'react';
import { hasCode } from '@/lib/api/http';
import { keyOf, queryClient, type Pages } from '@/lib/api/query-client';
import { searchStoredPosts, type PostQuery } from '@/lib/feed/stored-search';
import { usePages, type Paged } from './useApi';
import { useResident } from './useMe';

const NO_PAGES: Pages<Post> = { pages: [], pageParams: [] };

export interface Feed extends Paged<Post> {
  hasNews: boolean;
  /** Loads the newest posts, and shows them. */
  showNews(): Promise<void>;
}

/**
 * The list never moves under its reader: once it has loaded, newer posts stay above a ceiling until they
 * are asked for. Ids sort by time.
 */
export function useFeed(filter: PostQuery): Feed {
  const { user, membership } = useResident();
  const filterKey = JSON.stringify(filter);
  const { items, query } = usePages(postApi.list, filter, { transient: Boolean(filter.q) });

  const [seen, setSeen] = useState<{ filterKey: string; upTo: string } | null>(null);
  const isLoaded = query.isSuccess && !query.isFetching;
  const ownNewest = items.find(({ author }) => author.id === user.id)?.id ?? '';
  const top = items[0]?.id ?? '';
  if (isLoaded && top && (seen?.filterKey !== filterKey || ownNewest > seen.upTo))
    setSeen({ filterKey, upTo: top });
  const ceiling = seen?.filterKey === filterKey ? seen.upTo : null;
  const shown = useMemo(
    () => (ceiling === null ? items : items.filter(({ id }) => id <= ceiling)),
    [items, ceiling],
  );

  // With nothing on screen there is nothing to move, so news shows at once.
  if (query.isSuccess && shown.length === 0 && ceiling !== null) setSeen(null);

  async function showNews(): Promise<void> {
    // Only the first page is fetched again, however far down the reader has been.
    const queryKey = keyOf(postApi.list, filter, 'pages');
    const before = queryClient.getQueryData<Pages<Post>>(queryKey);
    if (before)
      queryClient.setQueryData(queryKey, {
        pages: before.pages.slice(0, 1),
        pageParams: before.pageParams.slice(0, 1),
      });
    if ((await query.refetch()).isSuccess) setSeen(null);
    else if (before) queryClient.setQueryData(queryKey, before);
  }

  if (!query.data && hasCode(query.error, 'offline') && Object.values(filter).some(Boolean)) {
    const stored = searchStoredPosts(filter, { ...membership, userId: user.id });
    const answered = { ...query, data: NO_PAGES } as unknown as Feed['query'];
    return { items: stored, query: answered, showNews, hasNews: false };
  }
  return { items: shown, query, showNews, hasNews: ceiling !== null && top > ceiling };
}
