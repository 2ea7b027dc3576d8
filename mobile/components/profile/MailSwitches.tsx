import { emailApi, mailTopics, type MailTopic, type Preferences, QUIET_HOURS } from '@estate/contract';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListRow';
import { useResource } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { PreferenceToggle } from './PreferenceToggle';
import { formatClock } from '@/lib/time/format';

/** Switches show only where a mail can come. Otherwise it says why none can. */
export function MailSwitches({ switches }: { switches: Preferences['mail'] }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const topics = mailTopics.filter((topic) => topic !== 'all' && (isAdmin || topic !== 'admin'));
  const toggle = (name: MailTopic): ReactNode => (
    <PreferenceToggle
      key={name}
      channel="mail"
      name={name}
      isOn={switches[name]}
      {...t(`switches.mail.${name}`, { returnObjects: true })}
    />
  );

  return (
    <Loaded query={useResource(emailApi.own, {})}>
      {({ mail, email }) => {
        if (mail === 'off') return <Callout text={t('email.off')} />;
        if (!email)
          return (
            <Callout icon={Mail} accent="brand" text={t('email.why')}>
              <ActionButton
                compact
                label={t('switches.addAddress')}
                onPress={() => router.push('/account/email')}
              />
            </Callout>
          );
        return (
          <>
            <ListGroup>{toggle('all')}</ListGroup>
            {switches.all && (
              <>
                <ListGroup>{topics.map(toggle)}</ListGroup>
                <AppText kind="small" color="second">
                  {t(mail === 'demo' ? 'switches.demoSendsNone' : 'switches.goesTo', { email })}
                </AppText>
                <AppText kind="small" color="second">
                  {t('switches.quietHours', {
                    from: formatClock(QUIET_HOURS.from),
                    until: formatClock(QUIET_HOURS.until),
                  })}
                </AppText>
              </>
            )}
          </>
        );
      }}
    </Loaded>
  );
}
