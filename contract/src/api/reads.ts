import { z } from 'zod';
import { endpoint } from '../endpoint';
import { limits } from '../limits';

const readSchema = z.object({
  /** A GET endpoint's path as it is declared, such as `/posts/:id`. */
  path: z.string().max(200),
  /** The path's parameters and the query. */
  input: z.record(z.string().max(200), z.string().max(1000)).default({}),
  /** `fingerprintOf` the reply that the caller holds. */
  fingerprint: z.string().max(20),
  continues: z
    .boolean()
    .optional()
    .describe('It is the page after the read before it, and takes the cursor which that read gives now'),
});
export type Read = z.output<typeof readSchema>;

export const readApi = {
  check: endpoint('POST /reads/check', 'user', {
    summary: 'Which of these earlier replies would be different now, or refused',
    rate: 'readCheck',
    input: z.object({
      reads: z.array(readSchema).max(limits.checkedReads),
      withReplies: z.boolean().optional(),
    }),
    output: z.object({
      changed: z.array(z.boolean()),
      replies: z
        .array(z.unknown())
        .optional()
        .describe('With `withReplies`: the new reply of each read, or null where it is unchanged or refused'),
      postponed: z
        .array(z.int())
        .optional()
        .describe(
          'The places of reads that there was no room for, in the rate of searches or in this reply. They count as changed, with no reply',
        ),
    }),
  }),
};
