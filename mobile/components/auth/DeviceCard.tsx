import { accountApi, type SignedInDevice } from '@estate/contract';
import { t } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useSignOut } from '@/hooks/useSignIn';
import { formatDay } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';

function formatDevice({ system, browser }: SignedInDevice): string {
  if (!system) return browser ?? t('devices.unnamed');
  return browser ? t('devices.browser', { browser, system }) : t('devices.app', { system });
}

export function DeviceCard({ device }: { device: SignedInDevice }): ReactNode {
  useClock();
  const end = useWrite(accountApi.endSession);
  const signOutHere = useSignOut();
  const name = formatDevice(device);

  async function signOutThere(): Promise<void> {
    const question = { title: t('devices.endTitle', { name }), body: t('devices.endBody') };
    if (await confirm({ ...question, action: t('common.signOut'), destructive: true }))
      await end.run({ id: device.id });
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={device.browser ? Globe : Smartphone} />
        <Column grow>
          <AppText kind="strong">{name}</AppText>
          <AppText kind="small" color={device.current ? 'brand' : 'second'}>
            {device.current
              ? t('devices.current')
              : t('devices.lastUsed', { day: formatDay(device.lastUsedAt) })}
          </AppText>
        </Column>
      </Row>
      <ActionButton
        compact
        look="outlined"
        label={t('common.signOut')}
        aria-label={t('devices.end', { name })}
        busy={end.pending}
        onPress={device.current ? signOutHere : signOutThere}
      />
    </Card>
  );
}
