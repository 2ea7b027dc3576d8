import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export type PhotoSize = 'full' | 'list';
const SIZES: PhotoSize[] = ['full', 'list'];

/** Photos as JPEG files in one folder, which several processes may share. */
export class PhotoStore {
  readonly folder: string;

  constructor(dataDir: string) {
    this.folder = path.join(dataDir, 'photos');
  }

  pathOf(id: string, size: PhotoSize): string {
    return path.join(this.folder, `${id}.${size}.jpg`);
  }

  /** Settles once the files would survive a power cut. */
  async save(id: string, copies: Record<PhotoSize, Buffer>): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await Promise.all(SIZES.map((size) => writeFile(this.pathOf(id, size), copies[size], { flush: true })));
    // Windows cannot open a folder, and needs no such step.
    if (process.platform === 'win32') return;
    const folder = await open(this.folder);
    await folder.sync().finally(() => folder.close());
  }

  read(id: string, size: PhotoSize): Promise<Buffer> {
    return readFile(this.pathOf(id, size));
  }

  async remove(id: string): Promise<void> {
    await Promise.all(SIZES.map((size) => rm(this.pathOf(id, size), { force: true })));
  }
}
