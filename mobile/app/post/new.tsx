import { postApi } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostEditor } from '@/components/feed/PostEditor';
import { StackScreen } from '@/components/layout/StackScreen';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { BLANK_POST, postFormSchema } from '@/lib/feed/post-form';
import { useTranslation } from '@/lib/i18n';
import { showOwnPost } from '@/lib/stores/feed-filter.store';

function openFeed(): void {
  showOwnPost();
  router.dismissTo('/');
}

/** With `announce`, it starts as an important announcement. */
export default function NewPostRoute(): ReactNode {
  const { t } = useTranslation();
  const { announce } = useLocalSearchParams<{ announce?: string }>();
  const create = useWrite(postApi.create);
  const form = useCreateForm({
    kind: 'post',
    schema: postFormSchema,
    draftKey: announce ? 'announcement' : 'post',
    blank: announce ? { ...BLANK_POST, category: 'announcement', important: true } : BLANK_POST,
    send: (post, { photoUrls, signal }) => create.send({ ...post, photoUrls }, { signal }),
  });
  return (
    <StackScreen title={t('feed.newPost')} list="/">
      <PostEditor form={form} action={t('editor.post')} onSaved={openFeed} />
    </StackScreen>
  );
}
