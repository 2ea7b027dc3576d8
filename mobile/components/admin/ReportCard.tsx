import { reportApi, translateStandIns, type ReportedItem } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { confirm } from '@/lib/utils/confirm';

export function ReportCard({ item }: { item: ReportedItem }): ReactNode {
  const { t } = useTranslation();
  const settle = useWrite(reportApi.settle);
  const { id } = item;

  async function remove(): Promise<void> {
    if (await confirm({ title: t('admin.removeTitle'), action: t('common.remove'), destructive: true }))
      await settle.run({ id, verdict: 'remove' });
  }

  return (
    <Card testID="report">
      <Row>
        <PersonLine person={item.author} details={[t(`admin.reportedKinds.${item.kind}`)]} />
      </Row>
      <AppText numberOfLines={6}>{translateStandIns(item.preview, item.standIns, t)}</AppText>
      {item.editedTo !== null && (
        <AppText kind="small" color="second" numberOfLines={6}>
          {t('report.editedTo', { text: translateStandIns(item.editedTo, item.editedStandIns, t) })}
        </AppText>
      )}
      {item.reports.map(({ reporter, reason }) => (
        <Callout
          key={reporter.id}
          accent="warning"
          text={t(reason ? 'admin.reportedFor' : 'admin.reportedBy', { name: formatName(reporter), reason })}
        />
      ))}
      <Row wrap>
        <ActionButton
          grow
          compact
          look="quiet"
          label={t('admin.open')}
          onPress={() => router.push(item.link)}
        />
        <ActionButton
          grow
          compact
          look="outlined"
          label={t('admin.dismiss')}
          disabled={settle.pending}
          onPress={() => settle.run({ id, verdict: 'dismiss' })}
        />
        <ActionButton
          grow
          compact
          look="danger"
          label={t('common.remove')}
          disabled={settle.pending}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}
