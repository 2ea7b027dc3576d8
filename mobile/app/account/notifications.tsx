import { preferenceNames } from '@estate/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { AlertsStatus } from '@/components/notifications/AlertsOffer';
import { PreferenceToggle } from '@/components/profile/PreferenceToggle';
import { Loaded } from '@/components/shared/Loaded';
import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListRow';
import { AppText } from '@/components/ui/AppText';
import { useDevice } from '@/hooks/useNotifications';

export default function NotificationSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.notifications')} list="/profile">
      <Loaded query={useDevice()}>
        {(device) => (
          <ScrollBody>
            <Callout icon={Megaphone} text={t('profile.alwaysNotified')} />
            <ListGroup>
              {preferenceNames.map((name) => (
                <PreferenceToggle key={name} device={device} name={name} />
              ))}
            </ListGroup>
            <AlertsStatus />
            <AppText kind="small" color="second">
              {t('profile.thisDevice')}
            </AppText>
          </ScrollBody>
        )}
      </Loaded>
    </StackScreen>
  );
}
