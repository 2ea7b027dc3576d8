import {
  preferenceNames,
  type Device,
  type notificationApi,
  type PreferenceName,
  type Received,
} from '@estate/contract';
import { lockMembership, lockSession } from '../../platform/access/sessions';
import { transact, type MemberContext } from '../../platform/context';
import { toFlag } from '../../platform/database/tables';

function eachPreference<Value>(valueOf: (name: PreferenceName) => Value): Record<PreferenceName, Value> {
  return Object.fromEntries(preferenceNames.map((name) => [name, valueOf(name)])) as Record<
    PreferenceName,
    Value
  >;
}

export function putDevice(
  ctx: MemberContext,
  input: Received<typeof notificationApi.putDevice>,
): Promise<Device> {
  const { sessionId, userId } = ctx;
  const { pushToken, platform } = input;
  return transact(ctx, async (tx) => {
    await lockSession(tx);
    await lockMembership(tx);
    // A token belongs to whoever used the device last, so an earlier user's pushes stop.
    const replaced = await tx.db
      .deleteFrom('devices')
      .where((eb) => eb('sessionId', '=', sessionId).or('pushToken', '=', pushToken))
      .returningAll()
      .execute();
    const before = replaced.find((device) => device.userId === userId);
    const prefs = eachPreference((name) => input.prefs[name] ?? before?.[name] !== 0);
    await tx.db
      .insertInto('devices')
      .values({
        sessionId,
        userId,
        estateId: tx.estate.id,
        pushToken,
        platform,
        ...eachPreference((name) => toFlag(prefs[name])),
      })
      .execute();
    return { pushToken, platform, prefs };
  });
}
