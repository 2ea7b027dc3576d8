import { useSyncExternalStore } from 'react';
import { currentMinute, onEachMinute } from '@/lib/time/ticker';

/** Renders the component again each minute. Call it wherever what shows depends on the time, as "3 h ago" and "Today" do. */
export function useClock(): void {
  useSyncExternalStore(onEachMinute, currentMinute);
}
