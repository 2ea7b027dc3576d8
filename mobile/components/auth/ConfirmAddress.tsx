import { emailApi, type OwnEmail } from '@estate/contract';
import type { ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useWrite } from '@/hooks/useApi';
import { request } from '@/lib/api/http';
import { keyOf, queryClient } from '@/lib/api/query-client';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/utils/toast';
import { MailedCodeSteps } from './MailedCodeSteps';

/** Adds the person's address, or replaces it. */
export function ConfirmAddress({ own }: { own: OwnEmail }): ReactNode {
  const { t } = useTranslation();
  const confirm = useWrite(emailApi.confirm, {
    onDone(confirmed) {
      queryClient.setQueryData(keyOf(emailApi.own, {}), confirmed);
      showToast(t('email.confirmed'));
    },
  });
  return (
    <>
      {own.mail === 'demo' && <Callout text={t('email.demo')} />}
      <MailedCodeSteps
        key={own.email}
        purpose="confirm"
        replaces={own.email ?? undefined}
        label={t(own.email ? 'email.newAddress' : 'email.address')}
        hint={t('email.private')}
        mailCode={({ email }) => request(emailApi.mailConfirmationCode, { email })}
        redeem={({ email, code }) => confirm.send({ email, code })}
      />
    </>
  );
}
