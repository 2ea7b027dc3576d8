import type { PreferenceName } from '@estate/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import type { PushTarget } from '../../platform/push';

export type Audience = { only: readonly string[] } | { except: readonly string[] };

interface PushRules {
  estateId: string;
  /** Null reaches everyone. */
  preference: PreferenceName | null;
  actorId: string | null;
  blockable: boolean;
}

interface DeviceFilter {
  estateId: string;
  preference?: PreferenceName;
  actorId?: string;
  blockedId?: string;
}

function devices(db: Db, { estateId, actorId, preference, blockedId }: DeviceFilter) {
  let query = db
    .selectFrom('devices')
    .select(['pushToken', 'platform', 'sessionId'])
    .where('estateId', '=', estateId);
  if (preference !== undefined)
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
  if (actorId !== undefined) query = query.where('userId', '<>', actorId);
  if (blockedId !== undefined)
    query = query.where(
      'userId',
      'not in',
      db.selectFrom('blocks').select('blockerId').where('blockedId', '=', blockedId),
    );
  return query;
}

const devicesOfOne = precompiled((db, filter: DeviceFilter & { userId: string }) =>
  devices(db, filter).where('userId', '=', filter.userId),
);

/** The devices that want this push: never the actor's, nor those of people who have blocked them. */
export function findTargets(
  ctx: Context,
  audience: Audience,
  { estateId, preference, actorId, blockable }: PushRules,
): Promise<PushTarget[]> {
  const filter = {
    estateId,
    ...(preference && { preference }),
    ...(actorId && { actorId, blockedId: blockable ? actorId : undefined }),
  };
  if ('except' in audience) {
    const everyone = devices(ctx.db, filter);
    return (
      audience.except.length > 0 ? everyone.where('userId', 'not in', audience.except) : everyone
    ).execute();
  }
  const [userId = '', ...others] = audience.only;
  return others.length > 0
    ? devices(ctx.db, filter).where('userId', 'in', audience.only).execute()
    : devicesOfOne(ctx, { ...filter, userId });
}
