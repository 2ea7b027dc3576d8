import { Platform } from 'react-native';

/** Empty in the web build, which talks to the server that serves it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');

// Without it the app would only ever say that it is offline.
if (!SERVER_URL && Platform.OS !== 'web')
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address, and build the app again.");
