import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  clientId,
  clockInput,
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
import { asciiDigits } from '../rules/digits';
import {
  loanSchema,
  offerSchema,
  ownSpotSchema,
  parkingRequestSchema,
  parkingSummarySchema,
  spotDetailsInput,
  spotLabel,
  spotSchema,
  weeklyInput,
} from './parking-shapes';
import { personSchema } from './people';
import { agreement, version } from './writes';

const optionalWindow = { from: timeInput.optional(), to: timeInput.optional() };
const spotChoice = { spotLabel, spot: spotDetailsInput.default({}) };
const EXAMPLE_TIME = '2027-06-05T20:00';

const lenderSchema = z.object({
  /** Whether requests that are open to all reach the caller. */
  askMe: z.boolean(),
  neighboursHelped: z.int(),
  estateLoans: z.int(),
});

export const spotApi = {
  mine: endpoint('GET /parking/spots', 'member', {
    summary: "The caller's spots",
    output: pageOf(ownSpotSchema),
  }),
  register: endpoint('POST /parking/spots', 'member', {
    summary: 'Register a spot without offering it, so that requests open to all reach its owner',
    input: spotDetailsInput.extend({ label: spotLabel, clientId: clientId.optional() }),
    output: ownSpotSchema,
  }),
  get: endpoint('GET /parking/spots/:id', 'member', {
    summary: "One of the caller's spots",
    output: ownSpotSchema,
  }),
  edit: endpoint('PATCH /parking/spots/:id', 'member', {
    summary: "Change one's spot",
    input: spotDetailsInput.extend({ label: spotLabel.optional(), version: version.optional() }),
    output: ownSpotSchema,
  }),
  release: endpoint('DELETE /parking/spots/:id', 'member', {
    summary: 'Give up a spot, or as an admin release a wrong claim. Its offers and coming loans end',
    input: z.object({ agreement }),
  }),
  addOwner: endpoint('PUT /parking/spots/:id/owners/:userId', 'member', {
    summary: "Share one's spot with a co-owner",
  }),
  removeOwner: endpoint('DELETE /parking/spots/:id/owners/:userId', 'member', {
    summary: 'Take an owner off a shared spot. Their offers and loans pass to another owner',
  }),
  trust: endpoint('PUT /parking/spots/:id/trusted/:userId', 'member', {
    summary: "Always accept this neighbour's requests for the spot",
  }),
  distrust: endpoint('DELETE /parking/spots/:id/trusted/:userId', 'member', {
    summary: 'Stop always accepting them',
  }),
  claims: endpoint('GET /parking/claims', 'admin', {
    summary: 'Who has registered which spot, by label',
    input: z.object({ search: line(0, 100).default(''), ...paging }),
    output: pageOf(spotSchema.extend({ owner: personSchema })),
  }),
  lender: endpoint('GET /parking/lender', 'member', {
    summary: "The caller's standing as a lender, and the estate's total",
    output: lenderSchema,
  }),
  setLender: endpoint('PUT /parking/lender', 'member', {
    summary: 'Choose whether requests that are open to all reach the caller',
    input: lenderSchema.pick({ askMe: true }),
    output: lenderSchema,
  }),
};

export const offerApi = {
  summary: endpoint('GET /parking/summary', 'member', {
    summary: 'Spots free now, neighbours who need one, and requests that wait for the caller',
    output: parkingSummarySchema,
  }),
  list: endpoint('GET /parking/offers', 'member', {
    summary: "Current offers, soonest first. With a window: others' offers that fit, best first",
    searchesBy: 'from',
    input: z.object({ ...optionalWindow, mine: queryFlag.optional(), ...paging }),
    output: pageOf(offerSchema),
  }),
  create: endpoint('POST /parking/offers', 'member', {
    summary: 'Offer a spot. A new label registers the spot',
    input: z
      .object({
        ...spotChoice,
        from: timeInput,
        to: timeInput,
        free: z.boolean().optional(),
        pricePerDayMinor: priceMinor.nullish(),
        shared: z.boolean().default(false),
        instant: z.boolean().default(false),
        weekly: weeklyInput.nullish(),
        renews: z.boolean().default(false),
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
  edit: endpoint('PATCH /parking/offers/:id', 'member', {
    summary:
      "Change one's offer. Loans keep their price, and coming ones lose time that is no longer offered",
    input: z
      .object({
        ...optionalWindow,
        pricePerDayMinor: priceMinor.nullable(),
        shared: z.boolean(),
        instant: z.boolean(),
        weekly: weeklyInput,
        renews: z.boolean(),
        version,
        agreement,
      })
      .partial(),
    output: offerSchema,
  }),
  accept: endpoint('POST /parking/offers/:id/accept', 'member', {
    summary: 'Accept a request aimed at this offer or, free of charge, one open to all',
    input: z.object({ requestId: id }),
    example: { requestId: '01a0c3f2-5b00-7000-8000-000000000000' },
    output: loanSchema,
  }),
  withdraw: endpoint('DELETE /parking/offers/:id', 'member', {
    summary: 'Withdraw an offer, as its owner or an admin, cancelling its loans that have not started',
    input: z.object({ agreement }),
  }),
  shorten: endpoint('POST /parking/offers/:id/shorten', 'member', {
    summary:
      'End an offer sooner, or with no time now. Coming loans that reach past the new end are shortened',
    input: z.object({ to: timeInput.optional(), agreement }),
    example: { to: EXAMPLE_TIME },
    output: offerSchema,
  }),
  days: endpoint('GET /parking/offers/:id/days', 'member', {
    summary: "The coming days of one's weekly offer",
    output: pageOf(windowSchema.extend({ date: z.string(), skipped: z.boolean() })),
  }),
  skipDay: endpoint('PUT /parking/offers/:id/days/:date', 'member', {
    summary: 'Skip a day of a weekly offer, cancelling its coming loans, or offer that day again',
    input: z.object({ skipped: z.boolean().default(true), agreement }),
    output: offerSchema,
  }),
  weeks: endpoint('GET /parking/offers/:id/weeks', 'member', {
    summary: 'Which weeks of a standing loan would be free, for the same hours on one weekday',
    input: z.object({
      from: timeInput,
      to: timeInput,
      day: z.coerce.number<number>().int().min(1).max(7),
      start: clockInput,
      end: clockInput,
      anotherCar: queryFlag.default(false),
    }),
    example: { from: '2027-06-08T09:00', to: '2027-06-29T12:00', day: 2, start: '09:00', end: '12:00' },
    output: pageOf(windowSchema.extend({ free: z.boolean(), totalMinor: z.int().nullable() })),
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
    summary:
      "Ask all owners, or one offer's. On an instant offer the loan is made at once. Asking all again gives the open request",
    input: z.object({
      ...optionalWindow,
      note: paragraph(0, limits.parkingNote).default(''),
      offerId: id.nullish(),
      anotherCar: z.boolean().default(false),
      /** With `offerId`: the same hours every week, for one approval. */
      weekly: weeklyInput.nullish(),
      /** The price that the caller saw. A higher one is refused. */
      pricePerDayMinor: priceMinor.nullish(),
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
    summary: 'Lend a spot free of charge for a request that is open to all',
    input: z.object({ ...spotChoice, clientId: clientId.optional() }),
    example: { spotLabel: 'B-12' },
    output: loanSchema,
  }),
  propose: endpoint('POST /parking/requests/:id/proposals', 'member', {
    summary: "Answer a request that is open to all with a price, in place of the caller's earlier one",
    input: z.object({
      ...spotChoice,
      pricePerDayMinor: priceMinor.refine(Boolean, asProblem('price_needed')),
    }),
    example: { spotLabel: 'B-12', pricePerDayMinor: 400 },
    output: parkingRequestSchema,
  }),
  acceptProposal: endpoint('POST /parking/proposals/:id/accept', 'member', {
    summary: "Agree to a price, as the request's author",
    output: loanSchema,
  }),
  dropProposal: endpoint('DELETE /parking/proposals/:id', 'member', {
    summary: 'Take back a price, or decline it',
  }),
};

export const loanApi = {
  list: endpoint('GET /parking/loans', 'member', {
    summary: "The caller's loans, lent or borrowed: coming ones next first, then past and cancelled ones",
    input: z.object({ offerId: id.optional(), spotId: id.optional(), requestId: id.optional(), ...paging }),
    output: pageOf(loanSchema),
  }),
  get: endpoint('GET /parking/loans/:id', 'member', { summary: 'One loan', output: loanSchema }),
  edit: endpoint('PATCH /parking/loans/:id', 'member', {
    summary:
      "Set or clear the number plate, as the borrower, or the caller's phone number. It holds for every coming week",
    input: z
      .object({
        plate: line(0, limits.plate).toUpperCase(),
        phone: line(0, limits.phone)
          .overwrite(asciiDigits)
          .refine((phone) => /^(\+?[\d ()./-]*\d{2}[\d ()./-]*)?$/.test(phone), asProblem('bad_phone')),
        version,
      })
      .partial(),
    example: { plate: 'WX 12345' },
    output: loanSchema,
  }),
  cancel: endpoint('POST /parking/loans/:id/cancel', 'member', {
    summary: 'Cancel before the start. With `following`, the later weeks of a standing loan too',
    input: z.object({ following: z.boolean().default(false) }),
    output: loanSchema,
  }),
  endEarly: endpoint('POST /parking/loans/:id/end', 'member', {
    summary: 'End a running loan now, as the borrower',
    output: loanSchema,
  }),
  askForMore: endpoint('POST /parking/loans/:id/extend', 'member', {
    summary: "Ask to keep the spot until a later time, at the loan's price",
    input: z.object({ to: timeInput, clientId: clientId.optional() }),
    example: { to: EXAMPLE_TIME },
    output: parkingRequestSchema,
  }),
  reportOccupied: endpoint('POST /parking/loans/:id/occupied', 'member', {
    summary: 'Tell the owners that another car is in the spot',
  }),
  thank: endpoint('POST /parking/loans/:id/thanks', 'member', {
    summary: 'Thank the owner, once',
    output: loanSchema,
  }),
};
