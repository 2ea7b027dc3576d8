import { cleanCode, groupCode } from '@estate/contract';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/errors';
import { withStoredData, type DataOptions } from './stored-data';

/** `console.table` also escapes any control characters that a resident put in a name. */
function printBy<Row extends { key: string }>(rows: Row[], whenEmpty: string): void {
  if (rows.length === 0) console.log(whenEmpty);
  else console.table(Object.fromEntries(rows.map(({ key, ...rest }) => [key, rest])));
}

async function listEstates(db: Db): Promise<void> {
  const estates = await db
    .selectFrom('estates')
    .leftJoin('memberships', (join) => join.onRef('estateId', '=', 'estates.id').on('status', '=', 'active'))
    .select(({ fn }) => [
      'joinCode',
      'name',
      fn.count('userId').as('members'),
      fn.count('userId').filterWhere('role', '=', 'admin').as('admins'),
    ])
    .groupBy('estates.id')
    .orderBy('name')
    .execute();
  printBy(
    estates.map(({ joinCode, ...estate }) => ({ key: groupCode(joinCode), ...estate })),
    'There is no estate yet.',
  );
}

async function listMembers(db: Db, joinCode: string): Promise<void> {
  const estate = await db
    .selectFrom('estates')
    .select('id')
    .where('joinCode', '=', cleanCode(joinCode))
    .executeTakeFirstOrThrow(
      () => new OperatorError('No estate has this join code; "estate list" shows them.'),
    );
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('buildings', 'buildings.id', 'buildingId')
    .select([
      'memberships.id as key',
      'displayName as name',
      'buildings.name as building',
      'unit',
      'role',
      'status',
    ])
    .where('memberships.estateId', '=', estate.id)
    .where('status', 'in', ['pending', 'active'])
    .orderBy('displayName')
    .execute();
  printBy(members, 'This estate has no members. Have someone join with its code, then list it again.');
}

export function list(joinCode: string | undefined, options: DataOptions): Promise<void> {
  return withStoredData(options, ({ db }) => (joinCode ? listMembers(db, joinCode) : listEstates(db)));
}
