import { router, useFocusEffect } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { IconDisc } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { prefetchParking, useParkingSummary } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

export default function ServicesRoute(): ReactNode {
  const { t } = useTranslation();
  const waitingForMe = useParkingSummary().data?.waitingForMe;
  useFocusEffect(prefetchParking);
  return (
    <ScreenFrame header={<TabHeader title={t('tabs.services')} />}>
      <ScrollBody>
        <ListGroup>
          <ListRow
            label={t('parking.title')}
            detail={t('services.parkingHint')}
            leading={<IconDisc icon={Car} />}
            count={waitingForMe}
            onPress={() => router.push('/parking')}
          />
          <ListRow
            label={t('services.reservations')}
            detail={t('services.reservationsHint')}
            leading={<IconDisc icon={CalendarDays} />}
            onPress={() => router.push('/reservations')}
          />
          <ListRow
            label={t('services.places')}
            detail={t('services.placesHint')}
            leading={<IconDisc icon={MapPin} />}
            onPress={() => router.push('/places')}
          />
          <ListRow
            label={t('neighbour.directory')}
            detail={t('neighbour.directoryHint')}
            leading={<IconDisc icon={Users} />}
            onPress={() => router.push('/neighbour')}
          />
          <ListRow
            label={t('services.estate')}
            detail={t('services.estateHint')}
            leading={<IconDisc icon={Building2} />}
            onPress={() => router.push('/estate')}
          />
        </ListGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}
