import type { Role } from '@estate/contract';
import type { Logger } from 'pino';
import type { Directories, EstateView } from './access/directory';
import type { IdentityProvider } from './access/identity';
import type { Background } from './background';
import type { Clock } from './clock';
import type { Engine } from './database/engine';
import type { Db } from './database/tables';
import { TransactionGuard } from './database/transaction-guard';
import type { Feature } from './feature';
import type { JobRunner } from './jobs';
import type { Outbox } from './mail/outbox';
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
  outbox: Outbox;
  photos: PhotoStore;
  pushSender: PushSender;
  realtime: Realtime;
}

/** What one request, socket event or job works with. */
export interface Context {
  services: Services;
  db: Db;
  now: number;
  guard: TransactionGuard;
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

/** A context inside a transaction. Locking, notifying and queueing accept nothing else. */
export interface Tx extends Context {
  /** What is to happen once it commits. */
  effects: Effect[];
}

export type UserTx = UserContext & Tx;
export type EstateTx = EstateContext & Tx;
export type MemberTx = MemberContext & Tx;

type Effect = (committed: Context) => unknown;

export function newContext(services: Services): Context {
  const guard = new TransactionGuard();
  return { services, db: services.engine.db.withPlugin(guard), now: services.clock.now(), guard };
}

export function isTx(ctx: Context): ctx is Tx {
  return 'effects' in ctx;
}

/** Runs `effect` in the background once the transaction has committed, and never if it rolls back. */
export function afterCommit(ctx: Context, effect: Effect): void {
  if (isTx(ctx)) ctx.effects.push(effect);
  else ctx.services.background.run(() => effect(newContext(ctx.services)));
}

const DEADLOCK_TRIES = 4;

/** Inside, use only `tx` and await only the database. A transaction that is started on `tx` joins it. */
export async function transact<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx & Tx) => Promise<Result>,
): Promise<Result> {
  if (isTx(ctx)) return work(ctx);
  ctx.guard.check();
  for (let tries = 1; ; tries++) {
    const effects: Effect[] = [];
    try {
      const result = await ctx.services.engine.transaction((db) =>
        ctx.guard.during(() => work({ ...ctx, db, effects })),
      );
      for (const effect of effects) afterCommit(ctx, effect);
      return result;
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !ctx.services.engine.isDeadlock(error)) throw error;
    }
  }
}
