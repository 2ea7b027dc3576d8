import { limits, type RichText } from '@estate/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { RestoredDraft } from '@/components/forms/DraftNotice';
import { FormLifecycle } from '@/components/forms/FormLifecycle';
import { SendingStatus } from '@/components/forms/SendingStatus';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { MentionButton } from '@/components/mentions/MentionButton';
import { MentionInput } from '@/components/mentions/MentionInput';
import { MentionPicker } from '@/components/mentions/MentionPicker';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Locked } from '@/components/ui/Locked';
import { space } from '@/constants/theme';
import type { FormControl } from '@/hooks/useField';
import { useRichField } from '@/hooks/useRichField';
import type { FormStatus } from '@/hooks/useRunningForm';
import { isOpen } from '@/lib/forms/form-state';
import { useTranslation } from '@/lib/i18n';

interface CommentBarProps<Values extends RichText> {
  form: FormStatus & { control: FormControl<Values> };
  /** Those in the conversation, whom the picker offers first. */
  threadIds: string[];
  /** Says that this is a reply or an edit. The field takes the focus when its `id` changes. */
  purpose: { id: string; text: string; onCancel(): unknown } | null;
  /** Only a new comment takes a photo. */
  photo?: { tile: ReactNode; onAdd(): unknown };
  onSaved(id: string): void;
}

/** The field under a post's comments, for a new comment and for an edit alike. */
export function CommentBar<Values extends RichText>({
  form,
  threadIds,
  purpose,
  photo,
  onSaved,
}: CommentBarProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { editor, error } = useRichField(form.control, threadIds);
  const { input, value } = editor;
  const purposeId = purpose?.id;
  useEffect(() => void (purposeId && input.current?.focus()), [purposeId, input]);

  return (
    <>
      <MentionPicker editor={editor} />
      <StickyBar>
        <FormLifecycle form={form} onSaved={onSaved} />
        {form.notice === 'restored' && <RestoredDraft form={form} />}
        {purpose && !form.busy && (
          <Row style={{ marginVertical: -8 }}>
            <AppText kind="fact" color="second" numberOfLines={1} grow>
              {purpose.text}
            </AppText>
            <IconButton icon={X} size={16} label={t('common.cancel')} onPress={purpose.onCancel} />
          </Row>
        )}
        <SendingStatus form={form} error={error} />
        <Locked value={!form.keepsDraft && !isOpen(form.phase)}>
          {photo?.tile}
          <Row align="flex-end" gap="xs">
            <Row style={{ gap: 0, marginStart: -space.md }}>
              <MentionButton editor={editor} />
              {photo && (
                <IconButton icon={ImagePlus} size={20} label={t('comments.addPhoto')} onPress={photo.onAdd} />
              )}
            </Row>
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
              disabled={(!value.text.trim() && !photo?.tile) || form.busy || form.phase === 'conflict'}
              onPress={form.submit}
            />
          </Row>
        </Locked>
        <CharacterCount text={value.text} limit={limits.commentText} />
      </StickyBar>
    </>
  );
}
