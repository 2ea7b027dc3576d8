import { existsSync } from 'node:fs';
import path from 'node:path';
import { contentsOf } from '../platform/archive/format';
import { writeArchive } from '../platform/archive/writing';
import { OperatorError } from '../platform/errors';
import { PhotoStore } from '../platform/photo-store';
import { withStoredData, type DataOptions } from './stored-data';

export async function backUp(archive: string, options: DataOptions): Promise<void> {
  if (existsSync(archive)) throw new OperatorError(`${archive} exists already; name a new file.`);
  if (!existsSync(path.dirname(archive)))
    throw new OperatorError(`There is no folder ${path.dirname(archive)}.`);

  const { manifest, lostFiles } = await withStoredData(options, (engine, { dataDir }) =>
    writeArchive({ engine, photos: new PhotoStore(dataDir) }, path.resolve(archive)),
  );
  console.log(`Wrote ${contentsOf(manifest)} to ${archive}`);
  if (lostFiles.length > 0) {
    throw new OperatorError(
      `The archive lacks photo files that are not in DATA_DIR: ${lostFiles.length}, such as ${lostFiles[0]}.`,
    );
  }
}
