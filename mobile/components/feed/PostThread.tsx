import type { Post, PostComment } from '@estate/contract';
import { useIsFocused } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { goBack } from '@/components/layout/Headers';
import { PagedList } from '@/components/shared/PagedList';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { usePostReading } from '@/hooks/usePostReading';
import { useComments } from '@/hooks/usePosts';
import { useTranslation } from '@/lib/i18n';
import { CommentComposer, type Composer } from './CommentComposer';
import { CommentEditor } from './CommentEditor';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

const DETAIL = { onDeleted: (): void => goBack('/') };
const LAYOUT_PAUSE = 80;

/** A post above its comments. It scrolls to the comment that a link names, and to one just written. */
export function PostThread({ post, commentId }: { post: Post; commentId?: string }): ReactNode {
  const { t } = useTranslation();
  const [soughtId, setSoughtId] = useState(commentId);
  const [edited, setEdited] = useState<PostComment | null>(null);
  const { isAdmin } = useResident();
  const composer = useRef<Composer>(null);
  const comments = useComments(post.id, soughtId);
  const noteShown = usePostReading(post.id, comments, useIsFocused());
  const threadIds = useMemo(
    () =>
      [post, ...comments.items].flatMap(({ author, mentions }) => [
        author?.id ?? '',
        ...mentions.map(({ userId }) => userId),
      ]),
    [post, comments.items],
  );

  const list = useRef<FlatList<PostComment>>(null);
  const soughtIndex = comments.items.findIndex(({ id }) => id === soughtId);
  const [misses, setMisses] = useState(0);
  const scrollToSought = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: soughtIndex, viewPosition: 0.5, animated: false }),
  );
  // It scrolls when the comment arrives, and not again when later ones move it.
  const arrivedId = soughtIndex < 0 ? undefined : soughtId;
  useEffect(() => {
    if (!arrivedId) return;
    const timer = setTimeout(() => scrollToSought(), LAYOUT_PAUSE);
    return () => clearTimeout(timer);
  }, [arrivedId, misses]);

  return (
    <>
      <PagedList
        ref={list}
        flush
        paged={comments}
        onViewableItemsChanged={noteShown}
        // A row far down has not been measured. Moving towards it mounts more rows, and it is tried again.
        onScrollToIndexFailed={() => {
          list.current?.scrollToEnd({ animated: false });
          setMisses((count) => Math.min(count + 1, comments.items.length));
        }}
        header={
          <Column gap="md" style={styles.header}>
            <PostCard post={post} detail={DETAIL} />
            <AppText kind="strong">
              {post.commentCount > 0
                ? t('feed.commentCount', { count: post.commentCount })
                : t('comments.title')}
            </AppText>
            {post.closedBy && <Callout icon={Lock} text={t(`comments.closedBy.${post.closedBy}`)} />}
          </Column>
        }
        empty={
          !post.closedBy && (
            <AppText color="faint" style={styles.empty}>
              {t('comments.empty')}
            </AppText>
          )
        }
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            highlighted={comment.id === soughtId}
            onReply={edited || post.closedBy ? undefined : () => composer.current?.replyTo(comment)}
            onEdit={edited || (post.closedBy && !isAdmin) ? undefined : () => setEdited(comment)}
          />
        )}
      />
      {edited ? (
        <CommentEditor comment={edited} threadIds={threadIds} onClose={() => setEdited(null)} />
      ) : (
        <CommentComposer
          ref={composer}
          postId={post.id}
          closed={post.closedBy !== null}
          threadIds={threadIds}
          onSent={setSoughtId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingBottom: space.sm },
  empty: { paddingHorizontal: space.lg },
});
