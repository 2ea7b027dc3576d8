import type { accountApi, AppPlatform, Received } from '@estate/contract';
import { Refusal } from '../errors';
import { hashSecret } from './sessions';

export interface Identity {
  subject: string;
  name?: string;
}

/** Whoever vouches for people at sign-in. Each method refuses with `sign_in_failed`. */
export interface IdentityProvider {
  describe(platform: AppPlatform): Promise<{ authorizationEndpoint: string; clientId: string }>;
  exchange(grant: Received<typeof accountApi.exchangeCode>): Promise<string>;
  verify(idToken: string, nonce: string | undefined, now: number): Promise<Identity>;
}

const noProvider = (): Promise<never> => Promise.reject(new Refusal('sign_in_failed'));

/** The demo's stand-in: any string is a token, and each string has its own user. */
export const demoIdentity: IdentityProvider = {
  describe: noProvider,
  exchange: noProvider,
  verify: async (idToken) => ({ subject: hashSecret(idToken) }),
};
