import { accountApi } from '@estate/contract';
import { appPlatform } from '@/lib/device/provider-sign-in';
import { useTranslation } from '@/lib/i18n';
import { endSession } from '@/lib/session/lifecycle';
import { drafts } from '@/lib/stores/drafts.store';
import { outbox } from '@/lib/stores/outbox.store';
import { useSession } from '@/lib/stores/session.store';
import { confirm } from '@/lib/utils/confirm';
import { useResource, type Resource } from './useApi';

export function useSignInOptions(): Resource<typeof accountApi.signInOptions> {
  return useResource(accountApi.signInOptions, { platform: appPlatform }, { transient: true });
}

/** The name of the estate whose link brought this person here. */
export function useInvitingEstate(): string | undefined {
  const code = useSession(({ invitation }) => invitation) ?? '';
  const { data } = useResource(accountApi.invitation, { code }, { enabled: code !== '', transient: true });
  return data?.estateName;
}

/** Asks first where signing out would lose something that was typed. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    const hasUnsent = [drafts, outbox].some(({ useAll }) => Object.keys(useAll.getState()).length > 0);
    const question = {
      title: t('profile.signOutTitle'),
      body: t('profile.signOutBody'),
      action: t('common.signOut'),
      destructive: true,
    };
    if (!hasUnsent || (await confirm(question))) await endSession();
  };
}
