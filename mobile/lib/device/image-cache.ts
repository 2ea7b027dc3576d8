import { Image } from 'expo-image';

/** A browser keeps photos under the session's token, so there this has nothing to do. */
export async function forgetSeenPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
