import { accountApi, PHONE_RETURN_LINK, type AppPlatform, type ProviderOptions } from '@estate/contract';
import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { ApiFailure, request } from '@/lib/api/http';
import { keptValue } from '@/lib/session/kept-value';
import { PROVIDER_RETURN } from '@/lib/session/opened-links';
import { randomId } from './random-id';

export const appPlatform = Platform.OS as AppPlatform;

/** Stored, since a browser leaves the page and Android may kill the app while the provider's page is open. */
export const pendingSignIn = keptValue<{
  state: string;
  nonce: string;
  codeVerifier: string;
  redirectUri: string;
}>('pending-sign-in');

/**
 * Starts the authorization code flow, with PKCE and a nonce. A phone gets the link that the provider
 * answered with, or null where the person backed out. A browser gets null, and the link is its next page.
 */
export async function visitProvider(provider: ProviderOptions): Promise<string | null> {
  const nonce = randomId();
  const redirectUri =
    provider.redirectUri ??
    makeRedirectUri({
      native: `${Constants.expoConfig?.extra?.appId}:/${PROVIDER_RETURN}`,
      scheme: 'estate',
      path: PROVIDER_RETURN,
    });
  // The library always adds a `?`, so a query that the endpoint already has goes in with the rest.
  const { origin, pathname, searchParams } = new URL(provider.authorizationEndpoint);
  const authorization = new AuthRequest({
    clientId: provider.clientId,
    redirectUri,
    scopes: provider.scopes,
    // Without the prompt, the next person on a shared phone would be signed in as the last one.
    prompt: Prompt.Login,
    extraParams: { ...Object.fromEntries(searchParams), nonce },
  });
  const url = await authorization.makeAuthUrlAsync({ authorizationEndpoint: origin + pathname });
  const { state, codeVerifier = '' } = authorization;
  await pendingSignIn.write({ state, nonce, codeVerifier, redirectUri });

  if (Platform.OS === 'web') {
    location.assign(url);
    return null;
  }
  const result = await openAuthSessionAsync(url, provider.redirectUri ? PHONE_RETURN_LINK : redirectUri);
  return result.type === 'success' ? result.url : null;
}

/** The provider sent someone back with an error, which its operator may need to hear. */
export class ProviderRefusal extends Error {}

/** Trades the link that the provider answered with for an ID token. */
export async function redeemProviderAnswer(link: string): Promise<{ idToken: string; nonce: string }> {
  const answer = new URL(link).searchParams;
  const pending = await pendingSignIn.read();
  if (pending?.state !== answer.get('state')) throw new ApiFailure('sign_in_failed');
  await pendingSignIn.erase();

  const code = answer.get('code');
  if (!code) throw new ProviderRefusal(answer.get('error_description') ?? answer.get('error') ?? '');
  const { nonce, codeVerifier, redirectUri } = pending;
  const grant = { platform: appPlatform, code, codeVerifier, redirectUri };
  return { idToken: (await request(accountApi.exchangeCode, grant)).idToken, nonce };
}
