import { z } from 'zod';
import { clockInput, distinct, id, line, paragraph, windowSchema } from '../fields';
import { DAY, limits } from '../limits';
import { asProblem, type FieldProblem } from '../problems';
import type { Interval } from '../rules/intervals';
import { labelKey } from '../rules/text';
import { personSchema } from './people';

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

export const spotLabel = line(1, limits.spotLabel).refine(
  (label) => label === '' || labelKey(label) !== '',
  asProblem('invalid'),
);

export const spotDetailsInput = z
  .object({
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
  location: z.string(),
  covered: z.boolean(),
  charger: z.boolean(),
  accessible: z.boolean(),
  heightLimitCm: z.int().nullable(),
});
export type Spot = z.output<typeof spotSchema>;

export const ownSpotSchema = spotSchema.extend({ directions: z.string() });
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
  weekly: weeklyInput.nullable(),
  status: z.enum(['open', 'taken', 'expired', 'withdrawn']),
  takenById: id.nullable(),
  freeWindows: z.array(windowSchema),
  /** Offered time that is lent, to whomever. */
  lentWindows: z.array(windowSchema),
  /** How much of the time searched for is free. Null with no search. */
  match: z.enum(['full', 'partial', 'none']).nullable(),
});
export type Offer = z.output<typeof offerSchema>;

export const parkingRequestSchema = windowSchema.extend({
  id,
  requester: personSchema,
  note: z.string(),
  status: z.enum(['open', 'fulfilled', 'withdrawn', 'declined', 'expired']),
  /** Null where the request is open to all owners. */
  offerId: id.nullable(),
  spotLabel: z.string().nullable(),
  owner: personSchema.nullable(),
  /** The time asked for has since been lent to someone else. */
  gone: z.boolean(),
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
  pricePerDayMinor: z.int().nullable(),
  thanked: z.boolean(),
});
export type Loan = z.output<typeof loanSchema>;
