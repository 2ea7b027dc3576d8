import { z } from 'zod';
import { endpoint } from '../endpoint';
import { time } from '../fields';

/** `photos_lost` means that all else was saved. `no_access` is a file or a folder that the server may not use. */
const backupFaultSchema = z.enum(['no_room', 'no_access', 'photos_lost', 'other']);
export type BackupFault = z.output<typeof backupFaultSchema>;

const serverStatusSchema = z.object({
  /** The nightly ones. A backup that is made by hand changes nothing here. */
  backups: z.object({
    /** `waiting` is before the first one, and `overdue` is after a missed night. */
    state: z.enum(['off', 'waiting', 'fine', 'overdue', 'failing']),
    /** When the last whole one was made. */
    lastAt: time.nullable(),
    /** Why the latest one failed, while the state is `failing`. */
    reason: backupFaultSchema.nullable(),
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
