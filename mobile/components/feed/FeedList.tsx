import type { Post } from '@estate/contract';
import { router, useScrollToTop } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { Placeholder } from '@/components/shared/Placeholder';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { Strip } from '@/components/ui/Strip';
import { corners, floatingShadow, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useFeed } from '@/hooks/useFeed';
import { useWaitsForHighlights } from '@/hooks/useHighlights';
import { useLastVisit } from '@/hooks/useLastVisit';
import { useTranslation } from '@/lib/i18n';
import { resetFeedFilter, useFeedFilter } from '@/lib/stores/feed-filter.store';
import { FeedFilters } from './FeedFilters';
import { LastVisitMark } from './LastVisitMark';
import { PostCard } from './PostCard';
import { SearchResult } from './SearchResult';

/** The post being read stays put when something above it comes or goes. A browser does this by itself. */
const STEADY = { minIndexForVisible: 0, autoscrollToTopThreshold: space.lg };

/** `highlights` stand above the posts while no filter is on. */
export function FeedList({ highlights }: { highlights: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { chips, typed, timesPosted } = useFeedFilter();
  const sought = typed.trim();
  const words = useDebounced(sought === '#' ? '' : sought);
  const filter = { ...chips, q: words || undefined };
  const feed = useFeed(filter);
  const waits = useWaitsForHighlights(feed.query);
  const isFiltered = Object.values(filter).some(Boolean);
  const firstSeenId = useLastVisit(isFiltered ? [] : feed.items);

  // A tag shows by itself in a post, so a search for one lists whole cards.
  const showsLine = ({ match }: Post): boolean => Boolean(match?.commentId) || !/^#\S+$/.test(words);

  const list = useRef<FlatList<Post>>(null);
  useScrollToTop(list);
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(toTop, [chips, typed, timesPosted]);

  if (waits) return <Placeholder />;

  const empty = isFiltered ? (
    <EmptyView
      icon={SearchX}
      title={t('feed.noMatches')}
      action={{ label: t('feed.clearFilters'), onPress: resetFeedFilter }}
    />
  ) : (
    <EmptyView
      icon={Newspaper}
      title={t('feed.empty')}
      action={{ label: t('feed.writeFirst'), onPress: () => router.push('/post/new') }}
    />
  );

  return (
    <Column grow>
      <PagedList
        ref={list}
        testID="feed"
        paged={feed}
        onRefresh={feed.showNews}
        initialNumToRender={3}
        // A card takes a frame to build on a slow phone, and a tap waits for the batch.
        maxToRenderPerBatch={2}
        maintainVisibleContentPosition={STEADY}
        header={
          <Column style={styles.header}>
            <FeedFilters />
            {chips.myBuilding && (
              <Strip
                icon={Users}
                accent="brand"
                lead={t('neighbour.directory')}
                text={t('neighbour.directoryHint')}
                onPress={() => router.push('/neighbour')}
              />
            )}
            {!isFiltered && highlights}
          </Column>
        }
        empty={empty}
        renderItem={(post) => (
          <>
            {post.id === firstSeenId && <LastVisitMark />}
            {post.match && showsLine(post) ? (
              <SearchResult post={post} match={post.match} />
            ) : (
              <PostCard post={post} />
            )}
          </>
        )}
      />
      {feed.hasNews && (
        <ActionButton
          compact
          icon={ArrowUp}
          label={t('feed.newPosts')}
          style={styles.pill}
          onPress={() => feed.showNews().then(toTop)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: -space.xs },
  pill: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corners.pill,
    ...floatingShadow,
  },
});
