import { z } from 'zod';
import { endpoint } from '../endpoint';
import { time } from '../fields';

const serverStatusSchema = z.object({
  backups: z.object({
    /** `waiting` is before the first one, and `overdue` is after a missed night. */
    state: z.enum(['off', 'waiting', 'fine', 'overdue', 'failing']),
    /** When the newest whole backup was made. */
    lastAt: time.nullable(),
  }),
  /** While it is nearly full, photos are refused. */
  disk: z.enum(['fine', 'nearly_full']),
  /** `failing` means that the latest try failed. */
  mail: z.enum(['off', 'untried', 'fine', 'failing']),
});
export type ServerStatus = z.output<typeof serverStatusSchema>;

export const serverStatusApi = {
  get: endpoint('GET /admin/server', 'admin', {
    summary: "How the server's backups, disk and mail stand",
    output: serverStatusSchema,
  }),
};
