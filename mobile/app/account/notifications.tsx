import { notificationApi, preferenceNames } from '@estate/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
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
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('app');
  const choices = CHANNELS.map((value) => ({ value, label: t(`switches.channels.${value}`) }));
  return (
    <StackScreen title={t('profile.notifications')} list="/profile">
      <Loaded query={useResource(notificationApi.preferences, {})}>
        {({ app, mail }) => (
          <ScrollBody>
            <Segments choices={choices} value={channel} onChange={setChannel} />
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
