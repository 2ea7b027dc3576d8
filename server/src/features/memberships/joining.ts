import {
  cleanCode,
  type Me,
  type Membership,
  type membershipApi,
  type Received,
  type Reply,
} from '@estate/contract';
import pLimit from 'p-limit';
import { touchDirectory } from '../../platform/access/directory';
import { lockSession } from '../../platform/access/sessions';
import type { Context, Tx, UserContext, UserTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import type { Tables } from '../../platform/database/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { refuseReservedName } from '../../shared/people/reserved-names';
import { notifyOfRequest } from './admin-notices';
import { emitMembershipChange, touchEveryDirectory } from './changes';

/** Counts `attempt` against the caller's code guesses, unless it succeeds. */
export async function limitGuesses<Result>(
  { services, userId }: UserContext,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await services.limiter.spend('codeGuess', userId);
  const result = await attempt();
  await services.limiter.refund('codeGuess', userId);
  return result;
}

/** To someone whom the estate has rejected, its code is no code. */
function estateBehind(ctx: UserContext, code: string): Promise<{ id: string; name: string }> {
  const rejection = ctx.db
    .selectFrom('memberships')
    .select('estateId')
    .where('userId', '=', ctx.userId)
    .where('status', '=', 'rejected');
  return limitGuesses(ctx, () =>
    ctx.db
      .selectFrom('estates')
      .select(['id', 'name'])
      .where('joinCode', '=', code)
      .where('id', 'not in', rejection)
      .executeTakeFirstOrThrow(() => new Refusal('code_not_recognised')),
  );
}

type LookUp = typeof membershipApi.lookUpCode;

export async function lookUpCode(ctx: UserContext, { code }: Received<LookUp>): Promise<Reply<LookUp>> {
  const estate = await estateBehind(ctx, cleanCode(code));
  const buildings = await ctx.db
    .selectFrom('buildings')
    .select(['id', 'name'])
    .where('estateId', '=', estate.id)
    .orderBy('id')
    .execute();
  return { estateName: estate.name, buildings };
}

/** The caller's current membership or, failing that, what became of their latest. */
export async function ownStanding({ db, userId }: UserContext): Promise<Pick<Me, 'membership' | 'ending'>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('estates', 'estates.id', 'memberships.estateId')
    .leftJoin('buildings', 'buildings.id', 'memberships.buildingId')
    .select([
      'memberships.id',
      'status',
      'role',
      'estates.name as estateName',
      'buildingId',
      'buildings.name as buildingName',
      'unit',
      'endedBy',
    ])
    .where('userId', '=', userId)
    .orderBy('requestedAt', 'desc')
    .execute();
  const row = rows.find(({ status }) => status === 'active' || status === 'pending') ?? rows[0];
  if (!row) return { membership: null, ending: null };
  const { endedBy: cause, ...membership } = row;
  return {
    membership: membership.status === 'left' ? null : membership,
    ending: cause && { cause, estateName: membership.estateName },
  };
}

/** Call after `touchDirectory`, so that the building cannot be removed meanwhile. */
export async function requireBuilding({ db }: Tx, estateId: string, buildingId: string): Promise<void> {
  await db
    .selectFrom('buildings')
    .select('id')
    .where('id', '=', buildingId)
    .where('estateId', '=', estateId)
    .executeTakeFirstOrThrow(() => invalidField('buildingId', { problem: 'building_gone' }));
}

/** The estate that this person belongs to, or waits to join. */
export async function currentEstateOf({ db }: Context, userId: string): Promise<string | undefined> {
  const current = await db
    .selectFrom('memberships')
    .select('estateId')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'active'])
    .executeTakeFirst();
  return current?.estateId;
}

type NewMembership = Pick<
  Tables['memberships'],
  'estateId' | 'buildingId' | 'unit' | 'role' | 'status' | 'joinedAt'
>;

export async function startMembership(
  tx: UserTx,
  displayName: string,
  membership: NewMembership,
): Promise<void> {
  const { db, userId, now } = tx;
  refuseReservedName(displayName);
  await lockSession(tx);
  await touchEveryDirectory(tx);
  // Updating the user before the check makes two joins at once take turns.
  await db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  if (await currentEstateOf(tx, userId)) throw new Refusal('already_member');
  // Someone who comes back keeps their row, and so their name on old posts.
  const { joinedAt: _first, ...again } = membership;
  await db
    .insertInto('memberships')
    .values({ ...membership, id: newId(now), userId, requestedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'estateId']).doUpdateSet((eb) => ({
        ...again,
        requestedAt: now,
        endedBy: null,
        version: eb('memberships.version', '+', 1),
      })),
    )
    .execute();
}

/** Joins take turns behind the estate's row. A crowd waits here, and leaves the database's connections free. */
const inLine = pLimit(2);

export async function join(
  ctx: UserContext,
  input: Received<typeof membershipApi.join>,
): Promise<Membership> {
  const { code, displayName, buildingId, unit } = input;
  await inLine(() =>
    createOnce(ctx, 'membership', input.clientId, async (tx) => {
      const { id: estateId } = await estateBehind(tx, code);
      await touchDirectory(tx, estateId);
      await requireBuilding(tx, estateId, buildingId);
      await startMembership(tx, displayName, {
        estateId,
        buildingId,
        unit,
        role: 'resident',
        status: 'pending',
        joinedAt: null,
      });
      await emitMembershipChange(tx, estateId, [tx.userId]);
      await notifyOfRequest(tx, estateId, displayName);
    }),
  );
  return found((await ownStanding(ctx)).membership);
}
