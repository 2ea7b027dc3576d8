import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { BookingRow } from '@/components/reservations/BookingRow';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { Segments } from '@/components/ui/Segments';
import { useBookings } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';

const TABS = ['coming', 'past'] as const;

export default function MyBookingsRoute(): ReactNode {
  const { t } = useTranslation();
  // In the address, so that the notice of a cancelled booking can lead to it.
  const when = useLocalSearchParams<{ when?: string }>().when === 'past' ? 'past' : 'coming';
  return (
    <StackScreen title={t('reservations.mine')} list="/reservations">
      <PagedList
        paged={useBookings(when)}
        header={
          <Segments
            value={when}
            onChange={(tab) => router.setParams({ when: tab })}
            choices={TABS.map((value) => ({ value, label: t(`reservations.${value}`) }))}
          />
        }
        empty={
          <EmptyView
            icon={CalendarCheck}
            title={t(when === 'coming' ? 'reservations.noneComing' : 'reservations.nonePast')}
            action={{ label: t('reservations.findSpace'), onPress: () => router.dismissTo('/reservations') }}
          />
        }
        renderItem={(booking) => <BookingRow booking={booking} />}
      />
    </StackScreen>
  );
}
