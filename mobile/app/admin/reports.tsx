import { reportApi } from '@estate/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { ReportCard } from '@/components/admin/ReportCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

export default function ReportsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.reports')} list="/admin">
      <PagedList
        paged={usePages(reportApi.queue, {})}
        empty={<EmptyView icon={Flag} title={t('admin.noReports')} body={t('admin.noReportsBody')} />}
        renderItem={(item) => <ReportCard item={item} />}
      />
    </StackScreen>
  );
}
