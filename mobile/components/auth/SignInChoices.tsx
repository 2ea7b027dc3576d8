import { emailApi, providerOptionsSchema, type SignInOptions } from '@estate/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { hasCode, request } from '@/lib/api/http';
import { describeDevice } from '@/lib/device/description';
import { ProviderRefusal } from '@/lib/device/provider-sign-in';
import { useTranslation } from '@/lib/i18n';
import { currentLanguage } from '@/lib/i18n/locale';
import { adoptSession } from '@/lib/session/lifecycle';
import { signInAsSample, signInWithProvider, useSigningIn } from '@/lib/session/signing-in';
import { useSession } from '@/lib/stores/session.store';
import { MailedCodeSteps } from './MailedCodeSteps';

export function SignInChoices({ options }: { options: SignInOptions }): ReactNode {
  const { t } = useTranslation();
  const { isBusy, failure } = useSigningIn();
  const provider = providerOptionsSchema.safeParse(options).data;
  return (
    <Column gap="md">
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
      {options.mode === 'real' && options.providerIsDown && (
        <Callout accent="warning" text={t('signIn.providerIsDown')} />
      )}
      {provider && (
        <ActionButton label={t('signIn.action')} busy={isBusy} onPress={() => signInWithProvider(provider)} />
      )}
      {options.mode === 'demo' && (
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
      {options.emailSignIn && (
        <MailedCodeSteps
          purpose="signIn"
          label={t(provider || options.mode === 'demo' ? 'email.orByMail' : 'email.address')}
          hint={t('email.signInHint')}
          mailCode={(asked) =>
            request(emailApi.mailSignInCode, {
              ...asked,
              language: currentLanguage(),
              joinCode: useSession.getState().invitation ?? undefined,
            })
          }
          redeem={(answer) =>
            request(emailApi.signIn, { ...answer, device: describeDevice() }).then(adoptSession)
          }
        />
      )}
    </Column>
  );
}
