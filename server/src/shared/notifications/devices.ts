import {
  mailTopics,
  preferenceNames,
  type Device,
  type notificationApi,
  type Received,
} from '@estate/contract';
import { lockMembership, lockSession } from '../../platform/access/sessions';
import { transact, type MemberContext } from '../../platform/context';
import { readSwitches, setSwitches } from './preferences';

export function putDevice(
  ctx: MemberContext,
  { pushToken, platform, prefs }: Received<typeof notificationApi.putDevice>,
): Promise<Device> {
  const { sessionId, userId } = ctx;
  return transact(ctx, async (tx) => {
    await lockSession(tx);
    await lockMembership(tx);
    // A token belongs to whoever used the device last, so an earlier user's pushes stop.
    await tx.db
      .deleteFrom('devices')
      .where((eb) => eb('sessionId', '=', sessionId).or('pushToken', '=', pushToken))
      .execute();
    await tx.db
      .insertInto('devices')
      .values({ sessionId, userId, estateId: tx.estate.id, pushToken, platform })
      .execute();

    // A caller that sends `prefs` knows one switch for each kind, so a change holds for mail too. Sending
    // the same switches again must not undo an unsubscription.
    const { app } = await readSwitches(tx, userId);
    const changed = preferenceNames.flatMap((name) =>
      prefs[name] === !app[name] ? [[name, !app[name]] as const] : [],
    );
    if (changed.length > 0)
      await setSwitches(tx, userId, {
        app: Object.fromEntries(changed),
        mail: Object.fromEntries(changed.filter(([name]) => mailTopics.some((topic) => topic === name))),
      });
    return { pushToken, platform, prefs: { ...app, ...prefs } };
  });
}
