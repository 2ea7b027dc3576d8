import { fold } from '@estate/contract';
import type { Tx } from '../platform/context';
import { setMailState } from '../shared/mail/mail-state';
import type { Cast } from './residents';

/** Only for the demo's own page of mails. A real mail server would get a bounce for each of these addresses. */
export async function giveSampleAddresses(tx: Tx, cast: Cast): Promise<void> {
  if (tx.services.settings.mail) return;
  for (const { id, displayName } of Object.values(cast)) {
    const email = `${fold(displayName).replace(/\W+/g, '.')}@example.org`;
    await tx.db.updateTable('users').set({ email }).where('id', '=', id).execute();
    // Otherwise the demo would start with a weekly mail to everyone.
    await setMailState(tx, [id], { visitedAt: tx.now });
  }
}
