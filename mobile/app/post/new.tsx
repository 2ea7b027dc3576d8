import type { postApi, Received } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostEditor } from '@/components/feed/PostEditor';
import { StackScreen } from '@/components/layout/StackScreen';
import { useCreatePost, useEditPost } from '@/hooks/usePosts';
import { BLANK_POST, differsFrom } from '@/lib/feed/post-form';

/** With `announce`, it starts as an important announcement. */
export default function NewPostRoute(): ReactNode {
  const { t } = useTranslation();
  const { announce } = useLocalSearchParams<{ announce?: string }>();
  const create = useCreatePost();
  const edit = useEditPost();

  async function publish(draft: Received<typeof postApi.create>): Promise<void> {
    const post = await create.send(draft);
    // An earlier try that seemed to fail may have been stored, before the draft was changed.
    if (differsFrom(post, draft)) await edit.send({ ...draft, id: post.id });
    router.dismissTo('/');
  }

  return (
    <StackScreen title={t('feed.newPost')} list="/">
      <PostEditor
        draftKey={announce ? 'announcement' : 'post'}
        defaults={announce ? { ...BLANK_POST, category: 'announcement', important: true } : BLANK_POST}
        action={t('editor.post')}
        onSave={publish}
      />
    </StackScreen>
  );
}
