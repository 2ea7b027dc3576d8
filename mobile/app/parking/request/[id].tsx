import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { RequestDetail } from '@/components/parking/RequestDetail';
import { Loaded } from '@/components/shared/Loaded';
import { useParkingRequest } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

export default function ParkingRequestRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('parkingRequest.title')} list="/parking">
      <Loaded query={useParkingRequest(id)}>{(request) => <RequestDetail request={request} />}</Loaded>
    </StackScreen>
  );
}
