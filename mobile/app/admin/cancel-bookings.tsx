import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { CancelBookingsForm } from '@/components/reservations/CancelBookingsForm';
import { Loaded } from '@/components/shared/Loaded';
import { useSpace } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';

export default function CancelBookingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('reservations.closing.title')} list="/admin/spaces">
      <Loaded query={useSpace(id)}>{(space) => <CancelBookingsForm space={space} />}</Loaded>
    </StackScreen>
  );
}
