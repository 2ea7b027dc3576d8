import type { Post, PostComment } from '@estate/contract';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { goBack } from '@/components/layout/Headers';
import { PagedList } from '@/components/shared/PagedList';
import { AppText } from '@/components/ui/AppText';
import { useComments } from '@/hooks/usePosts';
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
  const composer = useRef<Composer>(null);
  const comments = useComments(post.id, soughtId);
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
        paged={comments}
        // A row far down has not been measured. Moving towards it mounts more rows, and it is tried again.
        onScrollToIndexFailed={() => {
          list.current?.scrollToEnd({ animated: false });
          setMisses((count) => Math.min(count + 1, comments.items.length));
        }}
        header={
          <>
            <PostCard post={post} detail={DETAIL} />
            <AppText kind="section">
              {post.commentCount > 0
                ? t('feed.commentCount', { count: post.commentCount })
                : t('comments.title')}
            </AppText>
          </>
        }
        empty={<AppText color="faint">{t('comments.empty')}</AppText>}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            highlighted={comment.id === soughtId}
            onReply={edited ? undefined : () => composer.current?.replyTo(comment)}
            onEdit={edited ? undefined : () => setEdited(comment)}
          />
        )}
      />
      {edited ? (
        <CommentEditor comment={edited} threadIds={threadIds} onClose={() => setEdited(null)} />
      ) : (
        <CommentComposer ref={composer} postId={post.id} threadIds={threadIds} onSent={setSoughtId} />
      )}
    </>
  );
}
