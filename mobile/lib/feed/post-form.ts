import {
  limits,
  revisedPostInput,
  separateMentions,
  type Building,
  type Post,
  type PostCategory,
  type RichText,
} from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLine, FieldLines } from '@/lib/forms/differences';
import { formatList } from '@/lib/i18n/format';
import { asDraftPhoto, type DraftPhoto } from '@/lib/photos/form-photos';
import { formatMoment } from '@/lib/time/format';
import { toWallTime, wall, type WallTime } from '@/lib/time/wall-clock';
import { failField } from '@/lib/utils/form-schemas';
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

export function describePost(values: PostValues, buildings: Building[]): FieldLines<PostValues> {
  const { text, mentions, category, important, buildingIds, startsAt, endsAt, place, photos } = values;
  const written: FieldLine = [t('editor.text'), { text, mentions }];
  const names = buildings.filter(({ id }) => buildingIds.includes(id)).map(({ name }) => name);
  return {
    text: written,
    mentions: written,
    photos: [t('photos.label'), photos],
    category: [t('editor.category'), t(`feed.categories.${category}`)],
    important: [t('editor.important'), important],
    buildingIds: [t('editor.buildings'), buildingIds.length > 0 ? formatList(names) : t('forms.wholeEstate')],
    startsAt: [t('editor.startsAt'), startsAt !== null && formatMoment(startsAt)],
    endsAt: [t('editor.endsAt'), endsAt !== null && formatMoment(endsAt)],
    place: [t('editor.place'), place],
  };
}

/** The form keeps what was typed under another category, and sends only what is on screen. */
export const postFormSchema = z
  .custom<PostValues>()
  .transform((values, ctx): z.input<typeof revisedPostInput> => {
    const { category, photos } = values;
    if (photos.length > limits.postPhotos)
      return failField(ctx, ['photos'], { problem: 'too_many', limit: limits.postPhotos });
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
