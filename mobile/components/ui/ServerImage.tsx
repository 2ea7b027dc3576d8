import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { serverUrl } from '@/lib/api/server-address';
import { useCachedPhoto } from '@/lib/device/image-cache';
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

type CachedImageProps = Omit<ImageProps, 'source'> & { uri: string; token: string; onError(): void };

function CachedImage({ uri, token, ...image }: CachedImageProps): ReactNode {
  return <Image source={useCachedPhoto(uri, token, image.onError)} {...image} />;
}

/** An upload, fetched with the session's token and kept on the device. */
export function ServerImage({ url, thumbhash, alt = '', fallback, ...image }: ServerImageProps): ReactNode {
  const token = useSession(({ session }) => session?.token);
  const offline = useConnection(isOffline);
  const [failed, setFailed] = useState(false);
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : undefined), [thumbhash]);
  if (!token) return null;
  return (
    <>
      {failed && fallback}
      <CachedImage
        // One that failed is tried again when the connection changes.
        key={String(failed && offline)}
        onError={() => setFailed(true)}
        onLoad={() => setFailed(false)}
        uri={serverUrl() + url}
        token={token}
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
