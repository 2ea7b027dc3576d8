// Keeps a cache in step with the server, in as few requests as it can:
// - An event that carries what changed is written into the cache.
// - One that only names it leads to a fetch of what is on screen, merged and spread.
// - Events are lost while the socket is closed, so each connection asks once what has changed.
import { accountApi, offerApi } from '@estate/contract';
import { keyOf, type ReplyCache } from '../api/cache';
import { catchUp } from './catch-up';
import { followChatEvents } from './chat-events';
import type { AppParts, LiveApp } from './live-app';
import { followPeopleEvent } from './people-events';
import { followPostEvent } from './post-events';
import { mergeRefreshes } from './refresh-soon';

const PROBE_INTERVAL = 3000;
/** How long the socket gets to open and be given its turn, before the app catches up without it. */
const SOCKET_GRACE = 2000;

export interface Following {
  /** Call it when the server answers again after a silence. */
  resume(): void;
  stop(): void;
}

export function followServer(parts: AppParts): Following {
  const { cache, onEvent, after } = parts;
  const app: LiveApp = { ...parts, refreshSoon: mergeRefreshes(parts), spread: 0 };
  let isWelcomed = false;
  let cancelTurn: (() => void) | undefined;

  function catchUpIn(wait: number): void {
    void cache.client.invalidateQueries({ refetchType: 'none' });
    cancelTurn?.();
    cancelTurn = after(wait, () => {
      cancelTurn = undefined;
      void catchUp(app);
    });
  }

  const stops = [
    onEvent('welcome', ({ wait, spread }) => {
      isWelcomed = true;
      app.spread = spread;
      catchUpIn(wait);
    }),
    onEvent('disconnect', () => (isWelcomed = false)),
    onEvent('changed', ({ topic, paths, spread }) => {
      for (const queryKey of paths?.map((path) => [topic, path]) ?? [[topic]])
        app.refreshSoon(queryKey, spread);
    }),
    onEvent('post', (event) => followPostEvent(app, event)),
    onEvent('people', (event) => followPeopleEvent(app, event)),
    onEvent('parking:summary', (summary) => cache.applyEvent(keyOf(offerApi.summary), () => summary)),
    ...followChatEvents(app),
  ];

  return {
    resume() {
      if (!cancelTurn) catchUpIn(isWelcomed ? 0 : SOCKET_GRACE);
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
