import { rm } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '@estate/contract';
import { DateTime } from 'luxon';
import type { Db } from '../database/tables';
import { readMeta } from '../database/migrate';
import { namesIn } from '../disk';
import type { Settings } from '../settings';

// Only names of this form are ever deleted, so the folder may hold other files too.
const NAME = /^estate-(\d{8}T\d{6}\.\d{3}Z)(-incomplete)?\.tar\.gz(\.partial-\w+)?$/;

/** No backup takes this long, so an unfinished one of this age was killed. */
const ABANDONED_AFTER = 2 * HOUR;
const OVERDUE_AFTER = 36 * HOUR;

/** An incomplete archive lacks a photo that the disk had lost. An unfinished one is a working folder. */
type BackupKind = 'whole' | 'incomplete' | 'unfinished';

interface Backup {
  file: string;
  kind: BackupKind;
  madeAt: number;
}

export function backupFile(folder: string, madeAt: number, kind: 'whole' | 'incomplete'): string {
  const time = DateTime.fromMillis(madeAt, { zone: 'utc' }).toISO({ format: 'basic' });
  return path.join(folder, `estate-${time}${kind === 'incomplete' ? '-incomplete' : ''}.tar.gz`);
}

/** Newest first. One that a wrong clock dated in the future counts as the oldest. */
async function listBackups(folder: string, now: number): Promise<Backup[]> {
  // A folder that cannot be read also fails the next backup, which reports it.
  const names = await namesIn(folder).catch(() => []);
  const backups = names.flatMap((name): Backup[] => {
    const [, time, incomplete, unfinished] = NAME.exec(name) ?? [];
    if (!time) return [];
    const madeAt = DateTime.fromISO(time).toMillis();
    const kind = unfinished ? 'unfinished' : incomplete ? 'incomplete' : 'whole';
    return [{ file: path.join(folder, name), kind, madeAt: madeAt <= now ? madeAt : 0 }];
  });
  return backups.sort((one, other) => other.madeAt - one.madeAt);
}

/** Whether one has been made since then, or is being made now. */
export async function hasBackupSince(folder: string, since: number, now: number): Promise<boolean> {
  return (await listBackups(folder, now)).some(({ kind, madeAt }) =>
    kind === 'unfinished' ? madeAt > now - ABANDONED_AFTER : madeAt >= since,
  );
}

export async function removeAbandonedBackups(folder: string, now: number): Promise<void> {
  for (const { file, kind, madeAt } of await listBackups(folder, now))
    if (kind === 'unfinished' && madeAt <= now - ABANDONED_AFTER)
      await rm(file, { recursive: true, force: true });
}

/** Call it once a new archive of this kind is in place. An incomplete one never displaces a whole one. */
export async function pruneBackups(
  { backupDir, backupsKept }: Settings,
  now: number,
  made: 'whole' | 'incomplete',
): Promise<void> {
  if (backupsKept === 0) return;
  const displaced = (await listBackups(backupDir, now)).filter(
    ({ kind }) => kind === 'incomplete' || kind === made,
  );
  for (const { file } of displaced.slice(backupsKept)) await rm(file, { force: true });
}

export interface BackupHealth {
  state: 'off' | 'waiting' | 'fine' | 'overdue' | 'failing';
  /** When the newest whole archive was made. */
  lastAt: number | null;
}

export async function backupHealth(db: Db, settings: Settings, now: number): Promise<BackupHealth> {
  const backups = await listBackups(settings.backupDir, now);
  const lastAt = backups.find(({ kind }) => kind === 'whole')?.madeAt || null;
  if (settings.backupsKept === 0) return { state: 'off', lastAt };
  const failedAt = Number((await readMeta(db, 'backupFailedAt')) ?? 0);
  if (failedAt > (lastAt ?? 0) && failedAt <= now) return { state: 'failing', lastAt };
  if (lastAt === null) return { state: 'waiting', lastAt };
  return { state: now - lastAt > OVERDUE_AFTER ? 'overdue' : 'fine', lastAt };
}
