import { photoFiles } from '@/lib/device/photo-files';
import type { Draft } from '@/lib/forms/form-state';
import { photosIn, type DraftPhoto } from '@/lib/photos/form-photos';

const EDIT_KEY =
  /^(profile|contacts|(chat:add|post|listing|plate|spot|building|phase|space|vote):(?!new$).*)$/;

const renamed = (key: string): string =>
  key
    .replace(/^(parking-request:[^:]+):.*/, '$1')
    .replace('parking-request:undefined', 'parking-request:all')
    .replace('offer:undefined', 'offer:new');

async function moveToFile({ localUri, ...photo }: DraftPhoto & { localUri?: string }): Promise<DraftPhoto> {
  // One that the system has purged shows as missing in its own tile.
  if (localUri) await photoFiles.keep(photo.key, localUri).catch(() => {});
  return photo;
}

/** The first format also kept abandoned edits, and held each photo in the draft or in the cache folder. */
export async function upgradeDrafts(stored: unknown): Promise<Record<string, Draft>> {
  const drafts: Record<string, Draft> = {};
  for (const [key, { values }] of Object.entries(stored as Record<string, { values: object }>)) {
    if (EDIT_KEY.test(key)) continue;
    const photos = await Promise.all(photosIn(values).map(moveToFile));
    const added = {
      ...('photos' in values && { photos }),
      // An offer had one answer to who may borrow it, however long it was.
      ...('shared' in values && { severalNeighbours: values.shared }),
    };
    drafts[renamed(key)] = { values: { ...values, ...added }, attempt: null };
  }
  return drafts;
}
