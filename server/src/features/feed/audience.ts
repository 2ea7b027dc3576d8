import { BOARD } from '@estate/contract';
import type { EstateView } from '../../platform/access/directory';
import { listIn } from './describe-post';
import type { PostRow } from './tables';

/** The active members of these buildings, or of the board. */
export function membersOf({ standings, person }: EstateView, groups: string[]): string[] {
  if (groups.length === 0) return [];
  const named = new Set(groups);
  return [...standings]
    .filter(([id, { buildingId }]) => named.has(buildingId ?? '') || (named.has(BOARD) && person(id).board))
    .map(([id]) => id);
}

/** Those whom a post alerts. Anyone else can still read it. */
export function audienceOf(estate: EstateView, { buildingIds }: PostRow): string[] {
  return buildingIds ? membersOf(estate, listIn(buildingIds)) : [...estate.standings.keys()];
}

export function isInAudience(estate: EstateView, { buildingIds }: PostRow, userId: string): boolean {
  return !buildingIds || listIn(buildingIds).includes(estate.standings.get(userId)?.buildingId ?? '');
}
