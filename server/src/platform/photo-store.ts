import { mkdir, mkdtemp, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { namesIn } from './disk';

export type PhotoSize = 'full' | 'list';
const SIZES: PhotoSize[] = ['full', 'list'];

const RESTORING = 'restoring-';

const fileOf = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

export const photoFilesOf = (id: string): string[] => SIZES.map((size) => fileOf(id, size));

/** Settles once the file, or the folder's list of names, would survive a power cut. */
export async function flushToDisk(target: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows cannot open a folder, and needs no such step.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(target, kind === 'file' ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

/** Photos as JPEG files in one folder, which several processes may share. */
export class PhotoStore {
  readonly folder: string;

  constructor(dataDir: string) {
    this.folder = path.join(dataDir, 'photos');
  }

  pathOf(id: string, size: PhotoSize): string {
    return path.join(this.folder, fileOf(id, size));
  }

  /** Settles once the files would survive a power cut. */
  async save(id: string, copies: Record<PhotoSize, Buffer>): Promise<void> {
    await this.makeFolder();
    // One after the other, so that no write is still under way when a failure is cleaned up.
    for (const size of SIZES) await writeFile(this.pathOf(id, size), copies[size], { flush: true });
    await flushToDisk(this.folder, 'folder');
  }

  /** Moves in every file of a folder on the same disk. */
  async adopt(source: string): Promise<void> {
    for (const file of await readdir(source)) {
      await flushToDisk(path.join(source, file), 'file');
      await rename(path.join(source, file), path.join(this.folder, file));
    }
    await flushToDisk(this.folder, 'folder');
  }

  /** An empty folder beside the photos, so that an archive's photos can be moved in and need not be copied. */
  async makeRestoreFolder(): Promise<string> {
    await this.makeFolder();
    await this.removeUnfinishedRestores();
    return mkdtemp(path.join(this.folder, RESTORING));
  }

  /** A restore that was killed leaves its folder, which holds a copy of every table. */
  async removeUnfinishedRestores(): Promise<void> {
    for (const name of await namesIn(this.folder))
      if (name.startsWith(RESTORING))
        await rm(path.join(this.folder, name), { recursive: true, force: true });
  }

  private async makeFolder(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
  }

  read(id: string, size: PhotoSize): Promise<Buffer> {
    return readFile(this.pathOf(id, size));
  }

  async remove(id: string): Promise<void> {
    await Promise.all(SIZES.map((size) => rm(this.pathOf(id, size), { force: true })));
  }
}
