import { covers, freeTime, type offerApi, type Reply } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { readTogether } from '../../platform/read-together';
import { calendarsDuring, SHORTEST_STRETCH } from './availability';
import { present } from './rows';
import { outOfReach } from './search';

// Every open Feed asks for its summary after each change to parking.
const readEstate = readTogether(async (ctx) => {
  const soon = { from: present(ctx), to: present(ctx) + SHORTEST_STRETCH };
  const freeNow = (await calendarsDuring(ctx, soon, new Set()))
    .filter(({ offered, lent }) => covers(freeTime(offered, lent, soon), soon))
    .map(({ offer }) => offer);
  const requests = await ctx.db
    .selectFrom('parkingRequests')
    .leftJoin('offers', 'offers.id', 'parkingRequests.offerId')
    .select(['requesterId', 'ownerId'])
    .where('parkingRequests.estateId', '=', ctx.estate.id)
    .where('status', '=', 'open')
    .where('parkingRequests.to', '>', ctx.now)
    .execute();
  return { freeNow, requests };
});

export async function summarise(ctx: MemberContext): Promise<Reply<typeof offerApi.summary>> {
  const except = await outOfReach(ctx, ctx.userId);
  const { freeNow, requests } = await readEstate(ctx);
  const spotIds = freeNow.filter(({ ownerId }) => !except.has(ownerId)).map(({ spotId }) => spotId);
  const reachable = requests.filter(({ requesterId }) => !except.has(requesterId));
  const inNeed = reachable.filter(({ ownerId }) => ownerId === null).map(({ requesterId }) => requesterId);
  return {
    freeNow: new Set(spotIds).size,
    neighboursInNeed: new Set(inNeed).size,
    waitingForMe: reachable.filter(({ ownerId }) => ownerId === ctx.userId).length,
  };
}
