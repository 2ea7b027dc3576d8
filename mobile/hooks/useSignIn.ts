import { accountApi, type SignInOptions } from '@estate/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { appPlatform, signInWithProvider } from '@/lib/device/provider-sign-in';
import { endSession, startSession } from '@/lib/session/lifecycle';
import { useDrafts } from '@/lib/stores/drafts.store';
import { useOutbox } from '@/lib/stores/outbox.store';
import { confirm } from '@/lib/utils/confirm';
import { useResource, type Resource } from './useApi';

export function useSignInOptions(): Resource<typeof accountApi.signInOptions> {
  return useResource(accountApi.signInOptions, { platform: appPlatform }, { transient: true });
}

type SignInWay = { idToken: string } | Extract<SignInOptions, { mode: 'real' }>;

/** Takes a sample resident, or the provider to ask. */
export function useSignIn(): UseMutationResult<void, Error, SignInWay> {
  return useMutation({
    async mutationFn(way) {
      if ('idToken' in way) return startSession(way.idToken);
      const proof = await signInWithProvider(way);
      if (proof) await startSession(proof.idToken, proof.nonce);
    },
  });
}

/** Asks first where signing out would lose something that was typed. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    const hasUnsent = Object.keys(useDrafts.getState()).length > 0 || useOutbox.getState().unsent.length > 0;
    const question = {
      title: t('profile.signOutTitle'),
      body: t('profile.signOutBody'),
      action: t('common.signOut'),
      destructive: true,
    };
    if (!hasUnsent || (await confirm(question))) await endSession();
  };
}
