import { links, postApi, type Post } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostEditor } from '@/components/feed/PostEditor';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { useEditForm } from '@/hooks/useEditForm';
import { useResident } from '@/hooks/useMe';
import { useEditPost, usePost } from '@/hooks/usePosts';
import { useStructure } from '@/hooks/useStructure';
import { request } from '@/lib/api/http';
import { describePost, postFormSchema, valuesOf } from '@/lib/feed/post-form';
import { useTranslation } from '@/lib/i18n';

function EditPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const edit = useEditPost();
  const structure = useStructure();
  const { id } = post;
  const form = useEditForm({
    schema: postFormSchema,
    item: post,
    toValues: valuesOf,
    together: ['text', 'mentions', 'groupMentions'],
    describe: (values) => describePost(values, structure.data?.buildings ?? []),
    reload: () => request(postApi.get, { id }).finally(structure.refetch),
    save: (changes, { photoUrls, signal }) => edit.send({ ...changes, photoUrls, id }, { signal }),
  });
  return (
    <PostEditor
      form={form}
      saved={post}
      addsPhotos={post.author.id === user.id}
      action={t('common.save')}
      onSaved={() => goBack('/')}
    />
  );
}

export default function EditPostRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('editor.editTitle')} list={links.post(id)}>
      <LoadedForEditing query={usePost(id)}>{(post) => <EditPost post={post} />}</LoadedForEditing>
    </StackScreen>
  );
}
