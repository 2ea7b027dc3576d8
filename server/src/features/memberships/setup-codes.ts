import { hashSecret } from '../../platform/access/sessions';
import type { UserContext } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { invalidField, Refusal } from '../../platform/errors';
import { newCode } from '../../platform/ids';

const SETUP_CODE_LENGTH = 12;

export async function issueSetupCode(db: Db, now: number): Promise<string> {
  const code = newCode(SETUP_CODE_LENGTH);
  await db
    .insertInto('setupCodes')
    .values({ codeHash: hashSecret(code), createdAt: now })
    .execute();
  return code;
}

export async function spendSetupCode({ db }: UserContext, code?: string): Promise<void> {
  if (!code) throw invalidField('setupCode', { problem: 'required' });
  const spent = await db.deleteFrom('setupCodes').where('codeHash', '=', hashSecret(code)).executeTakeFirst();
  if (spent.numDeletedRows === 0n) throw new Refusal('setup_code_wrong');
  // Each start with no estate printed a code. Those left in old logs must not outlive the first estate.
  await db
    .deleteFrom('setupCodes')
    .where(({ not, exists }) => not(exists(db.selectFrom('estates').select('id'))))
    .execute();
}
