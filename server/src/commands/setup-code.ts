import { groupCode } from '@estate/contract';
import { issueSetupCode } from '../features/memberships/setup-codes';
import { withStoredData } from './stored-data';

export async function printSetupCode(): Promise<void> {
  console.log(groupCode(await withStoredData({}, ({ db }) => issueSetupCode(db, Date.now()))));
}
