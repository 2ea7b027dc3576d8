import type { PostCategory } from '@estate/contract';
import { create } from 'zustand';

export interface FeedChips {
  category?: PostCategory;
  mentionsMe?: true;
  myBuilding?: true;
  saved?: true;
}

export interface FeedFilter {
  chips: FeedChips;
  /** What the search box holds. */
  typed: string;
  /** Rises with each post written here, which sends the list to its top. */
  timesPosted: number;
}

const UNFILTERED = { chips: {}, typed: '' };

export const useFeedFilter = create<FeedFilter>(() => ({ ...UNFILTERED, timesPosted: 0 }));

export function resetFeedFilter(): void {
  useFeedFilter.setState(UNFILTERED);
}

export function showTag(tag: string, chips: FeedChips = {}): void {
  useFeedFilter.setState({ chips, typed: `#${tag}` });
}

export function showOwnPost(): void {
  useFeedFilter.setState(({ timesPosted }) => ({ ...UNFILTERED, timesPosted: timesPosted + 1 }));
}
