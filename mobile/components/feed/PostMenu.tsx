import { isResolvable, links, postApi, type Post } from '@estate/contract';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { reportAction } from '@/components/shared/report-action';
import { MenuDots, MenuSheet } from '@/components/ui/MenuButton';
import { useResident } from '@/hooks/useMe';
import { usePostMark, useRemovePost } from '@/hooks/usePosts';
import { urlOf } from '@/lib/api/server-address';
import { shareText } from '@/lib/device/share';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';
import { showToast } from '@/lib/utils/toast';

interface PostMenuProps {
  post: Post;
  onDeleted?(): void;
}

function PostActions({ post, onDeleted, onClose }: PostMenuProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { user, isAdmin } = useResident();
  const resolve = usePostMark(postApi.resolve);
  const close = usePostMark(postApi.close);
  const follow = usePostMark(postApi.follow);
  const save = usePostMark(postApi.save);
  const remove = useRemovePost();
  const { id, resolved, category, following, saved, closedBy } = post;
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
    <MenuSheet
      onClose={onClose}
      title={t('feed.post')}
      actions={[
        {
          label: t(saved ? 'feed.unsave' : 'feed.save'),
          icon: Bookmark,
          onPress: () => save.run({ id, saved: !saved }, () => saved || showToast(t('feed.wasSaved'))),
        },
        {
          label: t(following ? 'feed.mute' : 'feed.follow'),
          icon: following ? BellOff : Bell,
          onPress: () =>
            follow.run({ id, following: !following }, () =>
              showToast(t(following ? 'feed.muted' : 'feed.followed')),
            ),
        },
        { label: t('feed.share'), icon: Share2, onPress: () => shareText(urlOf(links.post(id))) },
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
        (isAdmin || (isMine && closedBy !== 'admin')) && {
          label: t(closedBy ? 'feed.reopenComments' : 'feed.closeComments'),
          icon: Lock,
          onPress: () => close.run({ id, closed: !closedBy }),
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

/** Every card has one, so its five writes are set up only when it is opened. */
export function PostMenu(menu: PostMenuProps): ReactNode {
  return <MenuDots sheet={(close) => <PostActions {...menu} onClose={close} />} />;
}
