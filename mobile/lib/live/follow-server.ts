// Keeps a cache in step with the server:
// - What is frequent, a message or a count, comes in its event and is written into the cache.
// - After any other event the app checks all that it holds, unless it is known to touch less.
// - Events are lost while the socket is closed, so each connection checks everything too.
import { accountApi, offerApi, type ChangeEvent, type Topic } from '@estate/contract';
import type { QueryFilters } from '@tanstack/react-query';
import { keyOf, underPaths, type ReplyCache } from '../api/cache';
import { followChatEvents } from './chat-events';
import type { LiveApp } from './live-app';
import { followPostEvent } from './post-events';

const PROBE_INTERVAL = 3000;
/** How long the socket gets to open and be given its turn, before the app catches up without it. */
const SOCKET_GRACE = 2000;
/** Behind a proxy that passes no sockets, the app goes on checking, but ever less often. */
const LONGEST_GRACE = 30_000;

/** These change many times a day for a whole estate, and the server sends another event for whatever else shows them. */
const SELF_CONTAINED: Topic[] = ['notifications', 'listings', 'places', 'spaces'];

function touchedBy({ topic, paths }: ChangeEvent): QueryFilters {
  if (paths) return underPaths(paths);
  return SELF_CONTAINED.includes(topic) ? { queryKey: [topic] } : {};
}

export interface Following {
  /** Call it when the server answers again after a silence. */
  resume(): void;
  stop(): void;
}

export function followServer(app: LiveApp): Following {
  const { cache, checkSoon, onEvent, after } = app;
  /** The milliseconds over which the estate's apps spread a request that all of them make. */
  let estateSpread = 0;
  let isWelcomed = false;
  let grace = SOCKET_GRACE;
  let cancelTurn: (() => void) | undefined;

  function catchUpIn(wait: number): void {
    void cache.client.invalidateQueries({ refetchType: 'none' });
    cancelTurn?.();
    cancelTurn = after(wait, () => {
      cancelTurn = undefined;
      checkSoon();
    });
  }

  const stops = [
    onEvent('welcome', ({ wait, spread }) => {
      isWelcomed = true;
      grace = SOCKET_GRACE;
      estateSpread = spread;
      catchUpIn(wait);
    }),
    onEvent('disconnect', () => (isWelcomed = false)),
    onEvent('changed', (change) => checkSoon(touchedBy(change), change.spread)),
    onEvent('people', () => checkSoon({}, estateSpread)),
    onEvent('post', (event) => followPostEvent(app, event, estateSpread)),
    onEvent('parking:summary', (summary) => cache.applyEvent(keyOf(offerApi.summary), () => summary)),
    ...followChatEvents(app),
  ];

  return {
    resume() {
      if (cancelTurn) return;
      catchUpIn(isWelcomed ? 0 : grace);
      if (!isWelcomed) grace = Math.min(2 * grace, LONGEST_GRACE);
    },
    stop() {
      cancelTurn?.();
      for (const stop of stops) stop();
    },
  };
}

/** One lost request marks the server as silent, and a quiet screen makes no other that would clear the mark. */
export function probeUntilAnswered({ client }: ReplyCache): () => void {
  const timer = setInterval(
    () => void client.refetchQueries({ queryKey: keyOf(accountApi.me) }, { cancelRefetch: false }),
    PROBE_INTERVAL,
  );
  return () => clearInterval(timer);
}
