import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, distinct, id, line, pageOf, paging, paragraph, priceMinor, time } from '../fields';
import { limits } from '../limits';
import { personSchema } from './people';
import { photoSchema, photoUrl } from './uploads';
import { version } from './writes';

export const listingRefusals = {
  listing_sold: [409, 'This listing is sold and can no longer be changed'],
  listing_not_reserved: [409, 'Mark the listing as reserved before marking it as sold'],
} as const satisfies Refusals;

/** A listing with the fourth status, `removed`, is never sent. */
export const listingStatuses = ['active', 'reserved', 'sold'] as const;
export type ListingStatus = (typeof listingStatuses)[number];

const SHORTEST_TITLE = 3;
const LONGEST_CATEGORY = 40;

const listingSchema = z.object({
  id,
  sellerId: id,
  seller: personSchema,
  title: z.string(),
  description: z.string(),
  category: z.string(),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  priceMinor: z.int(),
  currency: z.string(),
  negotiable: z.boolean(),
  status: z.enum(listingStatuses),
  createdAt: time,
  /** A change of status does not raise it. */
  version,
});
export type Listing = z.output<typeof listingSchema>;

const listingFields = {
  title: line(SHORTEST_TITLE, limits.listingTitle),
  description: paragraph(0, limits.listingDescription),
  category: line(1, LONGEST_CATEGORY),
  photoUrls: distinct(z.array(photoUrl).min(1).max(limits.listingPhotos)),
  priceMinor,
  negotiable: z.boolean(),
};

export const listingApi = {
  list: endpoint('GET /listings', 'member', {
    summary: 'Listings, newest first, in one status or in any',
    input: z.object({ status: z.enum(listingStatuses).optional(), ...paging }),
    output: pageOf(listingSchema),
  }),
  create: endpoint('POST /listings', 'member', {
    summary: "List something, at a price in minor units of the estate's currency",
    input: z.object({
      ...listingFields,
      description: listingFields.description.default(''),
      category: listingFields.category.default('other'),
      negotiable: listingFields.negotiable.default(false),
      clientId: clientId.optional(),
    }),
    output: listingSchema,
  }),
  get: endpoint('GET /listings/:id', 'member', { summary: 'One listing', output: listingSchema }),
  edit: endpoint('PATCH /listings/:id', 'member', {
    summary: 'Edit a listing that is not sold, as its seller',
    input: z.object({ ...listingFields, version }).partial(),
    output: listingSchema,
  }),
  mark: endpoint('PUT /listings/:id/status', 'member', {
    summary: 'Move a listing from active to reserved, and from reserved to sold or back, as its seller',
    input: z.object({ status: z.enum(listingStatuses) }),
    example: { status: 'reserved' },
    output: listingSchema,
  }),
  remove: endpoint('DELETE /listings/:id', 'member', {
    summary: 'Remove a listing, as an admin or, until it is sold, as its seller',
  }),
};
