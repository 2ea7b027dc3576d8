import { accountApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceCard } from '@/components/auth/DeviceCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';

export default function DevicesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('devices.title')} list="/profile">
      <PagedList
        paged={usePages(accountApi.sessions, {})}
        empty={null}
        renderItem={(device) => <DeviceCard device={device} />}
      />
    </StackScreen>
  );
}
