import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { useTranslation } from '@/lib/i18n';
import { noteAnswer, useAnsweredOffers } from '@/lib/stores/answered-offers.store';
import { askPermission, useNotificationPermission } from '@/lib/stores/permission.store';

const DEVICE = Platform.OS === 'web' ? 'browser' : 'phone';

/** Says what alerts are for before the system asks, where their use is plain, until it has an answer. */
export function AlertsOffer({ inset }: { inset?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isAskable = useNotificationPermission(({ permission }) => permission === 'askable');
  const isAnswered = useAnsweredOffers(({ notifications }) => notifications);
  if (!isAskable || isAnswered) return null;

  const close = (): void => noteAnswer('notifications');
  return (
    <Column padding={inset ? 'lg' : undefined}>
      <Callout icon={BellRing} accent="brand" text={t(`deviceAlerts.${DEVICE}.askable`)}>
        <Row wrap>
          <ActionButton compact label={t('deviceAlerts.allow')} onPress={() => askPermission().then(close)} />
          <ActionButton compact look="quiet" label={t('common.notNow')} onPress={close} />
        </Row>
      </Callout>
    </Column>
  );
}

/** Which alerts this device can show, with the way to get more. */
export function AlertsStatus(): ReactNode {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  if (!permission) return null;
  return (
    <Column gap="sm">
      <AppText kind="small" color="second">
        {t(
          permission === 'unavailable' ? 'deviceAlerts.unavailable' : `deviceAlerts.${DEVICE}.${permission}`,
        )}
      </AppText>
      {permission === 'askable' && (
        <ActionButton compact look="outlined" label={t('deviceAlerts.allow')} onPress={askPermission} />
      )}
      {permission === 'blocked' && DEVICE === 'phone' && (
        <ActionButton
          compact
          look="outlined"
          label={t('deviceAlerts.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Column>
  );
}
