import { isResolvable, type Post } from '@estate/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportAction } from '@/components/shared/report-action';
import { MenuButton } from '@/components/ui/MenuButton';
import { useResident } from '@/hooks/useMe';
import { useRemovePost, useResolvePost } from '@/hooks/usePosts';
import { confirm } from '@/lib/utils/confirm';
import { showToast } from '@/lib/utils/toast';

export function PostMenu({ post, onDeleted }: { post: Post; onDeleted?(): void }): ReactNode {
  const { t } = useTranslation();
  const { user, isAdmin } = useResident();
  const resolve = useResolvePost();
  const remove = useRemovePost();
  const { id, resolved, category } = post;
  const isMine = post.author.id === user.id;

  async function deletePost(): Promise<void> {
    if (
      !(await confirm({
        title: t('feed.deleteTitle'),
        body: t('feed.deleteBody'),
        action: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await remove.run({ id }, () => {
      showToast(t('feed.deleted'));
      onDeleted?.();
    });
  }

  return (
    <MenuButton
      title={t('feed.post')}
      actions={[
        isMine &&
          isResolvable(category) && {
            label: t(resolved ? 'feed.markUnresolved' : 'feed.markResolved'),
            icon: CircleCheck,
            onPress: () => resolve.run({ id, resolved: !resolved }),
          },
        (isAdmin || (isMine && category !== 'announcement')) && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => router.push({ pathname: '/post/edit', params: { id } }),
        },
        !isMine && reportAction('post', id),
        (isMine || isAdmin) && {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: deletePost,
        },
      ]}
    />
  );
}
