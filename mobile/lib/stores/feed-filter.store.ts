import type { PostCategory } from '@estate/contract';
import { create } from 'zustand';

export interface FeedFilter {
  category?: PostCategory;
  mentionsMe?: true;
  /** As typed into the search box. */
  tag: string;
  /** Rises with each post written here, which sends the list to its top. */
  timesPosted: number;
}

export const useFeedFilter = create<FeedFilter>(() => ({ tag: '', timesPosted: 0 }));

export function resetFeedFilter(tag = ''): void {
  useFeedFilter.setState({ tag, category: undefined, mentionsMe: undefined });
}

export function showOwnPost(): void {
  resetFeedFilter();
  useFeedFilter.setState(({ timesPosted }) => ({ timesPosted: timesPosted + 1 }));
}
