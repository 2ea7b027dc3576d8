import { postApi } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NeighbourCard } from '@/components/feed/NeighbourCard';
import { PostCard } from '@/components/feed/PostCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { PagedList } from '@/components/shared/PagedList';
import { AppText } from '@/components/ui/AppText';
import { usePages } from '@/hooks/useApi';
import { useNeighbour } from '@/hooks/useMembers';
import { useTranslation } from '@/lib/i18n';

export default function NeighbourRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const posts = usePages(postApi.list, { authorId: id });
  return (
    <StackScreen title={t('neighbour.title')} list="/">
      <Loaded query={useNeighbour(id)}>
        {(person) => (
          <PagedList
            paged={posts}
            header={
              <>
                <NeighbourCard person={person} />
                <AppText kind="section">{t('neighbour.posts')}</AppText>
              </>
            }
            empty={
              <AppText color="faint">
                {t(person.blocked ? 'neighbour.postsHidden' : 'neighbour.noPosts')}
              </AppText>
            }
            renderItem={(post) => <PostCard post={post} />}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
