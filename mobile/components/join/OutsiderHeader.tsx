import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/layout/Headers';
import { MenuButton } from '@/components/ui/MenuButton';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';
import { showFailure } from '@/lib/utils/toast';

/** The header of someone who has no estate yet, and so no Profile. */
export function OutsiderHeader(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <TabHeader title={t('join.title')}>
      <MenuButton
        title={t('profile.account')}
        actions={[
          { icon: LogOut, label: t('common.signOut'), onPress: signOut },
          {
            icon: Trash2,
            label: t('profile.delete.action'),
            destructive: true,
            onPress: () => deleteAccount().catch(showFailure),
          },
        ]}
      />
    </TabHeader>
  );
}
