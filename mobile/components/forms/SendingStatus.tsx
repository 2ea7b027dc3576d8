import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Flex';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useTranslation } from '@/lib/i18n';
import { Conflict } from './Conflict';

/** How a send is going, or why it stopped. `error` is a field's own, for a form with no room beside it. */
export function SendingStatus({ form, error }: { form: FormStatus; error?: string }): ReactNode {
  const { t } = useTranslation();
  const { phase, failure } = form;
  if (phase === 'conflict') return <Conflict form={form} />;
  if (phase === 'preparing' || phase === 'sending' || phase === 'checking')
    return (
      <Row style={{ marginVertical: -6 }}>
        <AppText kind="small" color="second" aria-live="polite" grow>
          {t(`forms.${phase}`)}
        </AppText>
        <ActionButton compact look="quiet" label={t('common.cancel')} onPress={form.cancel} />
      </Row>
    );
  return (
    <>
      {failure && <Callout accent="danger" text={error ?? failure} />}
      {phase === 'unsure' && <Callout text={t('forms.unsure')} />}
    </>
  );
}
