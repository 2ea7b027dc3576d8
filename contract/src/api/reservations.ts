import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, clockInput, dateInput, id, line, pageOf, paging, time, timeInput } from '../fields';
import { limits, MINUTE } from '../limits';
import type { FieldProblem } from '../problems';
import { agreement, version } from './writes';

export const reservationRefusals = {
  booking_past: [400, 'A booking must start in the future'],
  booking_too_far: [400, `You can book at most ${limits.bookingDaysAhead} days ahead`],
  outside_opening_hours: [400, 'A booking must fall inside the opening hours of one day'],
  booking_misaligned: [400, "A booking must start and end where the space's slots do"],
  slot_taken: [409, 'Slot just taken'],
  weekly_hours_used: [409, 'This would take you over your hours in this space for that week'],
  space_paused: [409, 'This space is not taking new bookings'],
  booking_started: [409, 'This booking has started, so it cannot be cancelled'],
  space_in_use: [409, 'This space has coming bookings. Cancel them, or remove it once they have passed'],
  too_many_spaces: [409, `An estate can have at most ${limits.spaces} spaces`],
} as const satisfies Refusals;

const SHORTEST_SLOT_MINUTES = 15;
const MINUTES_IN_DAY = 24 * 60;
const HOURS_IN_WEEK = 7 * 24;

export const spaceKinds = ['meeting_room', 'gym', 'playground', 'other'] as const;
export type SpaceKind = (typeof spaceKinds)[number];

const spaceFields = z.object({
  name: line(1, limits.spaceName),
  kind: z.enum(spaceKinds),
  slotMinutes: z.int().min(SHORTEST_SLOT_MINUTES).max(MINUTES_IN_DAY),
  openFrom: clockInput,
  // A time picker has no 24:00, and closing at 00:00 can mean nothing else.
  openTo: clockInput
    .overwrite((clock) => (clock === '00:00' ? '24:00' : clock))
    .describe('A time before `openFrom` is on the next day'),
  maxHoursPerWeek: z.int().min(1).max(HOURS_IN_WEEK),
  /** Off, the space takes no new bookings and keeps those it has. */
  bookable: z.boolean(),
});

const sinceMidnight = (clock: string): number => Date.parse(`1970-01-01T${clock}Z`) / MINUTE;

export type OpeningHours = Pick<z.output<typeof spaceFields>, 'openFrom' | 'openTo'>;

/** Minutes from the midnight before a space opens until it closes, so 18:00 to 02:00 closes at 26 hours. */
export function closingMinutes({ openFrom, openTo }: OpeningHours): number {
  return sinceMidnight(openTo) + (openTo < openFrom ? MINUTES_IN_DAY : 0);
}

/** How many minutes after midnight still belong to the day before. */
export const minutesPastMidnight = (hours: OpeningHours): number =>
  Math.max(0, closingMinutes(hours) - MINUTES_IN_DAY);

/** A space whose terms leave at least one slot that somebody may book. */
export const spaceInput = spaceFields
  .extend({ kind: spaceFields.shape.kind.default('other'), bookable: z.boolean().default(true) })
  .superRefine(({ openFrom, openTo, slotMinutes, maxHoursPerWeek }, ctx) => {
    const fail = (field: string, params: FieldProblem): void =>
      ctx.addIssue({ code: 'custom', path: [field], params });
    const openMinutes = closingMinutes({ openFrom, openTo }) - sinceMidnight(openFrom);
    if (openMinutes <= 0 || openFrom === '24:00') fail('openTo', { problem: 'window_order' });
    else if (slotMinutes > openMinutes) fail('slotMinutes', { problem: 'too_large', limit: openMinutes });
    else if (slotMinutes > maxHoursPerWeek * 60)
      fail('maxHoursPerWeek', { problem: 'too_small', limit: Math.ceil(slotMinutes / 60) });
  });

const spaceSchema = spaceFields.extend({ id, version });
export type Space = z.output<typeof spaceSchema>;

const managedSpaceSchema = spaceSchema.extend({
  /** Confirmed bookings that have not ended, and the end of the last one. */
  comingBookings: z.int(),
  bookedUntil: time.nullable(),
});
export type ManagedSpace = z.output<typeof managedSpaceSchema>;

const slotSchema = z.object({
  start: time,
  end: time,
  /** `closed` has started, is too far ahead, or is in a space that takes no new bookings. */
  status: z.enum(['free', 'taken', 'mine', 'closed']),
});
export type Slot = z.output<typeof slotSchema>;

const bookingSchema = z.object({
  id,
  spaceId: id,
  spaceName: z.string(),
  spaceKind: z.enum(spaceKinds),
  userId: id,
  start: time,
  end: time,
  status: z.enum(['confirmed', 'cancelled']),
});
export type Booking = z.output<typeof bookingSchema>;

export const spaceApi = {
  list: endpoint('GET /spaces', 'member', {
    summary: "The estate's shared spaces, by name",
    output: pageOf(spaceSchema),
  }),
  get: endpoint('GET /spaces/:id', 'member', { summary: 'One space', output: spaceSchema }),
  slots: endpoint('GET /spaces/:id/slots', 'member', {
    summary:
      "The slots of one day's opening, today's by default, and the minutes that the caller has left in that week",
    input: z.object({ date: dateInput.optional() }),
    output: z.object({
      date: z.string(),
      minutesLeft: z.int(),
      items: z.array(slotSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  manage: endpoint('GET /admin/spaces', 'admin', {
    summary: 'The spaces, each with the count of its coming bookings',
    output: pageOf(managedSpaceSchema),
  }),
  create: endpoint('POST /admin/spaces', 'admin', {
    summary: 'Add a space',
    input: spaceInput.safeExtend({ clientId: clientId.optional() }),
    output: spaceSchema,
  }),
  edit: endpoint('PATCH /admin/spaces/:id', 'admin', {
    summary: 'Change a space. Its bookings stay as they were made',
    input: spaceFields.extend({ version, agreement }).partial(),
    output: spaceSchema,
  }),
  cancelBookings: endpoint('POST /admin/spaces/:id/cancel-bookings', 'admin', {
    summary: 'Cancel the bookings that overlap this time and have not ended, and tell their holders',
    input: z.object({ from: timeInput, to: timeInput, agreement }),
    output: z.object({ cancelled: z.int() }),
    example: { from: '2027-07-01T08:00', to: '2027-07-03T20:00' },
  }),
  remove: endpoint('DELETE /admin/spaces/:id', 'admin', {
    summary: 'Remove a space. Coming bookings prevent it, unless `agreement` agrees to cancel them',
    input: z.object({ agreement }),
  }),
};

export const bookingApi = {
  list: endpoint('GET /bookings', 'member', {
    summary: "The caller's bookings: coming ones soonest first, or ended and cancelled ones latest first",
    input: z.object({ when: z.enum(['coming', 'past']).default('coming'), ...paging }),
    output: pageOf(bookingSchema),
  }),
  create: endpoint('POST /bookings', 'member', {
    summary: 'Book slots in a row. With no `end`, one slot',
    input: z.object({
      spaceId: id,
      start: timeInput,
      end: timeInput.optional(),
      clientId: clientId.optional(),
    }),
    output: bookingSchema,
  }),
  cancel: endpoint('POST /bookings/:id/cancel', 'member', {
    summary: "Cancel one's booking before it starts",
    output: bookingSchema,
  }),
};
