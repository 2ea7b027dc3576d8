import { accountRefusals } from './api/accounts';
import { chatRefusals } from './api/chat';
import { emailRefusals } from './api/email';
import { groupRefusals } from './api/groups';
import { listingRefusals } from './api/listings';
import { membershipRefusals } from './api/memberships';
import { parkingRefusals } from './api/parking-refusals';
import { peopleRefusals } from './api/people';
import { placeRefusals } from './api/places';
import { postRefusals } from './api/posts';
import { reservationRefusals } from './api/reservations';
import { structureRefusals } from './api/structure';
import { uploadRefusals } from './api/uploads';
import { voteRefusals } from './api/votes';
import { writeRefusals, type Consequence } from './api/writes';
import type { Refusals } from './endpoint';
import type { FieldProblem, Values } from './problems';

export const refusals = {
  invalid: [400, 'Some of this is not valid'],
  unauthorized: [401, 'Sign in to continue'],
  not_member: [403, 'Only members of the estate can do this'],
  admins_only: [403, 'Only admins can do this'],
  not_yours: [403, 'This belongs to someone else'],
  not_found: [404, 'This is no longer here'],
  too_large: [413, 'This is too large to send'],
  too_fast: [429, 'Too many tries. Wait a few minutes and try again'],
  server_fault: [500, 'Something went wrong on the server. Try again'],
  storage_unavailable: [503, 'The server cannot reach its database. Try again in a moment'],
  storage_full: [507, "The server's disk is full, so nothing was saved. Tell an admin"],
  ...writeRefusals,
  ...accountRefusals,
  ...emailRefusals,
  ...membershipRefusals,
  ...peopleRefusals,
  ...uploadRefusals,
  ...postRefusals,
  ...chatRefusals,
  ...parkingRefusals,
  ...groupRefusals,
  ...listingRefusals,
  ...reservationRefusals,
  ...placeRefusals,
  ...structureRefusals,
  ...voteRefusals,
} as const satisfies Refusals;

export type RefusalCode = keyof typeof refusals;

/** What a refusal may say beside its code, for a client that words it in its own language. */
export interface RefusalDetails {
  /** What is wrong with each field, by its dotted path. */
  problems?: Record<string, FieldProblem>;
  values?: Values;
  /** With `not_agreed`: what the call would do, and what to send as `agreement` to go ahead. */
  consequences?: Consequence[];
  agreement?: string;
}

export interface ErrorBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
  /** On a 400: the problems in English. */
  fields?: Record<string, string>;
}
