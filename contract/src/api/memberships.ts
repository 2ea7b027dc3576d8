import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, id, line, pageOf, paging, time, verbatim } from '../fields';
import { languageSchema } from '../languages';
import { limits } from '../limits';
import { asProblem } from '../problems';
import { cleanCode } from '../rules/join-code';
import { cleanNames } from '../rules/text';
import { displayNameInput } from './people';
import { agreement, version } from './writes';

export const membershipRefusals = {
  code_not_recognised: [404, 'Code not recognised'],
  setup_code_wrong: [403, 'That setup code is wrong or has been used'],
  already_member: [409, 'You already belong to an estate, or are waiting to join one'],
  joined_elsewhere: [409, 'This person has since asked to join another estate'],
  last_admin: [409, 'An estate needs an admin. Make someone else an admin first'],
} as const satisfies Refusals;

const roleSchema = z.enum(['resident', 'admin']);
const membershipStatusSchema = z.enum(['pending', 'active', 'rejected', 'left']);
export type Role = z.output<typeof roleSchema>;
export type MembershipStatus = z.output<typeof membershipStatusSchema>;

export const membershipSchema = z.object({
  id,
  status: membershipStatusSchema,
  role: roleSchema,
  estateName: z.string(),
  buildingId: id.nullable(),
  buildingName: z.string().nullable(),
  unit: z.string(),
});
export type Membership = z.output<typeof membershipSchema>;

/** Why someone who did not choose to leave has no estate: an admin removed them, or it closed while they waited. */
export const membershipEndingSchema = z.object({
  cause: z.enum(['removal', 'closure']),
  estateName: z.string(),
});
export type MembershipEnding = z.output<typeof membershipEndingSchema>;

export const estateSchema = z.object({
  id,
  name: z.string(),
  /** The street address, on one line. Empty until an admin gives it. */
  address: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
  currency: z.string(),
  currencyDigits: z.int(),
  currencySign: z.string(),
  /** The other words that may stand beside a typed price. */
  currencyNames: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
});
export type Estate = z.output<typeof estateSchema>;

const adminMembershipSchema = membershipSchema.omit({ estateName: true }).extend({
  userId: id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  requestedAt: time,
  /** When an admin removed this person, who now asks again. */
  removedAt: time.nullable(),
  version,
  /** The names of the others who live in, or ask to join with, the same unit. */
  sameUnit: z.array(z.string()),
});
export type AdminMembership = z.output<typeof adminMembershipSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format(0);
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const zoneChoiceSchema = z.object({
  timeZone: z.string(),
  /** In the language that was asked for. */
  country: z.string(),
  /** In English. The first is the one that the zone is named after. */
  cities: z.array(z.string()),
  /** Other names by which a search should find it. */
  keywords: z.string(),
});
export type ZoneChoice = z.output<typeof zoneChoiceSchema>;

export const buildingNames = z
  .array(z.string())
  .max(limits.buildings * 5)
  .overwrite(cleanNames)
  .pipe(
    z
      .array(line(1, limits.buildingName))
      .max(limits.buildings)
      .refine((names) => names.length > 0, asProblem('required'))
      .meta({ minItems: 1 }),
  );

export const positionFields = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

const residentFields = { displayName: displayNameInput, unit: line(1, limits.unit) };
const typedCode = line(1, 200).overwrite(cleanCode);
const joinCodeSchema = z.object({ joinCode: z.string(), link: z.string() });
const membershipIds = z.object({ ids: z.array(id).min(1).max(limits.bulkIds) });

/** If the last member leaves while others wait, each of their requests is a consequence. */
export const departureInput = z.object({ agreement });

export const membershipApi = {
  estateOptions: endpoint('GET /estate-options', 'user', {
    summary: "The time zones for a new estate, and the zone and currency that suit the caller's device",
    input: z.object({
      language: languageSchema.default('en'),
      timeZone: verbatim(0, 100).default(''),
      locale: verbatim(0, 100).default(''),
    }),
    output: z.object({
      zones: z.array(zoneChoiceSchema),
      suggested: z.object({ timeZone: z.string(), currency: z.string() }),
    }),
  }),
  createEstate: endpoint('POST /estates', 'user', {
    summary: 'Create an estate, with the caller as its admin',
    input: z.object({
      name: line(1, limits.estateName),
      timeZone: line(1, 60)
        .overwrite((zone) => zone.replace(/ ?\/ ?/g, '/').replace(/ /g, '_'))
        .refine(isTimeZone, asProblem('unknown_zone')),
      currency: z
        .string()
        .trim()
        .toUpperCase()
        .refine((code) => /^[A-Z]{3}$/.test(code), asProblem('unknown_currency')),
      ...positionFields,
      buildings: buildingNames,
      ownBuilding: line(1, limits.buildingName)
        .optional()
        .describe('Which of the buildings the caller lives in. Without it, the first'),
      ...residentFields,
      setupCode: line(0, 200).overwrite(cleanCode).optional(),
      clientId: clientId.optional(),
    }),
    output: z.object({ id, joinCode: z.string() }),
  }),
  lookUpCode: endpoint('GET /join/:code', 'user', {
    summary: 'The estate behind a join code',
    output: z.object({ estateName: z.string(), buildings: z.array(z.object({ id, name: z.string() })) }),
  }),
  join: endpoint('POST /join', 'user', {
    summary: 'Ask to join an estate',
    input: z.object({ code: typedCode, buildingId: id, ...residentFields, clientId: clientId.optional() }),
    output: membershipSchema,
  }),
  leave: endpoint('DELETE /me/membership', 'user', {
    summary: 'Leave the estate, or cancel a request to join',
    input: departureInput,
  }),
  list: endpoint('GET /admin/memberships', 'admin', {
    summary:
      'Join requests, oldest first; rejections, newest first; or members, admins first and then by name',
    input: z.object({
      status: membershipStatusSchema.exclude(['left']).default('pending'),
      search: line(0, 100).default(''),
      ...paging,
    }),
    output: pageOf(adminMembershipSchema),
  }),
  approve: endpoint('POST /admin/memberships/approve', 'admin', {
    summary: 'Approve join requests',
    input: membershipIds,
  }),
  reject: endpoint('POST /admin/memberships/reject', 'admin', {
    summary: 'Reject join requests',
    input: membershipIds,
  }),
  decide: endpoint('POST /admin/memberships/decide', 'admin', {
    summary: 'Approve or reject join requests, passing over those that are not as the admin saw them',
    input: z.object({
      verdict: z.enum(['approve', 'reject']),
      requests: z.array(z.object({ id, version })).min(1).max(limits.bulkIds),
    }),
    output: z.object({ decidedIds: z.array(id) }),
  }),
  get: endpoint('GET /admin/memberships/:id', 'admin', {
    summary: 'One member',
    output: adminMembershipSchema,
  }),
  edit: endpoint('PATCH /admin/memberships/:id', 'admin', {
    summary: "Correct a member's building or unit",
    input: z.object({ buildingId: id, unit: residentFields.unit, version }).partial(),
    output: adminMembershipSchema,
  }),
  undoRejection: endpoint('POST /admin/memberships/:id/reopen', 'admin', {
    summary: 'Make a rejected request pending again',
  }),
  setRole: endpoint('PUT /admin/memberships/:id/role', 'admin', {
    summary: 'Make or unmake an admin',
    input: z.object({ role: roleSchema }),
    example: { role: 'admin' },
  }),
  remove: endpoint('DELETE /admin/memberships/:id', 'admin', { summary: 'Remove a member who moved out' }),
  joinCode: endpoint('GET /admin/join-code', 'admin', {
    summary: 'The join code and its link',
    output: joinCodeSchema,
  }),
  renewJoinCode: endpoint('POST /admin/join-code', 'admin', {
    summary: 'Replace the join code, which ends the old one',
    output: joinCodeSchema,
  }),
};
