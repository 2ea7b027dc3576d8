import type { PreferenceName } from '@estate/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { PushTarget } from '../../platform/push';

export type Audience = { only: readonly string[] } | { except: readonly string[] };

interface PushRules {
  estateId: string;
  /** Null reaches everyone. */
  preference: PreferenceName | null;
  actorId: string | null;
  blockable: boolean;
}

/** The devices that want this push: never the actor's, nor those of people who have blocked them. */
export function findTargets(
  { db }: Context,
  audience: Audience,
  { estateId, preference, actorId, blockable }: PushRules,
): Promise<PushTarget[]> {
  let query = db
    .selectFrom('devices')
    .select(['pushToken', 'platform', 'sessionId'])
    .where('estateId', '=', estateId);
  if ('only' in audience) query = query.where('userId', 'in', audience.only);
  else if (audience.except.length > 0) query = query.where('userId', 'not in', audience.except);
  if (preference)
    query = query.where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('mutes')
            .select('name')
            .whereRef('mutes.userId', '=', 'devices.userId')
            .where('channel', '=', sql.lit('app'))
            .where('name', '=', preference),
        ),
      ),
    );
  if (actorId) query = query.where('userId', '<>', actorId);
  if (actorId && blockable)
    query = query.where(
      'userId',
      'not in',
      db.selectFrom('blocks').select('blockerId').where('blockedId', '=', actorId),
    );
  return query.execute();
}
