import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { id, line, verbatim } from '../fields';
import { limits } from '../limits';
import { departureInput, estateSchema, membershipEndingSchema, membershipSchema } from './memberships';
import { photoUrl } from './uploads';
import { version } from './writes';

export const accountRefusals = {
  sign_in_failed: [401, 'Sign-in failed, try again'],
} as const satisfies Refusals;

export const platformSchema = z.enum(['web', 'ios', 'android']);
export type AppPlatform = z.output<typeof platformSchema>;

const userSchema = z.object({ id, displayName: z.string(), photoUrl: z.string().nullable() });

const meSchema = z.object({
  user: userSchema.extend({ version }),
  membership: membershipSchema.nullable(),
  ending: membershipEndingSchema.nullable(),
  estate: estateSchema.nullable(),
});
export type Me = z.output<typeof meSchema>;

const sampleResidentSchema = z.object({
  idToken: z.string(),
  displayName: z.string(),
  part: z.enum(['admin', 'lender', 'borrower', 'newcomer']),
});
export type SampleResident = z.output<typeof sampleResidentSchema>;

const signInOptionsSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('demo'),
    residents: z.array(sampleResidentSchema),
    joinCode: z.string().nullable(),
  }),
  z.object({ mode: z.literal('real'), authorizationEndpoint: z.string(), clientId: z.string() }),
]);
export type SignInOptions = z.output<typeof signInOptionsSchema>;

export const accountApi = {
  health: endpoint('GET /health', 'public', {
    summary: 'Whether the server can reach its database',
    output: z.object({ status: z.literal('ok') }),
  }),
  openApi: endpoint('GET /openapi.json', 'public', {
    summary: 'This document',
    output: z.looseObject({ openapi: z.string() }),
  }),
  signInOptions: endpoint('GET /auth/options', 'public', {
    summary: 'How to sign in to this server',
    input: z.object({ platform: platformSchema.default('web') }),
    output: signInOptionsSchema,
  }),
  exchangeCode: endpoint('POST /auth/exchange', 'public', {
    summary: "Trade the provider's authorization code for its ID token",
    rate: 'signIn',
    input: z.object({
      platform: platformSchema,
      code: verbatim(1, 4000),
      codeVerifier: verbatim(43, 128),
      redirectUri: verbatim(1, 500),
    }),
    output: z.object({ idToken: z.string() }),
  }),
  signIn: endpoint('POST /auth/session', 'public', {
    summary: 'Trade an ID token for a session token',
    rate: 'signIn',
    input: z.object({ idToken: verbatim(1, 16_000), nonce: verbatim(1, 200).optional() }),
    output: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: endpoint('DELETE /auth/session', 'user', { summary: 'Revoke this session and its push token' }),
  me: endpoint('GET /me', 'user', {
    summary: 'The caller, their membership and their estate',
    output: meSchema,
  }),
  editMe: endpoint('PATCH /me', 'user', {
    summary: 'Change name or photo',
    input: z.object({
      displayName: line(1, limits.displayName).optional(),
      photoUrl: photoUrl.nullable().optional(),
      version: version.optional(),
    }),
    output: meSchema,
  }),
  deleteMe: endpoint('DELETE /me', 'user', { summary: 'Delete the account', input: departureInput }),
};
