import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, pageOf, paging, paragraph, time } from '../fields';
import { limits } from '../limits';
import { personSchema, standInsSchema } from './people';

const reportableSchema = z.enum(['post', 'comment', 'listing']);
export type ReportableKind = z.output<typeof reportableSchema>;

const reportedItemSchema = z.object({
  id,
  kind: reportableSchema,
  author: personSchema,
  /** The text as it was when it was first reported. */
  preview: z.string(),
  standIns: standInsSchema,
  /** Today's text, where it has been edited since. */
  editedTo: z.string().nullable(),
  editedStandIns: standInsSchema,
  link: z.string(),
  reports: z.array(z.object({ reporter: personSchema, reason: z.string(), createdAt: time })),
});
export type ReportedItem = z.output<typeof reportedItemSchema>;

export const reportApi = {
  create: endpoint('POST /reports', 'member', {
    summary: 'Report something to the admins. Reporting it again adds the new reason',
    input: z.object({
      kind: reportableSchema,
      itemId: id,
      reason: paragraph(0, limits.reportReason).default(''),
    }),
  }),
  queue: endpoint('GET /admin/reports', 'admin', {
    summary: 'Reported items, each with its reports',
    input: z.object(paging),
    output: pageOf(reportedItemSchema),
  }),
  settle: endpoint('POST /admin/reports/:id', 'admin', {
    summary: 'Remove a reported item, or dismiss its reports',
    input: z.object({ verdict: z.enum(['remove', 'dismiss']) }),
    example: { verdict: 'dismiss' },
  }),
  waiting: endpoint('GET /admin/waiting', 'admin', {
    summary: 'How much waits for an admin',
    output: z.object({ joins: z.int(), reports: z.int() }),
  }),
};
