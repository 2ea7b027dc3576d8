import { preferenceNames, type PreferenceName } from '@estate/contract';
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

interface DeviceFilter extends Partial<Record<PreferenceName, true>> {
  estateId: string;
  actorId?: string;
  blockedId?: string;
}

function devices(db: Db, { estateId, actorId, blockedId, ...wanted }: DeviceFilter) {
  let query = db
    .selectFrom('devices')
    .select(['pushToken', 'platform', 'sessionId'])
    .where('estateId', '=', estateId);
  for (const name of preferenceNames)
    if (wanted[name] !== undefined) query = query.where(name, '=', sql.lit(1));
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
    ...(preference && { [preference]: true }),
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
