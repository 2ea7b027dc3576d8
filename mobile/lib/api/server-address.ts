import { Platform } from 'react-native';
import { create } from 'zustand';

/** Empty in the web build, which talks to the server that serves it. */
export const BUILT_IN_SERVER = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');

/** A phone app that is built with no address serves any estate, and asks for its server. */
export const ASKS_FOR_SERVER = Platform.OS !== 'web' && !BUILT_IN_SERVER;

/** It changes only while nobody is signed in. See `switchServer`. */
export const useServer = create<{ url: string }>(() => ({ url: BUILT_IN_SERVER }));

export const serverUrl = (): string => useServer.getState().url;

export const lacksServer = (): boolean => ASKS_FOR_SERVER && !serverUrl();

/** The whole address of a screen, for a link that leaves the app. */
export const urlOf = (path: string): string => (serverUrl() || location.origin) + path;
