import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { serverUrl } from '@/lib/api/server-address';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';

interface ServerImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A path on the server. */
  url: string;
  thumbhash?: string;
  /** Left out where the picture only decorates. */
  alt?: string;
  /** Shown while it cannot be loaded. */
  fallback?: ReactNode;
}

/** An upload, fetched with the session's token and kept on the device. */
export function ServerImage({ url, thumbhash, alt = '', fallback, ...image }: ServerImageProps): ReactNode {
  const token = useSession(({ session }) => session?.token);
  const offline = useConnection(isOffline);
  const [failed, setFailed] = useState(false);
  // Each new source is fetched anew, so it must stay the same from one render to the next.
  const source = useMemo(
    () => ({ uri: serverUrl() + url, headers: { Authorization: `Bearer ${token}` } }),
    [url, token],
  );
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : undefined), [thumbhash]);
  if (!token) return null;
  return (
    <>
      {failed && fallback}
      <Image
        // One that failed is tried again when the connection changes.
        key={String(failed && offline)}
        onError={() => setFailed(true)}
        onLoad={() => setFailed(false)}
        source={source}
        placeholder={placeholder}
        placeholderContentFit="cover"
        accessible={alt !== ''}
        accessibilityLabel={alt}
        cachePolicy="memory-disk"
        {...image}
      />
    </>
  );
}
