import { z } from 'zod';
import { endpoint } from '../endpoint';
import { paragraph, time } from '../fields';
import { limits } from '../limits';

const standingSchema = z.object({ pause: z.object({ until: time, reason: z.string() }).nullable() });
export type PostingStanding = z.output<typeof standingSchema>;

/** `:id` is the member's user id. */
export const pauseApi = {
  get: endpoint('GET /pauses/:id', 'member', {
    summary: "Whether a member's posting is paused, for that member or an admin",
    output: standingSchema,
  }),
  set: endpoint('PUT /pauses/:id', 'admin', {
    summary: `Pause a member's posts and comments for ${limits.pauseDays} days, and tell them why. Doing it again only changes the reason`,
    input: z.object({ reason: paragraph(1, limits.pauseReason) }),
    example: { reason: 'Please keep the thread about the bins civil.' },
    output: standingSchema,
  }),
  lift: endpoint('DELETE /pauses/:id', 'admin', { summary: 'End a pause early' }),
};
