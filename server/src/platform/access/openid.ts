import { HOUR, type AppPlatform } from '@estate/contract';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from '../errors';
import type { ProviderSettings } from '../settings';
import type { IdentityProvider } from './identity';

const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});
type Discovery = z.output<typeof discoverySchema> & { keys: JWTVerifyGetKey };

const withoutSlash = (url: string): string => url.replace(/\/$/, '');

async function fetchJson(url: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(10_000) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.json();
}

async function discover(issuer: string): Promise<Discovery> {
  const document = discoverySchema.parse(
    await fetchJson(`${withoutSlash(issuer)}/.well-known/openid-configuration`),
  );
  if (withoutSlash(document.issuer) !== withoutSlash(issuer))
    throw new Error(`The provider calls itself ${document.issuer}`);
  return { ...document, keys: createRemoteJWKSet(new URL(document.jwks_uri)) };
}

/** Any OpenID Connect provider, found through discovery. */
export function openIdProvider(
  { issuer, clientIds, webClientSecret }: ProviderSettings,
  log: Logger,
): IdentityProvider {
  const discovered = new LRUCache<string, Discovery>({
    max: 1,
    ttl: HOUR,
    fetchMethod: discover,
    allowStaleOnFetchRejection: true,
  });

  /** The operator's log gets the reason; the person signing in gets one answer. */
  async function withProvider<Result>(work: (provider: Discovery) => Promise<Result>): Promise<Result> {
    try {
      return await work((await discovered.fetch(issuer)) ?? (await discover(issuer)));
    } catch (error) {
      log.warn({ reason: (error as Error).message }, 'sign-in failed');
      throw new Refusal('sign_in_failed');
    }
  }

  function clientIdFor(platform: AppPlatform): string {
    const clientId = clientIds[platform];
    if (!clientId) throw new Error(`OIDC_CLIENT_ID names no client for ${platform}`);
    return clientId;
  }

  return {
    describe: (platform) =>
      withProvider(async (provider) => ({
        authorizationEndpoint: provider.authorization_endpoint,
        clientId: clientIdFor(platform),
      })),

    exchange: ({ platform, code, codeVerifier, redirectUri }) =>
      withProvider(async (provider) => {
        const body = new URLSearchParams({
          grant_type: 'authorization_code',
          client_id: clientIdFor(platform),
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        });
        if (platform === 'web' && webClientSecret) body.set('client_secret', webClientSecret);
        return z
          .object({ id_token: z.string() })
          .parse(await fetchJson(provider.token_endpoint, { method: 'POST', body })).id_token;
      }),

    verify: (idToken, nonce, now) =>
      withProvider(async (provider) => {
        const { payload } = await jwtVerify(idToken, provider.keys, {
          issuer: provider.issuer,
          audience: Object.values(clientIds),
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(now),
          clockTolerance: 5,
        });
        if (nonce !== undefined && payload.nonce !== nonce) throw new Error('The nonce differs');
        return {
          subject: `${provider.issuer} ${payload.sub}`,
          name: typeof payload.name === 'string' ? payload.name : undefined,
        };
      }),
  };
}
