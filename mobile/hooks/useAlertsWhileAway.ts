import type { Device, Loan } from '@estate/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onServerEvent } from '@/lib/api/socket';
import { checkInBackground, lookForNews, scheduleReminders } from '@/lib/notifications/phone-alerts';
import type { Session } from '@/lib/stores/session.store';
import type { Paged } from './useApi';

/** A look that fails leaves the news for the next one. */
const ignore = (): void => {};

/** Reaches a member who is not looking at the app. Give it no session while it may show no notifications. */
export function useAlertsWhileAway(
  session: Session | null | undefined,
  preferences: Device['prefs'] | undefined,
  { items, query }: Paged<Loan>,
): void {
  const loans = query.data && items;
  useEffect(() => {
    if (session && preferences && loans) void scheduleReminders(session, loans, preferences);
  }, [session, preferences, loans]);

  useEffect(() => {
    if (!session) return;
    void checkInBackground();
    const markAsSeen = (): void => void lookForNews(session).catch(ignore);
    // The system may have started the app in the background, where nothing has been seen.
    if (AppState.currentState !== 'background') markAsSeen();
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && markAsSeen());
    return () => leaving.remove();
  }, [session]);

  // Android may keep the socket open in the background, and then news need not wait for the next check.
  useEffect(() => {
    if (!session || !preferences) return;
    return onServerEvent('push', () => {
      if (AppState.currentState === 'background') lookForNews(session, preferences).catch(ignore);
    });
  }, [session, preferences]);
}
