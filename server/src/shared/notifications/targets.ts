import type { PreferenceName } from '@estate/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAmong, precompiled } from '../../platform/database/precompiled';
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
  only?: string;
  except: string;
  preference?: PreferenceName;
  blockedId?: string;
}

const findDevices = precompiled((db, { estateId, only, except, preference, blockedId }: DeviceFilter) => {
  let query = db
    .selectFrom('devices')
    .select(['pushToken', 'platform', 'sessionId'])
    .where('estateId', '=', estateId)
    .where(({ not }) => not(isAmong(db, 'userId', except)));
  if (only !== undefined) query = query.where(isAmong(db, 'userId', only));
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
  if (blockedId !== undefined)
    query = query.where(
      'userId',
      'not in',
      db.selectFrom('blocks').select('blockerId').where('blockedId', '=', blockedId),
    );
  return query;
});

/** The devices that want this push: never the actor's, nor those of people who have blocked them. */
export function findTargets(
  ctx: Context,
  audience: Audience,
  { estateId, preference, actorId, blockable }: PushRules,
): Promise<PushTarget[]> {
  const except = 'except' in audience ? audience.except : [];
  return findDevices(ctx, {
    estateId,
    only: 'only' in audience ? JSON.stringify(audience.only) : undefined,
    except: JSON.stringify(except.concat(actorId ?? [])),
    preference: preference ?? undefined,
    blockedId: actorId && blockable ? actorId : undefined,
  });
}
