import { accountApi, type AppPlatform } from '@estate/contract';
import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { ApiFailure, request } from '@/lib/api/http';
import { randomId } from './random-id';

export const appPlatform = Platform.OS as AppPlatform;

const REDIRECT_PATH = 'signed-in';

/** In a browser the provider's window comes back to this app, and hands its answer to the window that opened it. */
export function finishProviderWindow(): boolean {
  return Platform.OS === 'web' && maybeCompleteAuthSession().type === 'success';
}

/** The authorization code flow, with PKCE and a nonce. Null where the person backed out. */
export async function signInWithProvider(provider: {
  clientId: string;
  authorizationEndpoint: string;
}): Promise<{ idToken: string; nonce: string } | null> {
  const nonce = randomId();
  const redirectUri = makeRedirectUri({
    native: `${Constants.expoConfig?.extra?.appId}:/${REDIRECT_PATH}`,
    scheme: 'estate',
    path: REDIRECT_PATH,
  });
  // Without the prompt, the next person on a shared phone would be signed in as the last one.
  const authorization = new AuthRequest({
    clientId: provider.clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    prompt: Prompt.Login,
    extraParams: { nonce },
  });

  const result = await authorization.promptAsync(provider);
  if (result.type === 'error') throw new ApiFailure('sign_in_failed');
  if (result.type !== 'success') return null;
  const grant = {
    platform: appPlatform,
    code: result.params.code ?? '',
    codeVerifier: authorization.codeVerifier ?? '',
    redirectUri,
  };
  return { idToken: (await request(accountApi.exchangeCode, grant)).idToken, nonce };
}
