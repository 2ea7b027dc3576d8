import { accountApi, type ProviderOptions } from '@estate/contract';
import { create } from 'zustand';
import { request } from '@/lib/api/http';
import { describeDevice } from '@/lib/device/description';
import { redeemProviderAnswer, visitProvider } from '@/lib/device/provider-sign-in';
import { adoptSession } from './lifecycle';

export const useSigningIn = create<{ isBusy: boolean; failure: unknown }>(() => ({
  isBusy: false,
  failure: null,
}));

export async function startSession(idToken: string, nonce?: string): Promise<void> {
  await adoptSession(await request(accountApi.signIn, { idToken, nonce, device: describeDevice() }));
}

async function attempt(work: () => Promise<void>): Promise<void> {
  useSigningIn.setState({ isBusy: true, failure: null });
  await work().catch((failure: unknown) => useSigningIn.setState({ failure }));
  useSigningIn.setState({ isBusy: false });
}

let latest: { link: string; finished: Promise<void> } | undefined;

/** Android reports one answer twice: as the browser's result, and as a link. */
export function finishProviderSignIn(link: string): Promise<void> {
  if (latest?.link !== link) {
    const finished = attempt(async () => {
      const { idToken, nonce } = await redeemProviderAnswer(link);
      await startSession(idToken, nonce);
    });
    latest = { link, finished };
  }
  return latest.finished;
}

export function signInWithProvider(provider: ProviderOptions): Promise<void> {
  return attempt(async () => {
    const link = await visitProvider(provider);
    if (link) await finishProviderSignIn(link);
  });
}

export const signInAsSample = (idToken: string): Promise<void> => attempt(() => startSession(idToken));
