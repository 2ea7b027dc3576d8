import { z } from 'zod';
import { clockInput, distinct, id, line, paragraph, windowSchema } from '../fields';
import { DAY, limits } from '../limits';
import { asProblem, type FieldProblem } from '../problems';
import type { Interval } from '../rules/intervals';
import { labelKey } from '../rules/text';
import { personSchema } from './people';
import { version } from './writes';

/** What is wrong with the window of an offer or a request, and at which end. */
export function windowProblem(
  { from, to }: Interval,
  now: number,
  clocksGoBackBy = 0,
): (FieldProblem & { field: 'from' | 'to' }) | null {
  if (to <= from) return { field: 'to', problem: 'window_order' };
  if (to <= now) return { field: 'to', problem: 'window_past' };
  if (from > now + (limits.parkingDaysAhead + 1) * DAY) return { field: 'from', problem: 'window_too_far' };
  // Ninety days on the wall clock are an hour longer when the clocks go back.
  if (to - from > limits.parkingWindowDays * DAY + clocksGoBackBy) {
    return { field: 'to', problem: 'window_too_long', limit: limits.parkingWindowDays };
  }
  return null;
}

/** Each started 24 hours is a day. Null where it is free. */
export function totalPrice(pricePerDayMinor: number | null, { from, to }: Interval): number | null {
  return pricePerDayMinor && pricePerDayMinor * Math.ceil((to - from) / DAY);
}

/** What a driver needs to get in. */
export const spotAccesses = ['open', 'code', 'remote'] as const;
const spotAccess = z.enum(spotAccesses).nullable();

export const spotLabel = line(1, limits.spotLabel).refine(
  (label) => label === '' || labelKey(label) !== '',
  asProblem('invalid'),
);

export const spotDetailsInput = z
  .object({
    /** Tells apart two spots with one label. */
    garage: line(0, limits.spotGarage),
    access: spotAccess,
    location: line(0, limits.spotLocation),
    covered: z.boolean(),
    charger: z.boolean(),
    accessible: z.boolean(),
    heightLimitCm: z.int().min(100).max(600).nullable(),
    directions: paragraph(0, limits.spotDirections),
  })
  .partial();
export type SpotDetails = z.output<typeof spotDetailsInput>;

export const spotSchema = z.object({
  id,
  label: z.string(),
  garage: z.string(),
  access: spotAccess,
  location: z.string(),
  covered: z.boolean(),
  charger: z.boolean(),
  accessible: z.boolean(),
  heightLimitCm: z.int().nullable(),
});
export type Spot = z.output<typeof spotSchema>;

export const ownSpotSchema = spotSchema.extend({
  directions: z.string(),
  /** The household that shares it. Each has the same controls and alerts. */
  owners: z.array(personSchema),
  /** Their requests need no approval. */
  trusted: z.array(personSchema),
  version,
});
export type OwnSpot = z.output<typeof ownSpotSchema>;

export const weeklyInput = z.object({
  /** Monday is 1. An `end` at or before `start` falls on the next day. */
  days: distinct(z.array(z.int().min(1).max(7)).min(1).max(7)),
  start: clockInput,
  end: clockInput,
});
export type WeeklyHours = z.output<typeof weeklyInput>;

export const offerSchema = windowSchema.extend({
  id,
  owner: personSchema,
  spotLabel: z.string(),
  spot: spotSchema,
  free: z.boolean(),
  pricePerDayMinor: z.int().nullable(),
  shared: z.boolean(),
  instant: z.boolean(),
  /** The caller needs no approval: it is instant, or its owner trusts them. */
  instantForMe: z.boolean(),
  /** The caller owns the spot, alone or with others. */
  mine: z.boolean(),
  weekly: weeklyInput.nullable(),
  /** A weekly offer that extends itself until it is stopped. */
  renews: z.boolean(),
  /** Made for one loan by answering a request. It was never published, and cannot be edited. */
  forOneLoan: z.boolean(),
  version,
  status: z.enum(['open', 'taken', 'expired', 'withdrawn']),
  takenById: id.nullable(),
  freeWindows: z.array(windowSchema),
  /** Offered time that is lent, to whomever. */
  lentWindows: z.array(windowSchema),
  /** How much of the time searched for is free. Null with no search. */
  match: z.enum(['full', 'partial', 'none']).nullable(),
  /** What a full match costs. Where it runs on into another offer of the spot, the higher price holds for all of it. */
  totalMinor: z.int().nullable(),
});
export type Offer = z.output<typeof offerSchema>;

/** An owner's answer that names a price. It becomes a loan only if the borrower accepts. */
const proposalSchema = z.object({
  id,
  owner: personSchema,
  spot: spotSchema,
  pricePerDayMinor: z.int(),
  totalMinor: z.int(),
});
export type Proposal = z.output<typeof proposalSchema>;

export const parkingRequestSchema = windowSchema.extend({
  id,
  requester: personSchema,
  note: z.string(),
  status: z.enum(['open', 'fulfilled', 'withdrawn', 'declined', 'expired']),
  /** Null where the request is open to all owners. */
  offerId: id.nullable(),
  spotLabel: z.string().nullable(),
  owner: personSchema.nullable(),
  /** It cannot be accepted now, because of someone else's loan. */
  gone: z.boolean(),
  /** That very time is lent, or the offer was for one loan and is taken. */
  goneBecause: z.enum(['lent', 'taken']).nullable(),
  anotherCar: z.boolean(),
  /** How many owners were told. */
  reached: z.int(),
  /** Set where it asks for the same hours every week, from `from` until `to`. */
  weekly: weeklyInput.nullable(),
  /** The most that its author has agreed to pay. */
  pricePerDayMinor: z.int().nullable(),
  /** All of them for its author, and their own for an owner. */
  proposals: z.array(proposalSchema),
  /** Set where it asks for more time on a running loan. */
  extendsLoanId: id.nullable(),
  /** The loan that fulfilled it, for the two people in that loan. */
  loanId: id.nullable(),
});
export type ParkingRequest = z.output<typeof parkingRequestSchema>;

export const loanSchema = windowSchema.extend({
  id,
  offerId: id,
  requestId: id,
  status: z.enum(['confirmed', 'cancelled', 'finished']),
  started: z.boolean(),
  owner: personSchema,
  borrower: personSchema,
  spotLabel: z.string(),
  spot: spotSchema,
  /** Sent only while the loan is confirmed. */
  directions: z.string().nullable(),
  plate: z.string().nullable(),
  /** Each is sent only while the loan is confirmed. */
  ownerPhone: z.string().nullable(),
  borrowerPhone: z.string().nullable(),
  /** Whose number `ownerPhone` is. Any of the spot's owners may give it. */
  phoneOwner: personSchema.nullable(),
  pricePerDayMinor: z.int().nullable(),
  totalMinor: z.int().nullable(),
  anotherCar: z.boolean(),
  /** Set where it is one week of a standing loan. The other weeks have the same `requestId`. */
  weekly: weeklyInput.nullable(),
  thanked: z.boolean(),
  version,
});
export type Loan = z.output<typeof loanSchema>;

export const parkingSummarySchema = z.object({
  freeNow: z.int(),
  neighboursInNeed: z.int(),
  waitingForMe: z.int(),
  /** The soonest of the neighbours' requests that are open to all. */
  nextRequest: windowSchema.extend({ id, requester: personSchema, note: z.string() }).nullable(),
});
export type ParkingSummary = z.output<typeof parkingSummarySchema>;
