import { reportApi, type ReportableKind } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { showToast } from '@/lib/utils/toast';

export default function ReportRoute(): ReactNode {
  const { t } = useTranslation();
  const { kind, itemId } = useLocalSearchParams<{ kind: ReportableKind; itemId: string }>();
  const report = useWrite(reportApi.create);
  const form = useDraftedForm({
    schema: reportApi.create.input,
    defaults: { kind, itemId, reason: '' },
    draftKey: `report:${itemId}`,
  });

  const send = form.submit(async (input) => {
    await report.send(input);
    showToast(t('report.sent'));
    goBack('/');
  });

  return (
    <StackScreen title={t('report.title')} list="/">
      <ScrollBody>
        <AppText color="second">{t('report.body')}</AppText>
        <FormText control={form.control} name="reason" label={t('report.reason')} multiline />
      </ScrollBody>
      <SubmitBar form={form} label={t('report.send')} onPress={send} />
    </StackScreen>
  );
}
