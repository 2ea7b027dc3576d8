import { notificationApi, preferenceNames } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { AlertsStatus } from '@/components/notifications/AlertsOffer';
import { MailSwitches } from '@/components/profile/MailSwitches';
import { PreferenceToggle } from '@/components/profile/PreferenceToggle';
import { Loaded } from '@/components/shared/Loaded';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListRow';
import { Segments } from '@/components/ui/Segments';
import { useResource } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';

const CHANNELS = ['app', 'mail'] as const;

export default function NotificationSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  // In the address, so that the unsubscribe page can lead to the switches for mail.
  const channel = useLocalSearchParams<{ channel?: string }>().channel === 'mail' ? 'mail' : 'app';
  const choices = CHANNELS.map((value) => ({ value, label: t(`switches.channels.${value}`) }));
  return (
    <StackScreen title={t('profile.notifications')} list="/profile">
      <Loaded query={useResource(notificationApi.preferences, {})}>
        {({ app, mail }) => (
          <ScrollBody>
            <Segments
              choices={choices}
              value={channel}
              onChange={(tab) => router.setParams({ channel: tab })}
            />
            {channel === 'mail' ? (
              <MailSwitches switches={mail} />
            ) : (
              <>
                <Callout icon={Megaphone} text={t('switches.alwaysNotified')} />
                <ListGroup>
                  {preferenceNames.map((name) => (
                    <PreferenceToggle
                      key={name}
                      channel="app"
                      name={name}
                      isOn={app[name]}
                      {...t(`switches.app.${name}`, { returnObjects: true })}
                    />
                  ))}
                </ListGroup>
                <AlertsStatus />
                <AppText kind="small" color="second">
                  {t('switches.everyDevice')}
                </AppText>
              </>
            )}
          </ScrollBody>
        )}
      </Loaded>
    </StackScreen>
  );
}
