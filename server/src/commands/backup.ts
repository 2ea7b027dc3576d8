import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { BackupFault } from '@estate/contract';
import {
  backupFile,
  nextSequence,
  pruneBackups,
  removeAbandonedBackups,
} from '../platform/archive/backup-folder';
import { contentsOf } from '../platform/archive/format';
import type { BackupFailure } from '../platform/archive/nightly-record';
import { inspectArchive } from '../platform/archive/reading';
import { removeOldUpgradeCopies } from '../platform/archive/upgrade-copies';
import { writeArchive, type Written } from '../platform/archive/writing';
import type { Engine } from '../platform/database/engine';
import { bytesIn, formatMegabytes, freeBytes } from '../platform/disk';
import { OperatorError } from '../platform/errors';
import { PhotoStore } from '../platform/photo-store';
import type { Settings } from '../platform/settings';
import { storageFaultOf } from '../platform/storage-faults';
import { withStoredData, type DataOptions } from './stored-data';

type Saved = Written & { archive: string };

class BackupError extends OperatorError {
  constructor(
    readonly fault: BackupFault,
    message: string,
  ) {
    super(message);
  }
}

export async function requireRoomForBackup(engine: Engine, settings: Settings): Promise<void> {
  const data = (await engine.sizeInBytes()) + (await bytesIn(new PhotoStore(settings.dataDir).folder));
  // The data is first copied and then packed, so for a while it is there twice.
  const needed = 2 * data + settings.diskReserveBytes;
  const free = await freeBytes(settings.backupDir);
  if (free < needed) {
    throw new BackupError(
      'no_room',
      `A backup needs ${formatMegabytes(needed)} free in ${settings.backupDir}, which has ${formatMegabytes(free)}; make room, or set BACKUP_DIR to a larger disk.`,
    );
  }
}

async function saveToBackupFolder(engine: Engine, settings: Settings): Promise<Saved> {
  const { backupDir, dataDir } = settings;
  const startedAt = Date.now();
  await mkdir(backupDir, { recursive: true });
  await removeAbandonedBackups(backupDir, startedAt);
  await requireRoomForBackup(engine, settings);

  // It is named whole only once it has been read back.
  const unchecked = backupFile(backupDir, startedAt, 'incomplete');
  const source = { engine, photos: new PhotoStore(dataDir) };
  const written = await writeArchive(source, unchecked, await nextSequence(backupDir));
  await inspectArchive(unchecked).catch(async (error: unknown) => {
    await rm(unchecked);
    throw error;
  });
  const kind = written.lostFiles.length > 0 ? 'incomplete' : 'whole';
  const archive = backupFile(backupDir, startedAt, kind);
  await rename(unchecked, archive);
  await pruneBackups(settings, kind);
  await removeOldUpgradeCopies(settings, Date.now());
  return { ...written, archive };
}

async function saveAs(archive: string, engine: Engine, { dataDir }: Settings): Promise<Saved> {
  if (existsSync(archive)) throw new OperatorError(`${archive} exists already; name a new file.`);
  if (!existsSync(path.dirname(archive)))
    throw new OperatorError(`There is no folder ${path.dirname(archive)}.`);
  const written = await writeArchive({ engine, photos: new PhotoStore(dataDir) }, path.resolve(archive));
  return { ...written, archive };
}

function requireEveryPhoto({ lostFiles }: Written): void {
  if (lostFiles.length > 0) {
    throw new BackupError(
      'photos_lost',
      `The archive lacks photo files that are not in DATA_DIR: ${lostFiles.length}, such as ${lostFiles[0]}.`,
    );
  }
}

export async function backUp(named: string | undefined, options: DataOptions): Promise<void> {
  const saved = await withStoredData(options, (engine, settings) =>
    named === undefined ? saveToBackupFolder(engine, settings) : saveAs(named, engine, settings),
  );
  console.log(`Wrote ${contentsOf(saved.manifest)} to ${saved.archive}`);
  requireEveryPhoto(saved);
}

function faultOf(error: NodeJS.ErrnoException): BackupFault {
  if (error instanceof BackupError) return error.fault;
  if (storageFaultOf(error) === 'storage_full') return 'no_room';
  return /^(EACCES|EPERM|EROFS|ENOTDIR|EEXIST)$/.test(error.code ?? '') ? 'no_access' : 'other';
}

/** The server runs this in a process of its own. It prints a `BackupFailure` as JSON, or null if all went well. */
export async function backUpForServer(options: DataOptions): Promise<void> {
  let failure: BackupFailure | null = null;
  try {
    requireEveryPhoto(await withStoredData(options, saveToBackupFolder));
  } catch (error) {
    const cause = error as NodeJS.ErrnoException;
    failure = { fault: faultOf(cause), detail: cause.message || String(cause.code) };
  }
  console.log(JSON.stringify(failure));
}
