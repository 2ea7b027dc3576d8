import { BOARD } from '@estate/contract';
import type { EstateView } from '../../platform/access/directory';
import { listIn } from './describe-post';
import type { PostRow } from './tables';

/** The active members of these buildings, or of the board. */
export function membersOf({ members }: EstateView, groups: string[]): string[] {
  if (groups.length === 0) return [];
  const named = new Set(groups);
  return members
    .filter(({ buildingId, board }) => named.has(buildingId ?? '') || (board && named.has(BOARD)))
    .map(({ id }) => id);
}

/** Those whom a post alerts. Anyone else can still read it. */
export function audienceOf(estate: EstateView, { buildingIds }: PostRow): string[] {
  return buildingIds ? membersOf(estate, listIn(buildingIds)) : estate.members.map(({ id }) => id);
}

export function isInAudience(estate: EstateView, { buildingIds }: PostRow, userId: string): boolean {
  return !buildingIds || listIn(buildingIds).includes(estate.standing(userId)?.buildingId ?? '');
}
