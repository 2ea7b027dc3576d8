import type { Role } from '@estate/contract';
import type { Logger } from 'pino';
import type { Directories, EstateView } from './access/directory';
import type { IdentityProvider } from './access/identity';
import type { Background } from './background';
import type { Clock } from './clock';
import type { Engine } from './database/engine';
import type { Db } from './database/tables';
import type { Feature } from './feature';
import type { JobRunner } from './jobs';
import type { PhotoStore } from './photo-store';
import type { PushSender } from './push';
import type { RateLimiter } from './rate-limiter';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

/** The parts that last as long as the process. */
export interface Services {
  settings: Settings;
  log: Logger;
  clock: Clock;
  engine: Engine;
  features: readonly Feature[];
  background: Background;
  directories: Directories;
  identity: IdentityProvider;
  jobs: JobRunner;
  limiter: RateLimiter;
  photos: PhotoStore;
  pushSender: PushSender;
  realtime: Realtime;
}

/** What one request, socket event or job works with. */
export interface Context {
  services: Services;
  db: Db;
  now: number;
  /** Set inside a transaction: what is to happen once it commits. */
  effects?: Effect[];
}

export interface UserContext extends Context {
  userId: string;
  sessionId: string;
}

export interface EstateContext extends Context {
  estate: EstateView;
}

export interface MemberContext extends UserContext, EstateContext {
  role: Role;
}

type Effect = (committed: Context) => unknown;

export function newContext(services: Services): Context {
  return { services, db: services.engine.db, now: services.clock.now() };
}

/** Runs `effect` in the background once the transaction has committed, and never if it rolls back. */
export function afterCommit(ctx: Context, effect: Effect): void {
  if (ctx.effects) ctx.effects.push(effect);
  else ctx.services.background.run(() => effect(newContext(ctx.services)));
}

const DEADLOCK_TRIES = 4;

/**
 * Inside, use only `tx` and await only the database: SQLite has one connection, so a query on the outer
 * context would wait for ever. A transaction inside another joins it.
 */
export async function transact<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.effects) return work(ctx);
  for (let tries = 1; ; tries++) {
    const effects: Effect[] = [];
    try {
      const result = await ctx.services.engine.transaction(async (db) => work({ ...ctx, db, effects }));
      for (const effect of effects) afterCommit(ctx, effect);
      return result;
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !ctx.services.engine.isDeadlock(error)) throw error;
    }
  }
}
