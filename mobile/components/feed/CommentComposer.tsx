import { commentApi, limits, type PostComment, type RichText } from '@estate/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { MentionInput } from '@/components/mentions/MentionInput';
import { MentionPicker } from '@/components/mentions/MentionPicker';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { AppText } from '@/components/ui/AppText';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useCommentWrite } from '@/hooks/usePosts';
import { useRichField } from '@/hooks/useRichField';
import { isSameWriting } from '@/lib/feed/post-form';

export interface CommentTarget {
  act: 'reply' | 'edit';
  comment: PostComment;
}

interface CommentComposerProps {
  postId: string;
  threadIds: string[];
  /** An edit has a draft of its own, so give the composer a key that changes with it. */
  target: CommentTarget | null;
  /** With the comment that was sent, or with none when the target is dropped. */
  onDone(sent?: PostComment): void;
}

const schema = commentApi.edit.input as z.ZodType<RichText, RichText>;

export function CommentComposer({ postId, threadIds, target, onDone }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const edited = target?.act === 'edit' ? target.comment : undefined;
  const create = useCommentWrite(commentApi.create);
  const edit = useCommentWrite(commentApi.edit);
  const form = useDraftedForm({
    schema,
    defaults: { text: edited?.text ?? '', mentions: edited?.mentions ?? [] },
    draftKey: `comment:${edited?.id ?? postId}`,
    isSameItem: isSameWriting,
  });
  const { editor, error } = useRichField(form.control, threadIds);

  const { input } = editor;
  useEffect(() => void (target && input.current?.focus()), [target, input]);

  const send = form.submit(async (rich, clientId) => {
    const parentId = target?.comment.id;
    let sent = await (edited
      ? edit.send({ ...rich, id: edited.id })
      : create.send({ ...rich, id: postId, parentId, clientId: `${clientId} ${parentId}` }));
    // An earlier try may have been stored with earlier words.
    if (!edited && sent.text !== rich.text.trim()) sent = await edit.send({ ...rich, id: sent.id });
    form.startOver();
    onDone(sent);
  });

  return (
    <>
      <MentionPicker editor={editor} />
      <StickyBar>
        {target && (
          <Row style={{ marginVertical: -8 }}>
            <AppText kind="fact" color="second" numberOfLines={1} grow>
              {edited
                ? t('comments.editing')
                : t('comments.replyingTo', { name: target.comment.author?.displayName ?? '' })}
            </AppText>
            <IconButton icon={X} size={16} label={t('common.cancel')} onPress={() => onDone()} />
          </Row>
        )}
        {form.failure && <Callout accent="danger" text={error ?? form.failure} />}
        <Row align="flex-end">
          <Column grow>
            <MentionInput
              editor={editor}
              label={t('comments.field')}
              placeholder={t('comments.field')}
              maxHeight={136}
            />
          </Column>
          <IconButton
            icon={SendHorizontal}
            look="filled"
            size={22}
            label={t('comments.send')}
            disabled={!editor.value.text.trim() || form.busy}
            onPress={send}
          />
        </Row>
        <CharacterCount text={editor.value.text} limit={limits.commentText} />
      </StickyBar>
    </>
  );
}
