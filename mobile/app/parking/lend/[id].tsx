import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { LendForm } from '@/components/parking/LendForm';
import { Loaded } from '@/components/shared/Loaded';
import { useOwnSpots, useParkingRequest } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

export default function LendRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const spots = useOwnSpots();
  return (
    <StackScreen title={t('parkingRequest.lend')} list="/parking">
      <Loaded query={useParkingRequest(id)}>
        {(request) => (
          <Loaded query={spots}>{({ items }) => <LendForm request={request} spots={items} />}</Loaded>
        )}
      </Loaded>
    </StackScreen>
  );
}
