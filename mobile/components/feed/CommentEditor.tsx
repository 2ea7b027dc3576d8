import { commentApi, type PostComment } from '@estate/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { request } from '@/lib/api/http';
import { commentEditSchema } from '@/lib/feed/comment-form';
import { readWritten } from '@/lib/feed/format';
import { confirmDiscarding } from '@/lib/forms/leaving';
import { useTranslation } from '@/lib/i18n';
import { CommentBar } from './CommentBar';

interface CommentEditorProps {
  comment: PostComment;
  threadIds: string[];
  onClose(): void;
}

export function CommentEditor({ comment, threadIds, onClose }: CommentEditorProps): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(commentApi.edit);
  const { id } = comment;
  const form = useEditForm({
    schema: commentEditSchema,
    item: comment,
    toValues: (stored) => readWritten(stored),
    together: ['text', 'mentions', 'groupMentions'],
    describe: (rich) => ({ text: [t('comments.one'), rich], mentions: [t('comments.one'), rich] }),
    reload: () => request(commentApi.get, { id }),
    save: ({ text = '', ...changes }, sending) => edit.send({ ...changes, text, id }, sending),
  });
  const purpose = {
    id,
    text: t('comments.editing'),
    onCancel: async () => (await confirmDiscarding(form)) && onClose(),
  };
  return <CommentBar form={form} threadIds={threadIds} purpose={purpose} onSaved={onClose} />;
}
