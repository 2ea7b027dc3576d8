import type { Building, EstateOverview, Phase } from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { transact, type EstateContext, type EstateTx } from '../../platform/context';
import { emitChangeToEstate, emitToUsers } from '../../platform/realtime/realtime';

export function phasesOf({ db, estate }: EstateContext): Promise<Phase[]> {
  return db
    .selectFrom('phases')
    .select(['id', 'name', 'description', 'version'])
    .where('estateId', '=', estate.id)
    .orderBy('id')
    .execute();
}

export function buildingsOf({ db, estate }: EstateContext): Promise<Building[]> {
  return db
    .selectFrom('buildings')
    .select(['id', 'name', 'phaseId', 'version'])
    .where('estateId', '=', estate.id)
    .orderBy('id')
    .execute();
}

export async function describeStructure(ctx: EstateContext): Promise<EstateOverview> {
  const { id, name, address, lat, lng, contacts, version } = ctx.estate;
  const [phases, buildings] = await Promise.all([phasesOf(ctx), buildingsOf(ctx)]);
  return { id, name, address, lat, lng, phases, buildings, contacts, version };
}

/** They do not hear the estate's events, and their request names the estate and a building. */
async function emitToApplicants(tx: EstateTx): Promise<void> {
  const applicants = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('estateId', '=', tx.estate.id)
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
  emitToUsers(
    tx,
    applicants.map(({ userId }) => userId),
    'changed',
    { topic: 'me' },
  );
}

/** Changes to the structure take turns, so what `change` reads stays true until it commits. */
export function changeStructure<Result>(
  ctx: EstateContext,
  change: (tx: EstateTx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    await touchDirectory(tx, tx.estate.id);
    emitChangeToEstate(tx, { topic: 'estate' });
    await emitToApplicants(tx);
    return change(tx);
  });
}

/** Two names that differ only in case are one name. */
export const nameKey = (name: string): string => name.toLowerCase();

export function hasNamesake(all: (Phase | Building)[], { id, name }: Phase | Building): boolean {
  return all.some((other) => other.id !== id && nameKey(other.name) === nameKey(name));
}
