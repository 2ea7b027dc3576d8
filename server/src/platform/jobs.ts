import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR, MINUTE } from '@estate/contract';
import type { CompiledQuery } from 'kysely';
import pLimit from 'p-limit';
import { inEstate } from './access/directory';
import {
  afterCommit,
  newContext,
  transact,
  type Context,
  type EstateTx,
  type Services,
  type Tx,
} from './context';
import { insertion, runInserts } from './database/precompiled';
import type { Tables } from './database/tables';
import { keepIdsAscending, newId } from './ids';
import { SharedPass } from './shared-pass';
import { storageFaultOf } from './storage-faults';

/** Work that survives a restart. `run` shares a transaction with the job's removal, so it takes effect once. */
export interface Job<Payload> {
  kind: string;
  run(tx: EstateTx, payload: Payload): Promise<void>;
}

const rowInsert = insertion('jobs');

/** A command inserts one of these, and the running server finds it at its next poll. */
export function jobRow<Payload>(
  { kind }: Job<Payload>,
  payload: Payload,
  { estateId, now, runAt }: { estateId: string; now: number; runAt: number },
): Tables['jobs'] {
  return { id: newId(now), estateId, kind, payload: JSON.stringify(payload), runAt, failures: 0 };
}

/** For a caller that stores the job together with other rows. */
export function jobInsert<Payload>(
  tx: EstateTx,
  job: Job<Payload>,
  payload: Payload,
  runAt = tx.now,
): CompiledQuery {
  if (runAt <= tx.now) afterCommit(tx, ({ services }) => services.jobs.runDue());
  return rowInsert(tx, jobRow(job, payload, { estateId: tx.estate.id, now: tx.now, runAt }));
}

export function enqueue<Payload>(
  tx: EstateTx,
  job: Job<Payload>,
  payload: Payload,
  runAt = tx.now,
): Promise<void> {
  return runInserts(tx, [jobInsert(tx, job, payload, runAt)]);
}

const POLL_MILLISECONDS = 5000;
const BATCH = 50;
/** With pauses that double up to an hour, these span most of a day. */
export const MOST_JOB_TRIES = 30;

/** The one recurring job, which belongs to no estate. */
const SWEEP = { id: 'sweep', estateId: null, kind: 'sweep', payload: 'null', failures: 0 };

export class JobRunner {
  private timer?: NodeJS.Timeout;
  private stopped = false;
  private lastPassAt = 0;
  private readonly passes = new SharedPass(() => this.drain());

  constructor(private readonly services: () => Services) {}

  async start(): Promise<void> {
    await this.resetToClock();
    const { background } = this.services();
    const poll = (): void => background.run(() => this.runDue());
    this.timer = setInterval(poll, POLL_MILLISECONDS).unref();
    poll();
  }

  stop(): void {
    this.stopped = true;
    clearInterval(this.timer);
  }

  /** Settles once all that is due now has run. Calls made meanwhile share one further pass. */
  runDue(): Promise<void> {
    return this.passes.run();
  }

  /** The clock may have been ahead until now, and neither the sweep nor new ids may wait for that time. */
  private async resetToClock(): Promise<void> {
    const ctx = newContext(this.services());
    await keepIdsAscending(ctx);
    await ctx.db
      .insertInto('jobs')
      .values({ ...SWEEP, runAt: ctx.now })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ runAt: ctx.now }))
      .execute();
  }

  private async drain(): Promise<void> {
    const passAt = this.services().clock.now();
    if (passAt < this.lastPassAt - MINUTE) await this.resetToClock();
    this.lastPassAt = passAt;

    for (let more = true; more && !this.stopped;) {
      await yieldToRequests();
      const { db, now } = newContext(this.services());
      const due = await db
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', now)
        .orderBy('runAt')
        .orderBy('id')
        .limit(BATCH)
        .execute();
      for (const job of due) {
        if (this.stopped) return;
        await this.attempt(job);
        await yieldToRequests();
      }
      more = due.length === BATCH;
    }
  }

  private async attempt(job: Tables['jobs']): Promise<void> {
    const ctx = newContext(this.services());
    try {
      await transact(ctx, async (tx) => {
        // Of two processes, only one finds the row still there to delete.
        const claim = await tx.db
          .deleteFrom('jobs')
          .where('id', '=', job.id)
          .where('runAt', '=', job.runAt)
          .executeTakeFirst();
        if (claim.numDeletedRows > 0)
          await (job.estateId === null ? sweep(tx) : perform(await inEstate(tx, job.estateId), job));
      });
    } catch (err) {
      await recordFailure(ctx, job, err);
    }
  }
}

/** A job is never given up for a fault of the disk or the database, which is not its own. */
async function recordFailure(
  { db, now, services }: Context,
  job: Tables['jobs'],
  err: unknown,
): Promise<void> {
  const failures = job.failures + 1;
  const isGivenUp = failures >= MOST_JOB_TRIES && job.id !== SWEEP.id && !storageFaultOf(err);
  services.log.error({ err, kind: job.kind, failures }, isGivenUp ? 'job given up' : 'job failed');

  const runAt = now + Math.min(HOUR, 2 ** job.failures * POLL_MILLISECONDS);
  const change = isGivenUp
    ? db.deleteFrom('jobs').where('id', '=', job.id)
    : db.updateTable('jobs').set({ runAt, failures }).where('id', '=', job.id);
  await change.execute();
}

async function perform(tx: EstateTx, { kind, payload }: Tables['jobs']): Promise<void> {
  const job = tx.services.features
    .flatMap((feature) => feature.jobs ?? [])
    .find((each) => each.kind === kind);
  if (!job) throw new Error(`No feature runs jobs of kind ${kind}`);
  await job.run(tx, JSON.parse(payload) as never);
}

async function sweep(tx: Tx): Promise<void> {
  await tx.db
    .insertInto('jobs')
    .values({ ...SWEEP, runAt: tx.now + HOUR })
    .execute();
  const inTurn = pLimit(1);
  for (const feature of tx.services.features)
    afterCommit(tx, (ctx) => inTurn(() => yieldToRequests().then(() => feature.sweep?.(ctx))));
}
