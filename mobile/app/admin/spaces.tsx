import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpaceRow } from '@/components/reservations/SpaceRow';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ActionButton } from '@/components/ui/ActionButton';
import { useManagedSpaces } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';
import { formatComingBookings } from '@/lib/reservations/format';

export default function ManagedSpacesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('reservations.admin.title')} list="/admin">
      <PagedList
        paged={useManagedSpaces()}
        empty={
          <EmptyView
            icon={CalendarDays}
            title={t('reservations.noSpaces')}
            body={t('reservations.admin.emptyBody')}
          />
        }
        renderItem={(space) => (
          <SpaceRow
            space={space}
            note={formatComingBookings(space)}
            onPress={() => router.push({ pathname: '/admin/space', params: { id: space.id } })}
          />
        )}
      />
      <StickyBar>
        <ActionButton label={t('reservations.admin.add')} onPress={() => router.push('/admin/space')} />
      </StickyBar>
    </StackScreen>
  );
}
