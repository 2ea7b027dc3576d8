import {
  fold,
  labelKey,
  type AdminMembership,
  type membershipApi,
  type Page,
  type Received,
} from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { mapPage, slicePage } from '../../platform/paging';

type Listed = Pick<AdminMembership, 'displayName' | 'buildingName' | 'unit' | 'role'>;

/** Every word typed must be in the name, the building or the unit. `21a` finds unit `21 A`. */
function search<Row extends Listed>(rows: Row[], typed: string): Row[] {
  const words = typed.split(/[ ,]/).map(labelKey).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ displayName, buildingName, unit }) => {
    const facts = `${displayName} ${buildingName ?? ''}`.split(' ').concat(unit).map(labelKey).join(' ');
    return words.every((word) => facts.includes(word));
  });
}

function adminsThenNames<Row extends Listed>(rows: Row[]): Row[] {
  return rows
    .map((row) => ({ row, key: `${row.role === 'admin' ? 0 : 1}${fold(row.displayName)}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => row);
}

function unitKey({ buildingId, unit }: Pick<AdminMembership, 'buildingId' | 'unit'>): string {
  return `${buildingId} ${labelKey(unit)}`;
}

export async function listMemberships(
  ctx: MemberContext,
  input: Received<typeof membershipApi.list>,
): Promise<Page<AdminMembership>> {
  // A new request goes last, so that it never slides under the finger of an admin who is approving another.
  const direction = input.status === 'pending' ? 'asc' : 'desc';
  const rows = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('buildings', 'buildings.id', 'memberships.buildingId')
    .select([
      'memberships.id',
      'userId',
      'displayName',
      'photoUrl',
      'status',
      'role',
      'buildingId',
      'buildings.name as buildingName',
      'unit',
      'requestedAt',
    ])
    .where('memberships.estateId', '=', ctx.estate.id)
    .where('status', 'in', ['pending', 'active', input.status])
    .orderBy('requestedAt', direction)
    .orderBy('memberships.id', direction)
    .execute();

  const listed = search(
    rows.filter(({ status }) => status === input.status),
    input.search,
  );
  const byBuilding = groupBy(
    rows.filter(({ status }) => status !== 'rejected'),
    ({ buildingId }) => buildingId,
  );

  const page = slicePage(input.status === 'active' ? adminsThenNames(listed) : listed, input);
  const byUnit = groupBy(
    [...new Set(page.items.map(({ buildingId }) => buildingId))].flatMap(
      (buildingId) => byBuilding.get(buildingId) ?? [],
    ),
    unitKey,
  );
  return mapPage(page, (row) => ({
    ...row,
    photoUrl: row.status === 'active' ? row.photoUrl : null,
    requestedAt: ctx.estate.zone.format(row.requestedAt),
    sameUnit: (byUnit.get(unitKey(row)) ?? [])
      .filter(({ id }) => id !== row.id)
      .map(({ displayName }) => displayName),
  }));
}
