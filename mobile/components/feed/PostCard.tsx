import { links, type Post, type PostCategory } from '@estate/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkedText } from '@/components/mentions/LinkedText';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PersonLine } from '@/components/shared/PersonLine';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { space, type Accent } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { formatWrittenAt } from '@/lib/feed/format';
import { PostMenu } from './PostMenu';
import { ReactionButtons, ReactorsSheet } from './Reactions';

const ACCENTS: Record<Exclude<PostCategory, 'general'>, Accent> = {
  help: 'info',
  lost_found: 'warning',
  event: 'success',
  announcement: 'brand',
};

interface PostCardProps {
  post: Post;
  /** On the post's own screen, where it is shown whole. */
  detail?: { onDeleted(): void };
}

function PostTags({ post: { category, important, resolved } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  if (category === 'general') return null;
  return (
    <Row gap="xs" wrap>
      {important && <Tag label={t('feed.important')} accent="coral" />}
      <Tag label={t(`feed.categories.${category}`)} accent={ACCENTS[category]} />
      {resolved && <Tag label={t('feed.resolved')} accent="success" icon={Check} />}
    </Row>
  );
}

/** Renders again only when its own post changes. */
export const PostCard = memo(function PostCard({ post, detail }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const [showReactors, setShowReactors] = useState(false);
  const hasReactions = Object.values(post.reactions).some(Boolean);
  const open = (): void => router.push(links.post(post.id));

  return (
    <>
      <Card flush holdsControls onPress={detail ? undefined : open} testID="post">
        <Column gap="sm" style={styles.top}>
          <Row style={styles.byline}>
            <PersonLine person={post.author} details={formatWrittenAt(post)} />
            <PostMenu post={post} onDeleted={detail?.onDeleted} />
          </Row>
          <PostTags post={post} />
          <LinkedText rich={post} folds={!detail} />
        </Column>
        <PhotoCarousel photos={post.photos} large={Boolean(detail)} />
        <Row gap="xs" wrap style={styles.bottom}>
          <ReactionButtons post={post} onLongPress={() => setShowReactors(true)} />
          {detail ? (
            hasReactions && (
              <Tappable style={styles.last} onPress={() => setShowReactors(true)}>
                <AppText kind="chip" color="brand">
                  {t('feed.whoReacted')}
                </AppText>
              </Tappable>
            )
          ) : (
            <Tappable
              aria-label={t('feed.commentCount', { count: post.commentCount })}
              style={styles.last}
              onPress={open}
            >
              <AppIcon shape={MessageCircle} size={18} />
              <AppText kind="chip" color="second">
                {post.commentCount}
              </AppText>
            </Tappable>
          )}
        </Row>
      </Card>
      {showReactors && <ReactorsSheet postId={post.id} onClose={() => setShowReactors(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  byline: { marginRight: -space.md },
  bottom: { paddingHorizontal: 14, paddingVertical: space.xs },
  last: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
