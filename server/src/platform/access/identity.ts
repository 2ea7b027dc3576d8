import type { accountApi, AppPlatform, ProviderOptions, Received } from '@estate/contract';
import { Refusal } from '../errors';
import { hashSecret } from './sessions';

export interface Identity {
  subject: string;
  name?: string;
  /** Names the ID token, so that it opens one session only. The demo's tokens have none. */
  token?: { hash: string; expiresAt: number };
}

/** Whoever vouches for people at sign-in. Each method refuses with `sign_in_failed`. */
export interface IdentityProvider {
  describe(platform: AppPlatform): Promise<ProviderOptions>;
  exchange(grant: Received<typeof accountApi.exchangeCode>): Promise<string>;
  verify(idToken: string, nonce: string | undefined, now: number): Promise<Identity>;
}

const refuse = (): Promise<never> => Promise.reject(new Refusal('sign_in_failed'));

/** For a server that signs people in by mailed codes alone. */
export const noProvider: IdentityProvider = { describe: refuse, exchange: refuse, verify: refuse };

/** The demo's stand-in: any string is a token, and each string has its own user. */
export const demoIdentity: IdentityProvider = {
  ...noProvider,
  verify: async (idToken) => ({ subject: hashSecret(idToken) }),
};
