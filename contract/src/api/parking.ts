import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import {
  clientId,
  id,
  line,
  pageOf,
  paging,
  paragraph,
  priceMinor,
  queryFlag,
  timeInput,
  windowSchema,
} from '../fields';
import { limits } from '../limits';
import { asProblem } from '../problems';
import {
  loanSchema,
  offerSchema,
  ownSpotSchema,
  parkingRequestSchema,
  spotDetailsInput,
  spotLabel,
  spotSchema,
  weeklyInput,
} from './parking-shapes';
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
        ...asProblem('price_needed'),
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
    output: pageOf(parkingRequestSchema),
  }),
  create: endpoint('POST /parking/requests', 'member', {
    summary: "Ask all owners, or one offer's. On an instant offer the loan is made at once",
    input: z.object({
      ...optionalWindow,
      note: paragraph(0, limits.parkingNote).default(''),
      offerId: id.nullish(),
      clientId: clientId.optional(),
    }),
    output: parkingRequestSchema,
  }),
  get: endpoint('GET /parking/requests/:id', 'member', {
    summary: 'One request',
    output: parkingRequestSchema,
  }),
  withdraw: endpoint('DELETE /parking/requests/:id', 'member', {
    summary: 'Withdraw a request, as its author or an admin',
  }),
  decline: endpoint('POST /parking/requests/:id/decline', 'member', {
    summary: "Decline a request aimed at one's offer",
    output: parkingRequestSchema,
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
    input: z.object({ offerId: id.optional(), spotId: id.optional(), ...paging }),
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
    output: parkingRequestSchema,
  }),
  thank: endpoint('POST /parking/loans/:id/thanks', 'member', {
    summary: 'Thank the owner, once',
    output: loanSchema,
  }),
};
