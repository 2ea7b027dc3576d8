import { touchDirectory } from '../platform/access/directory';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/errors';
import { withStoredData, type DataOptions } from './stored-data';

const unknownMember = (): Error =>
  new OperatorError('No member or applicant has this id; "estate list <join-code>" shows them.');

/** An applicant is approved too, since an estate that everyone has left has nobody to do that. */
async function promote(db: Db, id: string, now: number): Promise<void> {
  const { estateId } = await db
    .selectFrom('memberships')
    .select('estateId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unknownMember);
  await touchDirectory({ db, now, effects: [] }, estateId);

  const membership = db.updateTable('memberships').where('id', '=', id);
  await membership.where('status', '=', 'pending').set({ status: 'active', joinedAt: now }).execute();
  await membership
    .where('status', '=', 'active')
    .set({ role: 'admin' })
    .returning('id')
    .executeTakeFirstOrThrow(unknownMember);
}

export async function makeAdmin(id: string, options: DataOptions): Promise<void> {
  await withStoredData(options, ({ db }) => db.transaction().execute((tx) => promote(tx, id, Date.now())));
  console.log('They are now an admin, and will see the admin console when they next open the app.');
}
