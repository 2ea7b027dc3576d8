import { limits, postCategories, type postApi, type Received } from '@estate/contract';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardDraft } from '@/components/forms/DiscardDraft';
import { FormChips, FormToggle, type FormControl } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { MentionInput } from '@/components/mentions/MentionInput';
import { MentionPicker } from '@/components/mentions/MentionPicker';
import { PhotoField } from '@/components/photos/PhotoField';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useResident } from '@/hooks/useMe';
import { useRichField } from '@/hooks/useRichField';
import { isSameWriting, postFormSchema, type PostValues } from '@/lib/feed/post-form';
import { uploadedUrls } from '@/lib/photos/upload';

interface PostOptionsProps {
  control: FormControl<PostValues>;
  addsPhotos: boolean;
}

/** Apart from the text, so that a keystroke renders none of it. */
const PostOptions = memo(function PostOptions({ control, addsPhotos }: PostOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const isAnnouncement = useWatch({ control, name: 'category' }) === 'announcement';
  const categories = postCategories.filter((category) => isAdmin || category !== 'announcement');
  return (
    <>
      <FormChips
        control={control}
        name="category"
        label={t('editor.category')}
        choices={categories.map((value) => ({ value, label: t(`feed.categories.${value}`) }))}
      />
      {isAnnouncement && (
        <FormToggle
          control={control}
          name="important"
          label={t('editor.important')}
          hint={t('editor.importantHint')}
        />
      )}
      <PhotoField control={control} name="photos" most={addsPhotos ? limits.postPhotos : 0} />
    </>
  );
});

interface PostEditorProps {
  draftKey: string;
  defaults: PostValues;
  action: string;
  /** False for an admin who edits a resident's post. */
  addsPhotos?: boolean;
  onSave(post: Received<typeof postApi.create>): Promise<void>;
}

export function PostEditor({
  draftKey,
  defaults,
  action,
  addsPhotos = true,
  onSave,
}: PostEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useDraftedForm({ schema: postFormSchema, defaults, draftKey, isSameItem: isSameWriting });
  const { control } = form;
  const { editor, error } = useRichField(control);

  const save = form.submit(async ({ photos, ...post }, clientId) =>
    onSave({ ...post, clientId, photoUrls: await uploadedUrls(photos) }),
  );

  return (
    <>
      <ScrollBody>
        <FieldFrame error={error}>
          <MentionInput
            editor={editor}
            label={t('editor.text')}
            placeholder={t('editor.placeholder')}
            minHeight={150}
            wrong={Boolean(error)}
            autoFocus
          />
          <CharacterCount text={editor.value.text} limit={limits.postText} />
        </FieldFrame>
        <PostOptions control={control} addsPhotos={addsPhotos} />
        <DiscardDraft draftKey={draftKey} onDiscard={form.startOver} />
      </ScrollBody>
      <MentionPicker editor={editor} />
      <SubmitBar form={form} label={action} onPress={save} />
    </>
  );
}
