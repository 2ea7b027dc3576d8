import { describeProviderChange } from '../../features/accounts/provider-accounts';
import type { Settings } from '../../platform/settings';
import { withDataOf } from '../stored-data';
import { note, type Finding } from './finding';

/** A provider that answers is not enough, if the accounts were made at another address. */
export async function checkAccounts(settings: Settings, signIn: Finding): Promise<Finding> {
  if (signIn.verdict !== 'ok' || !settings.provider) return signIn;
  // The database has a line of its own, which says why it cannot be read.
  const change = await withDataOf(settings, ({ db }) => describeProviderChange(db, settings)).catch(
    () => undefined,
  );
  return change ? note(change) : signIn;
}
