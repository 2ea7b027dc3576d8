import {
  mailTopics,
  preferenceNames,
  type notificationApi,
  type Preferences,
  type Received,
} from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import { transact, type Context, type MemberContext, type Tx } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { emitToUsers } from '../../platform/realtime/realtime';

type Mute = Tables['mutes'];
type Changes = { [Channel in keyof Preferences]?: Partial<Preferences[Channel]> };

export async function readSwitches({ db }: Context, userId: string): Promise<Preferences> {
  const mutes = await db.selectFrom('mutes').selectAll().where('userId', '=', userId).execute();
  const switches = <Name extends string>(channel: Mute['channel'], names: readonly Name[]) =>
    Object.fromEntries(
      names.map((name) => [name, !mutes.some((mute) => mute.channel === channel && mute.name === name)]),
    ) as Record<Name, boolean>;
  return { app: switches('app', preferenceNames), mail: switches('mail', mailTopics) };
}

export async function setSwitches(tx: Tx, userId: string, changes: Changes): Promise<void> {
  for (const channel of ['app', 'mail'] as const) {
    for (const [name, isOn] of Object.entries(changes[channel] ?? {})) {
      const mute = { userId, channel, name } as Mute;
      await (
        isOn
          ? tx.db.deleteFrom('mutes').where((eb) => eb.and(mute))
          : tx.db
              .insertInto('mutes')
              .values(mute)
              .onConflict((conflict) => conflict.doNothing())
      ).execute();
    }
  }
  emitToUsers(tx, [userId], 'changed', { topic: 'preferences' });
  if (Object.keys(changes.app ?? {}).length > 0) emitToUsers(tx, [userId], 'changed', { topic: 'devices' });
}

export function setPreferences(
  ctx: MemberContext,
  changes: Received<typeof notificationApi.setPreferences>,
): Promise<Preferences> {
  return transact(ctx, async (tx) => {
    await lockMembership(tx);
    await setSwitches(tx, tx.userId, changes);
    return readSwitches(tx, tx.userId);
  });
}
