import { sql, type SelectQueryBuilder } from 'kysely';
import type { EstateContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { selectBlocked } from '../people/blocks';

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
