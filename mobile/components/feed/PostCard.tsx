import { links, translateStandIns, type Post } from '@estate/contract';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, useState, type ReactNode } from 'react';
import { LinkedText } from '@/components/mentions/LinkedText';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useNewComments } from '@/hooks/useNewComments';
import { formatWrittenAt } from '@/lib/feed/format';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { themed, useStyles } from '@/lib/theme';
import { EventPanel } from './EventPanel';
import { PostMenu } from './PostMenu';
import { PostTags } from './PostTags';
import { ReactionButtons, ReactorsSheet } from './Reactions';

interface PostCardProps {
  post: Post;
  /** On the post's own screen, where it is shown whole. */
  detail?: { onDeleted(): void };
}

function Byline({ post }: { post: Post }): ReactNode {
  useClock();
  return <PersonLine person={post.author} details={formatWrittenAt(post)} />;
}

function LatestComment({ post: { id, latestComment } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  if (!latestComment) return null;
  const { author, text, standIns } = latestComment;
  return (
    <Tappable
      testID="latest-comment"
      style={styles.latest}
      onPress={() => router.push(links.comment(id, latestComment.id))}
    >
      <Avatar person={author} size={24} />
      <AppText kind="fact" color="second" numberOfLines={2} grow>
        <AppText kind="chip">{`${formatName(author)} `}</AppText>
        {translateStandIns(text, standIns, t) || t('feed.photoComment')}
      </AppText>
    </Tappable>
  );
}

/** Renders again only when its own post changes. */
export const PostCard = memo(function PostCard({ post, detail }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [showReactors, setShowReactors] = useState(false);
  const { commentCount } = post;
  const newComments = useNewComments(post);
  const hasReactions = Object.values(post.reactions).some(Boolean);
  const open = (): void => router.push(links.post(post.id));

  return (
    <>
      <Card flush holdsControls onPress={detail ? undefined : open} testID="post">
        <Column gap="sm" style={[styles.top, post.photos.length > 0 && styles.abovePhotos]}>
          <Row style={styles.byline}>
            <Byline post={post} />
            <PostMenu post={post} onDeleted={detail?.onDeleted} />
          </Row>
          <PostTags post={post} />
          <LinkedText rich={post} folds={!detail} />
          {post.category === 'event' && <EventPanel post={post} detail={Boolean(detail)} />}
        </Column>
        <PhotoCarousel photos={post.photos} large={Boolean(detail)} />
        <Row gap="xs" wrap style={styles.bottom}>
          <ReactionButtons post={post} showsAll={Boolean(detail)} onLongPress={() => setShowReactors(true)} />
          <Row gap="xs" style={styles.last}>
            {detail ? (
              hasReactions && (
                <Tappable onPress={() => setShowReactors(true)}>
                  <AppText kind="chip" color="brand">
                    {t('feed.whoReacted')}
                  </AppText>
                </Tappable>
              )
            ) : (
              <>
                {newComments ? (
                  <Tag label={t('feed.newComments', { count: newComments })} accent="brand" />
                ) : null}
                <Tappable
                  aria-label={t('feed.commentCount', { count: commentCount })}
                  style={styles.comments}
                  onPress={open}
                >
                  <AppIcon shape={MessageCircle} size={18} />
                  {commentCount > 0 && (
                    <AppText kind="chip" color="second">
                      {commentCount}
                    </AppText>
                  )}
                </Tappable>
              </>
            )}
          </Row>
        </Row>
        {!detail && <LatestComment post={post} />}
      </Card>
      {showReactors && <ReactorsSheet postId={post.id} onClose={() => setShowReactors(false)} />}
    </>
  );
});

const sheets = themed((palette) => ({
  top: { paddingHorizontal: space.lg, paddingTop: space.md },
  abovePhotos: { paddingBottom: space.sm },
  byline: { marginEnd: -space.md },
  bottom: { paddingHorizontal: space.md, paddingVertical: 2 },
  last: { marginStart: 'auto' },
  comments: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  latest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
