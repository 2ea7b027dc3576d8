import { emailApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { useResource } from '@/hooks/useApi';
import { useDismissal } from '@/hooks/useDismissal';
import { useTranslation } from '@/lib/i18n';
import { ConfirmAddress } from './ConfirmAddress';

/**
 * Offers mail to someone who has no address, on a server that sends it, until they say "Not now". It holds
 * a text field, so put it in a `ScrollBody`.
 */
export function EmailPrompt({ reason }: { reason: 'approval' | 'parking' }): ReactNode {
  const { t } = useTranslation();
  const own = useResource(emailApi.own, {}).data;
  const { isShown, dismiss } = useDismissal(`email-${reason}`);
  if (!isShown || own?.mail !== 'on' || own.email) return null;
  return (
    <Card>
      <Column gap="xs">
        <AppText kind="strong" role="heading">
          {t(`email.prompt.${reason}.title`)}
        </AppText>
        <AppText kind="small" color="second">
          {t(`email.prompt.${reason}.body`)}
        </AppText>
      </Column>
      <ConfirmAddress own={own} />
      <ActionButton compact look="quiet" label={t('email.notNow')} onPress={dismiss} />
    </Card>
  );
}
