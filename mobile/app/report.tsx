import { reportApi, type ReportableKind } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/utils/toast';

export default function ReportRoute(): ReactNode {
  const { t } = useTranslation();
  const { kind, itemId } = useLocalSearchParams<{ kind: ReportableKind; itemId: string }>();
  const report = useWrite(reportApi.create);
  const form = useCreateForm({
    schema: reportApi.create.input,
    blank: { kind, itemId, reason: '' },
    draftKey: `report:${itemId}`,
    send: report.send,
  });

  function close(): void {
    showToast(t('report.sent'));
    goBack('/');
  }

  return (
    <StackScreen title={t('report.title')} list="/">
      <FormBody form={form}>
        <AppText color="second">{t('report.body')}</AppText>
        <FormText control={form.control} name="reason" label={t('report.reason')} multiline />
      </FormBody>
      <FormBar form={form} label={t('report.send')} onSaved={close} />
    </StackScreen>
  );
}
