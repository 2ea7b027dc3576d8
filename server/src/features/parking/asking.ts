import {
  covers,
  freeTime,
  limits,
  links,
  type loanApi,
  type ParkingRequest,
  type parkingRequestApi,
  type Received,
  type Interval,
} from '@estate/contract';
import { lockMembership, requireOwner, requireOwnerOrAdmin } from '../../platform/access/sessions';
import type { MemberContext, MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { invalidField, Refusal } from '../../platform/errors';
import { markAllRead } from '../../shared/notifications/inbox';
import { retractNotices } from '../../shared/notifications/notify';
import { requireNoBlock } from '../../shared/people/blocks';
import { allThatIsLeft, calendarOf, isLent, obstacleTo } from './availability';
import { fulfil } from './lending';
import { requireRunning, withdrawExtensions } from './loan-changes';
import { notifyFittingOwners } from './matching';
import { labelOf, notifyParking } from './notices';
import { getRequest } from './requests';
import {
  changeParking,
  checkWindow,
  fromNow,
  lockLoan,
  lockOffer,
  lockRequest,
  offerRow,
  setRequestStatus,
  spotRow,
  withdrawRequests,
} from './rows';
import type { OfferRow, RequestRow } from './tables';

type Asking = Received<typeof parkingRequestApi.create>;

async function insertRequest(
  tx: MemberTx,
  id: string,
  window: Interval,
  fields: Partial<RequestRow>,
): Promise<RequestRow> {
  const { db, userId: requesterId } = tx;
  const open = await db
    .selectFrom('parkingRequests')
    .select('id')
    .where('requesterId', '=', requesterId)
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .execute();
  if (open.length >= limits.openRequestsPerMember) throw new Refusal('too_many_requests');
  const blank = { offerId: null, note: '', status: 'open', extendsLoanId: null, loanId: null } as const;
  const request: RequestRow = { ...blank, id, ...window, estateId: tx.estate.id, requesterId, ...fields };
  await db.insertInto('parkingRequests').values(request).execute();
  return request;
}

function windowOf(ctx: MemberContext, input: Asking, fallback?: Interval): Interval {
  const edge = (name: 'from' | 'to'): number => {
    const time = input[name] === undefined ? fallback?.[name] : ctx.estate.zone.parse(input[name]);
    if (time === undefined) throw invalidField(name, { problem: 'required' });
    return time;
  };
  return checkWindow(ctx, { from: edge('from'), to: edge('to') });
}

async function passToOwner(
  tx: MemberTx,
  offer: OfferRow,
  request: RequestRow,
  instant: boolean,
): Promise<void> {
  if (instant) return void (await fulfil(tx, offer, request));
  const kind = request.extendsLoanId ? 'parking_more_time' : 'parking_asked';
  await notifyParking(tx, [offer.ownerId], {
    kind,
    about: 'request',
    id: request.id,
    actorId: tx.userId,
    preview: await labelOf(tx, offer),
    window: request,
  });
}

/** One person cannot use a spot twice at once, so a request that overlaps their earlier one corrects it. */
function withdrawCorrected(tx: MemberTx, offerId: string, { from, to }: Interval): Promise<void> {
  return withdrawRequests(tx, (eb) =>
    eb.and({ requesterId: tx.userId, offerId }).and('from', '<', to).and('to', '>', from),
  );
}

/** With no window, it asks for the offer's first free stretch. */
async function askForSpot(tx: MemberTx, id: string, offerId: string, input: Asking): Promise<void> {
  const offer = await lockOffer(tx, offerId);
  if (offer.ownerId === tx.userId) throw new Refusal('own_spot');
  await requireNoBlock(tx, tx.userId, offer.ownerId);
  if (offer.to <= tx.now) throw new Refusal('offer_closed');

  const calendar = await calendarOf(tx, offer, allThatIsLeft(tx));
  const window = windowOf(
    tx,
    input,
    freeTime(calendar.offered, calendar.lent, allThatIsLeft(tx))[0] ?? offer,
  );
  const obstacle = obstacleTo(calendar, fromNow(tx, window));
  if (obstacle) throw new Refusal(obstacle);
  await withdrawCorrected(tx, offerId, window);
  await passToOwner(
    tx,
    offer,
    await insertRequest(tx, id, window, { offerId, note: input.note }),
    offer.instant === 1,
  );
}

async function askOnce(
  ctx: MemberContext,
  clientId: string | undefined,
  ask: (tx: MemberTx, id: string) => Promise<void>,
): Promise<ParkingRequest> {
  const requestId = await changeParking(ctx, (outer) =>
    createOnce(outer, 'parking-request', clientId, async (tx, id) => {
      await lockMembership(tx);
      await ask(tx, id);
    }),
  );
  return getRequest(ctx, requestId);
}

export function createRequest(ctx: MemberContext, input: Asking): Promise<ParkingRequest> {
  return askOnce(ctx, input.clientId, async (tx, id) => {
    if (input.offerId) await askForSpot(tx, id, input.offerId, input);
    else
      await notifyFittingOwners(tx, await insertRequest(tx, id, windowOf(tx, input), { note: input.note }));
  });
}

/** An instant offer grants it at once, as far as the offer itself reaches. */
export function askForMore(
  ctx: MemberContext,
  input: Received<typeof loanApi.askForMore>,
): Promise<ParkingRequest> {
  return askOnce(ctx, input.clientId, async (tx, id) => {
    const loan = await lockLoan(tx, input.id);
    requireOwner(tx, loan.borrowerId);
    requireRunning(tx, loan);
    await requireNoBlock(tx, tx.userId, loan.ownerId);
    const more = checkWindow(tx, { from: loan.to, to: tx.estate.zone.parse(input.to) });
    checkWindow(tx, { from: loan.from, to: more.to });

    const offer = await offerRow(tx, loan.offerId);
    if (offer.withdrawn || (await spotRow(tx, offer.spotId)).released) throw new Refusal('offer_closed');
    const calendar = await calendarOf(tx, offer, more);
    if (isLent(calendar, more)) throw new Refusal('already_taken');
    await withdrawExtensions(tx, loan);
    const request = await insertRequest(tx, id, more, { offerId: offer.id, extendsLoanId: loan.id });
    await passToOwner(tx, offer, request, offer.instant === 1 && covers(calendar.offered, more));
  });
}

async function lockOpenRequest(tx: MemberTx, id: string): Promise<RequestRow> {
  const request = await lockRequest(tx, id);
  if (request.status !== 'open') throw new Refusal('request_closed');
  return request;
}

export function withdrawRequest(ctx: MemberContext, id: string): Promise<void> {
  return changeParking(ctx, async (tx) => {
    const { requester, offerId } = await getRequest(tx, id);
    (offerId ? requireOwner : requireOwnerOrAdmin)(tx, requester.id);
    await lockOpenRequest(tx, id);
    await setRequestStatus(tx, id, 'withdrawn');
    await retractNotices(tx, 'itemId', id);
  });
}

export async function declineRequest(ctx: MemberContext, id: string): Promise<ParkingRequest> {
  await changeParking(ctx, async (tx) => {
    const { owner, requester, spotLabel } = await getRequest(tx, id);
    if (owner?.id !== tx.userId) throw new Refusal('not_yours');
    const request = await lockOpenRequest(tx, id);
    await setRequestStatus(tx, id, 'declined');
    await markAllRead(tx, { link: links.parkingRequest(id) });
    await notifyParking(tx, [requester.id], {
      kind: 'parking_declined',
      about: 'request',
      id,
      actorId: tx.userId,
      preview: spotLabel ?? '',
      window: request,
    });
  });
  return getRequest(ctx, id);
}
