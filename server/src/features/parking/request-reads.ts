import {
  totalPrice,
  type Page,
  type ParkingRequest,
  type parkingRequestApi,
  type Proposal,
  type Received,
} from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { EstateContext, MemberContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, toPage } from '../../platform/paging';
import { blockedEitherWay } from '../../shared/people/blocks';
import { calendarsOf, type Calendar } from './calendar';
import { whyGone } from './fit';
import { selectOwnLoans } from './loan-reads';
import { lendersOf, offerRow, selectOwnOffers } from './offer-rows';
import { describeSpot, spotsById } from './spot-reads';
import type { RequestRow } from './tables';
import { fromNow, present, timesWanted } from './time';
import { fromWeeklyColumns } from './weekly';

export function selectOpenRequests({
  db,
  estate,
  now,
}: EstateContext): SelectQueryBuilder<Tables, 'parkingRequests', object> {
  return db
    .selectFrom('parkingRequests')
    .where('parkingRequests.estateId', '=', estate.id)
    .where('status', '=', 'open')
    .where('parkingRequests.to', '>', now);
}

export async function requestRow({ db, estate }: EstateContext, id: string): Promise<RequestRow> {
  return found(
    await db
      .selectFrom('parkingRequests')
      .selectAll()
      .where('id', '=', id)
      .where('estateId', '=', estate.id)
      .executeTakeFirst(),
  );
}

/** A request that is aimed at an offer is seen only by its author and the spot's owners. */
export async function visibleRequest(ctx: MemberContext, id: string): Promise<RequestRow> {
  const request = await requestRow(ctx, id);
  if (request.requesterId === ctx.userId) return request;
  const isHidden = request.offerId
    ? !(await lendersOf(ctx, await offerRow(ctx, request.offerId))).includes(ctx.userId)
    : ctx.role !== 'admin' &&
      request.status === 'open' &&
      (await blockedEitherWay(ctx, ctx.userId)).has(request.requesterId);
  if (isHidden) throw new Refusal('not_found');
  return request;
}

/** The calendar of the offer that each of these requests is aimed at. */
export async function calendarsAskedBy(
  ctx: EstateContext,
  requests: RequestRow[],
): Promise<Map<string | null, Calendar>> {
  const offerIds = requests.flatMap(({ offerId }) => offerId ?? []);
  if (offerIds.length === 0) return new Map();
  const offers = await ctx.db.selectFrom('offers').selectAll().where('id', 'in', offerIds).execute();
  const calendars = await calendarsOf(ctx, offers, {
    from: present(ctx),
    to: Math.max(...requests.map(({ to }) => to)),
  });
  return new Map(calendars.map((calendar) => [calendar.offer.id, calendar]));
}

export function goneBecause(
  ctx: EstateContext,
  request: RequestRow,
  calendar: Calendar | undefined,
): ParkingRequest['goneBecause'] {
  return calendar ? whyGone(calendar, timesWanted(ctx, request), request.extendsLoanId !== null) : null;
}

async function describeRequests(ctx: MemberContext, rows: RequestRow[]): Promise<ParkingRequest[]> {
  const { db, estate, userId } = ctx;
  const calendars = await calendarsAskedBy(ctx, rows);
  const openToAllIds = rows
    .filter(({ offerId, status, to }) => !offerId && status === 'open' && to > ctx.now)
    .map(({ id }) => id);
  const proposals =
    openToAllIds.length === 0
      ? []
      : await db
          .selectFrom('proposals')
          .selectAll()
          .where('requestId', 'in', openToAllIds)
          .orderBy('pricePerDayMinor')
          .execute();
  const spots = await spotsById(
    ctx,
    [...[...calendars.values()].map(({ offer }) => offer), ...proposals].map(({ spotId }) => spotId),
  );
  const loanIds = rows.flatMap(({ loanId }) => loanId ?? []);
  const ownLoans =
    loanIds.length === 0 ? [] : await selectOwnLoans(ctx).select('id').where('id', 'in', loanIds).execute();

  const proposalsFor = (request: RequestRow): Proposal[] =>
    proposals
      .filter(
        ({ requestId, ownerId }) =>
          requestId === request.id && [request.requesterId, ownerId].includes(userId),
      )
      .map(({ id, ownerId, spotId, pricePerDayMinor }) => ({
        id,
        owner: estate.person(ownerId),
        spot: describeSpot(spots(spotId)),
        pricePerDayMinor,
        totalMinor: totalPrice(pricePerDayMinor, fromNow(ctx, request)) ?? 0,
      }));

  return rows.map((row) => {
    const { id, note, offerId, extendsLoanId, loanId, reached, pricePerDayMinor } = row;
    const calendar = calendars.get(offerId);
    const status = row.status === 'open' && row.to <= ctx.now ? 'expired' : row.status;
    const because = status === 'open' ? goneBecause(ctx, row, calendar) : null;
    return {
      id,
      ...estate.zone.formatWindow(row),
      requester: estate.person(row.requesterId),
      note,
      status,
      offerId,
      spotLabel: calendar ? spots(calendar.offer.spotId).label : null,
      owner: calendar ? estate.person(calendar.offer.ownerId) : null,
      gone: because !== null,
      goneBecause: because,
      anotherCar: row.anotherCar === 1,
      reached,
      weekly: fromWeeklyColumns(row),
      pricePerDayMinor,
      proposals: proposalsFor(row),
      extendsLoanId,
      loanId: ownLoans.some((loan) => loan.id === loanId) ? loanId : null,
    };
  });
}

export async function getRequest(ctx: MemberContext, id: string): Promise<ParkingRequest> {
  return (await describeRequests(ctx, [await visibleRequest(ctx, id)]))[0] as ParkingRequest;
}

export async function listRequests(
  ctx: MemberContext,
  { box, offerId, cursor, limit }: Received<typeof parkingRequestApi.list>,
): Promise<Page<ParkingRequest>> {
  const { db, userId } = ctx;
  let query = selectOpenRequests(ctx).selectAll();
  if (box === 'all') query = query.where('offerId', 'is', null);
  if (box === 'sent') query = query.where('requesterId', '=', userId);
  if (box === 'received') query = query.where('offerId', 'in', selectOwnOffers(db, userId));
  if (offerId) query = query.where('offerId', '=', offerId);

  const blocked = [...(await blockedEitherWay(ctx, userId))];
  if (blocked.length > 0) query = query.where('requesterId', 'not in', blocked);
  const [from, id] = cursorParts(cursor, 'number.id');
  if (id) query = query.where((eb) => eb(eb.refTuple('from', 'id'), '>', eb.tuple(Number(from), id)));

  const rows = await query
    .orderBy('from')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => `${row.from}.${row.id}`);
  return { items: await describeRequests(ctx, items), nextCursor };
}
