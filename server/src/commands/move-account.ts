import { emailAddress } from '@estate/contract';
import { disconnectSessions } from '../features/accounts/devices';
import { claimOf, retireAccount } from '../features/accounts/spare-accounts';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/errors';
import { jobRow } from '../platform/jobs';
import { withStoredData, type DataOptions } from './stored-data';

const OBSTACLES = {
  applicant:
    'Another account has this address and is asking to join; have an admin reject that request, then run this again.',
  member:
    'Another account has this address and is or was a member; its owner can sign in and delete that account first.',
};

/** Signing in with the new address before the move makes an account that holds nothing. It gives way. */
async function freeAddress(db: Db, holderId: string, estateId: string): Promise<void> {
  // This signs it out first, so that it cannot join after the check. A refusal undoes it.
  await retireAccount(db, holderId, estateId);
  const { kind } = await claimOf(db, holderId);
  if (kind !== 'none') throw new OperatorError(OBSTACLES[kind]);
}

async function move(
  db: Db,
  membershipId: string,
  email: string,
): Promise<{ name: string; gaveWay: boolean }> {
  const { id, displayName, estateId } = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'estateId'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(
      () => new OperatorError('No member or applicant has this id; "estate list <join-code>" shows them.'),
    );
  const holder = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  const gaveWay = holder !== undefined && holder.id !== id;
  if (gaveWay) await freeAddress(db, holder.id, estateId);
  const ended = await db.deleteFrom('sessions').where('userId', '=', id).returning('id').execute();
  const sessionIds = ended.map((session) => session.id);
  await db
    .insertInto('jobs')
    .values(jobRow(disconnectSessions, { sessionIds }, { estateId, now: Date.now(), runAt: 0 }))
    .execute();
  await db.updateTable('users').set({ email }).where('id', '=', id).execute();
  return { name: displayName, gaveWay };
}

/** For a lost mailbox. No admin can do this in the app, since it would open the account's chats to them. */
export async function moveAccount(
  membershipId: string,
  address: string,
  options: DataOptions,
): Promise<void> {
  const { data: email } = emailAddress.safeParse(address);
  if (!email) throw new OperatorError('Give the new address, such as ola@example.org.');
  const { name, gaveWay } = await withStoredData(options, ({ db }) =>
    db.transaction().execute((tx) => move(tx, membershipId, email)),
  );
  if (gaveWay) console.log('An empty account had this address, and is deleted.');
  // As JSON, so that no control character in a name reaches the terminal.
  console.log(`${JSON.stringify(name)} now has the address ${email}, and is signed out everywhere.`);
}
