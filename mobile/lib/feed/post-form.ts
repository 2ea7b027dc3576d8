import {
  revisedPostInput,
  type postApi,
  type Post,
  type PostCategory,
  type Received,
  type RichText,
} from '@estate/contract';
import { z } from 'zod';
import { asDraftPhoto, draftPhotosSchema, type DraftPhoto } from '@/lib/photos/upload';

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

const withPhotos = revisedPostInput.safeExtend({ photos: draftPhotosSchema });

export const postFormSchema = z
  .custom<PostValues>()
  .transform((values): z.input<typeof withPhotos> => ({
    ...values,
    photoUrls: [],
    important: values.important && values.category === 'announcement',
  }))
  .pipe(withPhotos);

export function differsFrom(post: Post, draft: Received<typeof postApi.create>): boolean {
  const gist = ({ text, category, important, photoUrls }: typeof draft): string =>
    JSON.stringify([text.trim(), category, important, photoUrls]);
  return gist(post) !== gist(draft);
}

const TELLING_LENGTH = 3;

/** Whether a change corrects a text, in place of starting another. */
export function isSameWriting({ text: before }: RichText, { text: after }: RichText): boolean {
  if (after.length < TELLING_LENGTH) return before === after;
  return before.startsWith(after.slice(0, TELLING_LENGTH)) || before.endsWith(after.slice(-TELLING_LENGTH));
}
