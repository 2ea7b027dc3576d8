import type { Page, ParkingRequest, parkingRequestApi, Received } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, toPage } from '../../platform/paging';
import { blockedEitherWay } from '../../shared/people/blocks';
import { calendarsOf, isGone } from './availability';
import { present } from './rows';
import { spotsById } from './spots';
import type { RequestRow } from './tables';

async function describeRequests(ctx: MemberContext, rows: RequestRow[]): Promise<ParkingRequest[]> {
  const { db, estate, userId } = ctx;
  const offerIds = rows.flatMap(({ offerId }) => offerId ?? []);
  const offers =
    offerIds.length === 0
      ? []
      : await db.selectFrom('offers').selectAll().where('id', 'in', offerIds).execute();
  const calendars = await calendarsOf(ctx, offers, {
    from: present(ctx),
    to: Math.max(0, ...rows.map(({ to }) => to)),
  });
  const spots = await spotsById(
    ctx,
    offers.map(({ spotId }) => spotId),
  );
  const loanIds = rows.flatMap(({ loanId }) => loanId ?? []);
  const lentByMe =
    loanIds.length === 0
      ? []
      : await db
          .selectFrom('loans')
          .select('id')
          .where('id', 'in', loanIds)
          .where('ownerId', '=', userId)
          .execute();

  return rows.map((row) => {
    const { id, note, offerId, extendsLoanId, loanId } = row;
    const calendar = calendars.find(({ offer }) => offer.id === offerId);
    const status = row.status === 'open' && row.to <= ctx.now ? 'expired' : row.status;
    return {
      id,
      ...estate.zone.formatWindow(row),
      requester: estate.person(row.requesterId),
      note,
      status,
      offerId,
      spotLabel: calendar ? spots(calendar.offer.spotId).label : null,
      owner: calendar ? estate.person(calendar.offer.ownerId) : null,
      gone: status === 'open' && calendar !== undefined && isGone(ctx, calendar, row),
      extendsLoanId,
      loanId: row.requesterId === userId || lentByMe.some((loan) => loan.id === loanId) ? loanId : null,
    };
  });
}

/** An aimed request is seen only by the two people. */
export async function getRequest(ctx: MemberContext, id: string): Promise<ParkingRequest> {
  const rows = await ctx.db
    .selectFrom('parkingRequests')
    .selectAll()
    .where('id', '=', id)
    .where('estateId', '=', ctx.estate.id)
    .execute();
  const request = found((await describeRequests(ctx, rows))[0]);
  if (request.owner && request.owner.id !== ctx.userId && request.requester.id !== ctx.userId)
    throw new Refusal('not_found');
  return request;
}

export async function listRequests(
  ctx: MemberContext,
  { box, offerId, cursor, limit }: Received<typeof parkingRequestApi.list>,
): Promise<Page<ParkingRequest>> {
  const { db, userId } = ctx;
  let query = db
    .selectFrom('parkingRequests')
    .selectAll()
    .where('estateId', '=', ctx.estate.id)
    .where('status', '=', 'open')
    .where('to', '>', ctx.now);
  if (box === 'all') query = query.where('offerId', 'is', null);
  if (box === 'sent') query = query.where('requesterId', '=', userId);
  if (box === 'received')
    query = query.where('offerId', 'in', db.selectFrom('offers').select('id').where('ownerId', '=', userId));
  if (offerId) query = query.where('offerId', '=', offerId);

  const blocked = [...(await blockedEitherWay(ctx, userId))];
  if (blocked.length > 0) query = query.where('requesterId', 'not in', blocked);
  const [from, id] = cursorParts(cursor, 'number.id');
  if (id) query = query.where((eb) => eb(eb.refTuple('from', 'id'), '>', eb.tuple(Number(from), id)));

  const { items, nextCursor } = toPage(
    await query
      .orderBy('from')
      .orderBy('id')
      .limit(limit + 1)
      .execute(),
    limit,
    (row) => `${row.from}.${row.id}`,
  );
  return { items: await describeRequests(ctx, items), nextCursor };
}
