import { existsSync } from 'node:fs';
import { readdir, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

/** The folder itself or, if it has not been made yet, the closest one above it. */
export const nearestExisting = (folder: string): string =>
  existsSync(folder) ? folder : nearestExisting(path.dirname(folder));

/** On the disk that holds this folder, or would hold it once it is made. */
export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(nearestExisting(folder));
  return bavail * bsize;
}

export async function isDiskNearlyFull({ dataDir, diskReserveBytes }: Settings): Promise<boolean> {
  return (await freeBytes(dataDir)) < diskReserveBytes;
}

/** A folder that is not there yet has none. */
export async function namesIn(folder: string): Promise<string[]> {
  return existsSync(folder) ? readdir(folder) : [];
}

/** The size of the files directly in a folder. One that is deleted meanwhile counts as nothing. */
export async function bytesIn(folder: string): Promise<number> {
  let bytes = 0;
  for (const name of await namesIn(folder))
    bytes += (await stat(path.join(folder, name)).catch(() => undefined))?.size ?? 0;
  return bytes;
}

export const formatMegabytes = (bytes: number): string =>
  `${Math.ceil(bytes / 2 ** 20).toLocaleString('en')} MB`;
