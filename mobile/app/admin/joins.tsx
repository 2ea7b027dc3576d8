import { useState, type ReactNode } from 'react';
import { Rejections } from '@/components/admin/Rejections';
import { WaitingRequests } from '@/components/admin/WaitingRequests';
import { StackScreen } from '@/components/layout/StackScreen';
import { Column } from '@/components/ui/Flex';
import { Segments } from '@/components/ui/Segments';
import { useAdminWaiting } from '@/hooks/useAdmin';
import { useTranslation } from '@/lib/i18n';

export default function JoinsRoute(): ReactNode {
  const { t } = useTranslation();
  const { joins } = useAdminWaiting();
  const [tab, setTab] = useState('waiting');
  return (
    <StackScreen title={t('admin.joins')} list="/admin">
      <Column padding="lg" style={{ paddingBottom: 0 }}>
        <Segments
          value={tab}
          onChange={setTab}
          choices={[
            { value: 'waiting', label: t('admin.waiting'), count: joins },
            { value: 'rejected', label: t('admin.rejected') },
          ]}
        />
      </Column>
      {tab === 'waiting' ? <WaitingRequests /> : <Rejections />}
    </StackScreen>
  );
}
