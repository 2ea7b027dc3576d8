import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import SquareParking from 'lucide-react-native/icons/square-parking';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { ServerStatusCard, ServerWarning } from '@/components/admin/ServerStatus';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAdminWaiting } from '@/hooks/useAdmin';
import { useTranslation } from '@/lib/i18n';

const open = (path: string) => (): void => router.push(path);

export default function AdminRoute(): ReactNode {
  const { t } = useTranslation();
  const { joins, reports } = useAdminWaiting();
  return (
    <StackScreen title={t('admin.title')} list="/profile">
      <ScrollBody>
        <ServerWarning />
        <ListGroup label={t('admin.people')}>
          <ListRow icon={UserPlus} label={t('admin.joins')} count={joins} onPress={open('/admin/joins')} />
          <ListRow icon={Users} label={t('admin.members')} onPress={open('/admin/members')} />
          <ListRow icon={QrCode} label={t('admin.joinCode')} onPress={open('/admin/join-code')} />
        </ListGroup>
        <ListGroup label={t('admin.content')}>
          <ListRow icon={Megaphone} label={t('admin.announce')} onPress={open('/post/new?announce=1')} />
          <ListRow icon={Vote} label={t('admin.votes')} onPress={open('/admin/votes')} />
          <ListRow icon={Flag} label={t('admin.reports')} count={reports} onPress={open('/admin/reports')} />
        </ListGroup>
        <ListGroup label={t('admin.estate')}>
          <ListRow icon={Building2} label={t('admin.structure')} onPress={open('/admin/structure')} />
          <ListRow icon={CalendarClock} label={t('admin.spaces')} onPress={open('/admin/spaces')} />
          <ListRow icon={SquareParking} label={t('admin.spots')} onPress={open('/admin/spots')} />
        </ListGroup>
        <ServerStatusCard />
      </ScrollBody>
    </StackScreen>
  );
}
