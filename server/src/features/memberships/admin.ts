import {
  fold,
  JOIN_CODE_LENGTH,
  labelKey,
  links,
  type AdminMembership,
  type membershipApi,
  type Page,
  type Received,
  type Reply,
} from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { groupBy } from '../../platform/collections';
import { transact, type MemberContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { newCode } from '../../platform/ids';
import { mapPage, slicePage } from '../../platform/paging';
import { publicUrlOf } from '../../platform/settings';
import { announceChange, moveSockets, tellAdmins } from './changes';
import { endMembership, requireAnotherAdmin } from './departure';
import { requireNoMembership } from './joining';

type JoinCode = Reply<typeof membershipApi.joinCode>;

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

export async function listMemberships(
  ctx: MemberContext,
  input: Received<typeof membershipApi.list>,
): Promise<Page<AdminMembership>> {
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
    .orderBy('requestedAt', 'desc')
    .orderBy('memberships.id', 'desc')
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
    ({ buildingId, unit }) => `${buildingId} ${labelKey(unit)}`,
  );
  return mapPage(page, (row) => ({
    ...row,
    photoUrl: row.status === 'active' ? row.photoUrl : null,
    requestedAt: ctx.estate.zone.format(row.requestedAt),
    sameUnit: (byUnit.get(`${row.buildingId} ${labelKey(row.unit)}`) ?? [])
      .filter(({ id }) => id !== row.id)
      .map(({ displayName }) => displayName),
  }));
}

/** Requests that another admin has settled meanwhile, or that were cancelled, stay as they are. */
async function settle(
  tx: MemberContext,
  ids: string[],
  change: Partial<Tables['memberships']>,
): Promise<string[]> {
  await touchDirectory(tx, tx.estate.id);
  const known = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('estateId', '=', tx.estate.id)
    .where('id', 'in', ids)
    .execute();
  if (known.length === 0) throw new Refusal('not_found');
  const settled = await tx.db
    .updateTable('memberships')
    .set(change)
    .where(
      'id',
      'in',
      known.map(({ id }) => id),
    )
    .where('status', '=', 'pending')
    .returning('userId')
    .execute();
  return settled.map(({ userId }) => userId);
}

export function approve(ctx: MemberContext, { ids }: { ids: string[] }): Promise<void> {
  return transact(ctx, async (tx) => {
    const userIds = await settle(tx, ids, { status: 'active', joinedAt: tx.now });
    moveSockets(tx, tx.estate.id, userIds, 'socketsJoin');
    await announceChange(tx, tx.estate.id, userIds);
  });
}

export function reject(ctx: MemberContext, { ids }: { ids: string[] }): Promise<void> {
  return transact(ctx, async (tx) =>
    announceChange(tx, tx.estate.id, await settle(tx, ids, { status: 'rejected' })),
  );
}

async function userBehind(tx: MemberContext, id: string, status: 'active' | 'rejected'): Promise<string> {
  await touchDirectory(tx, tx.estate.id);
  const query = tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', id)
    .where('estateId', '=', tx.estate.id);
  return found(await query.where('status', '=', status).executeTakeFirst()).userId;
}

export function undoRejection(ctx: MemberContext, { id }: { id: string }): Promise<void> {
  return transact(ctx, async (tx) => {
    const userId = await userBehind(tx, id, 'rejected');
    await requireNoMembership(tx, userId, 'joined_elsewhere');
    const request = tx.db.updateTable('memberships').where('id', '=', id);
    await request.set({ status: 'pending' }).execute();
    // If their building has been removed since, they are free to ask again with another.
    await request.set({ status: 'left', unit: '' }).where('buildingId', 'is', null).execute();
    await announceChange(tx, tx.estate.id, [userId]);
  });
}

export function setRole(
  ctx: MemberContext,
  { id, role }: Received<typeof membershipApi.setRole>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const userId = await userBehind(tx, id, 'active');
    if (role === 'resident') await requireAnotherAdmin(tx, tx.estate.id, userId);
    await tx.db.updateTable('memberships').set({ role }).where('id', '=', id).execute();
    await announceChange(tx, tx.estate.id, [userId]);
  });
}

export function removeMember(ctx: MemberContext, { id }: { id: string }): Promise<void> {
  return transact(ctx, async (tx) => endMembership(tx, tx.estate.id, await userBehind(tx, id, 'active')));
}

export function describeJoinCode({ services }: MemberContext, joinCode: string): JoinCode {
  return { joinCode, link: publicUrlOf(services.settings) + links.invite(joinCode) };
}

export function renewJoinCode(ctx: MemberContext): Promise<JoinCode> {
  return transact(ctx, async (tx) => {
    const joinCode = newCode(JOIN_CODE_LENGTH);
    await touchDirectory(tx, tx.estate.id);
    await tx.db.updateTable('estates').set({ joinCode }).where('id', '=', tx.estate.id).execute();
    await tellAdmins(tx, tx.estate.id);
    return describeJoinCode(tx, joinCode);
  });
}
