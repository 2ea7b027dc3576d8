import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useTranslation } from '@/lib/i18n';

function Conflict({ form: { theirChanges = [], settleConflict } }: { form: FormStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout accent="warning" text={t('forms.conflict')}>
      <ScrollView
        style={{ maxHeight: 180 }}
        contentContainerStyle={{ gap: 8 }}
        tabIndex={0}
        testID="their-changes"
      >
        {theirChanges.map(([label, text]) => (
          <Column key={label}>
            <AppText kind="label">{label}</AppText>
            <AppText selectable>{text || t('forms.nothing')}</AppText>
          </Column>
        ))}
      </ScrollView>
      <Row wrap>
        <ActionButton
          grow
          compact
          look="outlined"
          label={t('forms.keepMine')}
          onPress={() => settleConflict('keptMine')}
        />
        <ActionButton
          grow
          compact
          label={t('forms.takeTheirs')}
          onPress={() => settleConflict('tookTheirs')}
        />
      </Row>
    </Callout>
  );
}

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
