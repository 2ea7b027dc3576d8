import { limits, type Building, type Page, type Received, type structureApi } from '@estate/contract';
import type { EstateTx, MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { wholePage } from '../../platform/paging';
import { nextVersion } from '../../platform/preconditions';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import { buildingsOf, hasNamesake, nameKey, phasesOf, changeStructure } from './overview';

async function requirePhase(tx: EstateTx, phaseId: string | null): Promise<void> {
  if (phaseId !== null && !(await phasesOf(tx)).some(({ id }) => id === phaseId))
    throw invalidField('phaseId', { problem: 'phase_gone' });
}

function thoseNamed(buildings: Building[], names: string[]): Building[] {
  const named = new Set(names.map(nameKey));
  return buildings.filter(({ name }) => named.has(nameKey(name)));
}

/** An estate is founded with no phases, so pasting names again is how its buildings get theirs. */
async function putInPhase(tx: EstateTx, buildings: Building[], phaseId: string): Promise<void> {
  if (buildings.some((each) => each.phaseId !== null && each.phaseId !== phaseId))
    throw new Refusal('building_in_other_phase');
  const ids = buildings.filter((each) => each.phaseId === null).map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.db
    .updateTable('buildings')
    .set((row) => ({ phaseId, version: row('version', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
}

async function mergeBuildings(tx: EstateTx, names: string[], phaseId: string | null): Promise<void> {
  await requirePhase(tx, phaseId);
  const buildings = await buildingsOf(tx);
  if (phaseId) await putInPhase(tx, thoseNamed(buildings, names), phaseId);

  const taken = new Set(buildings.map(({ name }) => nameKey(name)));
  const missing = names.filter((name) => !taken.has(nameKey(name)));
  if (missing.length === 0) return;
  if (buildings.length + missing.length > limits.buildings) throw new Refusal('too_many_buildings');
  await tx.db
    .insertInto('buildings')
    .values(missing.map((name) => ({ id: newId(tx.now), estateId: tx.estate.id, phaseId, name, version: 1 })))
    .execute();
}

export async function addBuildings(
  ctx: MemberContext,
  { names, phaseId, clientId }: Received<typeof structureApi.addBuildings>,
): Promise<Page<Building>> {
  await createOnce(ctx, 'buildings', clientId, (once) =>
    changeStructure(once, (tx) => mergeBuildings(tx, names, phaseId)),
  );
  return wholePage(thoseNamed(await buildingsOf(ctx), names));
}

/** The other topics whose replies hold a building's name. */
const NAMING_TOPICS = ['me', 'members', 'admin', 'posts', 'listings', 'parking'] as const;

export function editBuilding(
  ctx: MemberContext,
  { id, version, ...changes }: Received<typeof structureApi.patchBuilding>,
): Promise<Building> {
  return changeStructure(ctx, async (tx) => {
    const buildings = await buildingsOf(tx);
    const before = found(buildings.find((each) => each.id === id));
    const building = { ...before, ...changes, version: nextVersion(before, version) };
    if (hasNamesake(buildings, building)) throw new Refusal('building_name_taken');
    await requirePhase(tx, building.phaseId);
    await tx.db.updateTable('buildings').set(building).where('id', '=', id).execute();
    if (building.name !== before.name) for (const topic of NAMING_TOPICS) emitChangeToEstate(tx, { topic });
    return building;
  });
}

export function removeBuilding(ctx: MemberContext, id: string): Promise<void> {
  return changeStructure(ctx, async (tx) => {
    found((await buildingsOf(tx)).find((building) => building.id === id));
    const claims = await tx.db
      .selectFrom('memberships')
      .select('status')
      .distinct()
      .where('estateId', '=', tx.estate.id)
      .where('buildingId', '=', id)
      .execute();
    if (claims.some(({ status }) => status === 'active')) throw new Refusal('building_has_residents');
    if (claims.some(({ status }) => status === 'pending')) throw new Refusal('building_has_requests');
    await tx.db.deleteFrom('buildings').where('id', '=', id).execute();
  });
}
