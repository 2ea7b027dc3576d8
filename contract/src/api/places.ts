import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, id, line, pageOf } from '../fields';
import { limits } from '../limits';
import { positionFields } from './memberships';
import { version } from './writes';

export const placeRefusals = {
  too_many_places: [409, `The map holds at most ${limits.places} places. Remove one first`],
} as const satisfies Refusals;

export const placeCategories = ['shop', 'clinic', 'school', 'other'] as const;
export type PlaceCategory = (typeof placeCategories)[number];

export const MOST_STARS = 5;
const stars = z.int().min(1).max(MOST_STARS);

const placeSchema = z.object({
  id,
  creatorId: id,
  name: z.string(),
  category: z.enum(placeCategories),
  lat: z.number(),
  lng: z.number(),
  ratingSum: z.int(),
  ratingCount: z.int(),
  /** To one decimal. Null until someone rates it. */
  averageRating: z.number().nullable(),
  myStars: stars.nullable(),
  version,
});
export type Place = z.output<typeof placeSchema>;

const placeFields = z.object({
  name: line(1, limits.placeName),
  category: z.enum(placeCategories),
  ...positionFields,
});

export const placeApi = {
  list: endpoint('GET /places', 'member', {
    summary: 'Every place at once, as the map needs them, nearest to the estate first',
    output: pageOf(placeSchema),
  }),
  create: endpoint('POST /places', 'member', {
    summary: 'Add a place to the map',
    input: placeFields.extend({ clientId: clientId.optional() }),
    output: placeSchema,
  }),
  get: endpoint('GET /places/:id', 'member', { summary: 'One place', output: placeSchema }),
  edit: endpoint('PATCH /places/:id', 'member', {
    summary: 'Correct a place, as its creator or an admin. Its ratings stay',
    input: placeFields.extend({ version }).partial(),
    output: placeSchema,
  }),
  remove: endpoint('DELETE /places/:id', 'member', {
    summary: 'Remove a place and its ratings, as its creator or an admin',
  }),
  rate: endpoint('PUT /places/:id/rating', 'member', {
    summary: "Rate a place. It replaces the caller's earlier rating",
    input: z.object({ stars }),
    output: placeSchema,
    example: { stars: 4 },
  }),
};
