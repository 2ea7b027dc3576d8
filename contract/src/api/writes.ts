// What makes a write safe when its reply is lost, when someone else got there first, or when it has consequences.
import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, id, windowSchema } from '../fields';
import { personSchema } from './people';

export const writeRefusals = {
  edit_conflict: [409, 'Someone else has changed this since you opened it'],
  write_cancelled: [409, 'This was cancelled before it arrived'],
  not_agreed: [409, 'This has consequences that you have not agreed to'],
} as const satisfies Refusals;

/** Rises with each edit of an item. An edit that names an older one is refused. */
export const version = z.int().min(1);

/** The `agreement` of a `not_agreed` refusal. Any other non-empty text asks for the consequences, and changes nothing. */
export const agreement = z.string().max(64).optional();

export const consequenceSchema = z.object({
  effect: z.enum([
    'loan_cancelled',
    'loan_shortened',
    'loan_stays',
    'request_declined',
    'offer_stays',
    'booking_cancelled',
    'booking_stays',
    'ballots_deleted',
  ]),
  /** The loan, request, offer, booking or vote. */
  id,
  /** Null where the caller may not know whose it is. */
  person: personSchema.nullable(),
  window: windowSchema,
});
export type Consequence = z.output<typeof consequenceSchema>;

const createKind = z.enum([
  'booking',
  'buildings',
  'comment',
  'estate',
  'group',
  'listing',
  'loan',
  'membership',
  'offer',
  'parking-request',
  'phase',
  'place',
  'post',
  'space',
  'spot',
  'vote',
]);
export type CreateKind = z.output<typeof createKind>;

export const writeApi = {
  settle: endpoint('POST /writes/settle', 'user', {
    summary:
      'After a lost reply: the id of what this `clientId` created. If there is none, there never will be',
    input: z.object({ kind: createKind, clientId }),
    output: z.object({ id: id.nullable() }),
  }),
};
