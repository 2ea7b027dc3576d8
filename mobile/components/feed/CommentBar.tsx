import { limits, type RichText } from '@estate/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoredDraft } from '@/components/forms/DraftNotice';
import { FormLifecycle } from '@/components/forms/FormLifecycle';
import { SendingStatus } from '@/components/forms/SendingStatus';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { MentionInput } from '@/components/mentions/MentionInput';
import { MentionPicker } from '@/components/mentions/MentionPicker';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Locked } from '@/components/ui/Locked';
import type { FormControl } from '@/hooks/useField';
import { useRichField } from '@/hooks/useRichField';
import type { FormStatus } from '@/hooks/useRunningForm';
import { isOpen } from '@/lib/forms/form-state';

interface CommentBarProps<Values extends RichText> {
  form: FormStatus & { control: FormControl<Values> };
  /** Those in the conversation, whom the picker offers first. */
  threadIds: string[];
  /** Says that this is a reply or an edit. The field takes the focus when its `id` changes. */
  purpose: { id: string; text: string; onCancel(): unknown } | null;
  onSaved(id: string): void;
}

/** The field under a post's comments, for a new comment and for an edit alike. */
export function CommentBar<Values extends RichText>({
  form,
  threadIds,
  purpose,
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
              disabled={!value.text.trim() || form.busy}
              onPress={form.submit}
            />
          </Row>
        </Locked>
        <CharacterCount text={value.text} limit={limits.commentText} />
      </StickyBar>
    </>
  );
}
