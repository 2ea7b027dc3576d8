import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostThread } from '@/components/feed/PostThread';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { usePost } from '@/hooks/usePosts';
import { useTranslation } from '@/lib/i18n';

export default function PostRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  return (
    <StackScreen title={t('feed.post')} list="/">
      <Loaded query={usePost(id)}>{(post) => <PostThread post={post} commentId={comment} />}</Loaded>
    </StackScreen>
  );
}
