import { emailApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { useResource } from '@/hooks/useApi';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';

/** A member who signs in with another address gets a new account, and would think that the estate is gone. */
export function SignedInAs(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const own = useResource(emailApi.own, {}).data;
  const name = useMe().data?.user.displayName;
  // An account from a provider may have no address.
  const account = own && (own.email ?? name);
  // The card does not wait for the address, or its button would slide under a finger.
  return (
    <Card>
      <Column gap="xs">
        {account ? <AppText kind="strong">{t('join.signedInAs', { account })}</AppText> : null}
        <AppText kind="small" color="second">
          {t('join.otherAddress')}
        </AppText>
      </Column>
      <ActionButton compact look="outlined" label={t('join.switchAccount')} onPress={signOut} />
    </Card>
  );
}
