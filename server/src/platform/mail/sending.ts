/**
 * One try of one delivery.
 *
 * A process leases the row by moving its due time, sends outside any transaction, and records the result. So two
 * processes send it once, and one that is killed leaves it to be tried again when the lease ends.
 */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR, MINUTE } from '@estate/contract';
import { sql, type RawBuilder } from 'kysely';
import { newContext, transact, type Context } from '../context';
import { allowedPriorities, lockOutbox, PRIORITIES, refund, spend } from './allowance';
import {
  EXPIRED,
  insertDeliveries,
  NO_ROOM,
  type ComposedMail,
  type DeliveryRow,
  type MailKind,
} from './deliveries';
import { recordMailState } from './health';
import { MailFailure, type MailTransport } from './transport';

const LEASE = 3 * MINUTE;
const FIRST_PAUSE = 15_000;
const PAUSE_FOR_ROOM = 5 * MINUTE;

function kindOf({ services }: Context, { kind }: DeliveryRow): MailKind<never> {
  const mailKind = services.features.flatMap(({ mails }) => mails ?? []).find((each) => each.kind === kind);
  if (!mailKind) throw new Error(`No feature writes mails of kind ${kind}`);
  return mailKind;
}

const compose = (ctx: Context, row: DeliveryRow): Promise<ComposedMail | null> =>
  kindOf(ctx, row).compose(ctx, JSON.parse(row.payload) as never);

const updateRow = ({ db }: Context, { id }: DeliveryRow) => db.updateTable('deliveries').where('id', '=', id);
const deleteRow = ({ db }: Context, { id }: DeliveryRow) => db.deleteFrom('deliveries').where('id', '=', id);

const ENDED = { payload: '', mergeKey: null, isLeased: 0 } as const;

/** Its `tries` are left as they were before the lease. With none, it was the allowance that held it back. */
const expired = ({ tries }: DeliveryRow, now: number) =>
  ({ ...ENDED, state: 'failed', error: EXPIRED, triedAt: now, tries }) as const;

/** A person's news waits while another mail to them is on its way, since the two could say the same. Codes do not. */
export function hasTurn(now: number): RawBuilder<boolean> {
  return sql`(deliveries.priority < ${PRIORITIES.indexOf('urgent')} or not exists (
    select 1 from deliveries as other
    where other."userId" = deliveries."userId" and other."isLeased" = 1 and other."dueAt" > ${now}))`;
}

/** False where the row has changed since it was read. Its key is freed, so that later news gets a delivery of its own. */
export function lease(ctx: Context, row: DeliveryRow): Promise<boolean> {
  const { tries, dueAt, expiresAt } = row;
  return transact(ctx, async (tx) => {
    await lockOutbox(tx);
    const leased = await updateRow(tx, row)
      .set({ isLeased: 1, dueAt: tx.now + LEASE, tries: tries + 1, triedAt: tx.now, mergeKey: null })
      .where((eb) => eb.and({ tries, dueAt, expiresAt, state: 'waiting' }))
      .where(hasTurn(tx.now))
      .executeTakeFirst();
    return leased.numUpdatedRows > 0;
  });
}

/** Undoes the lease, so that the row can merge with later news again. */
function postpone(ctx: Context, row: DeliveryRow, dueAt: number, error: string | null): Promise<void> {
  return transact(ctx, async (tx) => {
    const { numDeletedRows } = await deleteRow(tx, row).executeTakeFirst();
    if (numDeletedRows > 0) await insertDeliveries(tx, [{ ...row, isLeased: 0, dueAt, error }]);
  });
}

/** Gives a final refusal back, and throws any other failure. */
async function handOver(
  ctx: Context,
  sending: Promise<void>,
  spentId: string,
): Promise<MailFailure | undefined> {
  try {
    await sending;
    return undefined;
  } catch (err) {
    if (!(err instanceof MailFailure)) throw err;
    if (!err.mayHaveArrived) await refund(ctx, spentId);
    if (err.fault !== 'refused') throw err;
    return err;
  }
}

async function send(ctx: Context, transport: MailTransport, row: DeliveryRow): Promise<unknown> {
  const { now, services } = ctx;
  const mail = await compose(ctx, row);
  if (!mail) return deleteRow(ctx, row).execute();
  if (row.expiresAt <= now) return updateRow(ctx, row).set(expired(row, now)).execute();
  if (mail.notBefore !== undefined && mail.notBefore > now) return postpone(ctx, row, mail.notBefore, null);

  const priority = mail.priority ?? kindOf(ctx, row).priority;
  const spentId = await transact(ctx, (tx) => spend(tx, priority, mail.charge));
  if (!spentId) return postpone(ctx, row, now + PAUSE_FOR_ROOM, NO_ROOM);
  const refusal = await handOver(ctx, transport.send(mail, row.id), spentId);
  if (refusal) services.log.warn({ kind: row.kind, err: refusal }, 'mail not sent');
  return transact(ctx, async (tx) => {
    await updateRow(tx, row)
      .set({ ...ENDED, state: refusal ? 'failed' : 'sent', error: refusal?.message ?? null })
      .execute();
    await mail.onSettled?.(tx);
    if (!refusal) await recordMailState(tx.db, 'fine');
  });
}

async function recordFailure(ctx: Context, row: DeliveryRow, err: unknown): Promise<void> {
  const { log, clock } = ctx.services;
  const failure = err instanceof MailFailure ? err : undefined;
  log[failure ? 'warn' : 'error']({ kind: row.kind, err }, 'mail not sent');
  const now = clock.now();
  const dueAt = now + Math.min(HOUR, FIRST_PAUSE * 3 ** row.tries);
  const again = { isLeased: 0, dueAt, error: failure?.message ?? 'EINTERNAL' } as const;
  await updateRow(ctx, row)
    .set(row.expiresAt <= now ? expired(row, now) : again)
    .execute();
  if (failure?.fault === 'server') await recordMailState(ctx.db, 'failing');
}

/** For a row that has been leased. */
export async function tryToSend(ctx: Context, transport: MailTransport, row: DeliveryRow): Promise<void> {
  await send(ctx, transport, row).catch((err: unknown) => recordFailure(ctx, row, err));
}

/** Ends the deliveries that the allowance holds back, once they have nothing left to say or have waited too long. */
export async function reviewHeldMail(ctx: Context): Promise<void> {
  const allowed = await allowedPriorities(ctx);
  const held = PRIORITIES.flatMap((priority, place) => (allowed.includes(priority) ? [] : [place]));
  if (held.length === 0) return;
  const rows = await ctx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('state', '=', sql.lit('waiting'))
    .where('priority', 'in', held)
    .where('dueAt', '<', ctx.now - PAUSE_FOR_ROOM)
    .execute();
  for (const row of rows) {
    // A lease or later news changes one of these, and then the row is left alone.
    const { tries, expiresAt } = row;
    if (!(await compose(newContext(ctx.services), row)))
      await deleteRow(ctx, row)
        .where((eb) => eb.and({ tries, expiresAt }))
        .execute();
    else if (expiresAt <= ctx.now)
      await updateRow(ctx, row)
        .set(expired(row, ctx.now))
        .where((eb) => eb.and({ tries, expiresAt }))
        .execute();
    await yieldToRequests();
  }
}
