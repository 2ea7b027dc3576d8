import { freeTime, overlaps, type Interval } from '@estate/contract';
import type { Calendar } from './calendar';
import { noteConsequence } from './consequences';
import { offersHolding } from './fit';
import { cancelLoans, shortenLoans } from './loan-ending';
import { selectUnendedLoans } from './loan-reads';
import { selectOffersOf } from './offer-rows';
import { declineRequests } from './request-closing';
import type { LoanRow, RequestRow } from './tables';
import { SHORTEST_LOAN, timesWanted } from './time';
import type { MemberParkingTx } from './transaction';

const touches = (times: Interval[], others: Interval[]): boolean =>
  times.some((time) => others.some((other) => overlaps(time, other)));

/** The longest part of a loan that keeps its spot. A loan under another offer loses only what nothing else holds. */
function whatRemains(loan: LoanRow, { offer, ofSpot }: Calendar, removed: Interval[]): Interval | undefined {
  const stillOffered = ofSpot.filter((each) => !each.offer.withdrawn).flatMap(({ offered }) => offered);
  const lost = freeTime(removed, loan.offerId === offer.id ? [] : stillOffered, loan);
  if (lost.length === 0) return loan;
  return freeTime([loan], lost, loan)
    .filter(({ from, to }) => to - from >= SHORTEST_LOAN)
    .sort((a, b) => b.to - b.from - (a.to - a.from))[0];
}

async function takeBackLoans(tx: MemberParkingTx, calendar: Calendar, removed: Interval[]): Promise<void> {
  const loans = await selectUnendedLoans(tx)
    .selectAll()
    .where('offerId', 'in', selectOffersOf(tx.db, [calendar.offer.spotId]))
    .orderBy('from')
    .execute();
  const cancelled: LoanRow[] = [];
  const cuts: { before: LoanRow; kept: Interval }[] = [];
  for (const loan of loans.filter((each) => touches([each], removed))) {
    // A car that is already there cannot be moved by the app.
    const kept = loan.from <= tx.now ? loan : whatRemains(loan, calendar, removed);
    const effect = kept === loan ? 'loan_stays' : kept ? 'loan_shortened' : 'loan_cancelled';
    noteConsequence(tx, effect, { ...loan, ...kept }, loan.borrowerId);
    if (!kept) cancelled.push(loan);
    else if (kept !== loan) cuts.push({ before: loan, kept });
  }
  await shortenLoans(tx, cuts, tx.userId);
  await cancelLoans(tx, cancelled, tx.userId);
}

function isStillOffered(
  tx: MemberParkingTx,
  request: RequestRow,
  { ofSpot }: Calendar,
  removed: Interval[],
): boolean {
  const asked = ofSpot.find(({ offer }) => offer.id === request.offerId);
  const times = timesWanted(tx, request);
  if (asked?.offer.withdrawn) return false;
  if (!touches(times, removed)) return true;
  return asked !== undefined && !request.extendsLoanId && times.some((time) => offersHolding(asked, time));
}

/** Follows up time that an offer no longer holds: its coming loans are shortened or cancelled, and its requests declined. */
export async function takeBack(tx: MemberParkingTx, calendar: Calendar, removed: Interval[]): Promise<void> {
  await takeBackLoans(tx, calendar, removed);

  const requests = await tx.db
    .selectFrom('parkingRequests')
    .selectAll()
    .where('offerId', 'in', selectOffersOf(tx.db, [calendar.offer.spotId]))
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .execute();
  const ids = requests
    .filter((request) => !isStillOffered(tx, request, calendar, removed))
    .map(({ id }) => id);
  if (ids.length > 0) await declineRequests(tx, tx.userId, (eb) => eb('id', 'in', ids));

  for (const { offer, offered } of calendar.ofSpot)
    if (!offer.withdrawn && !offer.takenById && touches(offered, removed))
      noteConsequence(tx, 'offer_stays', offer, offer.ownerId);
}
