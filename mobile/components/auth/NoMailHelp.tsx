import { accountApi, cleanCode, JOIN_CODE_LENGTH } from '@estate/contract';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';
import { useInvitation } from '@/hooks/useSignIn';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { formatFailure } from '@/lib/i18n/failures';
import { keepInvitation } from '@/lib/session/opened-links';

interface NoMailHelpProps {
  resend(): Promise<void>;
}

/** The code is kept as a join link's would be, so that it is not asked for again after signing in. */
function JoinCodeField({ resend }: NoMailHelpProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function send(): Promise<void> {
    if (isBusy) return;
    const code = cleanCode(typed);
    if (code.length !== JOIN_CODE_LENGTH)
      return setError(t(code ? 'refusals.code_not_recognised' : 'problems.required'));
    setBusy(true);
    try {
      await request(accountApi.invitation, { code });
      await keepInvitation(code);
      await resend();
    } catch (failure) {
      setError(formatFailure(failure));
    }
    setBusy(false);
  }

  return (
    <>
      <AppText kind="small">{t('email.noMail.bringJoinCode')}</AppText>
      <TextField
        label={t('join.code')}
        placeholder={t('join.codePlaceholder')}
        error={error}
        value={typed}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void send()}
      />
      <ActionButton look="outlined" label={t('email.noMail.send')} busy={isBusy} onPress={send} />
    </>
  );
}

/** The server never says whether a mail went, so everyone is offered the same ways forward. */
export function NoMailHelp({ resend }: NoMailHelpProps): ReactNode {
  const { t } = useTranslation();
  const hasJoinCode = Boolean(useInvitation().estate);
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return (
      <ActionButton compact look="quiet" label={t('email.noMail.title')} onPress={() => setOpen(true)} />
    );
  return (
    <Column gap="md">
      <AppText kind="small" aria-live="polite">
        {t('email.noMail.useLatest')}
      </AppText>
      {hasJoinCode ? (
        <AppText kind="small">{t('email.noMail.hasJoinCode')}</AppText>
      ) : (
        <JoinCodeField resend={resend} />
      )}
    </Column>
  );
}
