import type { ServerEvents } from '@estate/contract';
import type { ReplyCache } from '../api/cache';
import type { ReplyChecker } from './reply-checker';

export type SocketEvents = ServerEvents & { connect: undefined; disconnect: string };

/** Runs the work after so many milliseconds. Returns the function that cancels it. */
export type After = (milliseconds: number, work: () => void) => () => void;

export const afterRealTime: After = (milliseconds, work) => {
  const timer = setTimeout(work, milliseconds);
  return () => clearTimeout(timer);
};

/**
 * All that this folder needs of an app. Nothing here imports the app's own client, its socket or React
 * Native, so the tests and the benchmark can run hundreds of apps in one process.
 */
export interface LiveApp {
  cache: ReplyCache;
  checkSoon: ReplyChecker['checkSoon'];
  after: After;
  /** Returns the function that stops listening. */
  onEvent<Name extends keyof SocketEvents>(
    name: Name,
    handler: (payload: SocketEvents[Name]) => void,
  ): () => void;
  /** Whether this post has a tap on its way, so that its counts must not jump back meanwhile. */
  isReacting(postId: string): boolean;
}
