import { links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostEditor } from '@/components/feed/PostEditor';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useResident } from '@/hooks/useMe';
import { useEditPost, usePost } from '@/hooks/usePosts';
import { valuesOf } from '@/lib/feed/post-form';

export default function EditPostRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useResident();
  const edit = useEditPost();
  return (
    <StackScreen title={t('editor.editTitle')} list={links.post(id)}>
      <Loaded query={usePost(id)}>
        {(post) => (
          <PostEditor
            draftKey={`post:${id}`}
            defaults={valuesOf(post)}
            addsPhotos={post.author.id === user.id}
            action={t('common.save')}
            onSave={(draft) => edit.send({ ...draft, id }).then(() => goBack('/'))}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
