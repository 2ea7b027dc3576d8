import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { backupFile, pruneBackups, removeAbandonedBackups } from '../platform/archive/backup-folder';
import { contentsOf } from '../platform/archive/format';
import { inspectArchive } from '../platform/archive/reading';
import { writeArchive, type Written } from '../platform/archive/writing';
import type { Engine } from '../platform/database/engine';
import { bytesIn, formatMegabytes, freeBytes } from '../platform/disk';
import { OperatorError } from '../platform/errors';
import { PhotoStore } from '../platform/photo-store';
import type { Settings } from '../platform/settings';
import { withStoredData, type DataOptions } from './stored-data';

type Saved = Written & { archive: string };

export async function requireRoomForBackup(engine: Engine, settings: Settings): Promise<void> {
  const data = (await engine.sizeInBytes()) + (await bytesIn(new PhotoStore(settings.dataDir).folder));
  // The data is first copied and then packed, so for a while it is there twice.
  const needed = 2 * data + settings.diskReserveBytes;
  const free = await freeBytes(settings.backupDir);
  if (free < needed) {
    throw new OperatorError(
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
  const written = await writeArchive({ engine, photos: new PhotoStore(dataDir) }, unchecked);
  await inspectArchive(unchecked).catch(async (error: unknown) => {
    await rm(unchecked);
    throw error;
  });
  const kind = written.lostFiles.length > 0 ? 'incomplete' : 'whole';
  const archive = backupFile(backupDir, startedAt, kind);
  await rename(unchecked, archive);
  await pruneBackups(settings, Date.now(), kind);
  return { ...written, archive };
}

async function saveAs(archive: string, engine: Engine, { dataDir }: Settings): Promise<Saved> {
  if (existsSync(archive)) throw new OperatorError(`${archive} exists already; name a new file.`);
  if (!existsSync(path.dirname(archive)))
    throw new OperatorError(`There is no folder ${path.dirname(archive)}.`);
  const written = await writeArchive({ engine, photos: new PhotoStore(dataDir) }, path.resolve(archive));
  return { ...written, archive };
}

export async function backUp(named: string | undefined, options: DataOptions): Promise<void> {
  const { archive, manifest, lostFiles } = await withStoredData(options, (engine, settings) =>
    named === undefined ? saveToBackupFolder(engine, settings) : saveAs(named, engine, settings),
  );
  console.log(`Wrote ${contentsOf(manifest)} to ${archive}`);
  if (lostFiles.length > 0) {
    throw new OperatorError(
      `The archive lacks photo files that are not in DATA_DIR: ${lostFiles.length}, such as ${lostFiles[0]}.`,
    );
  }
}
