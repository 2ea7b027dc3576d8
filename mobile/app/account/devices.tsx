import { accountApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { DeviceCard } from '@/components/auth/DeviceCard';
import { ServerName } from '@/components/auth/ServerName';
import { StackScreen } from '@/components/layout/StackScreen';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';
import { ASKS_FOR_SERVER } from '@/lib/api/server-address';
import { useTranslation } from '@/lib/i18n';

export default function DevicesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('devices.title')} list="/profile">
      <PagedList
        paged={usePages(accountApi.sessions, {})}
        header={ASKS_FOR_SERVER && <ServerName />}
        empty={null}
        renderItem={(device) => <DeviceCard device={device} />}
      />
    </StackScreen>
  );
}
