import { HOUR, PHONE_RETURN_PATH, type AppPlatform } from '@estate/contract';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { LRUCache } from 'lru-cache';
import * as openid from 'openid-client';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from '../errors';
import type { ProviderSettings } from '../settings';
import type { IdentityProvider } from './identity';
import { hashSecret } from './sessions';

/** Discovery and one more call must fail before the app gives up on us, at 15 seconds. */
const TIMEOUT_SECONDS = 6;
const CLOCK_TOLERANCE_SECONDS = 5;

const endpointsSchema = z.object({ authorization_endpoint: z.url(), jwks_uri: z.url() });

interface Discovered {
  metadata: openid.ServerMetadata;
  authorizationEndpoint: string;
  keys: JWTVerifyGetKey;
}

const withoutSlash = (url: string): string => url.replace(/\/$/, '');

/** The settings allow plain HTTP on loopback only. */
const extensionsFor = (issuer: string): (typeof openid.allowInsecureRequests)[] =>
  issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [];

async function discover(issuer: string): Promise<Discovered> {
  // Given the issuer alone, the library would refuse a setting that differs by a trailing slash.
  const document = new URL(`${withoutSlash(issuer)}/.well-known/openid-configuration`);
  const options = { timeout: TIMEOUT_SECONDS, execute: extensionsFor(issuer) };
  const configuration = await openid.discovery(document, 'any', undefined, undefined, options);
  const metadata = { ...configuration.serverMetadata() };
  if (withoutSlash(metadata.issuer) !== withoutSlash(issuer))
    throw new Error(`The provider calls itself ${metadata.issuer}, which is not OIDC_ISSUER`);
  const endpoints = endpointsSchema.parse(metadata);
  return {
    metadata,
    authorizationEndpoint: endpoints.authorization_endpoint,
    keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)),
  };
}

/** The provider's own words where it gave any, and otherwise the chain of causes. */
function reasonFor(error: unknown): string {
  if (error instanceof openid.ResponseBodyError)
    return [error.error, error.error_description].filter(Boolean).join(': ');
  if (error instanceof openid.WWWAuthenticateChallengeError)
    return `The provider refused the client: ${JSON.stringify(error.cause)}`;
  if (error instanceof Response) return `${error.url} answered ${error.status}`;
  const { message, cause } = error as Error;
  return cause instanceof Error || cause instanceof Response ? `${message}: ${reasonFor(cause)}` : message;
}

/** Whether the token endpoint answered with a refusal that another way of sending the secret could cure. */
function mayBeWrongClientAuth(error: unknown): boolean {
  if (error instanceof openid.ResponseBodyError) return error.error !== 'invalid_grant';
  return error instanceof openid.WWWAuthenticateChallengeError || (error as Error).cause instanceof Response;
}

const SECRET_CARRIERS = {
  body: openid.ClientSecretPost,
  header: openid.ClientSecretBasic,
  // The standard has the header's parts URL-encoded, and some providers do not decode them.
  plainHeader:
    (secret: string): openid.ClientAuth =>
    (_server, { client_id }, _body, headers) =>
      headers.set('authorization', `Basic ${Buffer.from(`${client_id}:${secret}`).toString('base64')}`),
};
type SecretCarrier = keyof typeof SECRET_CARRIERS;

/**
 * Discovery lists the ways that the provider knows, and not the one that this client was registered with.
 * So each is tried, the likeliest first. A provider checks the client before it uses up the code.
 */
function carriersToTry(metadata: openid.ServerMetadata, known?: SecretCarrier): Set<SecretCarrier> {
  const takesBody = metadata.token_endpoint_auth_methods_supported?.includes('client_secret_post');
  return new Set([known ?? (takesBody ? 'body' : 'header'), 'header', 'plainHeader', 'body']);
}

/** Any OpenID Connect provider, found through discovery. */
export function openIdProvider(
  { issuer, clientIds, webClientSecret }: ProviderSettings,
  publicUrl: () => string,
  log: Logger,
): IdentityProvider {
  const discovered = new LRUCache<string, Discovered>({
    max: 1,
    ttl: HOUR,
    allowStaleOnFetchRejection: true,
    noDeleteOnFetchRejection: true,
    async fetchMethod() {
      const provider = await discover(issuer).catch(refuse);
      const hasSeveralClients = new Set(Object.values(clientIds)).size > 1;
      if (hasSeveralClients && !provider.metadata.subject_types_supported?.includes('public'))
        log.warn('the provider gives each client its own subjects, so set OIDC_CLIENT_ID to web=<id> alone');
      return provider;
    },
  });

  let workingCarrier: SecretCarrier | undefined;

  /** The operator's log gets the reason; the person signing in gets one answer. */
  function refuse(error: unknown): never {
    log.warn({ reason: reasonFor(error) }, 'sign-in failed');
    throw new Refusal('sign_in_failed');
  }

  async function withProvider<Result>(work: (provider: Discovered) => Promise<Result>): Promise<Result> {
    const provider = await discovered.fetch(issuer);
    if (!provider) throw new Refusal('sign_in_failed');
    return work(provider).catch(refuse);
  }

  /** A phone with no client of its own uses the web's, and comes back by way of this server. */
  function clientFor(platform: AppPlatform): { id: string; secret?: string; redirectUri?: string } {
    const own = clientIds[platform];
    if (own) return { id: own, secret: platform === 'web' ? webClientSecret : undefined };
    if (!clientIds.web) throw new Error(`OIDC_CLIENT_ID names no client for ${platform}`);
    return { id: clientIds.web, secret: webClientSecret, redirectUri: publicUrl() + PHONE_RETURN_PATH };
  }

  return {
    describe: (platform) =>
      withProvider(async ({ metadata, authorizationEndpoint }) => {
        const { id: clientId, redirectUri } = clientFor(platform);
        const hasProfile = metadata.scopes_supported?.includes('profile') ?? true;
        const scopes = hasProfile ? ['openid', 'profile'] : ['openid'];
        return { authorizationEndpoint, clientId, scopes, redirectUri };
      }),

    exchange: ({ platform, code, codeVerifier, redirectUri }) =>
      withProvider(async ({ metadata }) => {
        const client = clientFor(platform);
        const grant = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };
        const refusals = new Set<string>();
        for (const carrier of carriersToTry(metadata, workingCarrier)) {
          const auth = client.secret ? SECRET_CARRIERS[carrier](client.secret) : openid.None();
          const configuration = new openid.Configuration(metadata, client.id, undefined, auth);
          configuration.timeout = TIMEOUT_SECONDS;
          for (const extend of extensionsFor(issuer)) extend(configuration);
          try {
            // The app has checked the redirect, and `verify` checks the nonce.
            const tokens = await openid.genericGrantRequest(configuration, 'authorization_code', grant);
            if (!tokens.id_token) throw new Error('The provider sent no ID token');
            if (client.secret) workingCarrier = carrier;
            return tokens.id_token;
          } catch (error) {
            refusals.add(reasonFor(error));
            if (!client.secret || !mayBeWrongClientAuth(error)) break;
          }
        }
        throw new Error([...refusals].join('; then '));
      }),

    verify: (idToken, nonce, now) =>
      withProvider(async ({ metadata, keys }) => {
        const { payload } = await jwtVerify<{ exp: number }>(idToken, keys, {
          issuer: metadata.issuer,
          audience: Object.values(clientIds),
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(now),
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        if (nonce !== undefined && payload.nonce !== nonce) throw new Error('The nonce differs');
        return {
          subject: `${metadata.issuer} ${payload.sub}`,
          // Some providers fill the name with the e-mail address, which neighbours must not see.
          name: typeof payload.name === 'string' && !payload.name.includes('@') ? payload.name : undefined,
          token: {
            // A signature can be spelt in several ways, so only what it signs is hashed.
            hash: hashSecret(idToken.slice(0, idToken.lastIndexOf('.'))),
            expiresAt: Math.ceil(payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000,
          },
        };
      }),
  };
}
