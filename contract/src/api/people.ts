import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { id, line, pageOf, paging, time } from '../fields';
import { limits } from '../limits';
import { asProblem } from '../problems';
import { personNameKey } from '../rules/name-search';
import { FORMER_RESIDENT, standInKinds } from '../rules/stand-ins';

/** No one may pass for a deleted account. */
export const displayNameInput = line(1, limits.displayName).refine(
  (name) => personNameKey(name) !== personNameKey(FORMER_RESIDENT),
  asProblem('reserved_name'),
);

export const peopleRefusals = {
  blocked: [403, 'You and this neighbour cannot contact each other'],
  not_yourself: [400, 'Choose someone other than yourself'],
} as const satisfies Refusals;

/** How a person appears to neighbours. It never holds their unit. */
export const personSchema = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  buildingName: z.string().nullable(),
  /** False once they have left the estate or deleted their account. */
  active: z.boolean(),
  /** Their account is deleted, so `displayName` is a stand-in that an app may translate. */
  deleted: z.boolean(),
  /** They are one of the estate's admins. */
  board: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

/** Goes beside a text that has no `mentions`. */
export const standInsSchema = z
  .array(z.object({ kind: z.enum(standInKinds), start: z.int(), end: z.int() }))
  .optional()
  .describe('The mentions in the text whose English name an app may translate, in order');

export const memberSchema = personSchema.extend({ buildingId: id.nullable(), joinedAt: time });
export type Member = z.output<typeof memberSchema>;

export const peopleApi = {
  list: endpoint('GET /members', 'member', {
    summary: 'Active members, by name',
    input: z.object(paging),
    output: pageOf(memberSchema),
  }),
  everyone: endpoint('GET /members/all', 'member', {
    summary: 'Every active member whom the caller has not blocked, for pickers that search on the device',
    output: pageOf(memberSchema),
  }),
  card: endpoint('GET /members/:id', 'member', {
    summary: "A neighbour's card",
    output: personSchema.extend({ blocked: z.boolean() }),
  }),
  namesake: endpoint('GET /me/namesake', 'user', {
    summary: "Whether a member of the estate that the caller is in, or asks to join, has the caller's name",
    output: z.object({ nameInUse: z.boolean() }),
  }),
  blocked: endpoint('GET /blocks', 'member', {
    summary: 'The neighbours whom the caller has blocked',
    input: z.object(paging),
    output: pageOf(personSchema),
  }),
  block: endpoint('PUT /blocks/:id', 'member', { summary: 'Block a neighbour' }),
  unblock: endpoint('DELETE /blocks/:id', 'member', { summary: 'Unblock a neighbour' }),
};
