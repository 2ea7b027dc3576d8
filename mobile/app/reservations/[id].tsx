import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpaceDay } from '@/components/reservations/SpaceDay';
import { Loaded } from '@/components/shared/Loaded';
import { useSpace } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';

export default function SpaceRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useSpace(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen title={query.data?.name ?? t('reservations.title')} list="/reservations">
      <Loaded query={query}>{(space) => <SpaceDay space={space} />}</Loaded>
    </StackScreen>
  );
}
