// The server counts new comments for a post that was opened or is followed. For any other, they are those since the last visit.
import type { Post } from '@estate/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { personalStorage } from '@/lib/session/personal-storage';

type Counts = Record<string, number>;

const KEY = 'feedCommentCounts';
const MOST_REMEMBERED = 200;

/** How many comments each post had at the last visit, or else when this visit first showed it. Null until they are read. */
const useEarlier = create<{ counts: Counts | null }>(() => ({ counts: null }));

const readCounts = async (): Promise<Counts> =>
  JSON.parse((await personalStorage.getItem(KEY)) ?? '{}') as Counts;

/** Adds to what is stored, which another tab may have added to. */
async function storeCounts(counts: Counts): Promise<void> {
  // Ids sort by time, so the newest posts are kept.
  const kept = Object.entries({ ...(await readCounts()), ...counts }).sort(([a], [b]) => (a < b ? 1 : -1));
  await personalStorage.setItem(KEY, JSON.stringify(Object.fromEntries(kept.slice(0, MOST_REMEMBERED))));
}

/** Call it with the posts that the Feed lists. */
export function useCommentCountMemory(posts: Post[]): void {
  useEffect(() => {
    async function beginVisit(): Promise<void> {
      useEarlier.setState({ counts: await readCounts() });
    }
    void beginVisit();
    const listener = AppState.addEventListener('change', (state) =>
      state === 'active' ? void beginVisit() : useEarlier.setState({ counts: null }),
    );
    return () => {
      listener.remove();
      useEarlier.setState({ counts: null });
    };
  }, []);

  const isVisiting = useEarlier(({ counts }) => counts !== null);
  useEffect(() => {
    const earlier = useEarlier.getState().counts;
    if (!isVisiting || !earlier || posts.length === 0) return;
    const now = Object.fromEntries(posts.map(({ id, commentCount }) => [id, commentCount]));
    useEarlier.setState({ counts: { ...now, ...earlier } });
    void storeCounts(now);
  }, [posts, isVisiting]);
}

export function useNewComments({ id, commentCount, newComments }: Post): number {
  const sinceLastVisit = useEarlier(({ counts }) =>
    Math.max(0, commentCount - (counts?.[id] ?? commentCount)),
  );
  return newComments ?? sinceLastVisit;
}
