import type { SignInOptions } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { hasCode } from '@/lib/api/http';
import { ProviderRefusal } from '@/lib/device/provider-sign-in';
import { signInAsSample, signInWithProvider, useSigningIn } from '@/lib/session/signing-in';

export function SignInChoices({ options }: { options: SignInOptions }): ReactNode {
  const { t } = useTranslation();
  const { isBusy, failure } = useSigningIn();
  return (
    <Column gap="sm">
      {failure !== null && (
        <Callout
          accent="danger"
          text={t(hasCode(failure, 'offline') ? 'refusals.offline' : 'refusals.sign_in_failed')}
        >
          {failure instanceof ProviderRefusal && failure.message !== '' && (
            <AppText kind="fact" color="danger" selectable>
              {t('signIn.providerSaid', { reason: failure.message })}
            </AppText>
          )}
        </Callout>
      )}
      {options.mode === 'real' ? (
        <ActionButton label={t('signIn.action')} busy={isBusy} onPress={() => signInWithProvider(options)} />
      ) : (
        <>
          <Callout text={t('signIn.demo')} />
          {options.residents.map((resident) => (
            <OptionCard
              key={resident.part}
              label={resident.displayName}
              hint={t(`signIn.parts.${resident.part}`)}
              leading={<Avatar person={resident} />}
              disabled={isBusy}
              onPress={() => signInAsSample(resident.idToken)}
            />
          ))}
        </>
      )}
    </Column>
  );
}
