import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

/** The source of an upload. On a phone expo-image fetches and keeps it, and reports a failure itself. */
export function useCachedPhoto(uri: string, token: string, _onFailure: () => void): ImageSource | undefined {
  // Each new source is fetched anew, so it must stay the same from one render to the next.
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}

export async function forgetSeenPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
