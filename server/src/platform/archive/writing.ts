import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create as pack } from 'tar';
import type { AnyTables, Engine, TableShape } from '../database/engine';
import { readMeta } from '../database/migrate';
import type { Db } from '../database/tables';
import { flushToDisk, photoFilesOf, type PhotoStore } from '../photo-store';
import { MANIFEST, manifestSchema, PHOTOS, tableFile, TABLES, type Manifest } from './format';

interface Source {
  engine: Engine;
  photos: PhotoStore;
}

export interface Written {
  manifest: Manifest;
  /** Files that the database names and the photo folder lacks. */
  lostFiles: string[];
}

/** Rows go in the order of their values. The order of writing could link an election's voters to their choices. */
async function writeTable(
  engine: Engine,
  tx: Db,
  { name, columns }: TableShape,
  file: string,
): Promise<number> {
  const everyRow = tx.withTables<AnyTables>().selectFrom<string>(name).selectAll();
  const inOrder = columns.reduce((query, column) => query.orderBy(column), everyRow);
  let count = 0;
  await pipeline(async function* () {
    for await (const row of engine.stream(tx, inOrder)) {
      count++;
      // JSON leaves these two separators raw, and newer Node ends a line at them.
      yield `${JSON.stringify(row).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
    }
  }, createWriteStream(file));
  return count;
}

/** A folder that fills with one moment's data. */
class Staging {
  private readonly copied = new Set<string>();
  private lost = new Set<string>();

  constructor(
    private readonly source: Source,
    private readonly folder: string,
    private readonly sequence: number | undefined,
  ) {}

  /**
   * Undefined where a photo is newly missing: it may have been deleted since this snapshot began, so another is
   * needed. One that the next snapshot still names was lost before.
   */
  async take(tx: Db): Promise<(Written & { entries: string[] }) | undefined> {
    const uploads = await tx
      .selectFrom('uploads')
      .select('id')
      .where('discarded', '=', 0)
      .orderBy('id')
      .execute();
    const wanted = uploads.flatMap(({ id }) => photoFilesOf(id));
    for (const file of wanted) await this.copyPhoto(file);

    const lostFiles = wanted.filter((file) => !this.copied.has(file));
    const isSettled = lostFiles.every((file) => this.lost.has(file));
    this.lost = new Set(lostFiles);
    if (!isSettled) return undefined;

    const photoFiles = wanted.filter((file) => this.copied.has(file)).map((file) => `${PHOTOS}/${file}`);
    const manifest = manifestSchema.parse({
      mode: await readMeta(tx, 'mode'),
      version: Number(await readMeta(tx, 'version')),
      createdAt: new Date().toISOString(),
      sequence: this.sequence,
      rowCounts: await this.writeTables(tx),
      photoFileCount: photoFiles.length,
    });
    await writeFile(path.join(this.folder, MANIFEST), JSON.stringify(manifest, null, 2));
    return {
      manifest,
      lostFiles,
      entries: [MANIFEST, ...Object.keys(manifest.rowCounts).map(tableFile), ...photoFiles],
    };
  }

  private async copyPhoto(file: string): Promise<void> {
    if (this.copied.has(file)) return;
    try {
      await copyFile(path.join(this.source.photos.folder, file), path.join(this.folder, PHOTOS, file));
      this.copied.add(file);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }

  private async writeTables(tx: Db): Promise<Manifest['rowCounts']> {
    const { engine } = this.source;
    const rowCounts: Manifest['rowCounts'] = {};
    for (const table of await engine.describeTables(tx))
      rowCounts[table.name] = await writeTable(
        engine,
        tx,
        table,
        path.join(this.folder, tableFile(table.name)),
      );
    return rowCounts;
  }
}

/** Reads from a snapshot, so no writer waits. The archive appears under its name only once it is whole. */
export async function writeArchive(source: Source, archive: string, sequence?: number): Promise<Written> {
  const folder = await mkdtemp(`${archive}.partial-`);
  try {
    for (const part of [TABLES, PHOTOS]) await mkdir(path.join(folder, part));
    const staging = new Staging(source, folder, sequence);
    const snapshot = source.engine.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only');
    let taken;
    while (!taken) taken = await snapshot.execute((tx) => staging.take(tx));

    const packed = path.join(folder, 'archive');
    await pack(
      { file: packed, cwd: folder, mode: 0o600, gzip: { level: 1 }, portable: true, strict: true },
      taken.entries,
    );
    await flushToDisk(packed, 'file');
    await rename(packed, archive);
    await flushToDisk(path.dirname(archive), 'folder');
    return taken;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
