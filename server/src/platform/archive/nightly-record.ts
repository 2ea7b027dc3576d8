// Only the server writes this record, so a backup that is made by hand cannot hide a nightly one that fails.
import { HOUR, type BackupFault, type ServerStatus } from '@estate/contract';
import { readMeta, writeMeta } from '../database/migrate';
import type { Db } from '../database/tables';
import type { Settings } from '../settings';
import { ABANDONED_AFTER, listBackups } from './backup-folder';

const NAME = 'nightlyBackup';
const OVERDUE_AFTER = 36 * HOUR;

export interface BackupFailure {
  fault: BackupFault;
  /** For whoever runs the server. It may name paths, so no admin is shown it. */
  detail: string;
}

export interface NightlyRecord {
  /** When the last whole one was made. */
  madeAt?: number;
  /** Why the latest try failed, if it did. */
  failure?: BackupFailure & { at: number };
  /** Set while a process is making one. */
  startedAt?: number;
}

export async function readNightlyRecord(db: Db): Promise<NightlyRecord> {
  return JSON.parse((await readMeta(db, NAME)) ?? '{}');
}

export function writeNightlyRecord(db: Db, record: NightlyRecord): Promise<void> {
  return writeMeta(db, NAME, JSON.stringify(record));
}

/** Of several processes that have read the same record, only one is told to go ahead. */
export async function claimNightlyBackup(db: Db, record: NightlyRecord, now: number): Promise<boolean> {
  const value = JSON.stringify({ ...record, startedAt: now });
  const claimed = await db
    .insertInto('meta')
    .values({ name: NAME, value })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ value }).where('meta.value', '=', JSON.stringify(record)),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export function isUnderWay({ startedAt }: NightlyRecord, now: number): boolean {
  return startedAt !== undefined && Math.abs(now - startedAt) < ABANDONED_AFTER;
}

/** Null where there is none, where its archive and every later one is gone, or where it is dated in the future. */
export async function lastNightlyAt(
  { madeAt = Infinity }: NightlyRecord,
  backupDir: string,
  now: number,
): Promise<number | null> {
  const backups = await listBackups(backupDir);
  return madeAt <= now && backups.some((each) => each.kind === 'whole' && each.madeAt >= madeAt)
    ? madeAt
    : null;
}

export interface BackupHealth {
  state: ServerStatus['backups']['state'];
  lastAt: number | null;
  failure?: BackupFailure;
}

export async function backupHealth(db: Db, settings: Settings, now: number): Promise<BackupHealth> {
  const record = await readNightlyRecord(db);
  const lastAt = await lastNightlyAt(record, settings.backupDir, now);
  if (settings.backupsKept === 0) return { state: 'off', lastAt };
  if (record.failure) return { state: 'failing', lastAt, failure: record.failure };
  if (lastAt !== null) return { state: now - lastAt > OVERDUE_AFTER ? 'overdue' : 'fine', lastAt };

  const oldEstate = db
    .selectFrom('estates')
    .select('id')
    .where('createdAt', '<', now - OVERDUE_AFTER);
  const isLate = !isUnderWay(record, now) && (await oldEstate.limit(1).executeTakeFirst());
  return { state: isLate ? 'overdue' : 'waiting', lastAt };
}
