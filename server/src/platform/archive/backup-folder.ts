import { rm } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '@estate/contract';
import { DateTime } from 'luxon';
import { namesIn } from '../disk';
import type { Settings } from '../settings';
import { readManifest } from './reading';

// Only names of this form are ever deleted, so the folder may hold other files too.
const NAME = /^estate-(\d{8}T\d{6}\.\d{3}Z)(-incomplete)?\.tar\.gz(\.partial-\w+)?$/;

/** No backup takes this long, so an unfinished one of this age was killed. */
export const ABANDONED_AFTER = 2 * HOUR;

/** An incomplete archive lacks a photo that the disk had lost. An unfinished one is a working folder. */
type BackupKind = 'whole' | 'incomplete' | 'unfinished';

interface Backup {
  file: string;
  kind: BackupKind;
  /** By the clock of that moment, which may have been wrong. */
  madeAt: number;
}

export function backupFile(folder: string, madeAt: number, kind: 'whole' | 'incomplete'): string {
  const time = DateTime.fromMillis(madeAt, { zone: 'utc' }).toISO({ format: 'basic' });
  return path.join(folder, `estate-${time}${kind === 'incomplete' ? '-incomplete' : ''}.tar.gz`);
}

export async function listBackups(folder: string): Promise<Backup[]> {
  // A folder that cannot be read also fails the next backup, which reports it.
  const names = await namesIn(folder).catch(() => []);
  return names.flatMap((name): Backup[] => {
    const [, time, incomplete, unfinished] = NAME.exec(name) ?? [];
    if (!time) return [];
    const kind = unfinished ? 'unfinished' : incomplete ? 'incomplete' : 'whole';
    return [{ file: path.join(folder, name), kind, madeAt: DateTime.fromISO(time).toMillis() }];
  });
}

/** Archives with no sequence number, from an older version or damaged, come last, by their dates. */
async function archivesNewestFirst(folder: string): Promise<(Backup & { sequence: number })[]> {
  const archives = [];
  for (const backup of await listBackups(folder)) {
    if (backup.kind === 'unfinished') continue;
    const manifest = await readManifest(backup.file).catch(() => undefined);
    archives.push({ ...backup, sequence: manifest?.sequence ?? 0 });
  }
  return archives.sort((one, other) => other.sequence - one.sequence || other.madeAt - one.madeAt);
}

export async function nextSequence(folder: string): Promise<number> {
  const [newest] = await archivesNewestFirst(folder);
  return (newest?.sequence ?? 0) + 1;
}

export async function removeAbandonedBackups(folder: string, now: number): Promise<void> {
  for (const { file, kind, madeAt } of await listBackups(folder))
    if (kind === 'unfinished' && Math.abs(now - madeAt) >= ABANDONED_AFTER)
      await rm(file, { recursive: true, force: true });
}

/**
 * Call it once a new archive of this kind is in place. It keeps those that were made last, whatever their dates.
 * An incomplete one never displaces a whole one.
 */
export async function pruneBackups(
  { backupDir, backupsKept }: Settings,
  made: 'whole' | 'incomplete',
): Promise<void> {
  if (backupsKept === 0) return;
  const archives = await archivesNewestFirst(backupDir);
  const whole = made === 'whole' ? archives.filter(({ kind }) => kind === 'whole') : [];
  const displaced = [
    ...whole.slice(backupsKept),
    ...archives.slice(backupsKept).filter(({ kind }) => kind === 'incomplete'),
  ];
  for (const { file } of displaced) await rm(file, { force: true });
}
