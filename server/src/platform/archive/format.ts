import { z } from 'zod';

// An archive is a gzipped tar of a manifest, one file for each table, and the photos.
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';
export const PHOTOS = 'photos';

/** Each line of it is one row, as a JSON object. */
export const tableFile = (name: string): string => `${TABLES}/${name}.jsonl`;

export const isArchiveFile = (name: string): boolean =>
  /^(tables\/\w+\.jsonl|photos\/[\w-]+\.\w+\.jpg)$/.test(name);

export const manifestSchema = z.object({
  mode: z.enum(['demo', 'real']),
  /** How many migrations the database had had. */
  version: z.int().min(1),
  createdAt: z.string(),
  /** Its place in the order in which the archives in BACKUP_DIR were made. Unlike a date, it needs no clock. */
  sequence: z.int().optional(),
  /** By table. */
  rowCounts: z.record(z.string(), z.int()),
  photoFileCount: z.int(),
});
export type Manifest = z.output<typeof manifestSchema>;

export function contentsOf({ rowCounts, photoFileCount }: Manifest): string {
  const rows = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  return `${rows} rows and ${photoFileCount} photo files`;
}
