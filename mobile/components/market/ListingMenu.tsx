import { listingApi, type Listing } from '@estate/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/Headers';
import { reportAction } from '@/components/shared/report-action';
import { MenuButton } from '@/components/ui/MenuButton';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';
import { showToast } from '@/lib/utils/toast';

export function ListingMenu({ listing: { id, sellerId, status } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { user, isAdmin } = useResident();
  const remove = useWrite(listingApi.remove);
  const isMine = sellerId === user.id;
  const canChange = isMine && status !== 'sold';

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('market.removeTitle'),
      body: t('market.removeBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await remove.run({ id }, () => {
      showToast(t('market.removed'));
      goBack('/market');
    });
  }

  return (
    <MenuButton
      title={t('market.listing')}
      actions={[
        canChange && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => router.push({ pathname: '/listing/edit', params: { id } }),
        },
        !isMine && reportAction('listing', id),
        (canChange || isAdmin) && {
          label: t('common.remove'),
          icon: Trash,
          destructive: true,
          onPress: askAndRemove,
        },
      ]}
    />
  );
}
