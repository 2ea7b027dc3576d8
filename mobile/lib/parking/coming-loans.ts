import type { Loan, Page } from '@estate/contract';

const MOST_PAGES = 5;

/**
 * Each week of a standing loan is a loan, so a few of them fill a page. The list has the coming loans first,
 * and all of those are needed for My parking, for reminders and in a garage with no signal.
 */
export function lacksComingLoans(pages: Page<Loan>[]): boolean {
  const last = pages.at(-1);
  return pages.length < MOST_PAGES && Boolean(last?.nextCursor) && last?.items.at(-1)?.status === 'confirmed';
}
