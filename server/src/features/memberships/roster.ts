import {
  asciiDigits,
  fold,
  labelKey,
  type AdminMembership,
  type membershipApi,
  type MembershipStatus,
  type Page,
  type Received,
} from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { slicePage } from '../../platform/paging';

interface RosterRow extends Omit<AdminMembership, 'requestedAt' | 'removedAt' | 'sameUnit'> {
  requestedAt: number;
  removedAt: number | null;
}

/** A unit is shown as it was typed, and `١٢` is the same unit as `12`. */
const keyOf = (label: string): string => asciiDigits(labelKey(label));

/** Every word typed must be in the name, the building or the unit. `21a` finds unit `21 A`. */
function search(rows: RosterRow[], typed: string): RosterRow[] {
  const words = typed.split(/[ ,]/).map(keyOf).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ displayName, buildingName, unit }) => {
    const facts = `${displayName} ${buildingName ?? ''}`.split(' ').concat(unit).map(keyOf).join(' ');
    return words.every((word) => facts.includes(word));
  });
}

function adminsThenNames(rows: RosterRow[]): RosterRow[] {
  return rows
    .map((row) => ({ row, key: `${row.role === 'admin' ? 0 : 1}${fold(row.displayName)}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => row);
}

function unitKey({ buildingId, unit }: RosterRow): string {
  return `${buildingId} ${keyOf(unit)}`;
}

/** Those in this status, with all who live here or ask to, since they may claim the same unit. */
function readRoster({ db, estate }: MemberContext, status: MembershipStatus): Promise<RosterRow[]> {
  // A new request goes last, so that it never slides under the finger of an admin who is approving another.
  const direction = status === 'pending' ? 'asc' : 'desc';
  return db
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
      'removedAt',
      'memberships.version',
    ])
    .where('memberships.estateId', '=', estate.id)
    .where('status', 'in', ['pending', 'active', status])
    .orderBy('requestedAt', direction)
    .orderBy('memberships.id', direction)
    .execute();
}

function describeMemberships(
  { estate: { zone } }: MemberContext,
  shown: RosterRow[],
  roster: RosterRow[],
): AdminMembership[] {
  const buildingIds = new Set(shown.map(({ buildingId }) => buildingId));
  const byUnit = groupBy(
    roster.filter(({ status, buildingId }) => status !== 'rejected' && buildingIds.has(buildingId)),
    unitKey,
  );
  return shown.map((row) => ({
    ...row,
    photoUrl: row.status === 'active' ? row.photoUrl : null,
    requestedAt: zone.format(row.requestedAt),
    removedAt: row.removedAt === null ? null : zone.format(row.removedAt),
    sameUnit: (byUnit.get(unitKey(row)) ?? [])
      .filter(({ id }) => id !== row.id)
      .map(({ displayName }) => displayName),
  }));
}

export async function listMemberships(
  ctx: MemberContext,
  input: Received<typeof membershipApi.list>,
): Promise<Page<AdminMembership>> {
  const roster = await readRoster(ctx, input.status);
  const listed = search(
    roster.filter(({ status }) => status === input.status),
    input.search,
  );
  const { items, nextCursor } = slicePage(
    input.status === 'active' ? adminsThenNames(listed) : listed,
    input,
  );
  return { items: describeMemberships(ctx, items, roster), nextCursor };
}

export async function getMember(ctx: MemberContext, id: string): Promise<AdminMembership> {
  const roster = await readRoster(ctx, 'active');
  const shown = roster.filter((row) => row.id === id && row.status === 'active');
  return found(describeMemberships(ctx, shown, roster)[0]);
}
