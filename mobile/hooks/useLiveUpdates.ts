import { accountApi, chatApi } from '@estate/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keyOf, queryClient, refresh } from '@/lib/api/query-client';
import { followChange } from '@/lib/api/refresh-soon';
import { keepSocketOpen, onServerEvent, reconnectNow } from '@/lib/api/socket';
import { receiveMessage } from '@/lib/chat/transcript';
import { watchNetwork } from '@/lib/device/network';
import { followPostEvent } from '@/lib/feed/post-cache';
import { isReacting } from '@/lib/feed/reactions';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';

const PROBE_INTERVAL = 3000;

const refreshEverything = (): void => void queryClient.invalidateQueries();

function watchDevice(): (() => void)[] {
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') reconnectNow();
  });
  return [
    () => foreground.remove(),
    watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })),
    useConnection.subscribe((now, before) => {
      const isBack = isOffline(before) && !isOffline(now);
      if (isBack || (now.hasNetwork && !before.hasNetwork)) {
        reconnectNow();
        refreshEverything();
      }
    }),
  ];
}

function watchServer(): (() => void)[] {
  return [
    // Events are hints, and those sent before the socket opened are lost.
    onServerEvent('connect', refreshEverything),
    onServerEvent('changed', followChange),
    onServerEvent('post', (event) => followPostEvent(event, isReacting)),
    onServerEvent('message:new', (message) => {
      receiveMessage(message);
      if (message.system) void refresh(chatApi.get);
    }),
    onServerEvent('conversation:update', () =>
      [chatApi.list, chatApi.unread].forEach((endpoint) => void refresh(endpoint)),
    ),
    keepSocketOpen(),
  ];
}

/** One lost request marks the server as silent, and a quiet screen makes no other that would clear the mark. */
function probeUntilAnswered(): () => void {
  const timer = setInterval(
    () => void queryClient.refetchQueries({ queryKey: keyOf(accountApi.me) }, { cancelRefetch: false }),
    PROBE_INTERVAL,
  );
  return () => clearInterval(timer);
}

function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

/** Keeps the cache in step with the server. Call it once, at the root. */
export function useLiveUpdates(): void {
  const token = useSession(({ session }) => session?.token);
  const isServerSilent = useConnection(({ hasNetwork, serverAnswers }) => hasNetwork && !serverAnswers);
  useEffect(() => (isServerSilent ? probeUntilAnswered() : undefined), [isServerSilent]);
  useEffect(() => stopAll(watchDevice()), []);
  useEffect(() => (token ? stopAll(watchServer()) : undefined), [token]);
}
