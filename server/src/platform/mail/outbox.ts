/**
 * Sends the deliveries that `queueMail` wrote.
 *
 * A process leases a row by moving its due time, sends outside any transaction, and records the result. So two
 * processes send it once, and one that is killed leaves it to be tried again when the lease ends.
 */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR, MINUTE } from '@estate/contract';
import { sql } from 'kysely';
import { newContext, transact, type Context, type Services } from '../context';
import { SharedPass } from '../shared-pass';
import { PRIORITIES, type DeliveryRow } from './deliveries';
import { MailFailure, type MailTransport } from './transport';

const POLL_MILLISECONDS = 2000;
const LEASE = 3 * MINUTE;
const FIRST_PAUSE = 15_000;
/** With pauses that treble up to an hour, the last comes after about seven hours. */
const MOST_TRIES = 12;
/** Bulk mail leaves the rest of each minute's allowance for what cannot wait. */
const BULK_SHARE = 2 / 3;

/** The least urgent priority that the pace allows now. Codes have limits of their own, and always go. */
async function allowedPriority({ db, now, services }: Context): Promise<number> {
  const { count } = await db
    .selectFrom('deliveries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('triedAt', '>', now - MINUTE)
    .executeTakeFirstOrThrow();
  const perMinute = services.settings.mail?.perMinute ?? Infinity;
  if (count >= perMinute) return PRIORITIES.code;
  return count >= perMinute * BULK_SHARE ? PRIORITIES.usual : PRIORITIES.bulk;
}

async function nextDue(ctx: Context): Promise<DeliveryRow | undefined> {
  // A literal, so that the planner can use the partial index.
  const next = await ctx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('state', '=', sql.lit('waiting'))
    .where('dueAt', '<=', ctx.now)
    .orderBy('priority')
    .orderBy('dueAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return next && next.priority <= (await allowedPriority(ctx)) ? next : undefined;
}

/** False where another process was first. Its key is freed, so that later news gets a delivery of its own. */
async function lease({ db, now }: Context, { id, tries }: DeliveryRow): Promise<boolean> {
  const leased = await db
    .updateTable('deliveries')
    .set({ dueAt: now + LEASE, tries: tries + 1, triedAt: now, mergeKey: null })
    .where('id', '=', id)
    .where('tries', '=', tries)
    .executeTakeFirst();
  return leased.numUpdatedRows > 0;
}

async function send(
  ctx: Context,
  transport: MailTransport,
  { id, kind, payload }: DeliveryRow,
): Promise<void> {
  const mailKind = ctx.services.features
    .flatMap(({ mails }) => mails ?? [])
    .find((each) => each.kind === kind);
  if (!mailKind) throw new Error(`No feature writes mails of kind ${kind}`);
  const mail = await mailKind.compose(ctx, JSON.parse(payload) as never);
  if (!mail) return void (await ctx.db.deleteFrom('deliveries').where('id', '=', id).execute());
  await transport.send(mail, id);
  await transact(ctx, async (tx) => {
    await tx.db
      .updateTable('deliveries')
      .set({ state: 'sent', payload: '', error: null })
      .where('id', '=', id)
      .execute();
    await mail.onSent?.(tx);
  });
}

async function recordFailure(
  { db, services }: Context,
  { id, kind, tries }: DeliveryRow,
  err: unknown,
): Promise<void> {
  const failure = err instanceof MailFailure ? err : undefined;
  services.log[failure ? 'warn' : 'error']({ kind, err }, 'mail not sent');
  const next =
    failure?.isPermanent || tries + 1 >= MOST_TRIES
      ? ({ state: 'failed', payload: '' } as const)
      : { dueAt: services.clock.now() + Math.min(HOUR, FIRST_PAUSE * 3 ** tries) };
  await db
    .updateTable('deliveries')
    .set({ ...next, error: failure?.message ?? 'EINTERNAL' })
    .where('id', '=', id)
    .execute();
}

export class Outbox {
  private timer?: NodeJS.Timeout;
  private stopped = false;
  private readonly passes = new SharedPass(() => this.drain());

  constructor(
    private readonly services: () => Services,
    /** Undefined where the estate has no mail. */
    readonly transport: MailTransport | undefined,
  ) {}

  start(): void {
    if (this.transport)
      this.timer = setInterval(
        () => this.services().background.run(() => this.sendDue()),
        POLL_MILLISECONDS,
      ).unref();
  }

  stop(): void {
    this.stopped = true;
    clearInterval(this.timer);
  }

  /** Settles once all that is due, and that the pace allows, has been tried. */
  sendDue(): Promise<void> {
    return this.passes.run();
  }

  private async drain(): Promise<void> {
    while (this.transport && !this.stopped) {
      const ctx = newContext(this.services());
      const row = await nextDue(ctx);
      if (!row) return;
      if (await lease(ctx, row))
        await send(ctx, this.transport, row).catch((err: unknown) => recordFailure(ctx, row, err));
      await yieldToRequests();
    }
  }
}
