import { commentApi, type PostComment } from '@estate/contract';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useCommentWrite } from '@/hooks/usePosts';
import { BLANK_COMMENT, commentFormSchema, withoutSentComment } from '@/lib/feed/comment-form';
import { CommentBar } from './CommentBar';

export interface Composer {
  replyTo(comment: PostComment): void;
}

interface CommentComposerProps {
  ref: Ref<Composer>;
  postId: string;
  threadIds: string[];
  onSent(id: string): void;
}

export function CommentComposer({ ref, postId, threadIds, onSent }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const create = useCommentWrite(commentApi.create);
  const form = useCreateForm({
    kind: 'comment',
    schema: commentFormSchema,
    blank: BLANK_COMMENT,
    draftKey: `comment:${postId}`,
    withoutSent: withoutSentComment,
    send: (comment, sending) => create.send({ ...comment, id: postId }, sending),
  });
  const replyTo = useWatch({ control: form.control, name: 'replyTo' });
  useImperativeHandle(ref, () => ({
    replyTo: ({ id, author }) => form.setValue('replyTo', { id, name: author?.displayName ?? '' }),
  }));

  const purpose = replyTo && {
    id: replyTo.id,
    text: t('comments.replyingTo', { name: replyTo.name }),
    onCancel: () => form.setValue('replyTo', null),
  };
  return <CommentBar form={form} threadIds={threadIds} purpose={purpose} onSaved={onSent} />;
}
