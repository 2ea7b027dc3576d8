import { DAY, limits, type Greeting, type Member, type Newcomer, type Page } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { mapPage, slicePage, type Paging } from '../../platform/paging';
import { blockedEitherWay } from '../../shared/people/blocks';
import { describeGreeting } from './greeting';

/** Being greeted does not change anyone's place, so no card moves under a thumb. */
async function rankNewcomers(ctx: MemberContext): Promise<Member[]> {
  const { userId, estate, now } = ctx;
  const blocked = await blockedEitherWay(ctx, userId);
  const myBuildingId = estate.members.find(({ id }) => id === userId)?.buildingId;
  return estate.members
    .map((member) => ({
      member,
      age: now - Date.parse(member.joinedAt),
      distance: member.buildingId === myBuildingId ? 0 : 1,
    }))
    .filter(({ age }) => age < limits.newNeighbourDays * DAY)
    .sort((a, b) => a.distance - b.distance || a.age - b.age)
    .map(({ member }) => member)
    .filter(({ id }) => id !== userId && !blocked.has(id));
}

async function greetingsWith(
  { db, userId, estate }: MemberContext,
  people: Member[],
): Promise<Map<string, Greeting>> {
  if (people.length === 0) return new Map();
  const ids = people.map(({ id }) => id);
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
  return mapPage(page, (member) => ({ ...member, greeting: greetings.get(member.id) ?? null }));
}
