import { emailAddress } from '@estate/contract';
import { disconnectSessions } from '../features/accounts/devices';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/errors';
import { jobRow } from '../platform/jobs';
import { withStoredData, type DataOptions } from './stored-data';

/** Returns the member's name. */
async function move(db: Db, membershipId: string, email: string): Promise<string> {
  const { id, displayName, estateId } = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'estateId'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(
      () => new OperatorError('No member or applicant has this id; "estate list <join-code>" shows them.'),
    );
  const holder = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (holder && holder.id !== id)
    throw new OperatorError(
      'Another account has this address; its owner can sign in and delete that account first.',
    );
  const ended = await db.deleteFrom('sessions').where('userId', '=', id).returning('id').execute();
  const sessionIds = ended.map((session) => session.id);
  await db
    .insertInto('jobs')
    .values(jobRow(disconnectSessions, { sessionIds }, { estateId, now: Date.now(), runAt: 0 }))
    .execute();
  await db.updateTable('users').set({ email }).where('id', '=', id).execute();
  return displayName;
}

/** For a lost mailbox. No admin can do this in the app, since it would open the account's chats to them. */
export async function moveAccount(
  membershipId: string,
  address: string,
  options: DataOptions,
): Promise<void> {
  const { data: email } = emailAddress.safeParse(address);
  if (!email) throw new OperatorError('Give the new address, such as ola@example.org.');
  const name = await withStoredData(options, ({ db }) =>
    db.transaction().execute((tx) => move(tx, membershipId, email)),
  );
  // As JSON, so that no control character in a name reaches the terminal.
  console.log(`${JSON.stringify(name)} now has the address ${email}, and is signed out everywhere.`);
}
