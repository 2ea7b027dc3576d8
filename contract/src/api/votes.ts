import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, distinct, id, line, pageOf, paging, time, timeInput } from '../fields';
import { DAY, limits } from '../limits';
import { asProblem, type FieldProblem } from '../problems';
import { agreement, version } from './writes';

export const voteRefusals = {
  already_voted: [409, 'You have already voted'],
  vote_not_open: [409, 'This vote has not opened yet'],
  vote_over: [409, 'This vote has closed'],
  vote_frozen: [409, 'A vote cannot be changed once it has opened'],
} as const satisfies Refusals;

/** How far ahead a vote may open, and for how long it may stay open. */
const VOTE_SPAN_DAYS = 365;

/** Which of a vote's two times is wrong, and why. All three are milliseconds. */
export function voteTimeProblem(
  opensAt: number,
  closesAt: number,
  now: number,
): [field: 'opensAt' | 'closesAt', problem: FieldProblem] | undefined {
  const longest = VOTE_SPAN_DAYS * DAY;
  if (closesAt <= now) return ['closesAt', { problem: 'window_past' }];
  if (closesAt <= opensAt) return ['closesAt', { problem: 'window_order' }];
  if (opensAt > now + longest) return ['opensAt', { problem: 'window_too_far' }];
  if (closesAt > opensAt + longest)
    return ['closesAt', { problem: 'window_too_long', limit: VOTE_SPAN_DAYS }];
  return undefined;
}

export const voteKinds = ['poll', 'election'] as const;
export type VoteKind = (typeof voteKinds)[number];

const statusSchema = z.enum(['draft', 'open', 'closed']);
export type VoteStatus = z.output<typeof statusSchema>;

const optionSchema = z.object({ id, label: z.string() });

const resultsSchema = z.object({
  ballots: z.int(),
  /** All who voted, and the members at the close who did not. */
  eligible: z.int(),
  turnoutPercent: z.number(),
  /** Most votes first. Options with equal counts share a rank, and are tied unless they have no votes. */
  standings: z.array(optionSchema.extend({ count: z.int(), rank: z.int(), tied: z.boolean() })),
});
export type VoteResults = z.output<typeof resultsSchema>;

const voteSchema = z.object({
  id,
  title: z.string(),
  kind: z.enum(voteKinds),
  options: z.array(optionSchema),
  maxChoices: z.int(),
  opensAt: time,
  closesAt: time,
  /** A draft is a vote that has not opened. Only admins see it. */
  status: statusSchema,
  hasVoted: z.boolean(),
  /** What the caller chose in a poll. An election keeps no such record. */
  myOptionIds: z.array(id),
  /** Null until the vote closes. */
  results: resultsSchema.nullable(),
  version,
});
export type Vote = z.output<typeof voteSchema>;

const areDistinct = (labels: string[]): boolean =>
  new Set(labels.map((label) => label.toLowerCase())).size === labels.length;

/** Each is a label, bare or as `{ label }`, which is how a vote returns them. */
export const voteOptionsInput = z
  .array(
    z
      .union([z.string(), z.object({ label: z.string() })])
      .transform((option) => (typeof option === 'string' ? option : option.label))
      .pipe(line(1, limits.voteOption)),
  )
  .min(2)
  .max(limits.voteOptions)
  .pipe(z.array(z.string()).refine(areDistinct, asProblem('repeated')));

const voteFields = z.object({
  title: line(1, limits.voteTitle),
  kind: z.enum(voteKinds),
  options: voteOptionsInput,
  maxChoices: z.int().min(1),
  opensAt: timeInput.nullable().describe('Null opens the vote at once'),
  closesAt: timeInput,
});

export const voteInput = voteFields
  .extend({
    kind: voteFields.shape.kind.default('poll'),
    maxChoices: voteFields.shape.maxChoices.default(1),
    opensAt: voteFields.shape.opensAt.default(null),
  })
  .superRefine(({ options, maxChoices }, ctx) => {
    if (options.length > 1 && maxChoices > options.length)
      ctx.addIssue({ code: 'custom', path: ['maxChoices'], ...asProblem('too_large', options.length) });
  });

export const voteApi = {
  list: endpoint('GET /votes', 'member', {
    summary: 'Open votes and then closed ones, the last to close first',
    input: z.object(paging),
    output: pageOf(voteSchema),
  }),
  get: endpoint('GET /votes/:id', 'member', { summary: 'One vote', output: voteSchema }),
  castBallot: endpoint('POST /votes/:id/ballot', 'member', {
    summary: 'Vote, once and for good. Sending it again is refused, never replayed',
    input: z.object({ optionIds: distinct(z.array(id).min(1).max(limits.voteOptions)) }),
    output: voteSchema,
    example: { optionIds: ['an-option'] },
  }),
  listAll: endpoint('GET /admin/votes', 'admin', {
    summary: 'All votes, drafts included, the last to close first',
    input: z.object(paging),
    output: pageOf(voteSchema),
  }),
  create: endpoint('POST /admin/votes', 'admin', {
    summary: 'Create a poll or an election',
    input: voteInput.safeExtend({ clientId: clientId.optional() }),
    output: voteSchema,
  }),
  edit: endpoint('PUT /admin/votes/:id', 'admin', {
    summary: 'Replace a vote that has not opened',
    input: voteInput.safeExtend({ version: version.optional() }),
    output: voteSchema,
    example: { title: 'Plant a hedge?', options: ['Yes', 'No'], closesAt: '2027-07-01T20:00' },
  }),
  patch: endpoint('PATCH /admin/votes/:id', 'admin', {
    summary: 'Change part of a vote that has not opened',
    input: voteFields.extend({ version }).partial(),
    output: voteSchema,
  }),
  remove: endpoint('DELETE /admin/votes/:id', 'admin', {
    summary: 'Delete a vote, with its ballots',
    input: z.object({ agreement }),
  }),
};
