// A picked photo is kept as it is until it has been shrunk, so that a reload meanwhile does not lose it.
import { otherTabs } from '@/lib/device/other-tabs';
import { photoFiles } from '@/lib/device/photo-files';
import { shrinkPhoto } from '@/lib/device/photo-library';
import { withTimeLimit } from '@/lib/utils/time-limit';
import { findPhoto, followFile } from './draft-photos';

const SHRINK_TIMEOUT = 60_000;

let lastShrink: Promise<unknown> = Promise.resolve();

/** Photos take turns, since each needs tens of megabytes. */
async function shrinkOriginal(key: string, name: string, finding: Promise<string>): Promise<string> {
  const shrinking = Promise.all([finding, lastShrink]).then(([uri]) =>
    withTimeLimit(shrinkPhoto(uri), SHRINK_TIMEOUT, new Error('The photo was not shrunk in time')),
  );
  lastShrink = shrinking.catch(() => {});
  try {
    return await photoFiles.keep(key, await shrinking);
  } finally {
    photoFiles.dropPicked(await finding);
    await photoFiles.drop(name);
  }
}

/** Shrinks a picked photo into a file that lasts. */
export function addPhoto(key: string, pickedUri: string): Promise<string> {
  // The ending stays, since it tells whether the picture may be transparent.
  const name = `${key}-original${/\.\w+$/.exec(pickedUri)?.[0] ?? ''}`;
  // With no room for the original, there may still be room for the shrunk one.
  const keep = (): Promise<string> => photoFiles.keep(name, pickedUri).catch(() => pickedUri);
  return followFile(
    key,
    otherTabs.takeTurn(key, () => shrinkOriginal(key, name, keep())),
  );
}

/** Finds a draft's photo, and shrinks it if that was cut short. */
export function restorePhoto(key: string): Promise<string> {
  return findPhoto(key, async () => {
    const name = (await photoFiles.list()).find((each) => each.startsWith(`${key}-original`));
    if (!name) throw new Error('The photo has gone');
    return shrinkOriginal(key, name, photoFiles.find(name));
  });
}
