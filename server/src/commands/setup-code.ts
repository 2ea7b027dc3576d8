import { groupCode } from '@estate/contract';
import { openDatabase } from '../app';
import { issueSetupCode } from '../features/memberships/setup-codes';
import { readSettings } from '../platform/settings';

export async function printSetupCode(): Promise<void> {
  const { db, close } = await openDatabase(readSettings('real', process.env), console.error);
  console.log(groupCode(await issueSetupCode(db, Date.now()).finally(close)));
}
