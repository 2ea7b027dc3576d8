import { revisedPostInput, type Post, type PostCategory, type RichText } from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { asDraftPhoto, type DraftPhoto } from '@/lib/photos/form-photos';

export interface PostValues extends RichText {
  category: PostCategory;
  important: boolean;
  photos: DraftPhoto[];
}

export const BLANK_POST: PostValues = {
  text: '',
  mentions: [],
  category: 'general',
  important: false,
  photos: [],
};

export function valuesOf({ text, mentions, category, important, photos }: Post): PostValues {
  return { text, mentions, category, important, photos: photos.map(asDraftPhoto) };
}

export function describePost({ text, category, important, photos }: PostValues): [string, string][] {
  return [
    [t('editor.text'), text],
    [t('editor.category'), t(`feed.categories.${category}`)],
    [t('editor.important'), t(important ? 'forms.on' : 'forms.off')],
    [t('photos.label'), t('photos.count', { count: photos.length })],
  ];
}

export const postFormSchema = z
  .custom<PostValues>()
  .transform((values): z.input<typeof revisedPostInput> => ({
    ...values,
    photoUrls: [],
    important: values.important && values.category === 'announcement',
  }))
  .pipe(revisedPostInput);
