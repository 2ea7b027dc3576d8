// What the Feed says of parking. A change sends it whole, so that no open app has to ask.
import { setImmediate } from 'node:timers/promises';
import { covers, freeTime, type ParkingSummary } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import { afterCommit, type EstateContext, type MemberContext } from '../../platform/context';
import { rooms } from '../../platform/realtime/realtime';
import { blockedEitherWay } from '../../shared/people/blocks';
import { calendarsDuring } from './calendar';
import { calendarsAskedBy, goneBecause, selectOpenRequests } from './request-reads';
import { sharedRead } from './shared-read';
import { present, SHORTEST_LOAN } from './time';

const readEstate = sharedRead(async (ctx) => {
  const soon = { from: present(ctx), to: present(ctx) + SHORTEST_LOAN };
  const freeNow = (await calendarsDuring(ctx, soon))
    .filter(({ offered, lent }) => covers(freeTime(offered, lent, soon), soon))
    .map(({ offer }) => offer);
  const requests = await selectOpenRequests(ctx).selectAll().orderBy('from').orderBy('id').execute();
  const calendars = await calendarsAskedBy(ctx, requests);
  const waiting = requests.flatMap((request) => {
    const calendar = calendars.get(request.offerId);
    return calendar && !goneBecause(ctx, request, calendar)
      ? { ...request, spotId: calendar.offer.spotId }
      : [];
  });
  const owners = await ctx.db
    .selectFrom('spots')
    .innerJoin('spotOwners', 'spotId', 'spots.id')
    .select(['spotId', 'userId'])
    .where('estateId', '=', ctx.estate.id)
    .execute();
  return {
    freeNow,
    waiting,
    openToAll: requests.filter(({ offerId }) => !offerId),
    spotsOf: groupBy(owners, ({ userId }) => userId),
  };
});

type EstateParking = Awaited<ReturnType<typeof readEstate>>;

/** No one counts their own spots or requests, or those of people with a block between them. */
function summaryFor(
  { estate }: EstateContext,
  parking: EstateParking,
  userId: string,
  blocked: Set<string>,
): ParkingSummary {
  const spotIdsOf = (ownerId: string): string[] =>
    (parking.spotsOf.get(ownerId) ?? []).map(({ spotId }) => spotId);
  const own = new Set(spotIdsOf(userId));
  const hidden = new Set([...blocked].flatMap(spotIdsOf));
  const free = parking.freeNow.filter(({ spotId }) => !hidden.has(spotId) && !own.has(spotId));
  const inNeed = parking.openToAll.filter(
    ({ requesterId }) => requesterId !== userId && !blocked.has(requesterId),
  );
  const [next] = inNeed;
  return {
    freeNow: new Set(free.map(({ spotId }) => spotId)).size,
    neighboursInNeed: new Set(inNeed.map(({ requesterId }) => requesterId)).size,
    waitingForMe: parking.waiting.filter(
      ({ spotId, requesterId }) => own.has(spotId) && !blocked.has(requesterId),
    ).length,
    nextRequest: next
      ? {
          id: next.id,
          ...estate.zone.formatWindow(next),
          requester: estate.person(next.requesterId),
          note: next.note,
        }
      : null,
  };
}

export async function summarise(ctx: MemberContext): Promise<ParkingSummary> {
  return summaryFor(ctx, await readEstate(ctx), ctx.userId, await blockedEitherWay(ctx, ctx.userId));
}

const SUMMARIES_PER_TURN = 50;

/** Most members get the same one. Owners, askers and people with a block each get their own. */
export function emitSummaries(tx: EstateContext): void {
  const { estate } = tx;
  afterCommit(tx, async (committed) => {
    const ctx = { ...committed, estate };
    const parking = await readEstate(ctx);
    const members = ctx.db.selectFrom('memberships').select('userId').where('estateId', '=', estate.id);
    const blocks = await ctx.db.selectFrom('blocks').selectAll().where('blockerId', 'in', members).execute();
    const blocksOf = groupBy(
      blocks.flatMap(
        ({ blockerId, blockedId }) =>
          [
            [blockerId, blockedId],
            [blockedId, blockerId],
          ] as const,
      ),
      ([userId]) => userId,
    );
    const special = [
      ...new Set([
        ...parking.spotsOf.keys(),
        ...parking.openToAll.map(({ requesterId }) => requesterId),
        ...blocksOf.keys(),
      ]),
    ].filter(estate.isActive);

    const { realtime } = ctx.services;
    realtime.emit(
      [rooms.estate(estate.id)],
      'parking:summary',
      summaryFor(ctx, parking, '', new Set()),
      special.map(rooms.user),
    );
    const own: { userId: string; summary: ParkingSummary }[] = [];
    for (const userId of special) {
      own.push({
        userId,
        summary: summaryFor(ctx, parking, userId, new Set(blocksOf.get(userId)?.map(([, other]) => other))),
      });
      if (own.length % SUMMARIES_PER_TURN === 0) await setImmediate();
    }
    for (const alike of groupBy(own, ({ summary }) => JSON.stringify(summary)).values())
      realtime.emit(
        alike.map(({ userId }) => rooms.user(userId)),
        'parking:summary',
        alike[0]?.summary as ParkingSummary,
      );
  });
}
