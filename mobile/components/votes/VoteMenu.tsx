import { voteApi, type Vote } from '@estate/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/Headers';
import { MenuButton } from '@/components/ui/MenuButton';
import { useVoteWrite } from '@/hooks/useVotes';
import { useTranslation } from '@/lib/i18n';

/** What an admin can do with a vote. */
export function VoteMenu({ vote: { id, title, status } }: { vote: Vote }): ReactNode {
  const { t } = useTranslation();
  const remove = useVoteWrite(voteApi.remove);

  const removal = {
    title: t('votes.deleteTitle'),
    ifNone: t('votes.deleteDraft'),
    action: t('common.delete'),
    destructive: true,
  };
  const askAndRemove = (): Promise<void> => remove.ask(removal, { id }, () => goBack('/votes'));

  return (
    <MenuButton
      title={title}
      actions={[
        status === 'draft' && {
          label: t('votes.edit'),
          icon: Pencil,
          onPress: () => router.push(`/admin/vote?id=${id}`),
        },
        { label: t('votes.delete'), icon: Trash, destructive: true, onPress: askAndRemove },
      ]}
    />
  );
}
