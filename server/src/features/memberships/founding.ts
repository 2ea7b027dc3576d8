import { JOIN_CODE_LENGTH, type membershipApi, type Received, type Reply } from '@estate/contract';
import type { UserContext, UserTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, invalidField } from '../../platform/errors';
import { newCode, newId } from '../../platform/ids';
import { nameKey } from '../structure/overview';
import { emitMembershipChange, moveSockets } from './changes';
import { limitGuesses, startMembership } from './joining';
import { spendSetupCode } from './setup-codes';

type CreateEstate = typeof membershipApi.createEstate;

/** The currency cannot be changed later, so a mistyped code must not pass. */
function digitsOf(currency: string): number {
  if (!Intl.supportedValuesOf('currency').includes(currency))
    throw invalidField('currency', { problem: 'unknown_currency' });
  return (
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2
  );
}

async function establish(tx: UserTx, id: string, input: Received<CreateEstate>): Promise<void> {
  const { db, now } = tx;
  const { name, currency, lat, lng, displayName, ownBuilding, unit } = input;
  if (tx.services.settings.mode === 'real') await spendSetupCode(tx, input.setupCode);

  await db
    .insertInto('estates')
    .values({
      id,
      name,
      lat,
      lng,
      currency,
      currencyDigits: digitsOf(currency),
      timeZone: new Intl.DateTimeFormat('en', { timeZone: input.timeZone }).resolvedOptions().timeZone,
      joinCode: newCode(JOIN_CODE_LENGTH),
      address: '',
      contacts: '',
      version: 1,
      directoryStamp: newId(now),
      lockCount: 0,
      createdAt: now,
    })
    .execute();
  const buildings = input.buildings.map((building) => ({
    id: newId(now),
    estateId: id,
    phaseId: null,
    name: building,
    version: 1,
  }));
  await db.insertInto('buildings').values(buildings).execute();

  const home = ownBuilding
    ? buildings.find((each) => nameKey(each.name) === nameKey(ownBuilding))
    : buildings[0];
  if (!home) throw invalidField('ownBuilding', { problem: 'invalid' });
  await startMembership(tx, displayName, {
    estateId: id,
    buildingId: home.id,
    unit,
    role: 'admin',
    status: 'active',
    joinedAt: now,
  });
  moveSockets(tx, id, [tx.userId], 'socketsJoin');
  await emitMembershipChange(tx, id, [tx.userId]);
}

export async function createEstate(
  ctx: UserContext,
  input: Received<CreateEstate>,
): Promise<Reply<CreateEstate>> {
  const id = await limitGuesses(ctx, () =>
    createOnce(ctx, 'estate', input.clientId, (tx, estateId) => establish(tx, estateId, input)),
  );
  // Through the membership, so that a replay by a founder who has since left reveals no code.
  const estate = await ctx.db
    .selectFrom('estates')
    .innerJoin('memberships', 'memberships.estateId', 'estates.id')
    .select('joinCode')
    .where('estates.id', '=', id)
    .where('userId', '=', ctx.userId)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .executeTakeFirst();
  return { id, joinCode: found(estate).joinCode };
}
