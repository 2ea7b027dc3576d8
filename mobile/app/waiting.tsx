import { membershipApi } from '@estate/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { EmailPrompt } from '@/components/auth/EmailPrompt';
import { NameInUse } from '@/components/join/NameInUse';
import { OutsiderHeader } from '@/components/join/OutsiderHeader';
import { SignedInAs } from '@/components/join/SignedInAs';
import { ScreenFrame, ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { EmptyView } from '@/components/shared/EmptyView';
import { ActionButton } from '@/components/ui/ActionButton';
import { useWrite } from '@/hooks/useApi';
import { useMe } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

export default function WaitingRoute(): ReactNode {
  const { t } = useTranslation();
  const me = useMe().data;
  const { estateName: estate = '', buildingName, unit = '' } = me?.membership ?? {};
  const leave = useWrite(membershipApi.leave);

  async function cancel(): Promise<void> {
    if (await confirm({ title: t('join.cancelTitle'), action: t('join.cancelRequest'), destructive: true }))
      await leave.run({});
  }

  return (
    <ScreenFrame header={<OutsiderHeader />}>
      <ScrollBody>
        <EmptyView
          icon={Hourglass}
          title={t('join.waiting')}
          body={t('join.waitingBody', { estate, building: buildingName ?? '', unit })}
        />
        <EmailPrompt reason="approval" />
        {me && <NameInUse user={me.user} />}
        <SignedInAs />
      </ScrollBody>
      <StickyBar>
        <ActionButton look="outlined" label={t('join.cancelRequest')} busy={leave.pending} onPress={cancel} />
      </StickyBar>
    </ScreenFrame>
  );
}
