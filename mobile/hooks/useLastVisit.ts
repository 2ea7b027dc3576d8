import type { Post } from '@estate/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { personalStorage } from '@/lib/session/personal-storage';
import { useResident } from './useMe';
import { useCommentCountMemory } from './useNewComments';

const KEY = 'feedSeenUpTo';

/** The first of these posts that was already there at the last visit, if neighbours have posted since. Ids sort by time. */
export function useLastVisit(posts: Post[]): string | undefined {
  const { user } = useResident();
  useCommentCountMemory(posts);
  const [seenUpTo, setSeenUpTo] = useState<string>();
  useEffect(() => {
    const beginVisit = async (): Promise<void> => setSeenUpTo((await personalStorage.getItem(KEY)) ?? '');
    void beginVisit();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && void beginVisit());
    return () => listener.remove();
  }, []);

  const newestId = posts[0]?.id;
  useEffect(() => {
    if (newestId && seenUpTo !== undefined && newestId > seenUpTo)
      void personalStorage.setItem(KEY, newestId);
  }, [newestId, seenUpTo]);

  const hasNews = seenUpTo && posts.some(({ id, author }) => id > seenUpTo && author.id !== user.id);
  return hasNews ? posts.find(({ id }) => id <= seenUpTo)?.id : undefined;
}
