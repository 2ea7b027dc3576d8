import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { verbatim } from '../fields';
import { limits } from '../limits';

export const uploadRefusals = {
  photo_unreadable: [400, 'This file is not a JPEG, PNG or WebP picture'],
  photo_not_yours: [400, 'One of the photos is no longer available. Remove it and add it again'],
  photo_too_large: [
    413,
    `A photo may have at most ${limits.photoBytes / 2 ** 20} MB and ${limits.photoPixels / 1e6} megapixels`,
  ],
  photo_too_complex: [
    413,
    'This picture is too large for its format. Make it smaller, or send an ordinary JPEG',
  ],
  too_many_photos_today: [429, `You can add ${limits.uploadsPerDay} photos a day. Try again tomorrow`],
  uploads_busy: [503, 'The server is busy with other photos. Try again in a moment'],
  no_room_for_photos: [
    507,
    "The server's disk is nearly full, so it takes text but no photos. Tell an admin",
  ],
  too_many_uploads: [429, `You have ${limits.unusedUploads} photos that are not in use. Try again tomorrow`],
} as const satisfies Refusals;

/** A URL that `POST /uploads` returned. */
export const photoUrl = verbatim(1, 300);

export const photoSchema = z.object({
  /** Relative to the server's address. It needs the bearer header. */
  url: z.string(),
  /** A smaller copy for lists. */
  listUrl: z.string(),
  width: z.int(),
  height: z.int(),
  /** A ThumbHash, in base 64. */
  placeholder: z.string(),
});
export type Photo = z.output<typeof photoSchema>;

export const uploadApi = {
  upload: endpoint('POST /uploads', 'member', {
    summary: 'Upload a photo, as the multipart field `file`',
    rate: 'upload',
    photo: 'upload',
    output: photoSchema,
  }),
  download: endpoint('GET /uploads/:id', 'member', {
    summary: 'A photo, as JPEG',
    photo: 'download',
    input: z.object({ size: z.enum(['full', 'list']).default('full') }),
    output: z.custom<Uint8Array>(),
  }),
};
