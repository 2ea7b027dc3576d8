import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useDeleteAccount, useLeaveEstate } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignIn';
import { hasCode } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';
import { showFailure } from '@/lib/utils/toast';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const leave = useLeaveEstate();
  const deleteAccount = useDeleteAccount();

  async function explain(failure: unknown): Promise<void> {
    if (!hasCode(failure, 'last_admin')) return showFailure(failure);
    if (await confirm(t('profile.handOver', { returnObjects: true }))) router.push('/admin/members');
  }

  return (
    <ListGroup label={t('profile.account')}>
      <ListRow icon={LogOut} label={t('common.signOut')} trailing={null} onPress={signOut} />
      <ListRow
        destructive
        icon={DoorOpen}
        label={t('profile.leave.action')}
        onPress={() => leave().catch(explain)}
      />
      <ListRow
        destructive
        icon={Trash2}
        label={t('profile.delete.action')}
        onPress={() => deleteAccount().catch(explain)}
      />
    </ListGroup>
  );
}
