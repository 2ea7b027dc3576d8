import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import {
  clientId,
  clockInput,
  distinct,
  id,
  line,
  pageOf,
  paging,
  paragraph,
  priceMinor,
  queryFlag,
  time,
  timeInput,
} from '../fields';
import { DAY, HOUR, limits } from '../limits';
import { flag, type FieldProblem } from '../problems';
import type { Stretch } from '../rules/stretches';
import { labelKey } from '../rules/text';
import { personSchema } from './people';

export const parkingRefusals = {
  already_taken: [409, 'Already taken'],
  spot_claimed: [
    409,
    'A neighbour has already registered this spot. If it is yours, ask an admin to release it',
  ],
  spot_label_fixed: [409, 'A different label is a different spot. Remove this one and offer the other'],
  own_spot: [409, 'You cannot borrow your own spot'],
  offer_closed: [409, 'This offer has ended or was withdrawn'],
  outside_offer: [409, 'The spot is not offered for all of that time'],
  request_closed: [409, 'This request is no longer open'],
  loan_started: [409, 'This loan has started, so it cannot be cancelled'],
  loan_not_running: [409, 'This loan is not running now'],
  loan_not_finished: [409, 'This loan has not finished'],
  loan_over: [409, 'This loan is over'],
  too_many_spots: [409, `You can have at most ${limits.spotsPerMember} spots`],
  too_many_offers: [409, `You can have at most ${limits.openOffersPerMember} offers at a time`],
  too_many_requests: [409, `You can have at most ${limits.openRequestsPerMember} open requests`],
} as const satisfies Refusals;

/** What is wrong with the window of an offer or a request, and at which end. */
export function windowProblem(
  { from, to }: Stretch,
  now: number,
): (FieldProblem & { field: 'from' | 'to' }) | null {
  if (to <= from) return { field: 'to', problem: 'window_order' };
  if (to <= now) return { field: 'to', problem: 'window_past' };
  if (from > now + (limits.parkingDaysAhead + 1) * DAY) return { field: 'from', problem: 'window_too_far' };
  // Ninety days on the wall clock are an hour longer when the clocks go back.
  if (to - from > limits.parkingWindowDays * DAY + HOUR) {
    return { field: 'to', problem: 'window_too_long', limit: limits.parkingWindowDays };
  }
  return null;
}

const windowSchema = z.object({ from: time, to: time });
export type TimeWindow = z.output<typeof windowSchema>;

const spotLabel = line(1, limits.spotLabel).refine(
  (label) => label === '' || labelKey(label) !== '',
  flag('invalid'),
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

const spotSchema = z.object({
  id,
  label: z.string(),
  location: z.string(),
  covered: z.boolean(),
  charger: z.boolean(),
  accessible: z.boolean(),
  heightLimitCm: z.int().nullable(),
});
export type Spot = z.output<typeof spotSchema>;

const ownSpotSchema = spotSchema.extend({ directions: z.string() });
export type OwnSpot = z.output<typeof ownSpotSchema>;

const weeklyInput = z.object({
  /** Monday is 1. An `end` at or before `start` falls on the next day. */
  days: distinct(z.array(z.int().min(1).max(7)).min(1).max(7)),
  start: clockInput,
  end: clockInput,
});
export type WeeklyHours = z.output<typeof weeklyInput>;

const offerSchema = windowSchema.extend({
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

const requestSchema = windowSchema.extend({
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
export type ParkingRequest = z.output<typeof requestSchema>;

const loanSchema = windowSchema.extend({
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

const optionalWindow = { from: timeInput.optional(), to: timeInput.optional() };
const EXAMPLE_TIME = '2027-06-05T20:00';

export const spotApi = {
  mine: endpoint('GET /parking/spots', 'member', {
    summary: "The caller's spots",
    output: pageOf(ownSpotSchema),
  }),
  edit: endpoint('PATCH /parking/spots/:id', 'member', {
    summary: "Change one's spot",
    input: spotDetailsInput.extend({ label: spotLabel.optional() }),
    output: ownSpotSchema,
  }),
  release: endpoint('DELETE /parking/spots/:id', 'member', {
    summary: 'Give up a spot, or as an admin release a wrong claim. Its offers and coming loans end',
  }),
  claims: endpoint('GET /parking/claims', 'admin', {
    summary: 'Who has registered which spot, by label',
    input: z.object({ search: line(0, 100).default(''), ...paging }),
    output: pageOf(spotSchema.extend({ owner: personSchema })),
  }),
};

export const offerApi = {
  summary: endpoint('GET /parking/summary', 'member', {
    summary: 'Spots free now, neighbours who need one, and requests that wait for the caller',
    output: z.object({ freeNow: z.int(), neighboursInNeed: z.int(), waitingForMe: z.int() }),
  }),
  list: endpoint('GET /parking/offers', 'member', {
    summary: "Current offers, soonest first. With a window: others' offers that fit, best first",
    input: z.object({ ...optionalWindow, mine: queryFlag.optional(), ...paging }),
    output: pageOf(offerSchema),
  }),
  create: endpoint('POST /parking/offers', 'member', {
    summary: 'Offer a spot. A new label registers the spot',
    input: z
      .object({
        spotLabel,
        spot: spotDetailsInput.default({}),
        from: timeInput,
        to: timeInput,
        free: z.boolean().optional(),
        pricePerDayMinor: priceMinor.nullish(),
        shared: z.boolean().default(false),
        instant: z.boolean().default(false),
        weekly: weeklyInput.nullish(),
        clientId: clientId.optional(),
      })
      .refine((offer) => offer.free !== false || Boolean(offer.pricePerDayMinor), {
        ...flag('price_needed'),
        path: ['pricePerDayMinor'],
      }),
    output: offerSchema,
  }),
  get: endpoint('GET /parking/offers/:id', 'member', {
    summary: 'One offer. With no window, `freeWindows` cover all that is left of it',
    input: z.object(optionalWindow),
    output: offerSchema,
  }),
  accept: endpoint('POST /parking/offers/:id/accept', 'member', {
    summary: 'Accept a request aimed at this offer or open to all',
    input: z.object({ requestId: id }),
    example: { requestId: '01a0c3f2-5b00-7000-8000-000000000000' },
    output: loanSchema,
  }),
  withdraw: endpoint('DELETE /parking/offers/:id', 'member', {
    summary: 'Withdraw an offer, as its owner or an admin, cancelling its loans that have not started',
  }),
  shorten: endpoint('POST /parking/offers/:id/shorten', 'member', {
    summary: 'End an offer sooner, cancelling its coming loans that reach past the new end',
    input: z.object({ to: timeInput }),
    example: { to: EXAMPLE_TIME },
    output: offerSchema,
  }),
  days: endpoint('GET /parking/offers/:id/days', 'member', {
    summary: "The coming days of one's weekly offer",
    output: pageOf(windowSchema.extend({ date: z.string(), skipped: z.boolean() })),
  }),
  skipDay: endpoint('PUT /parking/offers/:id/days/:date', 'member', {
    summary: 'Skip a day of a weekly offer, cancelling its coming loans, or offer that day again',
    input: z.object({ skipped: z.boolean().default(true) }),
    output: offerSchema,
  }),
};

export const parkingRequestApi = {
  list: endpoint('GET /parking/requests', 'member', {
    summary:
      "Open requests, soonest first: those open to all, the caller's own, or those aimed at the caller",
    input: z.object({
      box: z.enum(['all', 'sent', 'received']).default('all'),
      offerId: id.optional(),
      ...paging,
    }),
    output: pageOf(requestSchema),
  }),
  create: endpoint('POST /parking/requests', 'member', {
    summary: "Ask all owners, or one offer's. On an instant offer the loan is made at once",
    input: z.object({
      ...optionalWindow,
      note: paragraph(0, limits.parkingNote).default(''),
      offerId: id.nullish(),
      clientId: clientId.optional(),
    }),
    output: requestSchema,
  }),
  get: endpoint('GET /parking/requests/:id', 'member', { summary: 'One request', output: requestSchema }),
  withdraw: endpoint('DELETE /parking/requests/:id', 'member', {
    summary: 'Withdraw a request, as its author or an admin',
  }),
  decline: endpoint('POST /parking/requests/:id/decline', 'member', {
    summary: "Decline a request aimed at one's offer",
    output: requestSchema,
  }),
  lend: endpoint('POST /parking/requests/:id/lend', 'member', {
    summary: 'Lend a spot for an open request, making a free offer where none covers it',
    input: z.object({ spotLabel, spot: spotDetailsInput.default({}), clientId: clientId.optional() }),
    example: { spotLabel: 'B-12' },
    output: loanSchema,
  }),
};

export const loanApi = {
  list: endpoint('GET /parking/loans', 'member', {
    summary: "The caller's loans, lent or borrowed: coming ones next first, then past and cancelled ones",
    input: z.object({ offerId: id.optional(), ...paging }),
    output: pageOf(loanSchema),
  }),
  get: endpoint('GET /parking/loans/:id', 'member', { summary: 'One loan', output: loanSchema }),
  setPlate: endpoint('PATCH /parking/loans/:id', 'member', {
    summary: 'Set or clear the number plate, as the borrower',
    input: z.object({ plate: line(0, limits.plate).toUpperCase() }),
    example: { plate: 'WX 12345' },
    output: loanSchema,
  }),
  cancel: endpoint('POST /parking/loans/:id/cancel', 'member', {
    summary: 'Cancel before the start',
    output: loanSchema,
  }),
  endEarly: endpoint('POST /parking/loans/:id/end', 'member', {
    summary: 'End a running loan now, as the borrower',
    output: loanSchema,
  }),
  askForMore: endpoint('POST /parking/loans/:id/extend', 'member', {
    summary: 'Ask to keep the spot until a later time',
    input: z.object({ to: timeInput, clientId: clientId.optional() }),
    example: { to: EXAMPLE_TIME },
    output: requestSchema,
  }),
  thank: endpoint('POST /parking/loans/:id/thanks', 'member', {
    summary: 'Thank the owner, once',
    output: loanSchema,
  }),
};
