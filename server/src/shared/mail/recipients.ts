import type { MailTopic } from '@estate/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAmong, precompiled } from '../../platform/database/precompiled';

export interface Recipient {
  userId: string;
  visitedAt: number;
}

const findReachable = precompiled((db, { ids, topic }: { ids: string; topic: MailTopic }) =>
  db
    .selectFrom('users')
    .leftJoin('mailStates', 'mailStates.userId', 'users.id')
    .select(['users.id as userId', 'visitedAt'])
    .where(isAmong(db, 'users.id', ids))
    .where('email', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('mutes')
            .select('name')
            .whereRef('mutes.userId', '=', 'users.id')
            .where('channel', '=', sql.lit('mail'))
            .where((eb) => eb('name', '=', sql.lit('all')).or('name', '=', topic)),
        ),
      ),
    ),
);

/** Those of these people who have an address and want this mail now, in the order given. */
export async function reachableByMail(
  ctx: Context,
  userIds: string[],
  topic: MailTopic,
): Promise<Recipient[]> {
  if (userIds.length === 0 || !ctx.services.outbox.transport) return [];
  const rows = await findReachable(ctx, { ids: JSON.stringify(userIds), topic });
  const visits = new Map(rows.map(({ userId, visitedAt }) => [userId, visitedAt ?? 0]));
  return [...new Set(userIds)].flatMap((userId) => {
    const visitedAt = visits.get(userId);
    return visitedAt === undefined ? [] : [{ userId, visitedAt }];
  });
}
