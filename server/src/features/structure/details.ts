import type { EstateOverview, Received, structureApi } from '@estate/contract';
import type { EstateContext, EstateTx } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { nextVersion } from '../../platform/preconditions';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import { changeStructure, describeStructure } from './overview';

type EstateRow = Tables['estates'];

async function updateEstate(
  { db, estate: { id } }: EstateTx,
  { version, ...changes }: Partial<EstateRow>,
): Promise<EstateRow> {
  // The context's estate was read before the lock, so its version may be behind.
  const stored = await db
    .selectFrom('estates')
    .select('version')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return db
    .updateTable('estates')
    .set({ ...changes, version: nextVersion(stored, version) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function editEstate(
  ctx: EstateContext,
  changes: Received<typeof structureApi.editEstate>,
): Promise<EstateOverview> {
  return changeStructure(ctx, async (tx) => {
    const row = await updateEstate(tx, changes);
    emitChangeToEstate(tx, { topic: 'me' });
    // Places are listed by their distance from the estate.
    emitChangeToEstate(tx, { topic: 'places' });
    return describeStructure({ ...tx, estate: { ...tx.estate, ...row } });
  });
}

export async function setContacts(
  ctx: EstateContext,
  changes: Received<typeof structureApi.setContacts>,
): Promise<void> {
  await changeStructure(ctx, (tx) => updateEstate(tx, changes));
}
