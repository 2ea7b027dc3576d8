import { fold } from '@estate/contract';
import type { Tx } from '../platform/context';
import { setMailState } from '../shared/mail/mail-state';
import type { Cast } from './residents';

/** It comes after every scene, and counts as a visit, so that the estate's past is not mailed. */
export async function giveSampleAddresses(tx: Tx, cast: Cast): Promise<void> {
  for (const { id, displayName } of Object.values(cast)) {
    const email = `${fold(displayName).replace(/\W+/g, '.')}@example.org`;
    await tx.db.updateTable('users').set({ email }).where('id', '=', id).execute();
    await setMailState(tx, [id], { visitedAt: tx.now });
  }
}
