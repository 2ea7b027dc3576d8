// Whether a spot can be lent for a time, and on what terms. Nothing here reads the database.
import { freeTime, overlaps, type Interval, type ParkingRequest } from '@estate/contract';
import type { Calendar } from './calendar';
import type { OfferRow } from './tables';

export interface Fit {
  /** The offer that was asked, and any others of its spot that the time runs on into. */
  offers: OfferRow[];
  /** The highest of their prices. */
  pricePerDayMinor: number | null;
  instant: boolean;
}

export type Obstacle = 'offer_closed' | 'already_taken' | 'outside_offer' | 'already_have_spot';

export const priceOf = ({ pricePerDayMinor }: { pricePerDayMinor: number | null }): number =>
  pricePerDayMinor ?? 0;

export function isLent({ lent }: Calendar, wanted: Interval): boolean {
  return lent.some((loan) => loan.to > loan.from && overlaps(loan, wanted));
}

/** The offers that together hold all of this time, lent or not. The one asked must hold some of it. */
export function offersHolding(calendar: Calendar, wanted: Interval): OfferRow[] | null {
  const others = calendar.ofSpot
    .filter(
      ({ offer }) =>
        offer.id !== calendar.offer.id && !offer.withdrawn && !offer.takenById && !offer.forOneLoan,
    )
    .sort((a, b) => priceOf(a.offer) - priceOf(b.offer));
  const offers: OfferRow[] = [];
  let missing = [wanted];
  for (const { offer, offered } of [calendar, ...others]) {
    if (!missing.some((part) => offered.some((window) => overlaps(window, part)))) continue;
    offers.push(offer);
    missing = freeTime(missing, offered, wanted);
  }
  return missing.length === 0 && offers[0] === calendar.offer ? offers : null;
}

export function fitOf(calendar: Calendar, wanted: Interval): Fit | Obstacle {
  if (calendar.offer.withdrawn) return 'offer_closed';
  if (calendar.offer.takenById || isLent(calendar, wanted)) return 'already_taken';
  const offers = offersHolding(calendar, wanted);
  if (!offers) return 'outside_offer';
  return {
    offers,
    pricePerDayMinor: Math.max(...offers.map(priceOf)) || null,
    instant: offers.every(({ instant }) => instant),
  };
}

export const isFit = (fit: Fit | Obstacle): fit is Fit => typeof fit !== 'string';

/** Why none of the times that a request asks for can be had now, where another loan is the reason. */
export function whyGone(
  calendar: Calendar,
  wanted: Interval[],
  asksForMore: boolean,
): ParkingRequest['goneBecause'] {
  if (wanted.every((time) => isLent(calendar, time))) return 'lent';
  return calendar.offer.takenById && !asksForMore ? 'taken' : null;
}
