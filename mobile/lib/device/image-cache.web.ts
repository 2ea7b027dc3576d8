// The page keeps the photos itself. The browser's own cache cannot be erased on signing out, and a service
// worker would miss those of the first visit, which load before it starts.
import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';

const CACHE = 'photos';
const MOST_KEPT = 500;

/** A page on plain HTTP has no such storage, and a private window may refuse it. */
const storage = globalThis.caches as CacheStorage | undefined;

async function keep(cache: Cache, uri: string, photo: Blob): Promise<void> {
  await cache.put(uri, new Response(photo));
  // Keys come in the order in which they were stored.
  for (const oldest of (await cache.keys()).slice(0, -MOST_KEPT)) await cache.delete(oldest);
}

async function loadPhoto(uri: string, token: string, signal: AbortSignal): Promise<Blob> {
  // Opened before the request, so a photo that arrives after signing out goes into the erased cache.
  const cache = await storage?.open(CACHE).catch(() => undefined);
  const kept = await cache?.match(uri);
  if (kept) return kept.blob();
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(uri, {
    headers,
    signal,
    priority: 'low',
    cache: cache ? 'no-store' : 'default',
  });
  if (!response.ok) throw new Error(`The photo's request was answered with ${response.status}`);
  const photo = await response.blob();
  // A full disk is no reason to hide the photo.
  if (cache) keep(cache, uri, photo).catch(() => {});
  return photo;
}

export function useCachedPhoto(uri: string, token: string, onFailure: () => void): ImageSource | undefined {
  const [loaded, setLoaded] = useState<{ from: string; source: ImageSource }>();
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    // Photos that were scrolled past would hold up those on screen, and the next page.
    const leaving = new AbortController();
    const { signal } = leaving;
    let address = '';
    loadPhoto(uri, token, signal).then(
      (photo) => {
        if (signal.aborted) return;
        address = URL.createObjectURL(photo);
        setLoaded({ from: uri, source: { uri: address } });
      },
      () => signal.aborted || fail(),
    );
    return () => {
      leaving.abort();
      URL.revokeObjectURL(address);
    };
  }, [uri, token]);
  return loaded?.from === uri ? loaded.source : undefined;
}

export async function forgetSeenPhotos(): Promise<void> {
  await storage?.delete(CACHE).catch(() => {});
}
