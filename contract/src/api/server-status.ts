import { z } from 'zod';
import { endpoint } from '../endpoint';
import { time } from '../fields';

/** `photos_lost` means that all else was saved. `no_access` is a file or a folder that the server may not use. */
const backupFaultSchema = z.enum(['no_room', 'no_access', 'photos_lost', 'other']);
export type BackupFault = z.output<typeof backupFaultSchema>;

/** It is the server's, and so shared by all its estates. */
const mailAllowanceSchema = z.object({
  perDay: z.int(),
  /** In the last 24 hours. */
  used: z.int(),
  /** Held back by the allowance or the pace, or waiting for another try. */
  waiting: z.int(),
  /** In the last 7 days, after waiting three. */
  givenUp: z.int(),
  /** In the last 7 days, for a wrong address or text. */
  refused: z.int(),
  /** News has waited a day for room, or was given up for want of it, or only codes can go now. */
  isTooSmall: z.boolean(),
});
export type MailAllowance = z.output<typeof mailAllowanceSchema>;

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
  /**
   * `failing` means that the mail server failed the latest try, for a reason that would stop any mail. `demo` means
   * that mails are shown on a page, and none is sent.
   */
  mail: z.enum(['off', 'demo', 'untried', 'fine', 'failing']),
  /** Null where no mail is sent. */
  mailAllowance: mailAllowanceSchema.nullable(),
});
export type ServerStatus = z.output<typeof serverStatusSchema>;

export const serverStatusApi = {
  get: endpoint('GET /admin/server', 'admin', {
    summary: "How the server's backups, disk and mail stand",
    output: serverStatusSchema,
  }),
};
