import { DAY, limits, type Greeting, type Member, type Newcomer, type Page } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { mapPage, slicePage, type Paging } from '../../platform/paging';
import { blockedEitherWay } from '../../shared/people/blocks';
import { describeGreeting } from './greeting';

/** Being greeted does not change anyone's place, so no card moves under a thumb. */
async function rankNewcomers(ctx: MemberContext): Promise<string[]> {
  const { userId, estate, now } = ctx;
  const blocked = await blockedEitherWay(ctx, userId);
  const since = now - limits.newNeighbourDays * DAY;
  const myBuildingId = estate.standings.get(userId)?.buildingId;
  const newcomers: { id: string; joinedAt: number; distance: number }[] = [];
  for (const [id, { joinedAt, buildingId }] of estate.standings)
    if (joinedAt > since && id !== userId && !blocked.has(id))
      newcomers.push({ id, joinedAt, distance: buildingId === myBuildingId ? 0 : 1 });
  return newcomers
    .sort((a, b) => a.distance - b.distance || b.joinedAt - a.joinedAt || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

async function greetingsWith(
  { db, userId, estate }: MemberContext,
  ids: string[],
): Promise<Map<string, Greeting>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('greetings')
    .selectAll()
    .where('estateId', '=', estate.id)
    .where((eb) =>
      eb.or([
        eb('fromId', '=', userId).and('toId', 'in', ids),
        eb('toId', '=', userId).and('fromId', 'in', ids),
      ]),
    )
    .execute();
  return new Map(
    rows.map((row) => [row.fromId === userId ? row.toId : row.fromId, describeGreeting(row, userId)]),
  );
}

export async function listNewcomers(ctx: MemberContext, paging: Paging): Promise<Page<Newcomer>> {
  const page = slicePage(await rankNewcomers(ctx), paging);
  const greetings = await greetingsWith(ctx, page.items);
  return mapPage(page, (id) => ({
    ...(ctx.estate.member(id) as Member),
    greeting: greetings.get(id) ?? null,
  }));
}
