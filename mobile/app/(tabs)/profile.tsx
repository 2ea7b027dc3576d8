import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { InstallRow } from '@/components/install/InstallRow';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { AccountActions } from '@/components/profile/AccountActions';
import { DemoMailsRow } from '@/components/profile/DemoMailsRow';
import { LanguagePicker } from '@/components/profile/LanguagePicker';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { AppText } from '@/components/ui/AppText';
import { useAdminWaiting } from '@/hooks/useAdmin';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { useAppearance } from '@/lib/stores/appearance.store';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const { user, membership, estate, isAdmin } = useResident();
  const { joins, reports } = useAdminWaiting();
  const theme = useAppearance(({ choice }) => choice);
  return (
    <ScreenFrame header={<TabHeader title={t('tabs.profile')} />}>
      <ScrollBody>
        <Row gap="lg">
          <Avatar person={user} size={56} />
          <Column grow>
            <AppText kind="section">{user.displayName}</AppText>
            <AppText kind="small" color="second">
              {estate.name}
            </AppText>
            <AppText kind="small" color="second">
              {t('profile.home', { building: membership.buildingName ?? '', unit: membership.unit })}
            </AppText>
          </Column>
        </Row>
        <ListGroup>
          {isAdmin && (
            <ListRow
              icon={ShieldCheck}
              label={t('admin.title')}
              count={joins + reports}
              onPress={() => router.push('/admin')}
            />
          )}
        </ListGroup>
        <ListGroup label={t('profile.settings')}>
          <ListRow icon={Pencil} label={t('profile.edit')} onPress={() => router.push('/account/edit')} />
          <ListRow icon={Mail} label={t('email.address')} onPress={() => router.push('/account/email')} />
          <ListRow
            icon={Bell}
            label={t('profile.notifications')}
            onPress={() => router.push('/account/notifications')}
          />
          <ListRow
            icon={SunMoon}
            label={t('profile.theme')}
            detail={t(`profile.themes.${theme}`)}
            onPress={() => router.push('/account/theme')}
          />
          <LanguagePicker look="row" />
          <ListRow
            icon={MonitorSmartphone}
            label={t('devices.title')}
            onPress={() => router.push('/account/devices')}
          />
          <ListRow icon={Ban} label={t('profile.blocked')} onPress={() => router.push('/account/blocked')} />
        </ListGroup>
        <DemoMailsRow />
        <InstallRow />
        <AccountActions />
      </ScrollBody>
    </ScreenFrame>
  );
}
