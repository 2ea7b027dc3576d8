import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings';

/** No answer of the API is a page. These are fixed, since Helmet builds its headers anew for each request. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export const PHOTO_HEADERS = {
  ...API_HEADERS,
  'content-type': 'image/jpeg',
  // Cached for one session only, so the next person to sign in on the device sees none of them.
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'authorization',
};

export function webAppHeaders({ publicUrl }: Settings): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Photos are fetched with the bearer header or picked from disk, and then shown from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        fontSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
    originAgentCluster: false,
  };
}
