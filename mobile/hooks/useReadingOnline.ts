import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isOffline, useConnection } from '@/lib/stores/connection.store';

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether a focused screen is really in front of its reader, and the server can be told so. */
export function useReadingOnline(isFocused: boolean): boolean {
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const offline = useConnection(isOffline);
  return isFocused && inForeground && !offline;
}
