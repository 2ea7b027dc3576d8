import {
  listingApi,
  parsePrice,
  typedPrice,
  type Currency,
  type Listing,
  type Received,
} from '@estate/contract';
import { z } from 'zod';
import { asDraftPhoto, draftPhotosSchema, type DraftPhoto } from '@/lib/photos/form-photos';
import { failField } from '@/lib/utils/form-schemas';

export type ListingDraft = Received<typeof listingApi.create>;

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
    priceMinor: typedPrice(priceMinor, money),
    photos: photos.map(asDraftPhoto),
  };
}

type CheckedValues = Omit<ListingDraft, 'photoUrls'> & Pick<ListingValues, 'photos'>;

export function listingFormSchema(money: Currency): z.ZodType<CheckedValues, ListingValues> {
  const fields = listingApi.create.input.omit({ photoUrls: true }).extend({
    photos: draftPhotosSchema.min(1),
    priceMinor: z.string().transform((typed, ctx) => {
      const price = parsePrice(typed, money);
      return 'minor' in price ? price.minor : failField(ctx, [], price);
    }),
  });
  return z
    .custom<ListingValues>()
    .transform((values): z.input<typeof fields> => values)
    .pipe(fields);
}

/** A photo can be on one listing only, so a draft that keeps any of its photos is still the same listing. */
export function isSameListing(before: ListingValues, after: ListingValues): boolean {
  return before.photos.some(({ key }) => after.photos.some((photo) => photo.key === key));
}

export function matchesDraft(listing: Listing, draft: ListingDraft): boolean {
  const gist = ({ title, description, category, negotiable, priceMinor, photoUrls }: ListingDraft): string =>
    JSON.stringify([title, description, category, negotiable, priceMinor, photoUrls]);
  return gist(listing) === gist(draft);
}
