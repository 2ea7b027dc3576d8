import { limits, type Phase, type Received, type structureApi } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { buildingsOf, hasNamesake, phasesOf, changeStructure } from './overview';

export async function addPhase(
  ctx: MemberContext,
  { clientId, ...fields }: Received<typeof structureApi.addPhase>,
): Promise<Phase> {
  const phaseId = await createOnce(ctx, 'phase', clientId, (once, id) =>
    changeStructure(once, async (tx) => {
      const phase = { ...fields, id, version: 1 };
      const phases = await phasesOf(tx);
      if (phases.length >= limits.phases) throw new Refusal('too_many_phases');
      if (hasNamesake(phases, phase)) throw new Refusal('phase_name_taken');
      await tx.db
        .insertInto('phases')
        .values({ ...phase, estateId: tx.estate.id })
        .execute();
    }),
  );
  return found((await phasesOf(ctx)).find(({ id }) => id === phaseId));
}

export function editPhase(
  ctx: MemberContext,
  { id, version, ...changes }: Received<typeof structureApi.patchPhase>,
): Promise<Phase> {
  return changeStructure(ctx, async (tx) => {
    const phases = await phasesOf(tx);
    const before = found(phases.find((each) => each.id === id));
    const phase = { ...before, ...changes, version: nextVersion(before, version) };
    if (hasNamesake(phases, phase)) throw new Refusal('phase_name_taken');
    await tx.db.updateTable('phases').set(phase).where('id', '=', id).execute();
    return phase;
  });
}

export function removePhase(ctx: MemberContext, id: string): Promise<void> {
  return changeStructure(ctx, async (tx) => {
    found((await phasesOf(tx)).find((phase) => phase.id === id));
    if ((await buildingsOf(tx)).some(({ phaseId }) => phaseId === id))
      throw new Refusal('phase_has_buildings');
    await tx.db.deleteFrom('phases').where('id', '=', id).execute();
  });
}
