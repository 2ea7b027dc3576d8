import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpaceRow } from '@/components/reservations/SpaceRow';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ActionButton } from '@/components/ui/ActionButton';
import { useResident } from '@/hooks/useMe';
import { useSpaces } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';

export default function ReservationsRoute(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const addSpace = { label: t('reservations.admin.add'), onPress: () => router.push('/admin/space') };
  return (
    <StackScreen title={t('reservations.title')} list="/services">
      <PagedList
        paged={useSpaces()}
        empty={
          <EmptyView
            icon={CalendarDays}
            title={t('reservations.noSpaces')}
            body={t('reservations.noSpacesBody')}
            action={isAdmin ? addSpace : undefined}
          />
        }
        renderItem={(space) => (
          <SpaceRow space={space} onPress={() => router.push(`/reservations/${space.id}`)} />
        )}
      />
      <StickyBar>
        <ActionButton
          look="outlined"
          label={t('reservations.mine')}
          onPress={() => router.push('/reservations/mine')}
        />
      </StickyBar>
    </StackScreen>
  );
}
