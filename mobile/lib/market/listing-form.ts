import {
  limits,
  listingApi,
  parsePrice,
  typedPrice,
  type Currency,
  type Listing,
  type Received,
} from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLines } from '@/lib/forms/differences';
import { currentLocale } from '@/lib/i18n/locale';
import { asDraftPhoto, type DraftPhoto } from '@/lib/photos/form-photos';
import { draftPhotosSchema, failField } from '@/lib/utils/form-schemas';
import { formatCategory } from './format';

export interface ListingValues extends Pick<Listing, 'title' | 'description' | 'category' | 'negotiable'> {
  /** As typed, in major units. It has the API's name so that the server's error lands on it. */
  priceMinor: string;
  photos: DraftPhoto[];
}

export const BLANK_LISTING: ListingValues = {
  title: '',
  description: '',
  category: 'other',
  negotiable: false,
  priceMinor: '',
  photos: [],
};

export function listingValues(listing: Listing, money: Currency): ListingValues {
  const { title, description, category, negotiable, priceMinor, photos } = listing;
  return {
    title,
    description,
    category,
    negotiable,
    priceMinor: typedPrice(priceMinor, money, currentLocale()),
    photos: photos.map(asDraftPhoto),
  };
}

export function describeListing(values: ListingValues, { currency }: Currency): FieldLines<ListingValues> {
  return {
    photos: [t('photos.label'), values.photos],
    title: [t('market.title'), values.title],
    priceMinor: [t('market.price', { currency }), values.priceMinor],
    negotiable: [t('market.negotiable'), values.negotiable],
    category: [t('market.category'), formatCategory(values.category)],
    description: [t('market.description'), values.description],
  };
}

export type ListingFields = Omit<Received<typeof listingApi.create>, 'photoUrls'>;

export function listingFormSchema(money: Currency): z.ZodType<ListingFields, ListingValues> {
  const fields = listingApi.create.input.omit({ photoUrls: true }).extend({
    photos: draftPhotosSchema.min(1).max(limits.listingPhotos),
    priceMinor: z.string().transform((typed, ctx) => {
      const price = parsePrice(typed, money, currentLocale());
      return 'minor' in price ? price.minor : failField(ctx, [], price);
    }),
  });
  return z
    .custom<ListingValues>()
    .transform((values): z.input<typeof fields> => values)
    .pipe(fields)
    .transform(({ photos: _photos, ...listing }) => listing);
}
