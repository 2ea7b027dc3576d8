import { emailAddress, limits, mailedCode, MINUTE } from '@estate/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormText } from '@/components/forms/Fields';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { useCreateForm } from '@/hooks/useCreateForm';
import { hasCode } from '@/lib/api/http';
import { randomId } from '@/lib/device/random-id';
import { useTranslation } from '@/lib/i18n';
import { formatFailure } from '@/lib/i18n/failures';
import { keptValue } from '@/lib/session/kept-value';
import { showToast } from '@/lib/utils/toast';
import { NoMailHelp } from './NoMailHelp';
import { ShortForm } from './ShortForm';

interface Asked {
  email: string;
  /** A secret that ties the code to this device. */
  attempt: string;
}

/** A phone may close the app while its owner looks in their mailbox. */
const awaited = keptValue<Asked & { purpose: string; replaces?: string }>(
  'mailed-code',
  limits.mailedCodeMinutes * MINUTE,
);

const saysToWait = (error: unknown): boolean =>
  hasCode(error, 'too_many_codes') || hasCode(error, 'too_many_codes_today');

const addressForm = z.object({ email: emailAddress });
const codeForm = z.object({ code: mailedCode });

interface AddressStepProps {
  initial: string;
  label: string;
  hint?: string;
  send(email: string): Promise<void>;
}

function AddressStep({ initial, label, hint, send }: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useCreateForm({
    schema: addressForm,
    blank: { email: initial },
    send: ({ email }) => send(email),
  });
  return (
    <ShortForm form={form} name="email" action={t('email.sendCode')}>
      <FormText
        control={form.control}
        name="email"
        label={label}
        hint={hint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </ShortForm>
  );
}

function CodeStep({ action, send }: { action: string; send(code: string): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const form = useCreateForm({ schema: codeForm, blank: { code: '' }, send: ({ code }) => send(code) });
  return (
    <ShortForm form={form} name="code" action={action}>
      <FormText
        control={form.control}
        name="code"
        label={t('email.code')}
        hint={t('email.codeHint', { minutes: limits.mailedCodeMinutes })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </ShortForm>
  );
}

interface MailedCodeStepsProps extends Pick<AddressStepProps, 'label' | 'hint'> {
  purpose: 'signIn' | 'confirm';
  /** The person's present address. Once that has changed, a code that was asked for earlier is done with. */
  replaces?: string;
  mailCode(asked: Asked): Promise<unknown>;
  redeem(answer: Asked & { code: string }): Promise<unknown>;
}

/** Asks for an address, and then for the code that was mailed to it. */
export function MailedCodeSteps({
  purpose,
  replaces,
  mailCode,
  redeem,
  ...field
}: MailedCodeStepsProps): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked>();
  const [step, setStep] = useState<'restoring' | 'address' | 'code'>('restoring');
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    void awaited.read().then((kept) => {
      const isAwaited = kept?.purpose === purpose && kept.replaces === replaces;
      if (isAwaited) setAsked({ email: kept.email, attempt: kept.attempt });
      setStep(isAwaited ? 'code' : 'address');
    });
  }, [purpose, replaces]);

  async function ask(email: string): Promise<void> {
    // The secret stays the same, so that a slow first mail still works after a second is asked for.
    const next = { email, attempt: asked?.attempt ?? randomId() };
    setAsked(next);
    setFailure(undefined);
    await mailCode(next).catch((error: unknown) => {
      // Whoever is told to use the latest code needs the field for it.
      if (step === 'code' || !saysToWait(error)) throw error;
      setFailure(error);
    });
    await awaited.write({ ...next, purpose, replaces });
    setStep('code');
  }

  async function changeAddress(): Promise<void> {
    await awaited.erase();
    setStep('address');
  }

  async function finish(): Promise<void> {
    await awaited.erase();
    // Signing in leaves the screen, and a confirmation stays on it.
    if (purpose === 'signIn') return;
    setAsked(undefined);
    setStep('address');
  }

  if (step === 'restoring') return null;
  if (step === 'address' || !asked) return <AddressStep initial={asked?.email ?? ''} send={ask} {...field} />;
  const resend = (): Promise<void> => ask(asked.email).then(() => showToast(t('email.resent')), setFailure);
  return (
    <Column gap="md">
      <AppText aria-live="polite">{t('email.codeSent', { email: asked.email })}</AppText>
      <CodeStep
        action={t(`email.redeem.${purpose}`)}
        send={(code) => redeem({ ...asked, code }).then(finish)}
      />
      {failure !== undefined && <Callout accent="danger" text={formatFailure(failure)} />}
      <Row wrap>
        <ActionButton grow compact look="quiet" label={t('email.resend')} onPress={resend} />
        <ActionButton grow compact look="quiet" label={t('email.otherAddress')} onPress={changeAddress} />
      </Row>
      {purpose === 'signIn' && <NoMailHelp resend={resend} />}
    </Column>
  );
}
