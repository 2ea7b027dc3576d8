import { emailApi } from '@estate/contract';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { ConfirmAddress } from '@/components/auth/ConfirmAddress';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useResource, useWrite } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

export default function EmailRoute(): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite(emailApi.remove);

  async function removeAddress(): Promise<void> {
    if (await confirm({ ...t('email.remove', { returnObjects: true }), destructive: true }))
      await remove.run({});
  }

  return (
    <StackScreen title={t('email.address')} list="/profile">
      <Loaded query={useResource(emailApi.own, {})}>
        {(own) => (
          <ScrollBody>
            {own.email ? (
              <ListGroup>
                <ListRow
                  icon={Mail}
                  label={own.email}
                  detail={t(own.signsIn ? 'email.signsIn' : 'email.getsNews')}
                />
                {own.canRemove && (
                  <ListRow
                    destructive
                    icon={MailX}
                    label={t('email.remove.action')}
                    onPress={removeAddress}
                  />
                )}
              </ListGroup>
            ) : (
              own.mail !== 'off' && <AppText color="second">{t('email.why')}</AppText>
            )}
            {own.mail === 'off' ? <Callout text={t('email.off')} /> : <ConfirmAddress own={own} />}
          </ScrollBody>
        )}
      </Loaded>
    </StackScreen>
  );
}
