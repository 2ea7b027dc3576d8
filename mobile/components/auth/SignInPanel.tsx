import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useInvitation, useSignInOptions } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';
import { formatFailure } from '@/lib/i18n/failures';
import { SignInChoices } from './SignInChoices';
import { SignInHeading } from './SignInHeading';

export function SignInPanel(): ReactNode {
  const { t } = useTranslation();
  const { data: options, error, isFetching, refetch } = useSignInOptions();
  const { estate, isUnknown } = useInvitation();
  return (
    <>
      {isUnknown ? (
        <SignInHeading title={t('refusals.code_not_recognised')} body={t('signIn.oldLink')} />
      ) : (
        <SignInHeading
          title={estate ? t('signIn.invited', { estate }) : t('signIn.heading')}
          body={t(estate ? 'signIn.invitedBody' : 'signIn.body')}
        />
      )}
      {options ? (
        <SignInChoices options={options} />
      ) : (
        <>
          {error && <Callout accent="danger" text={formatFailure(error)} />}
          <ActionButton
            label={t(error ? 'common.retry' : 'common.loading')}
            busy={isFetching}
            onPress={refetch}
          />
        </>
      )}
    </>
  );
}
