import type { accountApi, Estate, Me, Received } from '@estate/contract';
import { lockSession, isMember, requireMember } from '../../platform/access/sessions';
import { afterCommit, transact, type MemberContext, type Tx, type UserContext } from '../../platform/context';
import { currencyWords } from '../../platform/currency';
import { nextVersion } from '../../platform/preconditions';
import { rooms, emitToUsers } from '../../platform/realtime/realtime';
import { renameInRequest } from '../memberships/admin-notices';
import { touchEveryDirectory } from '../memberships/changes';
import { endMembership } from '../memberships/departure';
import { currentEstateOf, ownStanding } from '../memberships/joining';
import { refuseReservedName } from '../../shared/people/reserved-names';
import { setPhotos } from '../../shared/uploads/attachments';

function describeEstate({ estate, now }: MemberContext): Estate {
  const { id, name, address, timeZone, currency, currencyDigits, lat, lng } = estate;
  return {
    id,
    name,
    address,
    timeZone,
    utcOffsetMinutes: estate.zone.offsetAt(now),
    currency,
    currencyDigits,
    ...currencyWords(currency),
    lat,
    lng,
  };
}

export async function describeMe(ctx: UserContext): Promise<Me> {
  return {
    user: await ctx.db
      .selectFrom('users')
      .select(['id', 'displayName', 'photoUrl', 'version', 'language', 'clock'])
      .where('id', '=', ctx.userId)
      .executeTakeFirstOrThrow(),
    ...(await ownStanding(ctx)),
    estate: isMember(ctx) ? describeEstate(ctx) : null,
  };
}

export async function editMe(
  ctx: UserContext,
  { displayName, photoUrl, language, clock, version: seen }: Received<typeof accountApi.editMe>,
): Promise<Me> {
  if (displayName) refuseReservedName(displayName);
  await transact(ctx, async (tx) => {
    await lockSession(tx);
    const user = tx.db.updateTable('users').where('id', '=', tx.userId);
    // No neighbour sees these two, and a profile form that is open elsewhere does not conflict with them.
    if ((language || clock) && displayName === undefined && photoUrl === undefined) {
      await user.set({ language, clock }).execute();
      return;
    }
    await touchEveryDirectory(tx);
    // Someone with no estate has no directory to lock, so their row is locked by writing to it.
    const before = await user
      .set((eb) => ({ version: eb.ref('version') }))
      .returning('version')
      .executeTakeFirstOrThrow();
    await user.set({ displayName, language, clock, version: nextVersion(before, seen) }).execute();
    if (displayName) await renameInRequest(tx, displayName);
    if (photoUrl !== undefined) {
      const [photo] = await setPhotos(requireMember(tx), tx.userId, photoUrl === null ? [] : [photoUrl]);
      await user.set({ photoUrl: photo?.listUrl ?? null }).execute();
    }
    emitToUsers(tx, [tx.userId], 'changed', { topic: 'me' });
  });
  return describeMe(ctx);
}

export async function eraseAccount(tx: Tx, userId: string, agreement?: string): Promise<void> {
  const { db } = tx;
  // First, so that a change from any of their devices comes wholly before this, or is refused.
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await touchEveryDirectory({ ...tx, userId });
  const estateId = await currentEstateOf(tx, userId);
  if (estateId) await endMembership(tx, estateId, userId, agreement);
  for (const feature of tx.services.features) await feature.onErasure?.(tx, userId);

  await db.deleteFrom('memberships').where('userId', '=', userId).execute();
  await db.deleteFrom('clientWrites').where('userId', '=', userId).execute();
  await db
    .updateTable('users')
    .set({ authSubject: null, email: null, language: 'en', clock: '24h', displayName: '', photoUrl: null })
    .where('id', '=', userId)
    .execute();
  afterCommit(tx, ({ services }) => services.realtime.io.in(rooms.user(userId)).disconnectSockets(true));
}

export function deleteAccount(ctx: UserContext, input: Received<typeof accountApi.deleteMe>): Promise<void> {
  return transact(ctx, (tx) => eraseAccount(tx, tx.userId, input.agreement));
}
