import { create } from 'zustand';

interface WebAppState {
  /** The browser's own prompt, or `by-hand` on an iPhone. Null where the app is installed, or cannot be. */
  installer: (() => Promise<unknown>) | 'by-hand' | null;
  /** The server or the service worker has a newer version, and a reload would start it. */
  isOutdated: boolean;
}

/** In the phone app this never changes. */
export const useWebApp = create<WebAppState>(() => ({ installer: null, isOutdated: false }));
