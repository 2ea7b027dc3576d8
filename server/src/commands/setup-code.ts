import { groupCode } from '@estate/contract';
import { issueSetupCode } from '../features/memberships/setup-codes';
import { readMeta } from '../platform/database/migrate';
import { OperatorError } from '../platform/errors';
import { withStoredData } from './stored-data';

export function printSetupCode(): Promise<void> {
  return withStoredData({}, async ({ db }) => {
    if ((await readMeta(db, 'mode')) === 'demo')
      throw new OperatorError('This database was made in demo mode, which asks for no setup code.');
    console.log(groupCode(await issueSetupCode(db, Date.now())));
  });
}
