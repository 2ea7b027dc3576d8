import { limits, postCategories, type Post } from '@estate/contract';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { MentionButton } from '@/components/mentions/MentionButton';
import { MentionInput } from '@/components/mentions/MentionInput';
import { MentionPicker } from '@/components/mentions/MentionPicker';
import { PhotoField } from '@/components/photos/PhotoField';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import type { FormControl } from '@/hooks/useField';
import { useResident } from '@/hooks/useMe';
import { useRichField } from '@/hooks/useRichField';
import type { FormStatus } from '@/hooks/useRunningForm';
import type { PostValues } from '@/lib/feed/post-form';
import { useTranslation } from '@/lib/i18n';
import { PauseNote } from './PauseNote';
import { AnnouncementFields, EventFields } from './PostDetailFields';

interface PostOptionsProps {
  control: FormControl<PostValues>;
  addsPhotos: boolean;
  saved?: Post;
}

/** Apart from the text, so that a keystroke renders none of it. */
const PostOptions = memo(function PostOptions({ control, addsPhotos, saved }: PostOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useResident();
  const chosen = useWatch({ control, name: 'category' });
  const isAnnouncement = chosen === 'announcement';
  // A former admin's draft may still be an announcement, and they must see that to change it.
  const categories = postCategories.filter(
    (category) => isAdmin || isAnnouncement || category !== 'announcement',
  );
  return (
    <>
      <FormChips
        control={control}
        name="category"
        label={t('editor.category')}
        choices={categories.map((value) => ({ value, label: t(`feed.categories.${value}`) }))}
      />
      {isAnnouncement && <AnnouncementFields control={control} saved={saved} />}
      {chosen === 'event' && <EventFields control={control} />}
      <PhotoField control={control} name="photos" most={addsPhotos ? limits.postPhotos : 0} />
    </>
  );
});

interface PostEditorProps {
  form: FormStatus & { control: FormControl<PostValues> };
  action: string;
  /** False for an admin who edits a resident's post. */
  addsPhotos?: boolean;
  /** The post that is being edited. */
  saved?: Post;
  onSaved(): void;
}

export function PostEditor({ form, action, addsPhotos = true, saved, onSaved }: PostEditorProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const { editor, error } = useRichField(form.control);
  return (
    <>
      <FormBody form={form}>
        <PauseNote userId={user.id} />
        <FieldFrame error={error}>
          <MentionInput
            editor={editor}
            label={t('editor.text')}
            placeholder={t('editor.placeholder')}
            minHeight={150}
            wrong={Boolean(error)}
            autoFocus
          />
          <Row style={{ justifyContent: 'space-between', marginBottom: -space.md }}>
            <MentionButton editor={editor} />
            <CharacterCount text={editor.value.text} limit={limits.postText} />
          </Row>
        </FieldFrame>
        <PostOptions control={form.control} addsPhotos={addsPhotos} saved={saved} />
      </FormBody>
      {!form.busy && <MentionPicker editor={editor} />}
      <FormBar form={form} label={action} onSaved={onSaved} />
    </>
  );
}
