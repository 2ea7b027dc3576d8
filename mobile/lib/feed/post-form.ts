import {
  revisedPostInput,
  separateMentions,
  type Post,
  type PostCategory,
  type RichText,
} from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { asDraftPhoto, type DraftPhoto } from '@/lib/photos/form-photos';
import { formatMoment } from '@/lib/time/format';
import { toWallTime, wall, type WallTime } from '@/lib/time/wall-clock';
import { readWritten } from './format';

export interface PostValues extends RichText {
  category: PostCategory;
  important: boolean;
  buildingIds: string[];
  startsAt: WallTime | null;
  endsAt: WallTime | null;
  place: string;
  photos: DraftPhoto[];
}

export const BLANK_POST: PostValues = {
  text: '',
  mentions: [],
  category: 'general',
  important: false,
  buildingIds: [],
  startsAt: null,
  endsAt: null,
  place: '',
  photos: [],
};

export function valuesOf(post: Post): PostValues {
  const { category, important, buildingIds, startsAt, endsAt, place, photos } = post;
  return {
    ...readWritten(post),
    ...{ category, important, buildingIds, place },
    startsAt: startsAt && toWallTime(wall(startsAt)),
    endsAt: endsAt && toWallTime(wall(endsAt)),
    photos: photos.map(asDraftPhoto),
  };
}

export function describePost(values: PostValues): [string, string][] {
  const { text, category, important, buildingIds, startsAt, endsAt, place, photos } = values;
  const when = (time: WallTime | null): string => (time ? formatMoment(time) : t('forms.off'));
  return [
    [t('editor.text'), text],
    [t('editor.category'), t(`feed.categories.${category}`)],
    [t('editor.important'), t(important ? 'forms.on' : 'forms.off')],
    [t('editor.buildings'), String(buildingIds.length)],
    [t('editor.startsAt'), when(startsAt)],
    [t('editor.endsAt'), when(endsAt)],
    [t('editor.place'), place],
    [t('photos.label'), t('photos.count', { count: photos.length })],
  ];
}

/** The form keeps what was typed under another category, and sends only what is on screen. */
export const postFormSchema = z
  .custom<PostValues>()
  .transform((values): z.input<typeof revisedPostInput> => {
    const { category } = values;
    const [isAnnouncement, isEvent] = [category === 'announcement', category === 'event'];
    const startsAt = isEvent ? values.startsAt : null;
    return {
      ...separateMentions(values),
      category,
      photoUrls: [],
      important: isAnnouncement && values.important,
      buildingIds: isAnnouncement ? values.buildingIds : [],
      startsAt,
      endsAt: isAnnouncement || startsAt !== null ? values.endsAt : null,
      place: isEvent ? values.place : '',
    };
  })
  .pipe(revisedPostInput);
