import { BOARD, DAY, joinMentions, limits, type WrittenText } from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import type { MemberTx } from '../../platform/context';
import { invalidField, Refusal } from '../../platform/errors';
import { idBoundary, newId } from '../../platform/ids';
import { groupsIn, mentionedIn, storeText } from '../../shared/people/stored-text';

/** A text in stored form, and how its mentions differ from those before. */
export interface CheckedText {
  body: string;
  newlyMentioned: string[];
  newGroups: string[];
  noLongerMentioned: string[];
}

const without = (ids: string[], others: string[]): string[] => ids.filter((id) => !others.includes(id));

function requireMembers({ estate }: MemberTx, { text, mentions }: WrittenText, userIds: string[]): void {
  const gone = mentions.filter(({ userId }) => userIds.includes(userId) && !estate.isActive(userId));
  // They are named as the writer typed them, so that an id from another estate reveals nothing.
  const names = [...new Set(gone.map(({ start, end }) => text.slice(start + 1, end)))].join(', ');
  if (names) throw new Refusal('mention_not_member', { values: { names } });
}

async function spendBuildingMention(tx: MemberTx): Promise<void> {
  const { db, userId, now } = tx;
  const limit = limits.buildingMentionsPerDay;
  await lockMembership(tx);
  await db
    .deleteFrom('buildingMentions')
    .where('userId', '=', userId)
    .where('id', '<', idBoundary(now - DAY))
    .execute();
  const spent = await db.selectFrom('buildingMentions').select('id').where('userId', '=', userId).execute();
  if (spent.length >= limit) throw new Refusal('too_many_building_mentions', { values: { limit } });
  await db
    .insertInto('buildingMentions')
    .values({ id: newId(now), userId })
    .execute();
}

async function requireGroups(tx: MemberTx, groups: string[]): Promise<void> {
  const buildingIds = without(groups, [BOARD]);
  if (!buildingIds.every((id) => tx.estate.buildings.has(id)))
    throw invalidField('text', { problem: 'building_gone' });
  if (tx.role === 'admin' || buildingIds.length === 0) return;
  if (buildingIds.some((id) => id !== tx.estate.standings.get(tx.userId)?.buildingId))
    throw new Refusal('not_your_building');
  await spendBuildingMention(tx);
}

/** Only new mentions are checked, so an old text can be edited after someone in it has left. */
export async function checkText(tx: MemberTx, written: WrittenText, bodyBefore = ''): Promise<CheckedText> {
  const body = storeText(joinMentions(written));
  const [before, now] = [mentionedIn(bodyBefore), mentionedIn(body)];
  const newlyMentioned = without(now, before);
  const newGroups = without(groupsIn(body), groupsIn(bodyBefore));
  requireMembers(tx, written, newlyMentioned);
  await requireGroups(tx, newGroups);
  return { body, newlyMentioned, newGroups, noLongerMentioned: without(before, now) };
}

export const unchangedText = (body: string): CheckedText => ({
  body,
  newlyMentioned: [],
  newGroups: [],
  noLongerMentioned: [],
});
