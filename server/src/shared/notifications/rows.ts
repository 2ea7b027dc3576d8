import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context, EstateContext } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import type { Tables } from '../../platform/database/tables';
import { selectBlocked } from '../people/blocks';
import type { NoticeRow } from './tables';

/** The notifications that this person is shown. */
export function selectInbox({
  db,
  userId,
  estate,
}: EstateContext & { userId: string }): SelectQueryBuilder<Tables, 'notifications', object> {
  return db
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where('estateId', '=', estate.id)
    .where('withdrawn', '=', sql.lit(0))
    .where((eb) => eb('blockable', '=', 0).or('actorId', 'not in', selectBlocked(db, userId)));
}

const MOST_UNREAD_OF_ONE_WRITER = 5;

/** Those of these people who have room for another unread notice of this kind by this writer in this thread. */
export async function withRoomFor(
  { db }: Context,
  alike: Pick<NoticeRow, 'threadId' | 'actorId' | 'kind'>,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const full = await db
    .selectFrom('notifications')
    .select('userId')
    .where(isAmong(db, 'userId', JSON.stringify(userIds)))
    .where((eb) => eb.and({ ...alike, read: 0, withdrawn: 0 }))
    .groupBy('userId')
    .having(({ fn }) => fn.countAll(), '>=', MOST_UNREAD_OF_ONE_WRITER)
    .execute();
  return userIds.filter((userId) => !full.some((row) => row.userId === userId));
}
