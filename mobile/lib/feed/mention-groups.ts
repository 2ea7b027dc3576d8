import { BOARD, mentionIdOf, type Member } from '@estate/contract';
import { t } from 'i18next';

export interface MentionGroup {
  id: string;
  displayName: string;
  size: number;
}

/** The groups that this person may mention: their own building, the board and, for an admin, the other buildings. */
export function groupsFor(members: Member[], buildingId: string | null, isAdmin: boolean): MentionGroup[] {
  const groups = new Map<string, MentionGroup>();
  function count(group: string, displayName: string): void {
    groups.set(group, { id: mentionIdOf(group), displayName, size: (groups.get(group)?.size ?? 0) + 1 });
  }
  for (const member of members) {
    if (member.board) count(BOARD, t('neighbour.board'));
    if (member.buildingId && (isAdmin || member.buildingId === buildingId))
      count(member.buildingId, member.buildingName ?? '');
  }
  const rank = (group: string): number => (group === buildingId ? 0 : group === BOARD ? 1 : 2);
  return [...groups]
    .sort(([a, x], [b, y]) => rank(a) - rank(b) || x.displayName.localeCompare(y.displayName))
    .map(([, group]) => group);
}
