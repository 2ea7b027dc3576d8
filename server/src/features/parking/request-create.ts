import {
  covers,
  freeTime,
  limits,
  links,
  overlaps,
  totalLength,
  type Interval,
  type loanApi,
  type ParkingRequest,
  type parkingRequestApi,
  type Received,
} from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { createOnce, Existing } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { invalidField, Refusal } from '../../platform/errors';
import { reviseNotices } from '../../shared/notifications/notify';
import { blockedEitherWay, requireNoBlock } from '../../shared/people/blocks';
import { storeText } from '../../shared/people/stored-text';
import { calendarOf } from './calendar';
import { isLent, priceOf } from './fit';
import { hiddenOfferTest } from './household-blocks';
import { fulfil } from './loan-create';
import { withdrawExtensions } from './loan-ending';
import { borrowedLoan, requireRunning } from './loan-reads';
import { askingKind, nameOfSpot, notifyParking, sourceOf } from './notices';
import { lendersOf, offerRow } from './offer-rows';
import { closeRequests, noteRequest } from './request-closing';
import { hasSpotTest, lendableTimes } from './request-fit';
import { getRequest, selectOpenRequests } from './request-reads';
import { askNextOwners } from './request-waves';
import { scheduleNextWeek } from './request-weeks';
import { spotRow, trustedIdsOf } from './spot-reads';
import type { OfferRow, RequestRow } from './tables';
import { allThatIsLeft, checkWindow, fromNow, readWindow, SHORTEST_LOAN, timesWanted } from './time';
import { actOnParking, type MemberParkingTx } from './transaction';
import { toWeeklyColumns } from './weekly';

type Asking = Received<typeof parkingRequestApi.create>;

function newRequest(
  tx: MemberParkingTx,
  id: string,
  { from, to }: Interval,
  input: Partial<Asking> = {},
): RequestRow {
  const { note = '', anotherCar = false, weekly } = input;
  return {
    id,
    from,
    to,
    note,
    estateId: tx.estate.id,
    requesterId: tx.userId,
    status: 'open',
    anotherCar: toFlag(anotherCar),
    reached: 0,
    ...toWeeklyColumns(weekly),
    ...{
      offerId: null,
      extendsLoanId: null,
      loanId: null,
      pricePerDayMinor: null,
      nextWaveAt: null,
      backedOutId: null,
    },
  };
}

function ownOpenRequests(tx: MemberParkingTx): Promise<RequestRow[]> {
  return selectOpenRequests(tx).selectAll().where('requesterId', '=', tx.userId).orderBy('id').execute();
}

async function insertRequest(tx: MemberParkingTx, request: RequestRow): Promise<void> {
  if ((await ownOpenRequests(tx)).length >= limits.openRequestsPerMember)
    throw new Refusal('too_many_requests');
  await tx.db.insertInto('parkingRequests').values(request).execute();
  await noteRequest(tx, request);
}

/** Makes the loan at once where no approval is needed, and otherwise tells the spot's owners. */
async function passToOwners(
  tx: MemberParkingTx,
  offer: OfferRow,
  request: RequestRow,
  isInstant: boolean,
): Promise<void> {
  const blocked = await blockedEitherWay(tx, tx.userId);
  const ownerIds = (await lendersOf(tx, offer)).filter((userId) => !blocked.has(userId));
  await insertRequest(tx, { ...request, reached: ownerIds.length });
  if (isInstant) return void (await fulfil(tx, offer, request));
  await notifyParking(tx, ownerIds, {
    kind: askingKind(request),
    id: request.id,
    link: links.parkingRequest(request.id),
    actorId: tx.userId,
    preview: await nameOfSpot(tx, offer.spotId),
    window: timesWanted(tx, request)[0],
  });
  await scheduleNextWeek(tx, request);
}

const isTrusted = async (tx: MemberParkingTx, { spotId }: OfferRow): Promise<boolean> =>
  (await trustedIdsOf(tx, spotId)).includes(tx.userId);

/** With no window, it asks for the offer's first free time. */
async function askForSpot(tx: MemberParkingTx, id: string, offerId: string, input: Asking): Promise<void> {
  const offer = await offerRow(tx, offerId);
  if ((await lendersOf(tx, offer)).includes(tx.userId)) throw new Refusal('own_spot');
  if ((await hiddenOfferTest(tx))(offer)) throw new Refusal('blocked');
  if (offer.to <= tx.now) throw new Refusal('offer_closed');

  const left = allThatIsLeft(tx);
  const calendar = input.from && input.to ? undefined : await calendarOf(tx, offer, left);
  const request = newRequest(
    tx,
    id,
    readWindow(tx, input, calendar && (freeTime(calendar.offered, calendar.lent, left)[0] ?? offer)),
    input,
  );
  const fits = (await lendableTimes(tx, offer, request)).map(({ fit }) => fit);
  const price = Math.max(...fits.map(priceOf));
  if (
    price >
    priceOf(input.pricePerDayMinor === undefined ? offer : { pricePerDayMinor: input.pricePerDayMinor })
  )
    throw new Refusal('price_changed');

  // One person cannot use a spot twice at once, so a request like their earlier one corrects it.
  await closeRequests(tx, 'withdrawn', (eb) =>
    eb
      .and({ requesterId: tx.userId, offerId })
      .and('from', '<', request.to)
      .and('to', '>', request.from)
      .and('weeklyDays', request.weeklyDays === null ? 'is' : '=', request.weeklyDays),
  );
  const isInstant = fits.every(({ instant }) => instant) || (await isTrusted(tx, offer));
  await passToOwners(tx, offer, { ...request, offerId, pricePerDayMinor: price || null }, isInstant);
}

/** Asking again for the same car and much the same time gives the request that is already open. */
async function askEveryone(tx: MemberParkingTx, id: string, input: Asking): Promise<Existing | undefined> {
  if (input.weekly) throw invalidField('offerId', { problem: 'required' });
  const request = newRequest(tx, id, readWindow(tx, input), input);
  const wanted = fromNow(tx, request);
  if ((await hasSpotTest(tx, request))(wanted)) throw new Refusal('already_have_spot');

  const isSameNeed = (open: RequestRow): boolean =>
    !open.offerId &&
    open.anotherCar === request.anotherCar &&
    overlaps(open, wanted) &&
    totalLength(freeTime([wanted], [open], wanted)) < SHORTEST_LOAN;
  const existing = (await ownOpenRequests(tx)).find(isSameNeed);
  if (existing && input.note) {
    await tx.db
      .updateTable('parkingRequests')
      .set({ note: input.note })
      .where('id', '=', existing.id)
      .execute();
    await reviseNotices(
      tx,
      sourceOf(existing.id, 'parking_request_fits'),
      storeText({ text: input.note, mentions: [] }),
    );
    await noteRequest(tx, existing);
  }
  if (existing) return new Existing(existing.id);
  // A longer time takes the place of a shorter one, or two owners would each give up a spot for one car.
  await closeRequests(tx, 'withdrawn', (eb) =>
    eb
      .and({ requesterId: tx.userId, anotherCar: request.anotherCar })
      .and('offerId', 'is', null)
      .and('from', '>=', request.from > tx.now ? request.from : 0)
      .and('to', '<=', request.to),
  );
  await insertRequest(tx, request);
  await askNextOwners(tx, request);
  return undefined;
}

async function askOnce(
  ctx: MemberContext,
  clientId: string | undefined,
  ask: (tx: MemberParkingTx, id: string) => Promise<Existing | void>,
): Promise<ParkingRequest> {
  return getRequest(ctx, await actOnParking(ctx, (tx) => createOnce(tx, 'parking-request', clientId, ask)));
}

export function createRequest(ctx: MemberContext, input: Asking): Promise<ParkingRequest> {
  return askOnce(ctx, input.clientId, (tx, id) =>
    input.offerId ? askForSpot(tx, id, input.offerId, input) : askEveryone(tx, id, input),
  );
}

/** It is granted at once where a new loan would be, as far as the offer reaches and unless its price has risen. */
export function askForMore(
  ctx: MemberContext,
  input: Received<typeof loanApi.askForMore>,
): Promise<ParkingRequest> {
  return askOnce(ctx, input.clientId, async (tx, id) => {
    const loan = await borrowedLoan(tx, input.id);
    requireRunning(tx, loan);
    await requireNoBlock(tx, tx.userId, loan.ownerId);
    const more = checkWindow(tx, { from: loan.to, to: tx.estate.zone.parse(input.to) });
    checkWindow(tx, { from: loan.from, to: more.to });

    const offer = await offerRow(tx, loan.offerId);
    if (offer.withdrawn || (await spotRow(tx, offer.spotId)).released) throw new Refusal('offer_closed');
    const calendar = await calendarOf(tx, offer, more);
    if (isLent(calendar, more)) throw new Refusal('already_taken');
    await withdrawExtensions(tx, loan);
    const { anotherCar, pricePerDayMinor } = loan;
    const request = {
      ...newRequest(tx, id, more),
      offerId: offer.id,
      extendsLoanId: loan.id,
      anotherCar,
      pricePerDayMinor,
    };
    const isOnOffer = covers(calendar.offered, more) && priceOf(offer) <= priceOf(loan);
    await passToOwners(
      tx,
      offer,
      request,
      isOnOffer && (offer.instant === 1 || (await isTrusted(tx, offer))),
    );
  });
}
