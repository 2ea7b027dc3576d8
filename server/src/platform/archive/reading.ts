import { createReadStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract, Parser } from 'tar';
import type { AnyTables, Engine, TableShape } from '../database/engine';
import { applyMigrations, createMeta, type Migration } from '../database/migrate';
import type { Db } from '../database/tables';
import { OperatorError } from '../errors';
import type { PhotoStore } from '../photo-store';
import { isArchiveFile, MANIFEST, manifestSchema, PHOTOS, tableFile, type Manifest } from './format';

const ROWS_PER_INSERT = 500;

const damaged = (): Error =>
  new OperatorError('This file is damaged, or is not an archive that "estate backup" wrote.');

/** Reads the archive to its end, so that damage is found before anything is written. */
export async function inspectArchive(archive: string): Promise<Manifest> {
  const chunks: Buffer[] = [];
  const files = new Set<string>();
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      if (entry.path === MANIFEST) entry.on('data', (chunk) => chunks.push(chunk));
      else if (entry.type === 'File' && isArchiveFile(entry.path)) files.add(entry.path);
      entry.resume();
    },
  });

  let manifest: Manifest;
  try {
    await pipeline(createReadStream(archive), createGunzip(), parser);
    manifest = manifestSchema.parse(JSON.parse(String(Buffer.concat(chunks))));
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Cannot read ${archive} (${code}).`) : damaged();
  }
  const tables = Object.keys(manifest.rowCounts).map(tableFile);
  if (!tables.every((file) => files.has(file)) || files.size !== tables.length + manifest.photoFileCount)
    throw damaged();
  return manifest;
}

/** Reads no further than the manifest, which is the first file. */
export async function readManifest(archive: string): Promise<Manifest> {
  const chunks: Buffer[] = [];
  const enough = new AbortController();
  const parser = new Parser({
    strict: true,
    filter: (name) => name === MANIFEST,
    onReadEntry: (entry) => entry.on('data', (chunk) => chunks.push(chunk)).on('end', () => enough.abort()),
  });
  await pipeline(createReadStream(archive), createGunzip(), parser, { signal: enough.signal }).catch(
    (error: unknown) => enough.signal.aborted || Promise.reject(error),
  );
  return manifestSchema.parse(JSON.parse(String(Buffer.concat(chunks))));
}

function parentsFirst(tables: TableShape[]): string[] {
  const parentsOf = new Map(tables.map(({ name, parents }) => [name, parents]));
  const seen = new Set<string>();
  function visit(name: string): string[] {
    if (seen.has(name)) return [];
    seen.add(name);
    return [...(parentsOf.get(name) ?? []).flatMap(visit), name];
  }
  return [...parentsOf.keys()].flatMap(visit);
}

async function loadTable(tx: Db, name: string, file: string): Promise<number> {
  const table = tx.withTables<AnyTables>().insertInto<string>(name);
  const rows: AnyTables[string][] = [];
  let count = 0;
  for await (const line of createInterface(createReadStream(file))) {
    count++;
    if (rows.push(JSON.parse(line)) === ROWS_PER_INSERT) await table.values(rows.splice(0)).execute();
  }
  if (rows.length > 0) await table.values(rows).execute();
  return count;
}

async function withUnpacked(
  archive: string,
  photos: PhotoStore,
  work: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = await photos.makeRestoreFolder();
  try {
    await mkdir(path.join(folder, PHOTOS));
    await extract({
      file: archive,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (name, entry) => 'type' in entry && entry.type === 'File' && isArchiveFile(name),
    });
    await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/**
 * Builds the schema as it was at the archive's version, and fills it, in one transaction. The next start
 * brings it up to date.
 */
export function loadArchive(
  archive: string,
  { version, rowCounts }: Manifest,
  target: { engine: Engine; photos: PhotoStore; migrations: readonly Migration[] },
): Promise<void> {
  const { engine, photos, migrations } = target;
  return engine.db.transaction().execute(async (tx) => {
    await engine.prepareMigration(tx);
    if ((await engine.describeTables(tx)).length > 0)
      throw new OperatorError(
        'This database is not empty, so nothing was restored; choose a new DATA_DIR or DATABASE_URL.',
      );

    await createMeta(tx);
    await applyMigrations(tx, migrations.slice(0, version));
    const tables = parentsFirst(await engine.describeTables(tx));
    if ([...tables].sort().join() !== Object.keys(rowCounts).sort().join()) throw damaged();

    await withUnpacked(archive, photos, async (folder) => {
      for (const name of tables)
        if ((await loadTable(tx, name, path.join(folder, tableFile(name)))) !== rowCounts[name])
          throw damaged();
      await photos.adopt(path.join(folder, PHOTOS));
    });
  });
}
