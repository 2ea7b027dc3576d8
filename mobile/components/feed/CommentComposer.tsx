import { commentApi, type PostComment } from '@estate/contract';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useDraftPhotos } from '@/hooks/useDraftPhotos';
import { BLANK_COMMENT, commentFormSchema, withoutSentComment } from '@/lib/feed/comment-form';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { CommentBar } from './CommentBar';

export interface Composer {
  replyTo(comment: PostComment): void;
}

interface CommentComposerProps {
  ref: Ref<Composer>;
  postId: string;
  /** Then it shows only while it holds something, so that nothing typed disappears. */
  closed: boolean;
  threadIds: string[];
  onSent(id: string): void;
}

export function CommentComposer({ ref, postId, closed, threadIds, onSent }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const create = useWrite(commentApi.create);
  const form = useCreateForm({
    kind: 'comment',
    schema: commentFormSchema,
    blank: BLANK_COMMENT,
    draftKey: `comment:${postId}`,
    withoutSent: withoutSentComment,
    send: (comment, { photoUrls: [photoUrl], signal }) =>
      create.send({ ...comment, photoUrl, id: postId }, { signal }),
  });
  const [replyTo, photos, text] = useWatch({ control: form.control, name: ['replyTo', 'photos', 'text'] });
  const { add, upload, remove } = useDraftPhotos(photos, (next) => form.setValue('photos', next), 1);
  useImperativeHandle(ref, () => ({
    replyTo: ({ id, author }) => form.setValue('replyTo', { id, name: author ? formatName(author) : '' }),
  }));

  const [photo] = photos;
  if (closed && !text && !photo) return null;
  const tile = photo && (
    <PhotoTile photo={photo} number={1} onRetry={() => upload(photo)} onRemove={() => remove(photo)} />
  );
  const purpose = replyTo && {
    id: replyTo.id,
    text: t('comments.replyingTo', { name: replyTo.name }),
    onCancel: () => form.setValue('replyTo', null),
  };
  return (
    <CommentBar
      form={form}
      threadIds={threadIds}
      purpose={purpose}
      photo={{ tile, onAdd: add }}
      onSaved={onSent}
    />
  );
}
