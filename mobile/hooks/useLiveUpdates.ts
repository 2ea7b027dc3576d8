import { chatApi } from '@estate/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cache, checkSoon, keyOf } from '@/lib/api/query-client';
import { keepSocketOpen, onServerEvent, reconnectNow } from '@/lib/api/socket';
import { dropSent } from '@/lib/chat/transcript';
import { watchNetwork } from '@/lib/device/network';
import { isReacting } from '@/lib/feed/reactions';
import { followServer, probeUntilAnswered } from '@/lib/live/follow-server';
import { afterRealTime } from '@/lib/live/live-app';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';

/** Calls the handler when the network is back, or the server answers again. */
function onReturn(handler: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    if ((isOffline(before) && !isOffline(now)) || (now.hasNetwork && !before.hasNetwork)) handler();
  });
}

function watchDevice(): (() => void)[] {
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') reconnectNow();
  });
  return [() => foreground.remove(), watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }))];
}

function watchServer(): (() => void)[] {
  const { resume, stop } = followServer({
    cache,
    checkSoon,
    after: afterRealTime,
    onEvent: onServerEvent,
    isReacting,
  });
  return [
    stop,
    onReturn(reconnectNow),
    onReturn(resume),
    onServerEvent('message:new', (message) => dropSent([message])),
    // An open chat does not wait for this app's turn to catch up.
    onServerEvent(
      'connect',
      () => void cache.client.invalidateQueries({ queryKey: keyOf(chatApi.messages) }),
    ),
    keepSocketOpen(),
  ];
}

/** With no session there is no socket, and only the sign-in options to fetch. */
function watchSignedOut(): (() => void)[] {
  return [onReturn(() => void cache.client.invalidateQueries())];
}

function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

/** Keeps the cache in step with the server. Call it once, at the root. */
export function useLiveUpdates(): void {
  const token = useSession(({ session }) => session?.token);
  const isServerSilent = useConnection(({ hasNetwork, serverAnswers }) => hasNetwork && !serverAnswers);
  useEffect(() => (isServerSilent ? probeUntilAnswered(cache) : undefined), [isServerSilent]);
  useEffect(() => stopAll(watchDevice()), []);
  useEffect(() => stopAll(token ? watchServer() : watchSignedOut()), [token]);
}
