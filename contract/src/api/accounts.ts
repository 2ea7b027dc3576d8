import { z } from 'zod';
import { API_ROOT, endpoint, type Refusals } from '../endpoint';
import { id, line, pageOf, paging, time, verbatim } from '../fields';
import { languageSchema } from '../languages';
import { limits } from '../limits';
import { departureInput, estateSchema, membershipEndingSchema, membershipSchema } from './memberships';
import { clocks } from '../rules/clock';
import { displayNameInput } from './people';
import { photoUrl } from './uploads';
import { version } from './writes';

export const accountRefusals = {
  sign_in_failed: [401, 'Sign-in failed, try again'],
} as const satisfies Refusals;

export const platformSchema = z.enum(['web', 'ios', 'android']);
export type AppPlatform = z.output<typeof platformSchema>;

/** A provider that redirects only to HTTPS sends a phone to this path, which sends it on to this link. */
export const PHONE_RETURN_PATH = `${API_ROOT}/auth/return`;
export const PHONE_RETURN_LINK = 'estate://signed-in';

/** What a device calls itself in its owner's list. The phone app names no browser. */
export const deviceSchema = z.object({
  system: line(1, limits.deviceName).optional(),
  browser: line(1, limits.deviceName).optional(),
});
export type DeviceDescription = z.output<typeof deviceSchema>;

const sessionSchema = z.object({
  id,
  system: z.string().nullable(),
  browser: z.string().nullable(),
  /** To within an hour. */
  lastUsedAt: time,
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof sessionSchema>;

const userSchema = z.object({ id, displayName: z.string(), photoUrl: z.string().nullable() });

const meSchema = z.object({
  user: userSchema.extend({ version, language: languageSchema, clock: z.enum(clocks) }),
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

export const providerOptionsSchema = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  scopes: z.array(z.string()),
  /** Given where a phone must come back by way of the server. */
  redirectUri: z.string().optional(),
});
export type ProviderOptions = z.output<typeof providerOptionsSchema>;

const signInOptionsSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('demo'),
    residents: z.array(sampleResidentSchema),
    joinCode: z.string().nullable(),
    emailSignIn: z.boolean(),
  }),
  z.object({
    mode: z.literal('real'),
    emailSignIn: z.boolean(),
    /** The provider's fields are left out where there is none, and while it is down. */
    ...providerOptionsSchema.partial().shape,
    providerIsDown: z.boolean().optional(),
  }),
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
    summary: 'Trade an ID token for a session token, once',
    rate: 'signIn',
    input: z.object({
      idToken: verbatim(1, 16_000),
      nonce: verbatim(1, 200).optional(),
      device: deviceSchema.optional(),
    }),
    output: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: endpoint('DELETE /auth/session', 'user', { summary: 'Revoke this session and its push token' }),
  sessions: endpoint('GET /sessions', 'member', {
    summary: "The caller's devices that are signed in",
    input: z.object(paging),
    output: pageOf(sessionSchema),
  }),
  endSession: endpoint('DELETE /sessions/:id', 'member', { summary: "Sign one of the caller's devices out" }),
  invitation: endpoint('GET /invitations/:code', 'public', {
    summary: 'The name of the estate behind a join code, before signing in',
    output: z.object({ estateName: z.string() }),
  }),
  firstSteps: endpoint('GET /admin/first-steps', 'admin', {
    summary: 'What a new estate has yet to do',
    output: z.object({
      steps: z.array(z.object({ step: z.enum(['invite', 'welcome', 'offer']), done: z.boolean() })),
    }),
  }),
  me: endpoint('GET /me', 'user', {
    summary: 'The caller, their membership and their estate',
    output: meSchema,
  }),
  editMe: endpoint('PATCH /me', 'user', {
    summary: 'Change name, photo, or the language and the clock of mail',
    input: z.object({
      displayName: displayNameInput.optional(),
      photoUrl: photoUrl.nullable().optional(),
      language: languageSchema.optional(),
      clock: z.enum(clocks).optional(),
      version: version.optional(),
    }),
    output: meSchema,
  }),
  deleteMe: endpoint('DELETE /me', 'user', { summary: 'Delete the account', input: departureInput }),
};
