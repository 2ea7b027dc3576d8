import { links, newsRules, notificationApi, translateStandIns, type Notice } from '@estate/contract';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import type { IconShape } from '@/components/ui/AppIcon';
import { Avatar, IconDisc } from '@/components/ui/Avatar';
import { InboxRow } from '@/components/ui/InboxRow';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useTranslation } from '@/lib/i18n';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import { formatName } from '@/lib/i18n/format';
import { formatAge } from '@/lib/time/format';

function iconOf({ kind }: Notice): IconShape {
  if (kind === 'join_requested') return UserPlus;
  if (newsRules[kind]?.preference === 'parking') return Car;
  return kind.startsWith('vote_') ? Vote : Bell;
}

export function NotificationRow({ item }: { item: Notice }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const markRead = useWrite(notificationApi.markRead);
  const post = item.post && translateStandIns(item.post.text, item.post.standIns, t);

  function open(): void {
    // A post reads its own news as it is shown, so that a mention further down stays unread.
    const opensPost = item.post !== undefined || item.link === links.post(item.itemId);
    // Offline, the item still opens, and the row stays unread.
    if (!item.read && !opensPost) markRead.send({ id: item.id }).catch(() => {});
    router.push(item.link);
  }

  return (
    <InboxRow
      avatar={
        item.actor ? <Avatar person={item.actor} size={44} /> : <IconDisc icon={iconOf(item)} size={44} />
      }
      title={
        item.others > 0
          ? t('inbox.commented', { name: item.actor ? formatName(item.actor) : '', count: item.others })
          : formatHeadline(item)
      }
      context={item.awaitsAnswer ? t('inbox.awaitsAnswer') : post && t('inbox.onPost', { post })}
      preview={formatPreview(item)}
      time={formatAge(item.createdAt)}
      unread={item.read ? undefined : { label: t('inbox.unread') }}
      onPress={open}
    />
  );
}
