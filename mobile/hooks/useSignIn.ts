import { accountApi } from '@estate/contract';
import { hasCode } from '@/lib/api/http';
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

/** The name of the estate whose link brought this person here, or that no estate has the link's code. */
export function useInvitation(): { estate?: string; isUnknown: boolean } {
  const code = useSession(({ invitation }) => invitation) ?? '';
  const { data, error } = useResource(
    accountApi.invitation,
    { code },
    { enabled: code !== '', transient: true },
  );
  const isUnknown = hasCode(error, 'code_not_recognised');
  return { estate: isUnknown ? undefined : data?.estateName, isUnknown };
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
